import { computeEndTime, HOUR_MS } from '@vitrine/core';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { createControlClient } from './control/control-client';
import { createStandIn } from './create-stand-in';
import { createMovableClock } from './movable-clock';

const AUTHORIZE_QUERY = new URLSearchParams({
  client_id: 'play-valorant-web-prod',
  redirect_uri: 'https://playvalorant.com/opt_in',
  response_type: 'token id_token',
  scope: 'account openid',
  nonce: '1',
});
const CALLBACK_URL = /^https:\/\/playvalorant\.com\/opt_in#access_token=/;
const LOGIN_URL = /^https:\/\/authenticate\.riotgames\.com\/login\?/;

const clock = createMovableClock(Date.parse('2027-02-10T12:00:00Z'));
const standIn = await createStandIn({ clock, expireStorefrontCache() {} });
const control = createControlClient(await standIn.listen({ host: '127.0.0.1', port: 0 }));

beforeEach(() => control.reset());
afterAll(() => standIn.close());

function requestStorefront(tokens, { shard = 'eu', ...overrides } = {}) {
  return standIn.inject({
    method: 'POST',
    url: `/pd.${shard}.a.pvp.net/store/v3/storefront/${tokens.playerId}`,
    headers: {
      authorization: `Bearer ${tokens.accessToken}`,
      'x-riot-entitlements-jwt': tokens.entitlementToken,
      'x-riot-clientversion': 'release',
      'x-riot-clientplatform': 'platform',
    },
    body: {},
    ...overrides,
  });
}

async function fetchStorefront(options = {}) {
  return (await requestStorefront(await control.mintTokens('Ava'), options)).json();
}

const getSsid = (response) => response.cookies.find(({ name }) => name === 'ssid').value;

function submitLogin(prefix = '') {
  const url = `${prefix}/authenticate.riotgames.com/login?${AUTHORIZE_QUERY}`;
  return standIn.inject({ method: 'POST', url, body: { login: 'Ava' } });
}

function requestReauth(ssid) {
  return standIn.inject({
    url: `/auth.riotgames.com/authorize?${AUTHORIZE_QUERY}`,
    cookies: { ssid },
  });
}

describe('storefront', () => {
  it('rejects a token after an hour with BAD_CLAIMS', async () => {
    const tokens = await control.mintTokens('Ava');
    await control.advanceClock(HOUR_MS);
    const response = await requestStorefront(tokens);
    expect(response.json()).toMatchObject({ httpStatus: 400, errorCode: 'BAD_CLAIMS' });
  });

  it('requires a body', async () => {
    expect(await fetchStorefront({ body: undefined })).toMatchObject({
      errorCode: 'JSON_PARSE_ERROR',
    });
  });

  it('is empty on another shard', async () => {
    const storefront = await fetchStorefront({ shard: 'kr' });
    expect(storefront.SkinsPanelLayout.SingleItemOffers).toEqual([]);
  });

  it('omits BonusStore while the Night Market is closed', async () => {
    await control.setNightMarketOpen(false);
    expect(Object.keys(await fetchStorefront())).not.toContain('BonusStore');
  });

  it("serves yesterday's store with a countdown to the past reset", async () => {
    const yesterday = (await fetchStorefront()).SkinsPanelLayout;
    await control.nextDay();
    await control.serveYesterdaysStore('Ava');
    const panel = (await fetchStorefront()).SkinsPanelLayout;
    expect(panel.SingleItemOffers).toEqual(yesterday.SingleItemOffers);
    expect(computeEndTime(clock.now(), panel.SingleItemOffersRemainingDurationInSeconds)).toBe(
      '2027-02-11T00:00:00.000Z',
    );
  });

  it('gives each generated player a different store', async () => {
    const players = await control.mintPlayers(50);
    expect(new Set(players.map(({ daily }) => JSON.stringify(daily))).size).toBe(50);
  });
});

describe('cookie reauth', () => {
  it('accepts the ssid that was just replaced', async () => {
    const ssid = getSsid(await submitLogin());
    await requestReauth(ssid);
    expect((await requestReauth(ssid)).headers.location).toMatch(CALLBACK_URL);
  });

  it('rejects an ssid once its successor has been used', async () => {
    const ssid = getSsid(await submitLogin());
    await requestReauth(getSsid(await requestReauth(ssid)));
    expect((await requestReauth(ssid)).headers.location).toMatch(LOGIN_URL);
  });

  it('rejects an ssid after logout', async () => {
    const ssid = getSsid(await submitLogin());
    await standIn.inject({ url: '/auth.riotgames.com/logout', cookies: { ssid } });
    expect((await requestReauth(ssid)).headers.location).toMatch(LOGIN_URL);
  });

  it('recovers after a wrong refusal', async () => {
    const ssid = getSsid(await submitLogin());
    await control.refuseReauth('Ava', 1);
    expect((await requestReauth(ssid)).headers.location).toMatch(LOGIN_URL);
    expect((await requestReauth(ssid)).headers.location).toMatch(CALLBACK_URL);
  });

  it("keeps the web view's redirects on the stand-in", async () => {
    const response = await submitLogin('/device/jar/web-view');
    expect(response.headers.location).toMatch(/^\/device\/jar\/web-view\/auth\.riotgames\.com\//);
  });
});

describe('controls', () => {
  it('ignore case, spaces and punctuation in a skin name', async () => {
    await control.putInDailyStore('Ava', ' gaias  vengeance GHOST', { price: 3200 });
    const { daily } = await control.getOffers('Ava');
    expect(daily[0]).toMatchObject({ name: "Gaia's Vengeance Ghost", price: 3200 });
  });

  it('suggest names for an unknown skin', async () => {
    await expect(control.hideSkin('Reaver Vandl')).rejects.toThrow(
      /No skin is named "Reaver Vandl".*Reaver Vandal/,
    );
  });

  it('end a fault after the given number of calls', async () => {
    await control.injectFault('maintenance', { route: 'storefront', times: 1 });
    expect(await fetchStorefront()).toMatchObject({ errorCode: 'SCHEDULED_DOWNTIME' });
    expect(await fetchStorefront()).toHaveProperty('SkinsPanelLayout');
  });

  it('drop connections to the catalog host while it is down', async () => {
    await control.setCatalogHostUp(false);
    await expect(fetch(`${standIn.listeningOrigin}/valorant-api.com/v1/version`)).rejects.toThrow(
      'fetch failed',
    );
  });
});

describe('media', () => {
  it.each([
    'weapons',
    'bundles',
    'buddies',
    'sprays',
    'playercards',
    'flex',
    'currencies',
    'contenttiers',
    'competitivetiers',
  ])('serves every image that /v1/%s lists', async (route) => {
    const { body } = await standIn.inject(`/valorant-api.com/v1/${route}`);
    const responses = await Promise.all(
      body.match(/http[^"]+\.png/g).map((url) => standIn.inject(url)),
    );
    expect(new Set(responses.map(({ headers }) => headers['content-type']))).toEqual(
      new Set(['image/svg+xml']),
    );
  });

  it('serves a byte range of the preview clip', async () => {
    const response = await standIn.inject({
      url: '/valorant.dyn.riotcdn.net/x/videos/any.mp4',
      headers: { range: 'bytes=0-99' },
    });
    expect([response.statusCode, response.rawPayload.length]).toEqual([206, 100]);
  });
});
