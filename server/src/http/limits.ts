import { MINUTE_MS, SECOND_MS } from '@vitrine/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { CreateRateLimitOptions } from '@fastify/rate-limit';

import { ApiError } from '../api-error';

export const MAX_BODY_BYTES = 16 * 1024;

/** How long a client may take to send its request. */
export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** Returns an onRequest hook that allows `options.max` requests a minute for each key. */
export function createRateLimitHook(
  server: FastifyInstance,
  options: CreateRateLimitOptions & { max: number },
) {
  const countRequest = server.createRateLimit({ ...options, timeWindow: MINUTE_MS });

  return async (request: FastifyRequest): Promise<void> => {
    const usage = await countRequest(request);
    if (!usage.isAllowed && usage.isExceeded) {
      throw new ApiError('rate_limited', `The limit is ${options.max} requests a minute`, {
        retryAfterSeconds: Math.max(1, usage.ttlInSeconds),
      });
    }
  };
}
