import { battlePassSchema, rankInfoSchema, walletSchema } from '@vitrine/core';
import { expect, test } from 'vitest';

import { startTestApi } from './test-api';

test('a session has the player, the region and an entitlement token', async () => {
  const ava = await (await startTestApi()).signIn('Ava');
  expect((await ava.createSession()).body).toEqual({
    playerId: ava.tokens.playerId,
    region: 'eu',
    entitlementToken: expect.any(String),
  });
});

test('the wallet has the three balances', async () => {
  const ava = await (await startTestApi()).signIn('Ava');
  expect(walletSchema.parse((await ava.get('/wallet')).body)).toMatchObject({
    premium: 1000,
    upgrade: 40,
    accessory: 8250,
  });
});

test("owned items are listed by the catalog's level and variant ids", async () => {
  const { signIn, control, findSkin } = await startTestApi();
  await control.setOwned('Ava', [{ skin: 'Reaver Vandal', level: 4, variants: ['Red'] }]);
  const { levels, variants } = await findSkin('Reaver Vandal');

  expect((await (await signIn('Ava')).get('/owned')).body).toEqual({
    levelIds: levels.map((level) => level.id),
    variantIds: [variants.find((variant) => variant.name === 'Red').id],
  });
});

test.each([
  ['Immortal 2', { tier: 25, rating: 142, placementGamesLeft: 0 }],
  ['Unranked', { tier: 0, rating: 0, placementGamesLeft: 3 }],
])('the rank %s has its name, emblem and figures', async (tierName, rank) => {
  const { signIn, control } = await startTestApi();
  await control.setRank('Ava', rank);
  const { body } = await (await signIn('Ava')).get('/rank');
  expect(rankInfoSchema.parse(body)).toMatchObject({
    ...rank,
    tierName,
    emblemUrl: expect.any(String),
  });
});

test('an outdated client version is replaced and the call is retried', async () => {
  const { signIn, control } = await startTestApi();
  await control.changeGameVersion();

  expect((await (await signIn('Ava')).get('/rank')).body.tierName).toBe('Diamond 2');
  expect(await control.countCalls('rankUpdates')).toBe(0);
});

test('the rank comes from recent matches while the MMR route gives 404', async () => {
  const { signIn, control } = await startTestApi();
  await control.injectFault('notFound', { route: 'rank' });
  expect((await (await signIn('Ava')).get('/rank')).body).toMatchObject({ tier: 19, rating: 64 });
});

test('a 404 with no recent match is an error, not "Unranked"', async () => {
  const { signIn, control } = await startTestApi();
  await control.injectFault('notFound', { route: 'rank' });
  expect((await (await signIn('Ben')).get('/rank')).status).toBe(502);
});

test("the catalog's dates give the act when the content service fails twice", async () => {
  const { signIn, control } = await startTestApi();
  await control.injectFault('serverError', { route: 'content' });

  expect((await (await signIn('Ava')).get('/rank')).body.tierName).toBe('Diamond 2');
  expect(await control.countCalls('content')).toBe(2);
});

test('the battle pass has the tier, the XP left and the next reward', async () => {
  const vera = await (await startTestApi()).signIn('Vera');
  expect(battlePassSchema.parse((await vera.get('/battle-pass')).body)).toMatchObject({
    tier: 49,
    tierCount: 55,
    xp: 1200,
    nextTierXp: 38_000,
    remainingXp: 38_000 + 5 * 36_500 - 1200,
    nextReward: { name: expect.any(String) },
  });
});

test('a pass that Riot does not list for the player is at tier 0', async () => {
  const ben = await (await startTestApi()).signIn('Ben');
  expect((await ben.get('/battle-pass')).body).toMatchObject({ tier: 0, remainingXp: 1_162_500 });
});
