import { noop, queryOptions, type QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import type { DeviceServices } from '@/services/device-services';
import { RESOURCES, type ResourceName, type ResourceValues } from '@/services/player-resources';
import { QUERY_KEYS } from '@/services/query-keys';
import type { ServerClock } from '@/services/server-clock';
import type { Session } from '@/services/session/session';
import type { DocumentStorage } from '@/store/document-storage';
import { defineValue } from '@/store/document-type';

const KEY_PREFIX = 'cache/players/';

interface Fetched<Name extends ResourceName> {
  value: ResourceValues[Name];
  /** On the device's clock. */
  requestedAt: number;
}

interface PlayerDataDependencies {
  services: DeviceServices;
  documents: DocumentStorage;
  queryClient: QueryClient;
  session: Session;
  serverClock: ServerClock;
}

const getStorageKey = (playerId: string | null, name: ResourceName) =>
  `${KEY_PREFIX}${playerId}/${name}`;

export async function clearPlayerData(
  documents: DocumentStorage,
  queryClient: QueryClient,
): Promise<void> {
  // The reset is synchronous. Its promise covers refetches, which wait for a sign-out in progress.
  void queryClient.resetQueries({ queryKey: QUERY_KEYS.players });
  await documents.removeDocuments(KEY_PREFIX);
}

/** A player's server data: queries whose replies are also stored for offline use. */
export function createPlayerData({
  services,
  documents,
  queryClient,
  session,
  serverClock,
}: PlayerDataDependencies) {
  function getCached<Name extends ResourceName>(playerId: string | null, name: Name) {
    return queryClient.getQueryData<Fetched<Name>>(QUERY_KEYS.playerResource(playerId, name));
  }

  async function fetchResource<Name extends ResourceName>(
    playerId: string | null,
    name: Name,
  ): Promise<Fetched<Name>> {
    const { fetchValue, getServerTime, shouldKeepCached } = RESOURCES[name];
    const requestedAt = services.clock.now();
    const reply = await session.sendAuthorized((credentials) =>
      fetchValue(services.api, credentials),
    );

    const cached = getCached(playerId, name);
    const value = cached && shouldKeepCached?.(cached.value, reply) ? cached.value : reply;
    await Promise.all([
      // `documents` reports a failed write. The reply is still shown and alerted on.
      documents.writeDocument(getStorageKey(playerId, name), { value, requestedAt }).catch(noop),
      getServerTime && serverClock.recordServerTime(getServerTime(reply), requestedAt),
    ]);
    return { value, requestedAt };
  }

  function getQuery<Name extends ResourceName>(playerId: string | null, name: Name) {
    return queryOptions({
      queryKey: QUERY_KEYS.playerResource(playerId, name),
      queryFn: () => fetchResource(playerId, name),
    });
  }

  async function restoreResource(playerId: string, name: ResourceName): Promise<void> {
    const schema = z.object({ value: RESOURCES[name].schema, requestedAt: z.number() });
    const stored = await documents.readDocument(
      getStorageKey(playerId, name),
      defineValue(schema.nullable(), null),
    );
    if (stored)
      queryClient.setQueryData(QUERY_KEYS.playerResource(playerId, name), stored, { updatedAt: 0 });
  }

  return {
    getCached,
    getQuery,
    refreshResource: (playerId: string, name: ResourceName) =>
      queryClient.query(getQuery(playerId, name)),
    async restoreResources(playerId: string): Promise<void> {
      const names = Object.keys(RESOURCES) as ResourceName[];
      await Promise.allSettled(names.map((name) => restoreResource(playerId, name)));
    },
  };
}
export type PlayerData = ReturnType<typeof createPlayerData>;
