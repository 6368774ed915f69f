import { randomUUID } from 'node:crypto';

import { DAY_MS, SECOND_MS } from '@vitrine/core';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { StandInContext } from '../context';
import { getPlayer, type Login, type Player } from '../players';
import { signToken, verifyToken, type Claims } from './jwt';

const SESSION_LIFETIME_MS = 30 * DAY_MS;
const DEVICE_COOKIE_LIFETIME_MS = 365 * DAY_MS;

interface Session extends Claims {
  sessionId: string;
  /** How many times the `ssid` cookie has been rotated. */
  generation: number;
}

/** `Expires` contains a comma, which a client that splits joined headers must handle. */
function buildCookieOptions(now: number, lifetimeMs: number) {
  const expiry = { maxAge: lifetimeMs / SECOND_MS, expires: new Date(now + lifetimeMs) };
  return { ...expiry, path: '/', httpOnly: true, secure: true };
}

function setSessionCookies(reply: FastifyReply, session: Session, now: number): void {
  const options = buildCookieOptions(now, SESSION_LIFETIME_MS);
  reply
    .setCookie('ssid', signToken(session, now + SESSION_LIFETIME_MS), options)
    .setCookie('clid', randomUUID(), options)
    .setCookie('csid', randomUUID(), options);
}

function readSession({ clock, state }: StandInContext, request: FastifyRequest): Session | null {
  const session = verifyToken<Session>(request.cookies.ssid, 'session', clock.now());
  if (!session) return null;
  const hasEnded = session.epoch < state.getPlayerState(getPlayer(session.login)).sessionEpoch;
  const isSuperseded =
    session.generation < (state.oldestValidGenerations.get(session.sessionId) ?? 0);
  return hasEnded || isSuperseded ? null : session;
}

export function startSession(
  { clock, state }: StandInContext,
  reply: FastifyReply,
  login: Login,
): void {
  const epoch = state.getPlayerState(getPlayer(login)).sessionEpoch;
  const session: Session = {
    kind: 'session',
    login,
    epoch,
    sessionId: randomUUID(),
    generation: 0,
  };
  setSessionCookies(reply, session, clock.now());
  reply.setCookie('tdid', randomUUID(), {
    ...buildCookieOptions(clock.now(), DEVICE_COOKIE_LIFETIME_MS),
    domain: 'riotgames.com',
  });
}

/** Rotates the cookies. The replaced `ssid` stays valid until its successor is used. */
export function renewSession(
  context: StandInContext,
  request: FastifyRequest,
  reply: FastifyReply,
): Player | null {
  const session = readSession(context, request);
  if (!session) return null;

  const { state, clock } = context;
  const player = getPlayer(session.login);
  if (state.consumeCount(player, 'reauthRefusalCount')) return null;

  state.oldestValidGenerations.set(session.sessionId, session.generation);
  setSessionCookies(reply, { ...session, generation: session.generation + 1 }, clock.now());
  return player;
}

export function endSession(
  context: StandInContext,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const session = readSession(context, request);
  if (session) context.state.oldestValidGenerations.set(session.sessionId, Infinity);
  reply.clearCookie('ssid').clearCookie('clid').clearCookie('csid');
}
