const CALLBACK_URL = 'https://playvalorant.com/opt_in';
const CALLBACK_ORIGINS = ['https://playvalorant.com', 'https://www.playvalorant.com'];
const CALLBACK_PATH = /^(\/[a-z]{2}-[a-z]{2})?\/opt_in\/?$/i;
const DEFAULT_TOKEN_LIFETIME_SECONDS = 3600;

export interface RiotTokens {
  accessToken: string;
  idToken: string;
  lifetimeSeconds: number;
}

export type CallbackResult =
  { kind: 'granted'; tokens: RiotTokens } | { kind: 'refused' } | { kind: 'notCallback' };

export function createAuthorizePath(state: string, nonce: string): string {
  const query = new URLSearchParams({
    client_id: 'play-valorant-web-prod',
    redirect_uri: CALLBACK_URL,
    response_type: 'token id_token',
    scope: 'account openid',
    state,
    nonce,
  });
  return `/authorize?${query}`;
}

export function parseCallback(address: string, expectedState: string): CallbackResult {
  const url = URL.canParse(address) ? new URL(address) : null;
  if (!url || !CALLBACK_ORIGINS.includes(url.origin) || !CALLBACK_PATH.test(url.pathname)) {
    return { kind: 'notCallback' };
  }
  const fragment = new URLSearchParams(url.hash.slice(1));
  const accessToken = fragment.get('access_token');
  const idToken = fragment.get('id_token');
  if (!accessToken || !idToken || fragment.get('state') !== expectedState)
    return { kind: 'refused' };
  const lifetimeSeconds = Number(fragment.get('expires_in')) || DEFAULT_TOKEN_LIFETIME_SECONDS;
  return { kind: 'granted', tokens: { accessToken, idToken, lifetimeSeconds } };
}
