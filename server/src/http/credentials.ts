import type { FastifyRequest } from 'fastify';

import { ApiError } from '../api-error';
import { hashJson } from '../hash-json';
import { getShard, type Player, readPlayerId } from '../riot/player';

/** The token characters of RFC 6750, all of which are safe to forward in a header. */
const TOKEN_PATTERN = /^[\w.~+/=-]+$/;

function readHeader(request: FastifyRequest, name: string): string {
  return String(request.headers[name] ?? '').trim();
}

// A malformed header is a 400: a 401 tells the app that Riot rejected the session.
export function readAccessToken(request: FastifyRequest): string {
  const token = readHeader(request, 'authorization').match(/^bearer +(.*)/i)?.[1] ?? '';
  if (!TOKEN_PATTERN.test(token)) {
    throw new ApiError('invalid_request', 'Authorization must be "Bearer <access token>"');
  }
  return token;
}

export function readPlayer(request: FastifyRequest): Player {
  const accessToken = readAccessToken(request);
  const entitlementToken = readHeader(request, 'x-entitlement-token');
  if (!TOKEN_PATTERN.test(entitlementToken)) {
    throw new ApiError(
      'invalid_request',
      'X-Entitlement-Token must be the token from POST /session',
    );
  }
  const shard = getShard(readHeader(request, 'x-region').toLowerCase());
  return {
    id: readPlayerId(accessToken),
    shard,
    accessToken,
    entitlementToken,
    credentialsHash: hashJson([accessToken, entitlementToken, shard]),
  };
}
