import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyInstance, FastifyReply } from 'fastify';

import type { StandInContext } from './context';

export const RIOT_ROUTE_NAMES = [
  'authorize',
  'logout',
  'userInfo',
  'entitlementToken',
  'region',
  'storefront',
  'wallet',
  'owned',
  'rank',
  'rankUpdates',
  'contracts',
  'content',
  'status',
] as const;
export const ROUTE_NAMES = [...RIOT_ROUTE_NAMES, 'catalog', 'media'] as const;
export type RouteName = (typeof ROUTE_NAMES)[number];

declare module 'fastify' {
  interface FastifyContextConfig {
    routeName?: RouteName;
  }
}

/** Route options that subject a route to call counts, delays and faults. */
export function nameRoute(routeName: RouteName) {
  return { config: { routeName } };
}

export function sendGameError(reply: FastifyReply, httpStatus: number, errorCode: string) {
  const message = errorCode.toLowerCase().replaceAll('_', ' ');
  return reply.code(httpStatus).send({ httpStatus, errorCode, message });
}

const FAULT_SENDERS = {
  maintenance: (reply) => sendGameError(reply, 403, 'SCHEDULED_DOWNTIME'),
  badClaims: (reply) => sendGameError(reply, 400, 'BAD_CLAIMS'),
  unauthorized: (reply) => sendGameError(reply, 401, 'CREDENTIALS_INVALID'),
  invalidHeaders: (reply) => sendGameError(reply, 400, 'INVALID_HEADERS'),
  notFound: (reply) => sendGameError(reply, 404, 'RESOURCE_NOT_FOUND'),
  serverError: (reply) => sendGameError(reply, 500, 'INTERNAL_UNHANDLED_SERVER_ERROR'),
  missingEntitlement: (reply) => sendGameError(reply, 403, 'MISSING_ENTITLEMENT'),
  rateLimited: (reply) => sendGameError(reply.header('retry-after', 30), 429, 'RATE_LIMITED'),
  rateLimitedNoRetryAfter: (reply) => sendGameError(reply, 429, 'RATE_LIMITED'),
  authRateLimitRedirect: (reply) => reply.redirect('/auth-error?error=rate_limited', 303),
  authRateLimitJson: (reply) => reply.send({ type: 'error', error: 'rate_limited' }),
  cloudflareHtml: (reply) =>
    reply
      .code(403)
      .type('text/html')
      .send('<!doctype html><title>Attention Required! | Cloudflare</title>'),
  cloudflareText: (reply) => reply.code(403).send('error code: 1020'),
  malformedJson: (reply) => reply.type('application/json').send('{"truncated":'),
  connectionReset: (reply) => reply.hijack().raw.destroy(),
} satisfies Record<string, (reply: FastifyReply) => unknown>;

export type FaultName = keyof typeof FAULT_SENDERS;
export const FAULT_NAMES = Object.keys(FAULT_SENDERS) as FaultName[];

export interface ActiveFault {
  name: FaultName;
  routes: readonly RouteName[];
  remainingCount: number;
}

export function sendFault(reply: FastifyReply, name: FaultName): FastifyReply {
  FAULT_SENDERS[name](reply);
  return reply;
}

export function registerFaultInjection(app: FastifyInstance, context: StandInContext): void {
  app.addHook('onRequest', async (request, reply) => {
    const { routeName } = request.routeOptions.config;
    if (!routeName) return;
    const { callCounts, delaysMs, faults } = context.state;
    callCounts.set(routeName, (callCounts.get(routeName) ?? 0) + 1);

    const delayMs = delaysMs.get(routeName);
    if (delayMs) await sleep(delayMs, undefined, { ref: false });

    const fault = faults.find(
      ({ routes, remainingCount }) => remainingCount > 0 && routes.includes(routeName),
    );
    if (!fault) return;
    fault.remainingCount -= 1;
    return sendFault(reply, fault.name);
  });
}
