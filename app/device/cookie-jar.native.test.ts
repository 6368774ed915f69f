import { cookieStores } from '../test/native/fakes/cookie-stores';
import { cookieJar } from './cookie-jar';

beforeEach(() => {
  cookieStores.webView = [
    { name: 'ssid', value: 'session', domain: 'auth.riotgames.com' },
    { name: 'tdid', value: 'device', domain: '.riotgames.com' },
    { name: 'SID', value: 'social', domain: '.google.com' },
  ];
  cookieStores.foundation = [{ name: 'ssid', value: 'stale', domain: 'auth.riotgames.com' }];
});

test("reads the web view's cookies for the sign-in host and its parent domain", async () => {
  await expect(cookieJar.readRiotCookies()).resolves.toEqual({ ssid: 'session', tdid: 'device' });
});

test('clears every cookie store', async () => {
  await cookieJar.clearCookies();
  expect(cookieStores).toMatchObject({ webView: [], foundation: [] });
});
