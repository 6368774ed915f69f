import { bundlesSchema, marketSchema, SECOND_MS, storeSnapshotSchema } from '@vitrine/core';
import { STOREFRONT_TTL_MS } from '@vitrine/server';
import { expect, test } from 'vitest';

import { startTestApi } from './test-api';

const STORE_PATHS = ['/store/daily', '/store/discount', '/store/bundles', '/store/accessories'];

test("the daily store has the player's offers by skin id, and the store day", async () => {
  const { signIn, control } = await startTestApi();
  const ava = await signIn('Ava');

  expect(storeSnapshotSchema.parse((await ava.get('/store/daily')).body)).toMatchObject({
    playerId: ava.tokens.playerId,
    date: '2026-12-22',
    resetAt: '2026-12-23T00:00:00.000Z',
    offers: (await control.getOffers('Ava')).daily,
  });
});

test('players of every region get their own store', async () => {
  const { signIn, control } = await startTestApi();
  for (const [login, { daily }] of (await control.mintPlayers(6)).entries()) {
    const { body } = await (await signIn(login)).get('/store/daily');
    expect(body.offers).toMatchObject(daily);
  }
});

test("the Night Market has Riot's discounts", async () => {
  const { signIn, control } = await startTestApi();
  const { body } = await (await signIn('Ava')).get('/store/discount');
  expect(marketSchema.parse(body).offers).toMatchObject(
    (await control.getOffers('Ava')).nightMarket,
  );
});

test('a closed Night Market has no offers and no end', async () => {
  const { signIn, control } = await startTestApi();
  await control.setNightMarketOpen(false);
  const { body } = await (await signIn('Ava')).get('/store/discount');
  expect(body).toEqual({ offers: [], endsAt: null });
});

test('bundle items of every type have a name and, titles aside, a picture', async () => {
  const { signIn } = await startTestApi();
  const { body } = await (await signIn('Ava')).get('/store/bundles');
  const items = bundlesSchema.parse(body).flatMap((bundle) => bundle.items);

  expect(new Set(items.map((item) => item.type))).toEqual(
    new Set(['skin', 'buddy', 'spray', 'card', 'title', 'flex', 'currency']),
  );
  expect(items.filter((item) => !item.name || (!item.imageUrl && item.type !== 'title'))).toEqual(
    [],
  );
});

test('accessories are named and priced in Kingdom Credits', async () => {
  const { signIn } = await startTestApi();
  const { body } = await (await signIn('Ava')).get('/store/accessories');
  expect(marketSchema.parse(body).offers).toMatchObject(
    [7500, 5500, 4000, 2500].map((price) => ({
      price,
      currency: 'accessory',
      name: expect.any(String),
    })),
  );
});

test('four parallel store requests cost one storefront call', async () => {
  const { signIn, control } = await startTestApi();
  const ava = await signIn('Ava');
  await control.delayResponses(200, { route: 'storefront' });

  await Promise.all(STORE_PATHS.map((path) => ava.get(path)));

  expect(await control.countCalls('storefront')).toBe(1);
});

test('a storefront is reused until its TTL has passed', async () => {
  const { signIn, control, clock } = await startTestApi();
  const ava = await signIn('Ava');
  for (const path of STORE_PATHS) await ava.get(path);
  expect(await control.countCalls('storefront')).toBe(1);

  clock.advance(STOREFRONT_TTL_MS);
  await ava.get('/store/daily');

  expect(await control.countCalls('storefront')).toBe(2);
});

test('a storefront is not reused past the reset', async () => {
  const { signIn, control, clock } = await startTestApi();
  await control.setClock('2026-12-22T23:59:45Z');
  const ava = await signIn('Ava');
  await ava.get('/store/daily');

  clock.advance(15 * SECOND_MS);

  expect((await ava.get('/store/daily')).body.date).toBe('2026-12-23');
});

test("yesterday's store keeps its date and is not cached", async () => {
  const { signIn, control } = await startTestApi();
  await control.nextDay();
  await control.serveYesterdaysStore('Ava');
  const ava = await signIn('Ava');

  expect((await ava.get('/store/daily')).body.date).toBe('2026-12-22');
  expect((await ava.get('/store/daily')).body.date).toBe('2026-12-23');
});

test("an unsigned token with a player's id does not get their cached store", async () => {
  const { signIn } = await startTestApi();
  const ava = await signIn('Ava');
  await ava.get('/store/daily');

  const unsignedToken = ava.tokens.accessToken.replace(/[^.]+$/, 'invalid');
  const response = await ava.get('/store/daily', { authorization: `Bearer ${unsignedToken}` });

  expect(response.status).toBe(401);
});

test('an empty daily store is no_game_data', async () => {
  const { signIn, control } = await startTestApi();
  await control.setDailyStore('Ava', []);
  const response = await (await signIn('Ava')).get('/store/daily');
  expect(response).toMatchObject({ status: 404, body: { code: 'no_game_data' } });
});
