import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { bundlesSchema, type Catalog, indexCatalog, marketSchema } from '@vitrine/core';
import {
  type CatalogRecords,
  createCatalogLookup,
  createStorePresenter,
  normalizeStorefront,
  publishCatalog,
  storefrontSchema,
  type StorePresenter,
} from '@vitrine/server';

import { type Capture, listCapturedPrices, type PriceLine } from './capture-prices';
import type { CheckResult } from './check-result';

function listServedPrices(capture: Capture, presenter: StorePresenter): PriceLine[] {
  const storefront = normalizeStorefront(storefrontSchema.parse(capture), Date.now());
  const listOffers = (market: 'daily' | 'discount' | 'accessories') =>
    marketSchema.parse(presenter.presentMarket(storefront[market])).offers;
  const lines: PriceLine[] = [];

  for (const { kind, skinId, price } of [...listOffers('daily'), ...listOffers('accessories')]) {
    lines.push([kind, skinId, price]);
  }
  for (const { kind, skinId, price, originalPrice, discountPercent } of listOffers('discount')) {
    lines.push([kind, skinId, price, originalPrice, discountPercent]);
  }
  for (const bundle of bundlesSchema.parse(storefront.bundles.map(presenter.presentBundle))) {
    lines.push(['bundle', bundle.id, bundle.price]);
    for (const { skinId, price, priceInBundle } of bundle.items) {
      lines.push([bundle.id, skinId, price, priceInBundle]);
    }
  }
  for (const { amount, price } of storefront.radianitePacks) {
    lines.push(['radianite', amount, price]);
  }
  return lines;
}

export async function checkStorefronts(
  dataDirectory: string,
  records: CatalogRecords,
  catalog: Catalog,
): Promise<CheckResult[]> {
  const lookup = createCatalogLookup(records);
  const published = publishCatalog(catalog);
  const presenter = createStorePresenter({
    getLookup: () => lookup,
    getPublished: () => published,
  });
  const { findSkin } = indexCatalog(catalog);
  const captureDirectory = join(dataDirectory, 'riot');

  async function checkCapture(fileName: string): Promise<CheckResult> {
    const capture: Capture = JSON.parse(await readFile(join(captureDirectory, fileName), 'utf8'));
    const expectedLines = listCapturedPrices(capture, findSkin).map((line) => line.join(' '));
    const servedLines = listServedPrices(capture, presenter).map((line) => line.join(' '));
    return {
      name: `Offers of ${fileName} served at Riot's prices`,
      totalCount: expectedLines.length,
      misses: [
        ...expectedLines
          .filter((line) => !servedLines.includes(line))
          .map((line) => `missing: ${line}`),
        ...servedLines
          .filter((line) => !expectedLines.includes(line))
          .map((line) => `unexpected: ${line}`),
      ],
    };
  }

  const fileNames = await readdir(captureDirectory);
  return Promise.all(
    fileNames.filter((name) => /^storefront.*\.json$/.test(name)).map(checkCapture),
  );
}
