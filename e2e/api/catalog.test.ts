import { catalogSchema } from '@vitrine/core';
import { expect, test } from 'vitest';

import { startTestApi, waitUntil } from './test-api';

test('the catalog matches its schema and covers every availability', async () => {
  const { guest } = await startTestApi();
  const { skins } = catalogSchema.parse((await guest.get('/catalog')).body);
  expect(new Set(skins.map((skin) => skin.availability))).toEqual(
    new Set(['store', 'limited', 'bundleOnly', 'battlePass', 'agentGear', 'promo']),
  );
});

test('only the current version gives 304, by since or by ETag', async () => {
  const { guest } = await startTestApi();
  const { body, headers } = await guest.get('/catalog');

  expect((await guest.get(`/catalog?since=${body.version}`)).status).toBe(304);
  expect((await guest.get('/catalog', { 'if-none-match': headers.etag })).status).toBe(304);
  expect((await guest.get('/catalog?since=outdated')).status).toBe(200);
});

test('the catalog is gzipped only for a client that accepts gzip', async () => {
  const { guest } = await startTestApi();
  const gzipped = await guest.get('/catalog', { 'accept-encoding': 'br, gzip' });
  const plain = await guest.get('/catalog', { 'accept-encoding': 'gzip;q=0' });

  expect(gzipped.headers['content-encoding']).toBe('gzip');
  expect(plain.headers['content-encoding']).toBeUndefined();
  expect(gzipped.body).toEqual(plain.body);
});

test('a seen price reaches every instance under one new version', async () => {
  const api = await startTestApi();
  const instances = [api, await api.startInstance()];
  const readVersion = async ({ guest }) => (await guest.get('/catalog')).body.version;
  const initialVersion = await readVersion(api);

  await api.control.putInDailyStore('Ava', 'Oni Phantom', { price: 3200 });
  await (await api.signIn('Ava')).get('/store/daily');

  for (const { findSkin } of instances) {
    await waitUntil(async () =>
      expect(await findSkin('Oni Phantom')).toMatchObject({ basePrice: 3200, priceSource: 'seen' }),
    );
  }
  const [firstVersion, secondVersion] = await Promise.all(instances.map(readVersion));
  expect(firstVersion).not.toBe(initialVersion);
  expect(secondVersion).toBe(firstVersion);
});

test('the newest sighting wins, whichever instance made it', async () => {
  const api = await startTestApi();
  const instances = [await api.startInstance(), await api.startInstance()];

  for (const [index, price] of [3200, 1500].entries()) {
    await api.control.putInDailyStore('Ava', 'Oni Phantom', { price });
    await (await instances[index].signIn('Ava')).get('/store/daily');
  }
  // Closing saves pending sightings, so the older one is written last.
  for (const instance of instances.toReversed()) await instance.close();

  const { findSkin } = await api.startInstance();
  expect((await findSkin('Oni Phantom')).basePrice).toBe(1500);
});
