import { CURRENCY_IDS } from '../ids';
import { BUNDLES } from '../store/bundles';
import { buildAccessories } from './accessories';
import { buildContracts } from './contracts';
import { buildCompetitiveTiers } from './ranks';
import { COLLECTIONS } from './skin-table';
import { buildContentTiers } from './tiers';
import { buildWeapons, RANDOM_THEME, STANDARD_THEME } from './weapons';
import { buildImageUrl, type WireCatalog } from './wire-catalog';

const CURRENCIES = [
  { uuid: CURRENCY_IDS.premium, displayName: 'VALORANT POINTS' },
  { uuid: CURRENCY_IDS.upgrade, displayName: 'RADIANITE Points' },
  { uuid: CURRENCY_IDS.accessory, displayName: 'Kingdom Credits' },
];

export function buildCatalog(): WireCatalog {
  return {
    ...buildAccessories(),
    weapons: buildWeapons(),
    themes: [...COLLECTIONS, STANDARD_THEME, RANDOM_THEME].map(({ themeId, name }) => ({
      uuid: themeId,
      displayName: name,
      displayIcon: null,
      storeFeaturedImage: null,
    })),
    bundles: BUNDLES.map(({ id, name }) => ({
      uuid: id,
      displayName: name,
      displayNameSubText: null,
      displayIcon: buildImageUrl('bundles', id),
      displayIcon2: buildImageUrl('bundles', id, 'displayicon2'),
      verticalPromoImage: null,
    })),
    currencies: CURRENCIES.map((currency) => ({
      ...currency,
      displayIcon: buildImageUrl('currencies', currency.uuid),
      largeIcon: buildImageUrl('currencies', currency.uuid, 'largeicon'),
    })),
    contenttiers: buildContentTiers(),
    competitivetiers: buildCompetitiveTiers(),
    contracts: buildContracts(),
    version: {
      manifestId: '5D1A7C03E94B62F8',
      branch: 'release-13.06',
      version: '13.06.00.5435758',
      riotClientVersion: 'release-13.06-shipping-13-5435758',
      riotClientBuild: '130.0.0.1000.2000',
      buildDate: '2026-09-15T00:00:00Z',
    },
  };
}
