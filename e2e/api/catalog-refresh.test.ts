import { DAY_MS, MINUTE_MS } from '@vitrine/core';
import { expect, onTestFinished, test } from 'vitest';

import { createTemporaryDatabase } from '../../dev/backend';
import { startTestApi, waitUntil } from './test-api';

const NEW_SKIN = 'Mystbloom Phantom';
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000099';

const waitForNewSkin = ({ findSkin }) =>
  waitUntil(async () => expect(await findSkin(NEW_SKIN)).toBeDefined());

async function createEmptyDatabase() {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  return database.url;
}

async function publishNewSkinWithNewVersion(api) {
  await api.control.publishSkin(NEW_SKIN);
  await api.control.changeGameVersion();
  api.clock.advance(15 * MINUTE_MS);
  await waitForNewSkin(api);
}

test('the catalog is refreshed after a week', async () => {
  const api = await startTestApi();
  await api.control.publishSkin(NEW_SKIN);
  expect(await api.findSkin(NEW_SKIN)).toBeUndefined();

  api.clock.advance(7 * DAY_MS);

  await waitForNewSkin(api);
});

test('a new game version causes one refresh between two instances', async () => {
  const api = await startTestApi();
  const secondInstance = await api.startInstance();

  await publishNewSkinWithNewVersion(api);
  await waitForNewSkin(secondInstance);

  expect(api.countLogLines('"reason":"gameVersion"')).toBe(1);
});

test('an unknown id causes a refresh, and the price seen before it applies', async () => {
  const api = await startTestApi();
  await api.control.publishSkin(NEW_SKIN);
  await api.control.putInDailyStore('Ava', NEW_SKIN, { price: 2500 });
  const ava = await api.signIn('Ava');
  expect((await ava.get('/store/daily')).body.offers[0]).toMatchObject({ name: null, price: 2500 });

  await waitForNewSkin(api);

  expect((await ava.get('/store/daily')).body.offers[0].name).toBe(NEW_SKIN);
  await waitUntil(async () => expect((await api.findSkin(NEW_SKIN)).basePrice).toBe(2500));
});

test('an id that stays unknown causes one refresh in ten minutes', async () => {
  const api = await startTestApi();
  const ava = await api.signIn('Ava');

  // Each new price takes a tick to appear, in which an unthrottled refresh would run.
  for (const price of [1001, 1002, 1003, 1004]) {
    await api.control.setDailyStore('Ava', [
      { skin: UNKNOWN_ID, price },
      { skin: 'Oni Phantom', price },
    ]);
    await ava.get('/store/daily');
    await waitUntil(async () => expect((await api.findSkin('Oni Phantom')).basePrice).toBe(price));
  }

  await waitUntil(() => expect(api.countLogLines('"reason":"unknownId"')).toBe(1));
});

test.each(['hideSkin', 'damageSkin'])(
  'after %s, a refresh keeps the last good form',
  async (command) => {
    const api = await startTestApi();
    const skin = await api.findSkin('Reaver Vandal');
    await api.control[command]('Reaver Vandal');

    await publishNewSkinWithNewVersion(api);

    expect(await api.findSkin(skin.name)).toEqual(skin);
  },
);

test('a failed refresh keeps the last catalog', async () => {
  const api = await startTestApi();
  const { version } = (await api.guest.get('/catalog')).body;
  await api.control.setCatalogHostUp(false);

  api.clock.advance(7 * DAY_MS);
  await waitUntil(() => expect(api.countLogLines('"task":"refresh catalog"')).toBeGreaterThan(0));

  expect((await api.guest.get('/catalog')).body.version).toBe(version);
});

test('the catalog is a 503 until the first ingest succeeds', async () => {
  const api = await startTestApi();
  await api.control.setCatalogHostUp(false);
  const { guest } = await api.startInstance({ DATABASE_URL: await createEmptyDatabase() });
  expect(await guest.get('/catalog')).toMatchObject({
    status: 503,
    body: { code: 'catalog_unavailable' },
  });

  await api.control.setCatalogHostUp(true);

  await waitUntil(async () => expect((await guest.get('/catalog')).status).toBe(200));
});

test('instances that start together on an empty database ingest once', async () => {
  const api = await startTestApi();
  const databaseUrl = await createEmptyDatabase();
  const earlierRefreshCount = api.countLogLines('Catalog refreshed');

  const instances = await Promise.all(
    [1, 2, 3].map(() => api.startInstance({ DATABASE_URL: databaseUrl })),
  );

  for (const { guest } of instances) {
    await waitUntil(async () => expect((await guest.get('/catalog')).status).toBe(200));
  }
  expect(api.countLogLines('Catalog refreshed')).toBe(earlierRefreshCount + 1);
});
