import { once } from 'node:events';
import { request } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { parseSetCookie } from 'set-cookie-parser';

import { RIOT_AUTH_ORIGIN } from '@/constants/riot';

import { createControlClient } from '../../../dev/stand-in/control/control-client';
import { API_URL } from './fakes/constants';
import { cookieStores } from './fakes/cookie-stores';
import { handleHttpRequest } from './fakes/http';

const workerIndex = Number(process.env.JEST_WORKER_ID) - 1;
const { apiUrl, standInUrl } = JSON.parse(process.env.TEST_BACKEND_URLS)[workerIndex];

const LOGIN_ORIGIN = 'https://authenticate.riotgames.com';
const LOOPBACK_URLS_BY_ORIGIN = {
  [API_URL]: apiUrl,
  [RIOT_AUTH_ORIGIN]: `${standInUrl}/auth.riotgames.com`,
  [LOGIN_ORIGIN]: `${standInUrl}/authenticate.riotgames.com`,
  [standInUrl]: standInUrl,
};

const getSystemTime = Date.now;

export const control = createControlClient(standInUrl);

async function sendToLoopback({ url, method = 'GET', headers, body = null }) {
  const { origin, pathname, search } = new URL(url);
  const baseUrl = LOOPBACK_URLS_BY_ORIGIN[origin];
  if (!baseUrl) throw new Error(`No loopback route for origin=${origin}`);
  const outgoing = request(baseUrl + pathname + search, { method, headers, agent: false });
  const [response] = await once(outgoing.end(body && Buffer.from(body)), 'response');
  return {
    status: response.statusCode,
    headers: Object.entries(response.headersDistinct).map(([name, values]) => [
      name,
      values.join(', '),
    ]),
    body: await readText(response),
  };
}

/** Sets the device's clock to the backend's. */
export async function syncDeviceClock() {
  const offsetMs = Date.parse(await control.getTime()) - getSystemTime();
  Date.now = () => getSystemTime() + offsetMs;
}

/** Routes the device's requests to this worker's server and stand-in, in their initial state. */
export async function connectBackend() {
  handleHttpRequest.mockImplementation(sendToLoopback);
  await control.reset();
  // The reset rewinds the clock. Without a new token epoch, a token could equal one from an earlier
  // test, and the server would answer with that test's cached storefront.
  await Promise.all(['Ava', 'Ben'].map(control.expireTokens));
  await syncDeviceClock();
}

/** Does what the web view does once the player submits the form. Resolves to the callback URL. */
export async function submitLoginForm(authorizeUrl: string, login: string): Promise<string> {
  const loginResponse = await sendToLoopback({
    method: 'POST',
    url: `${LOGIN_ORIGIN}/login${new URL(authorizeUrl).search}`,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: `login=${login}`,
  });
  const loginHeaders = Object.fromEntries(loginResponse.headers);
  const cookies = parseSetCookie(loginHeaders['set-cookie'], { decodeValues: false, split: true });
  cookieStores.webView = cookies.map((cookie) => ({ domain: 'auth.riotgames.com', ...cookie }));

  const authorizeResponse = await sendToLoopback({
    url: loginHeaders.location,
    headers: { cookie: cookies.map(({ name, value }) => `${name}=${value}`).join('; ') },
  });
  return Object.fromEntries(authorizeResponse.headers).location;
}
