import { hash } from 'node:crypto';

import type { FastifyInstance } from 'fastify';

import type { StandInContext } from '../context';
import { nameRoute } from '../faults';
import { serializeWithLocalMedia } from './wire-catalog';

export function getClientVersion({ dataset, state }: StandInContext): string {
  return dataset.catalog.version.riotClientVersion.replace(/\d+$/, (buildNumber) =>
    String(Number(buildNumber) + state.gameVersionIncrement),
  );
}

function listWeapons({ dataset, state }: StandInContext) {
  return dataset.catalog.weapons.map((weapon) => ({
    ...weapon,
    skins: weapon.skins
      .filter((skin) => !state.hiddenSkinIds.has(skin.uuid))
      .map((skin) => (state.damagedSkinIds.has(skin.uuid) ? { ...skin, levels: null } : skin)),
  }));
}

export function registerCatalogRoutes(app: FastifyInstance, context: StandInContext): void {
  const { catalog, listSeasons } = context.dataset;
  const catalogDigest = hash('sha1', JSON.stringify(catalog));

  // The manifest id covers the tables and the media host, so that a server with a stored catalog
  // downloads it again when either has changed.
  function getVersion(standInHost: string) {
    const riotClientVersion = getClientVersion(context);
    const digest = hash('sha1', catalogDigest + standInHost + riotClientVersion);
    return { ...catalog.version, riotClientVersion, manifestId: digest.slice(0, 16).toUpperCase() };
  }

  const dataGetters = new Map<string, (standInHost: string) => unknown>([
    ...Object.entries(catalog).map(([route, data]) => [route, () => data] as const),
    ['weapons', () => listWeapons(context)],
    ['seasons', () => listSeasons(context.clock.now())],
    ['version', getVersion],
  ]);

  for (const [route, getData] of dataGetters) {
    app.get(`/valorant-api.com/v1/${route}`, nameRoute('catalog'), ({ host }, reply) =>
      reply
        .type('application/json')
        .send(serializeWithLocalMedia({ status: 200, data: getData(host) }, host)),
    );
  }
}
