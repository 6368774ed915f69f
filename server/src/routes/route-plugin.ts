import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { Services } from '../start-services';

export type RoutePlugin = FastifyPluginAsyncZod<Services>;
