import { z } from 'zod';

export const alertTargetSchema = z.discriminatedUnion('screen', [
  z.object({ screen: z.literal('skin'), skinId: z.string() }),
  z.object({ screen: z.enum(['home', 'nightMarket', 'alerts']) }),
]);
export type AlertTarget = z.infer<typeof alertTargetSchema>;
