import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { createAlertService } from '@/services/alerts';
import { createCatalogService } from '@/services/catalog';
import type { DeviceServices } from '@/services/device-services';
import { clearPlayerData, createPlayerData } from '@/services/player-data';
import { createServerClock } from '@/services/server-clock';
import { createSession } from '@/services/session/session';
import { createStoreCheck } from '@/services/store-check';
import { createDeviceStores } from '@/store/device-stores';
import { createDocumentStorage } from '@/store/document-storage';
import { createPlayerStoreRegistry } from '@/store/player-stores';
import { toSavedDay, type StoreSnapshot } from '@vitrine/core';

/** Wires up everything below the screens. The background task and the screens share one runtime. */
export function createRuntime(services: DeviceServices) {
  const queryClient = new QueryClient({
    defaultOptions: {
      // The store check decides when to fetch and retry, and offline is a state that screens show.
      queries: {
        retry: false,
        networkMode: 'always',
        gcTime: Infinity,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const documents = createDocumentStorage(services.storage, services.clock);
  const stores = createDeviceStores(documents);
  const getPlayerStores = createPlayerStoreRegistry(documents);
  const serverClock = createServerClock(services.clock, stores.clockOffsetMs);
  const catalog = createCatalogService(services.api, documents, queryClient);
  const session = createSession({
    services,
    account: stores.account,
    clearPlayerData: () => clearPlayerData(documents, queryClient),
  });
  const playerData = createPlayerData({ services, documents, queryClient, session, serverClock });
  const alerts = createAlertService({ services, stores, getPlayerStores, serverClock });

  async function restoreState(): Promise<void> {
    await Promise.allSettled(Object.values(stores).map((store) => store.loadValue()));
    const { status, playerId } = stores.account.getState();
    if (status !== 'signedIn') return;
    await Promise.allSettled([
      playerData.restoreResources(playerId),
      getPlayerStores(playerId).revealedOfferIds.loadValue(),
    ]);
  }

  let restoration: Promise<void> | undefined;
  /** Reads, once, what the first screen needs. The catalog and history load after it is shown. */
  const loadState = () => (restoration ??= restoreState());

  return {
    services,
    queryClient,
    stores,
    getPlayerStores,
    serverClock,
    catalog,
    session,
    playerData,
    alerts,
    loadState,
    storeCheck: createStoreCheck({
      stores,
      getPlayerStores,
      session,
      playerData,
      catalog,
      alerts,
      serverClock,
      loadState,
    }),
    storageFault: documents.lastFault,
    isOnline: createStore(() => true),
    /** `serverClock`, published once a second while the app is open. */
    currentTime: createStore(() => serverClock.now()),
    /** Why the last sign-in did not complete, in the player's words. */
    signInFailure: createStore<string | null>(() => null),
    history: {
      saveSnapshot: (snapshot: StoreSnapshot) =>
        getPlayerStores(snapshot.playerId).history.saveDay(toSavedDay(snapshot)),
    },
    async clearCache(): Promise<void> {
      await Promise.all([catalog.clearCatalog(), clearPlayerData(documents, queryClient)]);
    },
  };
}
export type Runtime = ReturnType<typeof createRuntime>;
