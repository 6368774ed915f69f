import { DAY_MS, type PlannedNotification } from '@vitrine/core';

import type { Notifier } from '@/services/notifier';
import { settleAll } from '@/services/settle-all';
import type { ScheduledNotification } from '@/store/device-stores';
import type { PersistedStore } from '@/store/persisted-store';

/** A record outlives its alert, so that setting the clock back repeats no notification. */
const RECORD_RETENTION_MS = 2 * DAY_MS;

/**
 * Makes the system's pending notifications equal `planned`. A record whose time has passed counts
 * as delivered. A call that fails leaves its record unchanged, so the next sync repeats it.
 */
export async function syncNotifications(
  notifier: Notifier,
  recordStore: PersistedStore<ScheduledNotification[]>,
  planned: readonly PlannedNotification[],
  deviceNow: number,
): Promise<void> {
  const records = await recordStore.loadValue();
  const recordsById = new Map(records.map((record) => [record.id, record]));

  const obsolete = records.filter(
    (record) => record.deliverAt > deviceNow && !planned.some(({ id }) => id === record.id),
  );
  const unscheduled = planned.filter(({ id, deliverAt }) => {
    const record = recordsById.get(id);
    return !record || (record.deliverAt > deviceNow && record.deliverAt !== deliverAt);
  });

  try {
    await settleAll([
      ...obsolete.map(async ({ id }) => {
        await notifier.cancel(id);
        recordsById.delete(id);
      }),
      ...unscheduled.map(async ({ id, title, body, target, deliverAt, expiresAt }) => {
        await notifier.schedule(title, body, new Date(deliverAt), { id, target });
        recordsById.set(id, { id, deliverAt, expiresAt });
      }),
    ]);
  } finally {
    await recordStore.updateValue(() =>
      [...recordsById.values()].filter(
        ({ expiresAt }) => expiresAt + RECORD_RETENTION_MS > deviceNow,
      ),
    );
  }
}
