export { createServer } from './create-server';
export { parseSettings } from './settings';
export { STOREFRONT_TTL_MS } from './store/storefront-cache';

// The parts that need no database or network, for data checks and benchmarks.
export { buildCatalog } from './catalog/build-catalog';
export { createCatalogLookup } from './catalog/catalog-lookup';
export { CATALOG_ROUTES, parseCatalog } from './catalog/ingest/parse-catalog';
export { PRICE_BOOK, type PriceBook } from './catalog/pricing/price-book';
export { createSkinPricer } from './catalog/pricing/skin-pricer';
export { publishCatalog } from './catalog/published-catalog';
export type { CatalogRecords } from './catalog/records';
export { storefrontSchema } from './riot/storefront-schema';
export { normalizeStorefront } from './store/normalize-storefront';
export { createStorePresenter, type StorePresenter } from './store/store-presenter';
