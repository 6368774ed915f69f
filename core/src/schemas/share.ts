import { z } from 'zod';

import { offerSchema } from './store';

const MAX_SHARED_OFFERS = 12;

export const shareRequestSchema = z.object({
  kind: z.enum(['daily', 'discount']),
  /** The sender's current store day, for either kind. */
  date: z.iso.date(),
  offerSkinIds: z.array(z.guid()).min(1).max(MAX_SHARED_OFFERS),
});
export type ShareRequest = z.infer<typeof shareRequestSchema>;

export const shareLinkSchema = shareRequestSchema.extend({
  id: z.string(),
  url: z.string(),
  expiresAt: z.iso.datetime(),
});
export type ShareLink = z.infer<typeof shareLinkSchema>;

export const sharedStoreSchema = shareLinkSchema.extend({ offers: z.array(offerSchema) });
export type SharedStore = z.infer<typeof sharedStoreSchema>;
