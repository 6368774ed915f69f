import { z } from 'zod';

import { ApiError } from '../api-error';
import type { RoutePlugin } from './route-plugin';

const querystring = z.object({ since: z.string().trim().optional() });

export const catalogRoutes: RoutePlugin = async (server, { catalog }) => {
  server.get('/catalog', { schema: { querystring } }, async (request, reply) => {
    const published = catalog.getPublished();
    if (published.isEmpty) {
      throw new ApiError('catalog_unavailable', 'The first catalog has not been loaded yet', {
        retryAfterSeconds: 5,
      });
    }

    const entityTag = `"${published.version}"`;
    reply.headers({
      // Weak, because the plain and the gzipped body share it.
      etag: `W/${entityTag}`,
      'cache-control': 'no-cache',
      vary: 'Origin, Accept-Encoding',
    });
    const isCurrent =
      request.query.since === published.version ||
      request.headers['if-none-match']?.includes(entityTag);
    if (isCurrent) return reply.code(304).send();

    reply.type('application/json; charset=utf-8');
    if (request.encoding(['gzip', 'identity']) !== 'gzip') return published.getJsonBody();
    const body = await published.getGzipBody();
    return reply.header('content-encoding', 'gzip').send(body);
  });
};
