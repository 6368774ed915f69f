import { randomUUID } from 'node:crypto';

import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import type { StandInContext } from '../context';
import { nameRoute } from '../faults';
import { parseInput } from '../input-error';
import { TEST_ACCOUNTS, TEST_LOGINS, type Player } from '../players';
import { endSession, renewSession, startSession } from './sessions';
import { issueToken, TOKEN_LIFETIME_SECONDS } from './tokens';

const AUTHORIZE_PATH = 'auth.riotgames.com/authorize';
const LOGIN_PATH = 'authenticate.riotgames.com/login';

const authorizationSchema = z.object({
  client_id: z.literal('play-valorant-web-prod'),
  redirect_uri: z.literal('https://playvalorant.com/opt_in'),
  response_type: z.literal('token id_token'),
  scope: z.literal('account openid'),
  nonce: z.string().min(1),
  state: z.string().optional(),
  prompt: z.enum(['none', 'login']).optional(),
});
type Authorization = z.infer<typeof authorizationSchema>;

const loginFormSchema = z.object({ login: z.enum(TEST_LOGINS) });

function buildCallbackUrl(
  { redirect_uri, state }: Authorization,
  fields: Record<string, string>,
): string {
  const fragment = new URLSearchParams({ ...fields, iss: 'https://auth.riotgames.com' });
  if (state) fragment.set('state', state);
  return `${redirect_uri}#${fragment}`;
}

function buildSuccessUrl(
  context: StandInContext,
  player: Player,
  authorization: Authorization,
): string {
  return buildCallbackUrl(authorization, {
    access_token: issueToken(context, player, 'access'),
    id_token: issueToken(context, player, 'id', authorization.nonce),
    token_type: 'Bearer',
    expires_in: String(TOKEN_LIFETIME_SECONDS),
    scope: authorization.scope,
    session_state: randomUUID(),
  });
}

function buildLoginRequiredUrl(authorization: Authorization): string {
  return authorization.prompt === 'none'
    ? buildCallbackUrl(authorization, {
        error: 'interaction_required',
        error_description: 'login_required',
      })
    : `https://${LOGIN_PATH}?${new URLSearchParams(authorization)}`;
}

export function registerSignInRoutes(app: FastifyInstance, context: StandInContext): void {
  app.get(`/${AUTHORIZE_PATH}`, nameRoute('authorize'), (request, reply) => {
    const authorization = parseInput(authorizationSchema, request.query);
    const player = authorization.prompt === 'login' ? null : renewSession(context, request, reply);
    const location = player
      ? buildSuccessUrl(context, player, authorization)
      : buildLoginRequiredUrl(authorization);
    return reply.redirect(location, 303);
  });

  app.post('/auth.riotgames.com/api/v1/authorization', nameRoute('authorize'), (request, reply) => {
    const authorization = parseInput(authorizationSchema, request.body);
    const player = renewSession(context, request, reply);
    if (!player) return { type: 'auth' };
    const uri = buildSuccessUrl(context, player, authorization);
    return { type: 'response', response: { mode: 'fragment', parameters: { uri } } };
  });

  app.get(`/${LOGIN_PATH}`, (_request, reply) =>
    reply.viewAsync('sign-in', { accounts: TEST_ACCOUNTS }),
  );

  app.post(`/${LOGIN_PATH}`, (request, reply) => {
    const query = new URLSearchParams(parseInput(authorizationSchema, request.query));
    query.delete('prompt');
    startSession(context, reply, parseInput(loginFormSchema, request.body).login);
    return reply.redirect(`https://${AUTHORIZE_PATH}?${query}`, 303);
  });

  app.get('/auth.riotgames.com/logout', nameRoute('logout'), (request, reply) => {
    endSession(context, request, reply);
    return reply.type('text/html').send('<!doctype html><title>Signed out</title>');
  });
}
