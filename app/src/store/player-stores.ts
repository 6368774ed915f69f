import { alertSchema } from '@vitrine/core';
import { z } from 'zod';

import type { DocumentStorage } from '@/store/document-storage';
import { defineList } from '@/store/document-type';
import { createHistoryStore } from '@/store/history-store';
import { createPersistedStore } from '@/store/persisted-store';

function createPlayerStores(documents: DocumentStorage, playerId: string | null) {
  const prefix = `players/${playerId ?? 'guest'}`;
  return {
    history: createHistoryStore(documents, `${prefix}/history/`),
    alerts: createPersistedStore(documents, `${prefix}/alerts`, defineList(alertSchema)),
    revealedOfferIds: createPersistedStore(documents, `${prefix}/reveals`, defineList(z.string())),
  };
}
type PlayerStores = ReturnType<typeof createPlayerStores>;

/** `playerId` is null on a device where nobody has signed in yet. */
export type GetPlayerStores = (playerId: string | null) => PlayerStores;

export function createPlayerStoreRegistry(documents: DocumentStorage): GetPlayerStores {
  const storesByPlayerId = new Map<string | null, PlayerStores>();
  return (playerId) => {
    const stores = storesByPlayerId.get(playerId) ?? createPlayerStores(documents, playerId);
    storesByPlayerId.set(playerId, stores);
    return stores;
  };
}
