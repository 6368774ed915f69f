import { DAY_MS, sharedStoreSchema, shareLinkSchema } from '@vitrine/core';
import { expect, test } from 'vitest';

import { startTestApi, waitUntil } from './test-api';

const MISMATCH = { status: 409, body: { code: 'share_mismatch' } };

test('a daily link is on PUBLIC_URL and expires at the reset', async () => {
  const { signIn } = await startTestApi({ PUBLIC_URL: 'https://vitrine.test' });
  const link = shareLinkSchema.parse((await (await signIn('Ava')).shareStore('daily')).body);
  expect(link).toMatchObject({
    url: `https://vitrine.test/s/${link.id}`,
    date: '2026-12-22',
    expiresAt: '2026-12-23T00:00:00.000Z',
  });
});

test('a Night Market link keeps the discounts until the market ends', async () => {
  const { signIn, guest } = await startTestApi();
  const ava = await signIn('Ava');
  const { offers, endsAt } = (await ava.get('/store/discount')).body;
  const link = (await ava.shareStore('discount')).body;

  const { body } = await guest.get(`/share/${link.id}`);

  expect(sharedStoreSchema.parse(body)).toEqual({ ...link, offers, expiresAt: endsAt });
});

test('sharing the same store twice gives one link', async () => {
  const ava = await (await startTestApi()).signIn('Ava');
  const [first, second] = await Promise.all([ava.shareStore('daily'), ava.shareStore('daily')]);
  expect(second).toMatchObject({ status: 200, body: first.body });
});

test("a skin that is not in the sender's store is refused", async () => {
  const { signIn, findSkin } = await startTestApi();
  const offerSkinIds = [(await findSkin('Wayfinder Shorty')).id];
  expect(await (await signIn('Ava')).shareStore('daily', { offerSkinIds })).toMatchObject(MISMATCH);
});

test('another date is refused', async () => {
  const ava = await (await startTestApi()).signIn('Ava');
  expect(await ava.shareStore('daily', { date: '2026-12-21' })).toMatchObject(MISMATCH);
});

test('a store that has ended is refused', async () => {
  const { signIn, control } = await startTestApi();
  await control.serveYesterdaysStore('Ava', 10);
  expect(await (await signIn('Ava')).shareStore('daily')).toMatchObject(MISMATCH);
});

test('an offer can be named by its raw level id', async () => {
  const { signIn, control, findSkin } = await startTestApi();
  await control.putInDailyStore('Ava', 'Oni Phantom');
  const { id, levels } = await findSkin('Oni Phantom');

  const { body } = await (
    await signIn('Ava')
  ).shareStore('daily', { offerSkinIds: [levels[0].id] });

  expect(body.offerSkinIds).toEqual([id]);
});

test('any unknown id is a 404', async () => {
  const { guest } = await startTestApi();
  for (const id of ['0'.repeat(32), 'short', '%00', "it's", 'x'.repeat(2000)]) {
    expect(await guest.get(`/share/${id}`)).toMatchObject({
      status: 404,
      body: { code: 'share_not_found' },
    });
  }
});

test('an expired link is a 410 for 30 days and is then purged', async () => {
  const { signIn, guest, clock, startInstance } = await startTestApi();
  const { id } = (await (await signIn('Ava')).shareStore('daily')).body;

  clock.advance(30 * DAY_MS);
  // An instance purges when it starts, and closing waits for that.
  await (await startInstance()).close();
  expect((await guest.get(`/share/${id}`)).status).toBe(410);

  clock.advance(DAY_MS);
  await waitUntil(async () => expect((await guest.get(`/share/${id}`)).status).toBe(404));
});

test('the page has preview tags and opens the app', async () => {
  const { signIn, guest, control } = await startTestApi();
  await control.putInDailyStore('Ava', 'Oni Phantom');
  const { id } = (await (await signIn('Ava')).shareStore('daily')).body;

  const { body } = await guest.get(`/s/${id}`);

  expect(body).toContain('property="og:description" content="Oni Phantom (1,775 VP), ');
  expect(body).toContain('property="og:image"');
  expect(body).toContain(`href="vitrine://s/${id}">Open in Vitrine`);
});

test('the page of an expired link says that it is no longer available', async () => {
  const { signIn, guest, control } = await startTestApi();
  const { id } = (await (await signIn('Ava')).shareStore('daily')).body;
  await control.nextDay();

  expect(await guest.get(`/s/${id}`)).toMatchObject({
    status: 410,
    body: expect.stringContaining('This share link is no longer available'),
  });
});

test('the iOS association file covers share links', async () => {
  const { guest } = await startTestApi({ IOS_APP_ID: 'ABCDE12345.app.vitrine.mobile' });
  const { body } = await guest.get('/.well-known/apple-app-site-association');
  expect(body.applinks.details).toEqual([
    { appIDs: ['ABCDE12345.app.vitrine.mobile'], components: [{ '/': '/s/*' }] },
  ]);
});

test('the Android association file names the package and its certificate', async () => {
  const fingerprint = Array(32).fill('AB').join(':');
  const { guest } = await startTestApi({ ANDROID_CERT_FINGERPRINTS: fingerprint });
  const { body } = await guest.get('/.well-known/assetlinks.json');
  expect(body).toMatchObject([
    { target: { package_name: 'app.vitrine.mobile', sha256_cert_fingerprints: [fingerprint] } },
  ]);
});
