import { afterAll, beforeAll, expect, it } from 'vitest';

import { createApiClient } from '../../app/device/api-client';
import { SKINS, UNRELEASED_SKIN } from '../stand-in/catalog/skin-table';
import { createTemporaryDatabase, startBackend } from '.';

let database, backend, api;

beforeAll(async () => {
  database = await createTemporaryDatabase();
  backend = await startBackend({ databaseUrl: database.url });
  api = createApiClient(backend.apiUrl);
});

afterAll(async () => {
  await backend?.stop();
  await database?.drop();
});

it("serves each skin with the price and availability of the stand-in's table", async () => {
  const { skins } = await api.getCatalog(null);
  const expected = SKINS.filter((skin) => skin !== UNRELEASED_SKIN).map((skin) => [
    skin.name,
    skin.price,
    skin.collection.availability,
  ]);
  expect(skins.map((skin) => [skin.name, skin.basePrice, skin.availability]).sort()).toEqual(
    expected.sort(),
  );
});

it("applies a store control despite the server's storefront cache", async () => {
  const credentials = await backend.control.mintTokens('Ava');
  await api.getDailyStore(credentials);
  await backend.control.putInDailyStore('Ava', 'Sakura Vandal');
  expect((await api.getDailyStore(credentials)).offers[0].name).toBe('Sakura Vandal');
});

it("expires share links in the server's table", async () => {
  const credentials = await backend.control.mintTokens('Ben');
  const { date, offers } = await api.getDailyStore(credentials);
  const offerSkinIds = offers.map((offer) => offer.skinId);
  const link = await api.createShareLink(credentials, { kind: 'daily', date, offerSkinIds });
  await backend.control.expireShareLinks();
  await expect(api.getSharedStore(link.id)).rejects.toMatchObject({ status: 410 });
});
