import { fastify } from 'fastify';
import { afterAll, expect, test } from 'vitest';

import { createUpstreamClient } from './upstream-client';

const MAX_RESPONSE_BYTES = 1000;

const upstream = fastify({ forceCloseConnections: true })
  .get('/host.test/user-agent', async (request) => request.headers['user-agent'])
  .get('/host.test/oversized', async () => 'x'.repeat(MAX_RESPONSE_BYTES + 1))
  .get('/host.test/redirect', (_request, reply) => reply.redirect('/host.test/user-agent', 303))
  .get('/host.test/stalled-body', (_request, reply) => void reply.hijack().raw.write('{'));
const upstreamUrl = await upstream.listen({ host: '127.0.0.1', port: 0 });
const client = createUpstreamClient(`${upstreamUrl}/{host}`, MAX_RESPONSE_BYTES);

const sendRequest = (path, signal = new AbortController().signal) =>
  client.sendRequest({ host: 'host.test', path, signal });

afterAll(() => Promise.all([client.close(), upstream.close()]));

test('the user agent names Vitrine and its version', async () => {
  expect((await sendRequest('/user-agent')).text).toMatch(/^Vitrine\/\d+\.\d+\.\d+$/);
});

test('a redirect is not followed', async () => {
  expect((await sendRequest('/redirect')).status).toBe(303);
});

test('a response over the size limit is a 502', async () => {
  await expect(sendRequest('/oversized')).rejects.toMatchObject({
    statusCode: 502,
    code: 'riot_bad_response',
  });
});

test('a body that never ends is a 504', async () => {
  await expect(sendRequest('/stalled-body', AbortSignal.timeout(100))).rejects.toMatchObject({
    statusCode: 504,
  });
});
