import { fastifyAccepts } from '@fastify/accepts';
import { fastifyCors } from '@fastify/cors';
import { fastifyHelmet } from '@fastify/helmet';
import { fastifyRateLimit } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { ApiError } from '../api-error';
import type { Settings } from '../settings';
import { sendJsonError } from './error-handler';
import { createRateLimitHook } from './limits';

const PREFLIGHT_MAX_AGE_SECONDS = 600;

/** What the share page needs, and no script. Its style attributes carry the tier colours. */
const CONTENT_SECURITY_DIRECTIVES = {
  defaultSrc: ["'none'"],
  styleSrc: ["'self'"],
  styleSrcAttr: ["'unsafe-inline'"],
  fontSrc: ["'self'"],
  imgSrc: ['*'],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

export async function registerMiddleware(server: FastifyInstance, settings: Settings) {
  server.setValidatorCompiler(validatorCompiler);
  server.setErrorHandler(sendJsonError);
  server.setNotFoundHandler(async () => {
    throw new ApiError('not_found', 'No route matches this method and path');
  });

  await server.register(fastifyHelmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_DIRECTIVES },
    frameguard: { action: 'deny' },
  });
  await server.register(fastifyCors, {
    origin: settings.corsOrigins,
    exposedHeaders: ['Retry-After', 'ETag'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  await server.register(fastifyAccepts);
  await server.register(fastifyRateLimit, { global: false });

  server.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  server.addHook('onRequest', createRateLimitHook(server, { max: settings.rateLimitPerAddress }));
  server.addHook('onResponse', async (req, reply) => {
    req.log.info(
      { req, statusCode: reply.statusCode, elapsedMs: Math.round(reply.elapsedTime) },
      'Request completed',
    );
  });
}
