import { fastify } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { expect, test } from 'vitest';

import { createRiotClient } from '../riot/riot-client';
import { sessionRoutes } from './session-routes';

test.each([
  [undefined, 404, 'no_game_data'],
  [{ live: '' }, 404, 'no_game_data'],
  [{ live: 'cn' }, 400, 'unknown_region'],
])('affinities %j give %i %s', async (affinities, statusCode, code) => {
  const json = { entitlements_token: 'token', affinities };
  const riot = createRiotClient({ sendRequest: async () => ({ status: 200, headers: {}, json }) });
  const server = fastify()
    .setValidatorCompiler(validatorCompiler)
    .register(sessionRoutes, { riot });

  const response = await server.inject({
    method: 'POST',
    url: '/session',
    headers: { authorization: 'Bearer token' },
    payload: { idToken: 'token' },
  });

  expect(response.json()).toMatchObject({ statusCode, code });
});
