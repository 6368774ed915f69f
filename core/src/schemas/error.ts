import { z } from 'zod';

export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });

/** The error codes that the app handles specifically. The server has more. */
export const ERROR_CODES = {
  maintenance: 'riot_maintenance',
  blocked: 'riot_blocked',
  noGameData: 'no_game_data',
  shareMismatch: 'share_mismatch',
} as const;
