import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { type Catalog, createSkinSearch } from '@vitrine/core';
import { z } from 'zod';

import type { CheckResult } from './check-result';

const TOP_RESULT_COUNT = 3;
const MAX_MISS_RATE = 0.01;

const querySchema = z.object({ query: z.string(), skinIds: z.array(z.string()) });

export async function checkSearch(dataDirectory: string, catalog: Catalog): Promise<CheckResult> {
  const text = await readFile(join(dataDirectory, 'search-queries.jsonl'), 'utf8');
  const queries = text
    .trim()
    .split('\n')
    .map((line) => querySchema.parse(JSON.parse(line)));
  const searchSkins = createSkinSearch(catalog.skins);

  const misses = queries.flatMap(({ query, skinIds }) => {
    const topSkins = searchSkins(query).slice(0, TOP_RESULT_COUNT);
    if (topSkins.some((skin) => skinIds.includes(skin.id))) return [];
    return `"${query}" gave [${topSkins.map((skin) => skin.name).join(', ')}]`;
  });
  return {
    name: `Search queries answered in the top ${TOP_RESULT_COUNT}`,
    totalCount: queries.length,
    misses,
    allowedMissCount: Math.floor(queries.length * MAX_MISS_RATE),
  };
}
