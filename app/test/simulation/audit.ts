import { isDeepStrictEqual } from 'node:util';

import { DAY_MS, MINUTE_MS, toUtcDate } from '@vitrine/core';

const TITLES = {
  daily: (skinId) => `${skinId} is in your store today`,
  nightMarket: () => 'A wished skin is in your Night Market',
  bundles: (skinId) => `${skinId} is in a bundle now`,
};

const isQuietHour = (hour: number) => hour >= 22 || hour < 8;

function findNextWakingTime(timestamp: number) {
  let candidate = timestamp;
  while (isQuietHour(new Date(candidate).getHours())) candidate += MINUTE_MS;
  return candidate;
}

/**
 * Works out what the player is owed without the app's alert code. A fetch is good once its reply
 * is stored. Its alerts fall due at the next check that is not killed and has a working notifier.
 */
export function createAudit(wishedSkinIds: string[], time: { now: number }) {
  const expectedAlerts = new Map();
  const expectedDays = new Map();

  function recordWrite(key: string, row: string) {
    const [, playerId, market] =
      /^cache\/players\/(\w+)\/(daily|nightMarket|bundles)$/.exec(key) ?? [];
    if (!market) return;
    const { value } = JSON.parse(row).data;
    const offers = value.offers ?? value[0].items;
    const endsAt = Date.parse(value.resetAt ?? value.endsAt ?? value[0]?.endsAt);
    if (market === 'daily')
      expectedDays.set(
        `${playerId} ${toUtcDate(time.now)}`,
        offers.map(({ skinId }) => skinId),
      );

    for (const { skinId } of offers.filter((offer) => wishedSkinIds.includes(offer.skinId))) {
      const alertKey = `${playerId} ${market} ${toUtcDate(endsAt)} ${skinId}`;
      const startsAt = endsAt - (market === 'daily' ? 1 : 14) * DAY_MS;
      if (!expectedAlerts.has(alertKey))
        expectedAlerts.set(alertKey, {
          playerId,
          title: TITLES[market](skinId),
          startsAt,
          endsAt,
          dueAt: Infinity,
        });
    }
  }

  const listWaitingAlerts = () =>
    [...expectedAlerts.values()].filter(({ dueAt, endsAt }) => Math.min(dueAt, endsAt) > time.now);

  function recordCompleteCheck(playerId: string) {
    for (const alert of listWaitingAlerts()) {
      if (alert.playerId === playerId) alert.dueAt = findNextWakingTime(time.now);
    }
  }

  /** Signing out cancels what is waiting for quiet hours to end. */
  function recordSignOut() {
    for (const alert of listWaitingAlerts()) alert.dueAt = Infinity;
  }

  function findViolations(delivered, savedDays: Map<string, string[]>) {
    const unclaimed = delivered.filter(({ title }) => / is in (your|a) /.test(title));
    function claimNotification({ title, startsAt, endsAt }) {
      const index = unclaimed.findIndex(
        (other) => other.title === title && other.at >= startsAt && other.at < endsAt,
      );
      if (index !== -1) unclaimed.splice(index, 1);
      return index !== -1;
    }
    const alerts = [...expectedAlerts.values()];
    const missedAlerts = alerts.filter(
      (alert) => alert.dueAt < alert.endsAt && !claimNotification(alert),
    );
    // An interrupted check may have sent an alert that never fell due.
    alerts.filter((alert) => alert.dueAt >= alert.endsAt).forEach(claimNotification);

    const dayKeys = new Set([...expectedDays.keys(), ...savedDays.keys()]);
    return {
      missedAlerts,
      doubledAlerts: unclaimed,
      quietHourNotifications: delivered.filter(({ localHour }) => isQuietHour(localHour)),
      wrongDays: [...dayKeys].filter(
        (key) => !isDeepStrictEqual(expectedDays.get(key), savedDays.get(key)),
      ),
    };
  }

  return { recordWrite, recordCompleteCheck, recordSignOut, findViolations, expectedAlerts };
}
