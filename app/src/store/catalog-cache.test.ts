import { beforeEach, expect, test, vi } from 'vitest';

import { createCatalogCache } from '@/store/catalog-cache';
import { createDocumentStorage } from '@/store/document-storage';

import { buildSkin } from '../../../core/test/builders';
import { createMemoryStorage } from '../../test/fakes/fake-device';

function buildCatalog(version) {
  const skins = Array.from({ length: 450 }, (_, index) => buildSkin({ id: `${version}-${index}` }));
  return { version, skins, tiers: [], topUpPacks: [], radianitePacks: [] };
}

let storage;
let cache;

beforeEach(async () => {
  storage = createMemoryStorage();
  cache = createCatalogCache(createDocumentStorage(storage, { now: () => 0 }));
  await cache.writeCatalog(buildCatalog('first'));
});

test('a new catalog replaces every row of the old one', async () => {
  await cache.writeCatalog(buildCatalog('second'));
  expect(await cache.readCatalog()).toEqual(buildCatalog('second'));
  expect([...storage.rows.keys()].join()).not.toContain('first');
});

test('an interrupted write leaves the old catalog whole', async () => {
  const { setItem } = storage;
  vi.spyOn(storage, 'setItem')
    .mockImplementationOnce(setItem)
    .mockRejectedValueOnce(new Error('Killed'));
  await expect(cache.writeCatalog(buildCatalog('second'))).rejects.toThrow('Killed');
  expect(await cache.readCatalog()).toEqual(buildCatalog('first'));
});

test('a damaged row leaves the other skins usable and forces a download', async () => {
  storage.rows.set('cache/catalog/skins/first/000200', '{');
  const { version, skins } = await cache.readCatalog();
  expect({ version, skinCount: skins.length }).toEqual({ version: '', skinCount: 250 });
});
