import { catalogSchema } from '@vitrine/core';
import { expect, test } from 'vitest';

import { buildCatalogRows, buildId, buildSkinRow, LEVEL_ID, SKIN_ID } from '../../test/fixtures';
import { buildCatalog } from './build-catalog';
import { parseCatalog } from './ingest/parse-catalog';

const loadCatalog = (rows = buildCatalogRows(), sightings) =>
  buildCatalog(parseCatalog(rows).records, sightings);

const loadSkin = (skinOverrides, rowOverrides) =>
  loadCatalog(buildCatalogRows([buildSkinRow(skinOverrides)], rowOverrides)).skins[0];

const buildContract = (relationType, chapter) => ({
  uuid: buildId(2),
  displayName: 'Act I',
  content: { relationType, chapters: [chapter] },
});
const SKIN_REWARD = { type: 'EquippableSkinLevel', uuid: LEVEL_ID };

test('the catalog has exactly the fields of the wire schema', () => {
  const catalog = loadCatalog();
  expect(catalogSchema.parse(catalog)).toEqual(catalog);
});

test('a tier has a rank from 1 and an opaque colour', () => {
  expect(loadCatalog().tiers).toMatchObject([{ name: 'Premium', rank: 3, color: '#d1548d' }]);
});

test('each level after the first costs 10 Radianite', () => {
  expect(loadSkin().levels.map((level) => level.upgradeCost)).toEqual([0, 10]);
});

test('variants exclude the base colour and are named by their colour', () => {
  expect(loadSkin().variants).toMatchObject([{ name: 'Red', upgradeCost: 15 }]);
});

test.each([
  ['VFX', 'Visual effects'],
  ['Finisher', 'Finisher'],
  ['SongShuffle', 'Song shuffle'],
])('level item %s reads as "%s"', (levelItem, feature) => {
  const levels = [{ uuid: LEVEL_ID, levelItem: `EEquippableSkinLevelItem::${levelItem}` }];
  expect(loadSkin({ levels }).levels[0].feature).toBe(feature);
});

test('the code name is the last directory of the asset path', () => {
  expect(loadSkin().codeName).toBe('Soulstealer');
});

test("the base render is preferred to the skin's own icon", () => {
  expect(loadSkin({ levels: [{ uuid: LEVEL_ID }] }).imageUrl).toBe('https://media.test/base.png');
});

test('a media URL that is not HTTP is dropped', () => {
  const levels = [{ uuid: LEVEL_ID, streamedVideo: 'file:///video.mp4' }];
  expect(loadSkin({ levels }).levels[0].videoUrl).toBeNull();
});

test('a name is reduced to one trimmed line without control characters', () => {
  expect(loadSkin({ displayName: ' Reaver\r\nVandal\u0000' }).name).toBe('Reaver Vandal');
});

test('an unknown theme gives a null collection', () => {
  expect(loadSkin({}, { themes: [] }).collection).toBeNull();
});

test('a melee is found by category, whatever its weapon is called', () => {
  const weapons = [
    { displayName: 'Nahkampf', category: 'EEquippableCategory::Melee', skins: [buildSkinRow()] },
  ];
  expect(loadSkin({}, { weapons })).toMatchObject({ weaponType: 'Melee', basePrice: 3550 });
});

test('the limited content edition marks a skin as limited', () => {
  const skin = loadSkin({ contentEditionUuid: '3d190ff8-49c2-2ae5-f8b1-a3b782fb4b79' });
  expect(skin.availability).toBe('limited');
});

test.each([
  ['Season', 'battlePass', { levels: [{ xp: 0, reward: SKIN_REWARD }], freeRewards: null }],
  ['Season', 'battlePass', { levels: [{ reward: 'malformed' }], freeRewards: [SKIN_REWARD] }],
  ['Agent', 'agentGear', { levels: [{ xp: 0, reward: SKIN_REWARD }] }],
  ['Event', 'promo', { levels: [{ xp: 0, reward: SKIN_REWARD }] }],
])('a reward of a %s contract is %s and has no price', (relationType, availability, chapter) => {
  const skin = loadSkin({}, { contracts: [buildContract(relationType, chapter)] });
  expect(skin).toMatchObject({ availability, basePrice: null, priceSource: null });
});

test('an untiered skin is left out without counting as malformed', () => {
  const rows = buildCatalogRows([buildSkinRow({ contentTierUuid: null })]);
  expect(parseCatalog(rows)).toMatchObject({ records: { skins: [] }, skippedRowCount: 0 });
});

test.each([{ levels: [] }, { levels: null }, { displayName: 7 }, { contentTierUuid: buildId(3) }])(
  'a skin with %j is skipped and the next is kept',
  (overrides) => {
    const rows = buildCatalogRows([
      buildSkinRow({ uuid: buildId(4), ...overrides }),
      buildSkinRow(),
    ]);
    expect(parseCatalog(rows)).toMatchObject({
      records: { skins: [{ id: SKIN_ID }] },
      skippedRowCount: 1,
    });
  },
);

test('seen Radianite packs replace the listed ones', () => {
  const radianitePacks = [{ amount: 25, price: 1700 }];
  const catalog = loadCatalog(buildCatalogRows(), { prices: [], radianitePacks });
  expect(catalog.radianitePacks).toEqual(radianitePacks);
});
