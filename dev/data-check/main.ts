import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { formatAmount } from '@vitrine/core';
import { buildCatalog } from '@vitrine/server';

import { checkIngest } from './check-ingest';
import { checkPrices } from './check-prices';
import { checkSearch } from './check-search';
import { checkStorefronts } from './check-storefronts';
import { loadCatalogRecords } from './load-catalog';

const REQUIRED_ENTRIES = ['catalog/', 'riot/', 'skin-prices.csv', 'search-queries.jsonl'];

const [dataDirectory] = process.argv.slice(2);
if (!dataDirectory || !REQUIRED_ENTRIES.every((entry) => existsSync(join(dataDirectory, entry)))) {
  console.error('Usage: npm run check:data -- <directory>');
  console.error(`The directory must contain ${REQUIRED_ENTRIES.join(', ')}.`);
  process.exit(2);
}

const records = await loadCatalogRecords(dataDirectory);
const catalog = buildCatalog(records);
const results = [
  await checkIngest(dataDirectory, catalog),
  ...(await checkPrices(dataDirectory, catalog)),
  await checkSearch(dataDirectory, catalog),
  ...(await checkStorefronts(dataDirectory, records, catalog)),
];

for (const { name, totalCount, misses, allowedMissCount = 0 } of results) {
  const isPassing = misses.length <= allowedMissCount;
  const score = `${formatAmount(totalCount - misses.length)} of ${formatAmount(totalCount)}`;
  const tolerance =
    allowedMissCount > 0 ? ` (${misses.length} missed, ${allowedMissCount} allowed)` : '';
  console.log(`${isPassing ? 'pass' : 'FAIL'}  ${name}: ${score}${tolerance}`);
  if (!isPassing) {
    for (const miss of misses) console.log(`      ${miss}`);
    process.exitCode = 1;
  }
}
