import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { prepareErrorReply } from '../http/error-handler';
import { loadPageAssets } from '../share/page/load-page-assets';
import { renderErrorPage, renderSharePage } from '../share/page/render-share-page';
import type { RoutePlugin } from './route-plugin';

const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';

const schema = { params: z.object({ id: z.string().trim().toLowerCase() }) };

function sendErrorPage(error: FastifyError, _request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode } = prepareErrorReply(error, reply);
  reply.type(HTML_CONTENT_TYPE).send(renderErrorPage(statusCode));
}

export const shareRoutes: RoutePlugin = async (server, { shares, settings, clock }) => {
  server.get('/share/:id', { schema }, (request) => shares.getSharedStore(request.params.id));

  server.get('/s/:id', { schema, errorHandler: sendErrorPage }, async (request, reply) => {
    const store = await shares.getSharedStore(request.params.id);
    reply.type(HTML_CONTENT_TYPE);
    return renderSharePage(store, settings.appLinkPrefix, clock.now());
  });

  for (const { fileName, contentType, body } of await loadPageAssets()) {
    server.get(`/assets/${fileName}`, (_request, reply) =>
      reply.type(contentType).header('cache-control', 'public, max-age=3600').send(body),
    );
  }
};
