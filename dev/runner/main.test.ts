import { once } from 'node:events';
import { createServer } from 'node:net';

import { execa } from 'execa';
import getPort, { portNumbers } from 'get-port';
import { expect, it, onTestFinished } from 'vitest';

/** Below the ephemeral range, so that no parallel test takes the two ports after it. */
const findAppPort = () => getPort({ port: portNumbers(18_081, 18_181) });

async function runToFailure(args, env = {}) {
  const { exitCode, stderr } = await execa(
    'tsx',
    ['dev/runner/main.ts', '--port', String(await findAppPort()), ...args],
    { env, preferLocal: true, reject: false },
  );
  expect(exitCode).toBe(1);
  return stderr;
}

it('says how to start PostgreSQL when it is down', async () => {
  const DATABASE_URL = `postgresql://127.0.0.1:${await getPort()}/vitrine`;
  expect(await runToFailure([], { DATABASE_URL })).toContain('sudo service postgresql start');
});

it('rejects a malformed DATABASE_URL', async () => {
  expect(await runToFailure([], { DATABASE_URL: 'vitrine' })).toContain(
    'DATABASE_URL must have the form',
  );
});

it('names a port that is in use', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => server.close());
  await once(server, 'listening');
  const { port } = server.address();
  expect(await runToFailure(['--port', String(port)])).toContain(`Port ${port} is unavailable`);
});

it('rejects a port that is not a number', async () => {
  expect(await runToFailure(['--port', 'http'])).toContain('--port must be an integer');
});

it('says what a replay directory must hold', async () => {
  expect(await runToFailure(['--replay', 'dev/runner'])).toContain(
    'must hold catalog/<route>.json',
  );
});
