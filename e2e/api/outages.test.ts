import { MINUTE_MS } from '@vitrine/core';
import { expect, test } from 'vitest';

import { executeSql } from '../../dev/backend/database';
import { getDatabaseName, replaceDatabaseName } from '../../dev/backend/database-url';
import { startTestApi, waitUntil } from './test-api';

/** Affects only the test's own database, and drops its connections as a restart does. */
async function setDatabaseUp(databaseUrl, isUp) {
  const name = getDatabaseName(databaseUrl);
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  await executeSql(maintenanceUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isUp}`);
  if (isUp) return;
  await executeSql(
    maintenanceUrl,
    'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [name],
  );
}

test('stores and the catalog are served while the database is down', async () => {
  const { signIn, guest, control, databaseUrl } = await startTestApi();
  await setDatabaseUp(databaseUrl, false);

  const { body } = await (await signIn('Ava')).get('/store/daily');

  expect(body.offers).toMatchObject((await control.getOffers('Ava')).daily);
  expect((await guest.get('/catalog')).status).toBe(200);
});

test('health and share links are a 503 while the database is down, and then recover', async () => {
  const { signIn, guest, databaseUrl } = await startTestApi();
  const { id } = (await (await signIn('Ava')).shareStore('daily')).body;
  const readStatuses = () =>
    Promise.all(
      ['/health', `/share/${id}`, `/s/${id}`].map(async (path) => (await guest.get(path)).status),
    );

  await setDatabaseUp(databaseUrl, false);
  expect(await readStatuses()).toEqual([503, 503, 503]);

  await setDatabaseUp(databaseUrl, true);
  expect(await readStatuses()).toEqual([200, 200, 200]);
});

test('a price seen while the database is down is saved afterwards', async () => {
  const { signIn, control, findSkin, databaseUrl, countLogLines } = await startTestApi();
  await setDatabaseUp(databaseUrl, false);
  await control.putInDailyStore('Ava', 'Oni Phantom', { price: 3200 });
  await (await signIn('Ava')).get('/store/daily');
  await waitUntil(() => expect(countLogLines('"task":"save sightings"')).toBe(1));

  await setDatabaseUp(databaseUrl, true);

  await waitUntil(async () => expect((await findSkin('Oni Phantom')).basePrice).toBe(3200));
});

test('an instance that starts while the catalog host is down serves stores', async () => {
  const { control, startInstance } = await startTestApi();
  await control.setCatalogHostUp(false);
  const ava = await (await startInstance()).signIn('Ava');

  expect((await ava.get('/store/daily')).body.offers).toMatchObject(
    (await control.getOffers('Ava')).daily,
  );
});

test('a Riot host that does not respond gives 504', async () => {
  const { signIn, control } = await startTestApi();
  await control.delayResponses(MINUTE_MS);
  const response = await (await signIn('Ava')).get('/store/daily');
  expect(response).toMatchObject({ status: 504, body: { code: 'upstream_timeout' } });
});

test('shutdown completes a request in flight and then closes its connection', async () => {
  const { control, startInstance } = await startTestApi();
  const instance = await startInstance();
  await control.delayResponses(1000, { route: 'storefront' });
  const response = (await instance.signIn('Ava')).get('/store/daily');
  await waitUntil(async () => expect(await control.countCalls('storefront')).toBe(1));

  await instance.close();

  expect((await response).status).toBe(200);
});
