import { inspect } from 'node:util';

import { ApiError } from '@/services/api-client';

import { connectivity } from '../test/native/fakes/connectivity';
import { API_URL } from '../test/native/fakes/constants';
import { handleHttpRequest, HttpTimeoutError } from '../test/native/fakes/http';
import { createApiClient } from './api-client';

const CREDENTIALS = {
  accessToken: 'secret-access',
  entitlementToken: 'secret-grant',
  region: 'eu',
};
const WALLET = { premium: 1000, upgrade: 40, accessory: 0, updatedAt: '2027-01-07T12:00:00.000Z' };

const api = createApiClient(`${API_URL}/`);

function respondWith(status: number, body?: unknown, headers = {}) {
  handleHttpRequest.mockResolvedValue({
    status,
    headers: Object.entries(headers),
    body: JSON.stringify(body),
  });
}

const getLastRequest = () => handleHttpRequest.mock.lastCall[0];

test('returns a valid response body', async () => {
  respondWith(200, WALLET);
  await expect(api.getWallet(CREDENTIALS)).resolves.toEqual(WALLET);
});

test('sends the credentials as headers, with a 10 s timeout', async () => {
  respondWith(200, WALLET);
  await api.getWallet(CREDENTIALS);
  expect(getLastRequest()).toMatchObject({
    url: `${API_URL}/wallet`,
    timeout: 10_000,
    headers: {
      authorization: 'Bearer secret-access',
      'x-entitlement-token': 'secret-grant',
      'x-region': 'eu',
    },
  });
});

test('resolves to null when the catalog version is current', async () => {
  respondWith(304);
  await expect(api.getCatalog('v7')).resolves.toBeNull();
  expect(getLastRequest().url).toBe(`${API_URL}/catalog?since=v7`);
});

test('requests the first catalog without a version and with a longer timeout', async () => {
  respondWith(200, { version: 'v1', skins: [], tiers: [], topUpPacks: [], radianitePacks: [] });
  await api.getCatalog(null);
  expect(getLastRequest()).toMatchObject({ url: `${API_URL}/catalog`, timeout: 30_000 });
});

test('escapes the share id in the path', async () => {
  respondWith(404, { code: 'not_found', message: 'Not found' });
  await expect(api.getSharedStore('../wallet')).rejects.toMatchObject({ status: 404 });
  expect(getLastRequest().url).toBe(`${API_URL}/share/..%2Fwallet`);
});

test("reports the server's status, code and Retry-After", async () => {
  respondWith(429, { code: 'rate_limited', message: 'Too many requests' }, { 'Retry-After': '30' });
  await expect(api.getWallet(CREDENTIALS)).rejects.toMatchObject({
    status: 429,
    code: 'rate_limited',
    retryAfterSeconds: 30,
  });
});

test("reports a proxy's error page as an invalid response", async () => {
  respondWith(502, '<html>Bad gateway</html>');
  await expect(api.getWallet(CREDENTIALS)).rejects.toMatchObject({
    status: 502,
    code: 'invalid_response',
    retryAfterSeconds: null,
  });
});

test('rejects a body that fails its schema', async () => {
  respondWith(200, { ...WALLET, premium: -1 });
  await expect(api.getWallet(CREDENTIALS)).rejects.toMatchObject({
    status: null,
    code: 'invalid_response',
  });
});

test('reports a timeout', async () => {
  handleHttpRequest.mockRejectedValue(new HttpTimeoutError());
  await expect(api.getWallet(CREDENTIALS)).rejects.toMatchObject({ status: null, code: 'timeout' });
});

test('reports a network failure', async () => {
  connectivity.setConnected(false);
  await expect(api.getWallet(CREDENTIALS)).rejects.toMatchObject({ status: null, code: 'network' });
});

test('keeps tokens out of its errors', async () => {
  respondWith(401, { code: 'token_rejected', message: 'Rejected secret-access' });
  const error = await api.createSession('secret-access', 'secret-id').catch((reason) => reason);
  expect(error).toBeInstanceOf(ApiError);
  expect(inspect(error, { depth: null, showHidden: true })).not.toContain('secret');
});
