import {
  DAY_MS,
  draftStoreAlerts,
  collectSkinIds,
  mergeAlerts,
  planAlertNotifications,
  planReminders,
  toIsoTime,
  type AlertDraft,
  type AlertSettings,
  type PlannedNotification,
  type PlanningTime,
  type SkinMarkets,
} from '@vitrine/core';

import type { DeviceServices } from '@/services/device-services';
import type { ServerClock } from '@/services/server-clock';
import { syncNotifications } from '@/services/sync-notifications';
import type { DeviceStores } from '@/store/device-stores';
import type { GetPlayerStores } from '@/store/player-stores';

const SIGNED_OUT_ALERT_LIFETIME_MS = 7 * DAY_MS;

interface AlertDependencies {
  services: DeviceServices;
  stores: DeviceStores;
  getPlayerStores: GetPlayerStores;
  serverClock: ServerClock;
}

function draftSignedOutAlert(expiredAt: string): AlertDraft {
  return {
    id: `signed-out:${expiredAt}`,
    kind: 'signedOut',
    title: 'Alerts have stopped',
    body: 'Riot ended your session. Sign in again to keep watching your store.',
    tierLine: null,
    target: { screen: 'home' },
    expiresAt: toIsoTime(Date.parse(expiredAt) + SIGNED_OUT_ALERT_LIFETIME_MS),
  };
}

/** Adds alerts to the in-app list, then derives the system's notifications from that list. */
export function createAlertService({
  services,
  stores,
  getPlayerStores,
  serverClock,
}: AlertDependencies) {
  function addAlerts(playerId: string | null, drafts: AlertDraft[]) {
    const createdAt = toIsoTime(serverClock.now());
    return getPlayerStores(playerId).alerts.updateValue((alerts) =>
      mergeAlerts(alerts, drafts, createdAt),
    );
  }

  async function applyPlan(
    createPlan: (settings: AlertSettings, time: PlanningTime) => PlannedNotification[],
  ) {
    const settings = await stores.alertSettings.loadValue();
    const isPermitted = (await services.notifier.getPermission()) === 'granted';
    const time = serverClock.getPlanningTime();
    // iOS can discard what is scheduled without permission, so later notifications wait for it.
    const planned = createPlan(settings, time).filter(
      ({ deliverAt }) => isPermitted || deliverAt <= time.deviceNow,
    );
    await syncNotifications(
      services.notifier,
      stores.scheduledNotifications,
      planned,
      time.deviceNow,
    );
  }

  return {
    async announceMarkets(playerId: string, markets: SkinMarkets): Promise<void> {
      const now = serverClock.now();
      const existingAlerts = await getPlayerStores(playerId).alerts.loadValue();
      const drafts = draftStoreAlerts({
        playerId,
        markets,
        wishedSkinIds: collectSkinIds(await stores.wishlist.loadValue()),
        settings: await stores.alertSettings.loadValue(),
        existingAlerts,
        now,
      });
      const storeAlerts = mergeAlerts(existingAlerts, drafts, toIsoTime(now)).filter(
        ({ kind }) => kind !== 'signedOut',
      );
      try {
        if (drafts.length > 0) await addAlerts(playerId, drafts);
      } finally {
        // A full disk must not cost the player the notification.
        await applyPlan((settings, time) => [
          ...planAlertNotifications(storeAlerts, settings, time),
          ...planReminders(markets.daily?.resetAt, settings, time),
        ]);
      }
    },

    /** Keeps the matches that are waiting for quiet hours to end. */
    async announceExpiredSession(playerId: string | null, expiredAt: string): Promise<void> {
      const draft = draftSignedOutAlert(expiredAt);
      const alerts = await addAlerts(playerId, [draft]);
      const keptAlerts = alerts.filter(({ id, kind }) => kind === 'match' || id === draft.id);
      await applyPlan((settings, time) => planAlertNotifications(keptAlerts, settings, time));
    },

    cancelNotifications: () => applyPlan(() => []),

    async sendTestAlert(): Promise<void> {
      const draft: AlertDraft = {
        id: `test:${services.createId()}`,
        kind: 'test',
        title: 'Test alert',
        body: 'This is how Vitrine tells you that a wished skin is in.',
        tierLine: null,
        target: { screen: 'alerts' },
        expiresAt: toIsoTime(serverClock.now()),
      };
      await addAlerts(stores.account.getState().playerId, [draft]);
      const { id, title, body, target } = draft;
      await services.notifier.schedule(title, body, new Date(services.clock.now()), { id, target });
    },
  };
}
export type AlertService = ReturnType<typeof createAlertService>;
