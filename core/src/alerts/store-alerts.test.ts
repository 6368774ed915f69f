import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildBundle, buildOffer, buildSnapshot, DELUXE_TIER } from '../../test/builders';
import { formatAlertBody, mergeAlerts } from './alert';
import { DEFAULT_ALERT_SETTINGS } from './alert-settings';
import { draftStoreAlerts } from './store-alerts';

const NOW = '2027-01-07T12:00:00.000Z';
const DAILY = buildSnapshot({
  offers: [buildOffer({ skinId: 'sakura', tier: DELUXE_TIER }), buildOffer()],
});
const NIGHT_MARKET = {
  offers: [buildOffer({ id: 'card', kind: 'discount', price: 1118, discountPercent: 37 })],
  endsAt: '2027-01-14T00:00:00Z',
};

function draftAlerts(markets, overrides = {}) {
  return draftStoreAlerts({
    playerId: 'ava',
    markets: { revealedOfferIds: [], ...markets },
    wishedSkinIds: new Set(['reaver-vandal']),
    settings: DEFAULT_ALERT_SETTINGS,
    existingAlerts: [],
    now: Date.parse(NOW),
    ...overrides,
  });
}

const formatAlerts = (drafts) =>
  drafts.map((draft) => `${draft.title}: ${formatAlertBody(draft, Date.parse(NOW))}`);

test('a match carries the tier line instead of a summary', () => {
  expect(formatAlerts(draftAlerts({ daily: DAILY }))).toEqual([
    'Reaver Vandal is in your store today: 1,775 VP. Ends in 12 hours. Today: 1 Premium, 1 Deluxe.',
  ]);
});

test('a day without a match gets a single summary', () => {
  expect(formatAlerts(draftAlerts({ daily: DAILY }, { wishedSkinIds: new Set() }))).toEqual([
    'Your new store is in: Today: 1 Premium, 1 Deluxe.',
  ]);
});

test('deleting an announced wish triggers no summary', () => {
  expect(
    draftAlerts(
      { daily: DAILY },
      { wishedSkinIds: new Set(), existingAlerts: draftAlerts({ daily: DAILY }) },
    ),
  ).toEqual([]);
});

test('an alert for a sealed card holds neither its skin nor its price', () => {
  const drafts = draftAlerts({ nightMarket: NIGHT_MARKET });
  expect(drafts).toHaveLength(1);
  expect(JSON.stringify(drafts)).not.toMatch(/reaver|1,?118|37/i);
});

test("a wholesale bundle is announced at the bundle's price", () => {
  expect(formatAlerts(draftAlerts({ bundles: [buildBundle({ wholesaleOnly: true })] }))).toEqual([
    'Reaver Vandal is in a bundle now: 7,100 VP for the whole bundle. Ends in 6 days.',
  ]);
});

test('any sequence of checks and reveals announces a skin once a market', () => {
  fc.assert(
    fc.property(fc.array(fc.subarray(['card']), { minLength: 1 }), (reveals) => {
      const markets = { daily: DAILY, nightMarket: NIGHT_MARKET, bundles: [buildBundle()] };
      const alerts = reveals.reduce(
        (existingAlerts, revealedOfferIds) =>
          mergeAlerts(
            existingAlerts,
            draftAlerts({ ...markets, revealedOfferIds }, { existingAlerts }),
            NOW,
          ),
        [],
      );
      expect(alerts).toHaveLength(3);
    }),
  );
});

test('a full list drops expired alerts but keeps live ones', () => {
  const expired = Array.from({ length: 200 }, (_, index) => ({
    id: `expired-${index}`,
    expiresAt: NOW,
  }));
  const alerts = mergeAlerts(
    [...expired, { id: 'live', expiresAt: NIGHT_MARKET.endsAt }],
    draftAlerts({ daily: DAILY }),
    NOW,
  );
  expect(alerts.slice(-2).map(({ id }) => id)).toEqual(['expired-198', 'live']);
});
