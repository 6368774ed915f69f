import { fileURLToPath } from 'node:url';

import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import formBody from '@fastify/formbody';
import staticFiles from '@fastify/static';
import view from '@fastify/view';
import { COLORS } from '@vitrine/core';
import { Eta } from 'eta';
import { fastify, type FastifyInstance } from 'fastify';

import { registerAccountRoutes } from './auth/account-routes';
import { registerSignInRoutes } from './auth/sign-in-routes';
import { createBuiltInDataset } from './built-in-dataset';
import { registerCatalogRoutes } from './catalog/routes';
import type { StandInContext } from './context';
import { registerControlRoutes } from './control/routes';
import { registerDeviceRoutes } from './device-routes';
import { registerFaultInjection } from './faults';
import { registerGameRoutes } from './game/routes';
import { registerMediaRoutes } from './media/routes';
import { loadReplayDataset } from './replay-dataset';
import { StandInState } from './state';

interface StandInOptions extends Omit<StandInContext, 'dataset' | 'state'> {
  replayDirectory?: string;
}

export async function createStandIn({
  replayDirectory,
  ...options
}: StandInOptions): Promise<FastifyInstance> {
  const dataset = replayDirectory ? loadReplayDataset(replayDirectory) : createBuiltInDataset();
  const context = { ...options, dataset, state: new StandInState(dataset.unreleasedSkinIds) };

  // The logger stays off: URLs, headers and bodies here carry tokens and cookies.
  const app = fastify({ forceCloseConnections: true });
  await app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
  });
  await app.register(cookie);
  await app.register(formBody);
  await app.register(view, {
    engine: { eta: new Eta() },
    defaultContext: { colors: COLORS },
    root: fileURLToPath(new URL('pages', import.meta.url)),
  });
  await app.register(staticFiles, {
    root: fileURLToPath(new URL('assets', import.meta.url)),
    prefix: '/assets',
  });

  registerFaultInjection(app, context);
  registerCatalogRoutes(app, context);
  registerMediaRoutes(app, context);
  registerSignInRoutes(app, context);
  registerAccountRoutes(app, context);
  registerGameRoutes(app, context);
  registerDeviceRoutes(app, context);
  registerControlRoutes(app, context);
  return app;
}
