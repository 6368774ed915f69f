import { z } from 'zod';

/** Fastify answers with `statusCode` and the message. */
export class InputError extends Error {
  readonly statusCode = 400;
}

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw new InputError(z.prettifyError(result.error));
  return result.data;
}
