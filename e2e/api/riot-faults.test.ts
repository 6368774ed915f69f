import { expect, test } from 'vitest';

import { startTestApi } from './test-api';

const PLAYER_PATHS = ['/store/daily', '/wallet', '/owned', '/rank', '/battle-pass'];

test.each([
  ['badClaims', 401, 'token_rejected'],
  ['unauthorized', 401, 'token_rejected'],
  ['invalidHeaders', 502, 'riot_bad_response'],
  ['notFound', 502, 'riot_bad_response'],
  ['serverError', 502, 'riot_bad_response'],
  ['missingEntitlement', 502, 'riot_bad_response'],
  ['malformedJson', 502, 'riot_bad_response'],
  ['connectionReset', 502, 'upstream_unreachable'],
  ['maintenance', 503, 'riot_maintenance'],
  ['cloudflareHtml', 503, 'riot_blocked'],
  ['cloudflareText', 503, 'riot_blocked'],
  ['rateLimited', 429, 'riot_rate_limited', '30'],
  ['rateLimitedNoRetryAfter', 429, 'riot_rate_limited', '60'],
  ['authRateLimitRedirect', 429, 'riot_rate_limited', '60'],
  ['authRateLimitJson', 429, 'riot_rate_limited', '60'],
])('%s gives %i %s on every route that calls Riot', async (fault, status, code, retryAfter) => {
  const { signIn, control } = await startTestApi();
  const ava = await signIn('Ava');
  await control.injectFault(fault);

  const responses = await Promise.all([
    ava.createSession(),
    ...PLAYER_PATHS.map((path) => ava.get(path)),
  ]);

  for (const response of responses) {
    expect(response).toMatchObject({ status, body: { code, message: expect.any(String) } });
    expect(response.headers['retry-after']).toBe(retryAfter);
  }
});

test('a rejected entitlement token is renewed', async () => {
  const ava = await (await startTestApi()).signIn('Ava', { 'x-entitlement-token': 'outdated' });
  expect((await ava.get('/store/daily')).status).toBe(200);
});

test.each(['missingEntitlement', 'notFound'])('%s is retried only once', async (fault) => {
  const { signIn, control } = await startTestApi();
  await control.injectFault(fault, { route: 'storefront' });

  expect((await (await signIn('Ava')).get('/store/daily')).status).toBe(502);
  expect(await control.countCalls('storefront')).toBe(2);
});

test('a failure is not cached', async () => {
  const { signIn, control } = await startTestApi();
  const ava = await signIn('Ava');
  await control.injectFault('maintenance', { times: 1 });

  expect((await ava.get('/store/daily')).status).toBe(503);
  expect((await ava.get('/store/daily')).status).toBe(200);
});
