import type { FastifyInstance } from 'fastify';

import { RANKS } from '../catalog/ranks';
import { listSkins } from '../catalog/skin-lookup';
import type { StandInContext } from '../context';
import { FAULT_NAMES, ROUTE_NAMES } from '../faults';
import { TEST_LOGINS } from '../players';
import { commands, STOREFRONT_COMMAND_NAMES } from './commands';

export function registerControlRoutes(app: FastifyInstance, context: StandInContext): void {
  app.get('/', (_request, reply) => {
    const skinNames = listSkins(context.dataset.catalog).map((skin) => skin.displayName);
    return reply.viewAsync('control', {
      logins: TEST_LOGINS,
      topRankTier: RANKS.length - 1,
      faultNames: FAULT_NAMES,
      routeNames: ROUTE_NAMES,
      skinNames: [...new Set(skinNames)].sort(),
    });
  });

  for (const [name, runCommand] of Object.entries(commands)) {
    app.post(`/control/${name}`, async (request) => {
      // Each command validates its own input.
      const result = await runCommand(context, request.body as never);
      if (STOREFRONT_COMMAND_NAMES.includes(name)) context.expireStorefrontCache();
      return { result };
    });
  }
}
