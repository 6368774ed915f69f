import { z } from 'zod';

import { defineValue } from '@/store/document-type';

/** Kept outside the keychain, so that an unreadable keychain signs nobody out. */
const accountSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('signedIn'), playerId: z.string() }),
  z.object({
    status: z.literal('signedOut'),
    /** The last player, whose history stays visible. */
    playerId: z.string().nullable(),
    /** Set when Riot ended the session; null when the player did. */
    expiredAt: z.iso.datetime().nullable(),
    /** False until tokens, cookies and cached markets are deleted. */
    isCleanedUp: z.boolean(),
  }),
]);
export type Account = z.infer<typeof accountSchema>;

// The iOS keychain outlives an uninstall, so a new installation starts with a clean-up too.
export const accountDocument = defineValue(accountSchema, {
  status: 'signedOut',
  playerId: null,
  expiredAt: null,
  isCleanedUp: false,
});
