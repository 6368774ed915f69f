import { noop } from '@tanstack/react-query';
import {
  hasPassed,
  isUnresolvedSkin,
  listLiveOffers,
  resolveMarkets,
  toSavedDay,
  type SkinMarkets,
} from '@vitrine/core';
import { Mutex } from 'async-mutex';

import type { AlertService } from '@/services/alerts';
import type { CatalogService } from '@/services/catalog';
import type { PlayerData } from '@/services/player-data';
import type { ResourceName } from '@/services/player-resources';
import type { ServerClock } from '@/services/server-clock';
import type { Session } from '@/services/session/session';
import { settleAll } from '@/services/settle-all';
import type { DeviceStores } from '@/store/device-stores';
import type { GetPlayerStores } from '@/store/player-stores';

const ALERTING_RESOURCES: ResourceName[] = ['daily', 'nightMarket', 'bundles'];
const DISPLAY_RESOURCES: ResourceName[] = ['accessories', 'wallet', 'ownedItems'];

interface StoreCheckDependencies {
  stores: DeviceStores;
  getPlayerStores: GetPlayerStores;
  session: Session;
  playerData: PlayerData;
  catalog: CatalogService;
  alerts: AlertService;
  serverClock: ServerClock;
  loadState(): Promise<void>;
}

/** The one check behind launch, resume, refresh, the countdown's end and the background task. */
export function createStoreCheck(dependencies: StoreCheckDependencies) {
  const { stores, getPlayerStores, session, playerData, catalog, alerts, serverClock, loadState } =
    dependencies;
  const reconcileMutex = new Mutex();

  async function announceCachedMarkets(playerId: string): Promise<void> {
    const markets: SkinMarkets = {
      daily: playerData.getCached(playerId, 'daily')?.value,
      nightMarket: playerData.getCached(playerId, 'nightMarket')?.value,
      bundles: playerData.getCached(playerId, 'bundles')?.value,
      revealedOfferIds: await getPlayerStores(playerId).revealedOfferIds.loadValue(),
    };
    // Reading the catalog is the slowest step of a cold start, so it happens only when needed.
    const needsCatalog = listLiveOffers(markets, serverClock.now()).some(isUnresolvedSkin);
    const cachedCatalog = needsCatalog ? await catalog.getCachedCatalog() : undefined;
    await alerts.announceMarkets(playerId, resolveMarkets(markets, cachedCatalog));
  }

  async function saveCachedDay(playerId: string): Promise<void> {
    const snapshot = playerData.getCached(playerId, 'daily')?.value;
    if (snapshot) await getPlayerStores(playerId).history.saveDay(toSavedDay(snapshot));
  }

  /** Brings history, alerts and notifications in line with the cached markets. Idempotent. */
  function reconcileState(): Promise<void> {
    return reconcileMutex.runExclusive(async () => {
      await loadState();
      const account = await stores.account.loadValue();
      if (account.status === 'signedIn') {
        return settleAll([
          saveCachedDay(account.playerId),
          announceCachedMarkets(account.playerId),
        ]);
      }
      return settleAll([
        session.cleanUpSession(),
        account.expiredAt
          ? alerts.announceExpiredSession(account.playerId, account.expiredAt)
          : alerts.cancelNotifications(),
      ]);
    });
  }

  function isTodayChecked(playerId: string): boolean {
    const daily = playerData.getCached(playerId, 'daily');
    // The stored offset is stale after the device's clock is corrected, so either clock ends a day.
    const latestNow = Math.max(serverClock.now(), serverClock.getPlanningTime().deviceNow);
    if (!daily || daily.value.offers.length === 0 || hasPassed(daily.value.resetAt, latestNow))
      return false;
    return ALERTING_RESOURCES.every(
      (name) => (playerData.getCached(playerId, name)?.requestedAt ?? 0) >= daily.requestedAt,
    );
  }

  function refreshResources(playerId: string, names: ResourceName[]): Promise<void> {
    return settleAll(names.map((name) => playerData.refreshResource(playerId, name)));
  }

  async function runCheck(isForeground: boolean): Promise<void> {
    // Finishes what an interrupted check left, before a new store replaces the cached one.
    const recovery = reconcileState();
    await recovery.catch(noop);

    const { status, playerId } = stores.account.getState();
    if (status !== 'signedIn' || (!isForeground && isTodayChecked(playerId))) return recovery;
    await settleAll([
      refreshResources(playerId, ALERTING_RESOURCES).finally(reconcileState),
      refreshResources(playerId, isForeground ? DISPLAY_RESOURCES : []),
    ]);
  }

  return {
    reconcileState,
    runInForeground: () => runCheck(true),
    /** Sends no request once today's store is checked. */
    runInBackground: () => runCheck(false),
  };
}
