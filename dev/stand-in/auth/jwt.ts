import { SECOND_MS } from '@vitrine/core';
import { createSigner, createVerifier } from 'fast-jwt';

import type { Login } from '../players';

// The key is fixed so that a sign-in survives a restart of the stand-in.
const SIGNING_KEY = 'vitrine-stand-in';
const sign = createSigner({ key: SIGNING_KEY, noTimestamp: true });
// `verifyToken` checks the expiry against the movable clock instead.
const verify = createVerifier({ key: SIGNING_KEY, ignoreExpiration: true });

export interface Claims {
  kind: 'access' | 'id' | 'entitlement' | 'session';
  login: Login;
  epoch: number;
}

export function signToken<TokenClaims extends Claims>(
  claims: TokenClaims,
  expiresAt: number,
): string {
  return sign({ ...claims, exp: Math.floor(expiresAt / SECOND_MS) });
}

/** Returns null when `token` is malformed, expired or of another `kind`. */
export function verifyToken<TokenClaims extends Claims>(
  token: unknown,
  kind: Claims['kind'],
  now: number,
): TokenClaims | null {
  try {
    const claims: TokenClaims & { exp: number } = verify(String(token));
    return claims.kind === kind && claims.exp * SECOND_MS > now ? claims : null;
  } catch {
    return null;
  }
}
