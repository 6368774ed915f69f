import { parseSetCookie } from 'set-cookie-parser';

import type { Cookies, DeviceServices } from '@/services/device-services';
import {
  createAuthorizePath,
  parseCallback,
  type RiotTokens,
} from '@/services/session/authorization';

/** Riot sometimes asks for a login although the cookies are good, up to twice running. */
const MAX_ATTEMPT_COUNT = 3;
const LOGIN_REDIRECT =
  /^https:\/\/authenticate\.riotgames\.com\/(login\b|\?|$)|[#&]error_description=login_required\b/;

export function formatCookieHeader(cookies: Cookies): string {
  return Object.entries(cookies)
    .map(([name, value]) => `${name}=${value}`)
    .join('; ');
}

function mergeCookies(cookies: Cookies, setCookie: string | null): Cookies {
  const rotated = parseSetCookie(setCookie ?? '', { decodeValues: false, split: true });
  const merged = {
    ...cookies,
    ...Object.fromEntries(rotated.map(({ name, value }) => [name, value])),
  };
  return Object.fromEntries(Object.entries(merged).filter(([, value]) => value !== ''));
}

/**
 * Resolves to null only when Riot asked for a login on every attempt. Any other failure rejects,
 * because it says nothing about the session. Cookies set by a refusal are ignored for that reason.
 */
export async function reauthWithCookies(
  { riotAuth, createId }: Pick<DeviceServices, 'riotAuth' | 'createId'>,
  cookies: Cookies,
): Promise<{ tokens: RiotTokens; cookies: Cookies } | null> {
  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
    const state = createId();
    const path = createAuthorizePath(state, createId());
    const { status, location, setCookie } = await riotAuth.sendRequest(
      path,
      formatCookieHeader(cookies),
    );
    const redirectUrl = status >= 300 && status < 400 ? (location ?? '') : '';
    const callback = parseCallback(redirectUrl, state);
    if (callback.kind === 'granted')
      return { tokens: callback.tokens, cookies: mergeCookies(cookies, setCookie) };
    if (!LOGIN_REDIRECT.test(redirectUrl))
      throw new Error(`Reauth was inconclusive: status=${status}`);
  }
  return null;
}
