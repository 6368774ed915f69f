import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { wireCatalogSchema } from './catalog/wire-catalog';
import type { Dataset } from './context';
import { InputError, parseInput } from './input-error';
import { createReplayedStore } from './store/replayed-store';

const envelopeSchema = z.object({ data: z.unknown() });

function readJson(...pathSegments: string[]): unknown {
  return JSON.parse(readFileSync(path.join(...pathSegments), 'utf8'));
}

function readCatalogRoute(directory: string, route: string): unknown {
  return parseInput(envelopeSchema, readJson(directory, 'catalog', `${route}.json`)).data;
}

function readNewestStorefront(directory: string): unknown {
  const fileName = readdirSync(path.join(directory, 'riot'))
    .sort()
    .findLast((name) => /^storefront-.*\.json$/.test(name));
  if (!fileName) throw new Error('No file matches riot/storefront-*.json.');
  return readJson(directory, 'riot', fileName);
}

function readDataset(directory: string): Dataset {
  const routes = Object.keys(wireCatalogSchema.shape);
  const catalog = parseInput(
    wireCatalogSchema,
    Object.fromEntries(routes.map((route) => [route, readCatalogRoute(directory, route)])),
  );
  const seasons = readCatalogRoute(directory, 'seasons');
  const battlePass = catalog.contracts.findLast(({ content }) => content.relationType === 'Season');
  if (!battlePass?.content.relationUuid) throw new Error('contracts.json has no Season contract.');
  return {
    catalog,
    listSeasons: () => seasons,
    actId: battlePass.content.relationUuid,
    battlePassId: battlePass.uuid,
    unreleasedSkinIds: [],
    store: createReplayedStore(readNewestStorefront(directory)),
  };
}

export function loadReplayDataset(directory: string): Dataset {
  try {
    return readDataset(directory);
  } catch (error) {
    throw new InputError(
      `Cannot replay ${directory}: it must hold catalog/<route>.json and riot/storefront-<date>.json.\n` +
        (error as Error).message,
    );
  }
}
