import { expect, test } from 'vitest';

import { startTestApi } from './test-api';

test.each([
  [{ authorization: '' }, 'invalid_request'],
  [{ authorization: 'Bearer not-a-jwt' }, 'invalid_request'],
  [{ 'x-entitlement-token': '' }, 'invalid_request'],
  [{ 'x-region': '' }, 'unknown_region'],
  [{ 'x-region': 'europe' }, 'unknown_region'],
])('the header %j is a 400 and reaches no Riot host', async (headers, code) => {
  const { signIn, control } = await startTestApi();
  const response = await (await signIn('Ava', headers)).get('/store/daily');

  expect(response).toMatchObject({ status: 400, body: { code } });
  expect(await control.countCalls('storefront')).toBe(0);
});

test('the region is case-insensitive', async () => {
  const ava = await (await startTestApi()).signIn('Ava', { 'x-region': 'EU' });
  expect((await ava.get('/store/daily')).status).toBe(200);
});

test('an invalid body is a 400 that names the field', async () => {
  const ava = await (await startTestApi()).signIn('Ava');
  expect(await ava.shareStore('daily', { date: 'today' })).toMatchObject({
    status: 400,
    body: { code: 'invalid_request', message: expect.stringContaining('body/date') },
  });
});

test('a body over 16 KiB is a 413', async () => {
  const ava = await (await startTestApi()).signIn('Ava');
  const response = await ava.post('/session', { idToken: 'x'.repeat(16 * 1024) });
  expect(response).toMatchObject({ status: 413, body: { code: 'body_too_large' } });
});

test("one player's rate limit does not affect another at the same address", async () => {
  const { signIn } = await startTestApi({ RATE_LIMIT_PER_PLAYER: '1' });
  const ava = await signIn('Ava');
  await ava.get('/wallet');

  expect(await ava.get('/store/daily')).toMatchObject({
    status: 429,
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    body: { code: 'rate_limited' },
  });
  expect((await (await signIn('Ben')).get('/wallet')).status).toBe(200);
});

test.each([
  ['is ignored by default', '', 429],
  ['separates clients behind a trusted proxy', '127.0.0.1', 200],
])('X-Forwarded-For %s', async (_name, trustedProxies, expectedStatus) => {
  const { startInstance } = await startTestApi();
  const { guest } = await startInstance({
    RATE_LIMIT_PER_ADDRESS: '1',
    TRUSTED_PROXIES: trustedProxies,
  });
  await guest.get('/health', { 'x-forwarded-for': '192.0.2.1' });

  expect((await guest.get('/health', { 'x-forwarded-for': '192.0.2.2' })).status).toBe(
    expectedStatus,
  );
});

test("a player's response has security headers and may not be cached", async () => {
  const ava = await (await startTestApi()).signIn('Ava');
  expect((await ava.get('/store/daily')).headers).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
    'strict-transport-security': expect.stringContaining('max-age'),
    'content-security-policy': expect.stringContaining("default-src 'none'"),
  });
});

test('only the origins in CORS_ORIGINS may read responses', async () => {
  const { guest } = await startTestApi({ CORS_ORIGINS: 'https://web.test' });

  expect((await guest.get('/health', { origin: 'https://web.test' })).headers).toMatchObject({
    'access-control-allow-origin': 'https://web.test',
    'access-control-expose-headers': expect.stringContaining('Retry-After'),
  });
  expect((await guest.get('/health', { origin: 'https://other.test' })).headers).not.toHaveProperty(
    'access-control-allow-origin',
  );
});
