import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import type { StandInContext } from './context';
import { parseInput } from './input-error';
import { buildHistorySeed } from './store/history-seed';

const authRequestSchema = z.object({ path: z.string().startsWith('/'), cookieHeader: z.string() });

type JarRoute = { Params: { jarId: string }; Body: Record<string, string> };

/** Does for the dev entry what a browser page cannot: keep HttpOnly cookies and read redirects. */
export function registerDeviceRoutes(app: FastifyInstance, { clock }: StandInContext): void {
  const cookieJars = new Map<string, Record<string, string>>();

  app.get('/device/clock', () => ({ offsetMs: clock.getOffsetMs() }));

  app.get<{ Params: { playerId: string } }>('/device/history/:playerId', (request) =>
    buildHistorySeed(request.params.playerId, clock.now()),
  );

  app.post('/device/auth-request', async (request) => {
    const { path, cookieHeader } = parseInput(authRequestSchema, request.body);
    const { statusCode, headers } = await app.inject({
      url: `/auth.riotgames.com${path}`,
      headers: { cookie: cookieHeader },
    });
    const setCookie = headers['set-cookie'];
    return {
      status: statusCode,
      location: headers.location ?? null,
      setCookie: setCookie ? [setCookie].flat().join(', ') : null,
    };
  });

  app.get<JarRoute>(
    '/device/:jarId/cookies',
    (request) => cookieJars.get(request.params.jarId) ?? {},
  );

  app.get('/device/:jarId/web-view/playvalorant.com/*', (_request, reply) =>
    reply.viewAsync('web-view-event', { type: 'navigate' }),
  );

  app.route<JarRoute>({
    method: ['GET', 'POST'],
    url: '/device/:jarId/web-view/*',
    async handler(request, reply) {
      const { jarId } = request.params;
      const prefix = `/device/${jarId}/web-view`;
      const cookies = cookieJars.get(jarId) ?? {};
      const response = await app
        .inject({
          method: request.method as 'GET' | 'POST',
          url: request.url.slice(prefix.length),
          body: request.body,
          cookies,
        })
        .catch(() => null);
      if (!response || response.statusCode >= 400)
        return reply.viewAsync('web-view-event', { type: 'error' });

      for (const { name, value } of response.cookies) cookies[name] = value;
      cookieJars.set(jarId, cookies);

      // Redirects stay under `prefix`, so the frame never requests a real Riot host.
      const { location } = response.headers;
      if (location) return reply.redirect(`${prefix}/${location.replace('https://', '')}`, 303);
      return reply.type(String(response.headers['content-type'])).send(response.body);
    },
  });
}
