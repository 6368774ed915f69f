export { buildCatalog } from './catalog/build-catalog';
export { CATALOG_ROUTES, parseCatalog } from './catalog/ingest/parse-catalog';
export { PRICE_BOOK } from './catalog/pricing/price-book';
export { createSkinPricer } from './catalog/pricing/skin-pricer';
export { TOP_UP_PACKS } from './catalog/pricing/packs';
export { createServer } from './create-server';
export { parseSettings, type Settings } from './settings';
export { STOREFRONT_TTL_MS } from './store/storefront-cache';
