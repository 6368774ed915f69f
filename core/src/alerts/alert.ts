import { z } from 'zod';

import { formatDuration } from '../format';
import { hasPassed } from '../time';

const MAX_ALERT_COUNT = 200;

export const alertTargetSchema = z.discriminatedUnion('screen', [
  z.object({ screen: z.literal('skin'), skinId: z.string() }),
  z.object({ screen: z.enum(['home', 'nightMarket', 'alerts']) }),
]);
export type AlertTarget = z.infer<typeof alertTargetSchema>;

export const alertSchema = z.object({
  /** Derived from what is announced, so that announcing it again adds nothing. */
  id: z.string(),
  kind: z.enum(['match', 'summary', 'signedOut', 'test']),
  title: z.string(),
  body: z.string(),
  /** The day's tiers, on a daily match. */
  tierLine: z.string().nullable(),
  target: alertTargetSchema,
  createdAt: z.iso.datetime(),
  /** No notification is sent from this time on. */
  expiresAt: z.iso.datetime(),
  isRead: z.boolean(),
});
export type Alert = z.infer<typeof alertSchema>;
export type AlertDraft = Omit<Alert, 'createdAt' | 'isRead'>;

/** Prepends the drafts that `alerts` lacks. Past `MAX_ALERT_COUNT`, drops expired alerts only. */
export function mergeAlerts(
  alerts: Alert[],
  drafts: readonly AlertDraft[],
  createdAt: string,
): Alert[] {
  const draftsById = new Map(drafts.map((draft) => [draft.id, draft]));
  for (const { id } of alerts) draftsById.delete(id);
  if (draftsById.size === 0) return alerts;
  const added = [...draftsById.values()].map((draft) => ({ ...draft, createdAt, isRead: false }));
  return [...added, ...alerts].filter(
    (alert, index) => index < MAX_ALERT_COUNT || !hasPassed(alert.expiresAt, Date.parse(createdAt)),
  );
}

/** The time left is counted from `readAt`, since quiet hours can delay a notification. */
export function formatAlertBody(alert: AlertDraft, readAt: number): string {
  if (alert.kind !== 'match') return alert.body;
  const timeLeftMs = Date.parse(alert.expiresAt) - readAt;
  const timeLeft =
    timeLeftMs > 0 ? `Ends in ${formatDuration(timeLeftMs)}.` : 'This offer has ended.';
  return [alert.body, timeLeft, alert.tierLine].filter(Boolean).join(' ');
}
