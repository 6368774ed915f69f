import { randomUUID } from 'node:crypto';

import { DAY_MS, toUtcDate } from '@vitrine/core';
import { expect, test } from 'vitest';

import { createFakeDevice } from '../../test/fakes/fake-device';

const DAY = { date: '2027-01-06', offers: [{ skinId: 'oni-phantom', price: 1775 }] };

/** What format 1 stores outside the cache. Every later release must open these rows whole. */
const FORMAT_1_DOCUMENTS = {
  account: { status: 'signedIn', playerId: 'ava' },
  consent: true,
  wishlist: [
    {
      id: 'entry',
      skinId: 'oni-phantom',
      levelIndex: 4,
      variantId: 'red',
      createdAt: '2027-01-05T10:00:00.000Z',
    },
  ],
  'recent-skins': ['oni-phantom'],
  'alert-settings': {
    wishlistMatch: true,
    tierSummary: false,
    hasQuietHours: true,
    quietStart: '23:00',
    quietEnd: '07:00',
  },
  currency: 'EUR',
  'typed-balance': { premium: 1000, upgrade: 40 },
  'clock-offset': 600_000,
  notifications: [
    { id: 'reminder:2027-01-08', deliverAt: 1_799_438_400_000, expiresAt: 1_799_452_800_000 },
  ],
  'players/ava/history/2027-01': [DAY],
  'players/ava/alerts': [
    {
      id: 'ava:daily:2027-01-07:oni-phantom',
      kind: 'match',
      title: 'Oni Phantom is in your store today',
      body: '1,775 VP.',
      tierLine: null,
      target: { screen: 'skin', skinId: 'oni-phantom' },
      createdAt: '2027-01-06T01:00:00.000Z',
      expiresAt: '2027-01-07T00:00:00.000Z',
      isRead: true,
    },
  ],
  'players/ava/reveals': ['offer-1'],
};

test('rows in format 1 open whole', async () => {
  const device = createFakeDevice();
  for (const [key, data] of Object.entries(FORMAT_1_DOCUMENTS))
    device.storage.rows.set(key, JSON.stringify({ version: 1, data }));

  const runtime = device.startRuntime();
  const { history, alerts, revealedOfferIds } = runtime.getPlayerStores('ava');
  await Promise.all([
    runtime.loadState(),
    history.loadDays(),
    alerts.loadValue(),
    revealedOfferIds.loadValue(),
  ]);

  const stores = [...Object.values(runtime.stores), history, alerts, revealedOfferIds];
  expect(stores.map((store) => store.getState())).toEqual(Object.values(FORMAT_1_DOCUMENTS));
});

test("ten years of history fit Android's default limits with room for the catalog", async () => {
  const device = createFakeDevice();
  const { history } = device.startRuntime().getPlayerStores(randomUUID());
  for (let dayIndex = 0; dayIndex < 3653; dayIndex += 1) {
    const offers = Array.from({ length: 4 }, () => ({ skinId: randomUUID(), price: 1775 }));
    await history.saveDay({ date: toUtcDate(device.time.now + dayIndex * DAY_MS), offers });
  }

  const rowSizes = [...device.storage.rows].map(([key, row]) => Buffer.byteLength(key + row));
  expect(rowSizes).toHaveLength(121);
  expect(Math.max(...rowSizes)).toBeLessThan(20_000);
  expect(rowSizes.reduce((sum, size) => sum + size)).toBeLessThan(1_500_000);
});
