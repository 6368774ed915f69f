import { z } from 'zod';

const wallClockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const alertSettingsSchema = z.object({
  wishlistMatch: z.boolean(),
  tierSummary: z.boolean(),
  hasQuietHours: z.boolean(),
  /** Local HH:mm, inclusive. */
  quietStart: wallClockTimeSchema,
  /** Local HH:mm, exclusive. Earlier than `quietStart` when the hours cross midnight. */
  quietEnd: wallClockTimeSchema,
});
export type AlertSettings = z.infer<typeof alertSettingsSchema>;

export const DEFAULT_ALERT_SETTINGS: AlertSettings = {
  wishlistMatch: true,
  tierSummary: true,
  hasQuietHours: false,
  quietStart: '22:00',
  quietEnd: '08:00',
};
