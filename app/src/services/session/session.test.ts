import { HOUR_MS } from '@vitrine/core';
import { beforeEach, expect, test, vi } from 'vitest';

import { ApiError } from '@/services/api-client';

import { createFakeDevice } from '../../../test/fakes/fake-device';

let device;
let runtime;
const fetchWallet = () => runtime.session.sendAuthorized(device.api.getWallet);
const getStatus = () => runtime.stores.account.getState().status;

beforeEach(async () => {
  device = createFakeDevice();
  runtime = device.startRuntime();
  await device.signIn(runtime);
});

test('a valid token needs no reauth', async () => {
  await fetchWallet();
  expect(device.riot.receivedCookieHeaders).toEqual([]);
});

test('parallel 401s share one reauth', async () => {
  device.riot.revokeTokens();
  await Promise.all([fetchWallet(), fetchWallet(), fetchWallet()]);
  expect(device.riot.receivedCookieHeaders).toHaveLength(1);
});

test('rotated cookies are saved even when the token exchange fails', async () => {
  device.time.now += HOUR_MS;
  vi.spyOn(device.api, 'createSession').mockRejectedValueOnce(new ApiError(503, 'riot_blocked'));
  await expect(fetchWallet()).rejects.toThrow('status=503');
  await fetchWallet();
  expect(device.riot.receivedCookieHeaders).toEqual([
    'ssid=ava.0; tdid=device',
    'ssid=ava.2; tdid=device; clid=ew1',
  ]);
});

test.each([
  [2, 'signedIn'],
  [3, 'signedOut'],
])('%i login requests running leave the player %s', async (refusalCount, expectedStatus) => {
  device.riot.revokeTokens();
  device.riot.pendingRefusalCount = refusalCount;
  await Promise.allSettled([fetchWallet()]);
  expect(getStatus()).toBe(expectedStatus);
});

test.each([
  { status: 403, location: null },
  { status: 429, location: null },
  { status: 500, location: null },
  { status: 303, location: '/auth-error?error=rate_limited' },
  { status: 303, location: 'https://authenticate.riotgames.com/auth-error?error=rate_limited' },
])('a reauth answered with $status $location keeps the session', async (response) => {
  device.riot.revokeTokens();
  vi.spyOn(device.riotAuth, 'sendRequest').mockResolvedValue(response);
  await expect(fetchWallet()).rejects.toThrow('inconclusive');
  expect(getStatus()).toBe('signedIn');
});

test('an unreadable keychain keeps the session', async () => {
  vi.spyOn(device.secureStorage, 'getItem').mockRejectedValue(new Error('Keychain is locked'));
  await expect(fetchWallet()).rejects.toThrow('Keychain is locked');
  expect(getStatus()).toBe('signedIn');
});

test('a reauth that returns another player ends the session', async () => {
  device.secureStorage.rows.set('session.v1.cookies', '{"ssid":"ben.0"}');
  device.riot.revokeTokens();
  await expect(fetchWallet()).rejects.toThrow('has ended');
  expect(getStatus()).toBe('signedOut');
});

test('sign-out drops a reply that is on its way', async () => {
  const reply = runtime.session.sendAuthorized(() => runtime.session.signOut());
  await expect(reply).rejects.toThrow('has ended');
});

test('a reauth that finishes after sign-out stores no secret', async () => {
  const { sendRequest } = device.riotAuth;
  vi.spyOn(device.riotAuth, 'sendRequest').mockImplementationOnce(async (...args) => {
    await runtime.session.signOut();
    return sendRequest(...args);
  });
  device.riot.revokeTokens();
  await expect(fetchWallet()).rejects.toThrow('has ended');
  expect([...device.secureStorage.rows]).toEqual([]);
});

test('the next launch completes an interrupted sign-out', async () => {
  vi.spyOn(device.cookieJar, 'clearCookies').mockRejectedValueOnce(new Error('Interrupted'));
  await expect(runtime.session.signOut()).rejects.toThrow('Interrupted');
  await device.startRuntime().storeCheck.runInForeground();
  expect(await device.cookieJar.readRiotCookies()).toEqual({});
});

test('no token or cookie reaches ordinary storage', async () => {
  await runtime.storeCheck.runInForeground();
  expect([...device.storage.rows.values()].join()).not.toMatch(/ava\.\d|entitlement/);
});
