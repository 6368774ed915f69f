import { z } from 'zod';

import type { StandInContext } from '../context';
import { parseInput } from '../input-error';
import { getPlayer, TEST_LOGINS } from '../players';

/** Parses a `Login` into its `Player`. */
export const playerSchema = z
  .union(
    [z.enum(TEST_LOGINS), z.int().nonnegative()],
    `Expected ${TEST_LOGINS.join(', ')} or the index of a generated player`,
  )
  .transform(getPlayer);

export function defineCommand<Shape extends z.ZodRawShape, Result>(
  inputShape: Shape,
  run: (context: StandInContext, input: z.output<z.ZodObject<Shape>>) => Result,
) {
  const inputSchema = z.object(inputShape);
  return (context: StandInContext, input: z.input<typeof inputSchema>) =>
    run(context, parseInput(inputSchema, input));
}
