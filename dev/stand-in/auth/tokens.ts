import { SECOND_MS } from '@vitrine/core';
import type { FastifyRequest } from 'fastify';

import type { StandInContext } from '../context';
import { getPlayer, type Player } from '../players';
import { signToken, verifyToken, type Claims } from './jwt';

export const TOKEN_LIFETIME_SECONDS = 3600;

type TokenKind = Exclude<Claims['kind'], 'session'>;

export function issueToken(
  { clock, state }: StandInContext,
  player: Player,
  kind: TokenKind,
  nonce?: string,
): string {
  const epoch = state.getPlayerState(player).tokenEpoch;
  const expiresAt = clock.now() + TOKEN_LIFETIME_SECONDS * SECOND_MS;
  return signToken({ kind, sub: player.id, login: player.login, epoch, nonce }, expiresAt);
}

export function authenticateToken(
  { clock, state }: StandInContext,
  token: unknown,
  kind: TokenKind,
): Player | null {
  const claims = verifyToken(token, kind, clock.now());
  if (!claims) return null;
  const player = getPlayer(claims.login);
  return claims.epoch >= state.getPlayerState(player).tokenEpoch ? player : null;
}

export function authenticateBearer(
  context: StandInContext,
  request: FastifyRequest,
): Player | null {
  const token = /^Bearer (.+)$/.exec(request.headers.authorization ?? '')?.[1];
  return authenticateToken(context, token, 'access');
}
