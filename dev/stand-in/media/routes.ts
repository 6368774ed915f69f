import type { FastifyInstance, FastifyReply } from 'fastify';

import { RANKS } from '../catalog/ranks';
import { IMAGE_HOST, VIDEO_HOST } from '../catalog/wire-catalog';
import type { StandInContext } from '../context';
import { nameRoute } from '../faults';
import { drawRankEmblem } from './draw-item';
import { indexDrawings } from './index-drawings';

/** The URLs keep the real ".png" ending; browsers go by the content type. */
function sendSvg(reply: FastifyReply, svg: string | undefined) {
  if (!svg) return reply.callNotFound();
  return reply.type('image/svg+xml').header('cache-control', 'max-age=3600').send(svg);
}

export function registerMediaRoutes(app: FastifyInstance, { dataset }: StandInContext): void {
  const drawings = indexDrawings(dataset.catalog);

  app.get<{ Params: { id: string; fileName: string } }>(
    `/${IMAGE_HOST}/:kind/:id/:fileName`,
    nameRoute('media'),
    ({ params }, reply) => sendSvg(reply, drawings.get(params.id)?.(params.fileName)),
  );

  app.get<{ Params: { tier: string } }>(
    `/${IMAGE_HOST}/competitivetiers/:tableId/:tier/:fileName`,
    nameRoute('media'),
    ({ params }, reply) => {
      const rank = RANKS[Number(params.tier)];
      return sendSvg(reply, rank && drawRankEmblem(rank));
    },
  );

  app.get(`/${VIDEO_HOST}/*`, nameRoute('media'), (_request, reply) =>
    reply.sendFile('preview.webm'),
  );
}
