import { Client } from 'pg';
import { expect, test } from 'vitest';

import { FAULT_NAMES } from '../../dev/stand-in/faults';
import { startTestApi } from './test-api';

async function dumpTables(databaseUrl) {
  const client = new Client(databaseUrl);
  await client.connect();
  const { rows } = await client.query("SELECT schema_to_xml('public', true, false, '') AS dump");
  await client.end();
  return rows[0].dump;
}

test('no token, cookie or player id reaches the log or a table', async () => {
  const { startInstance, control, logLines, databaseUrl } = await startTestApi();
  const instance = await startInstance({ LOG_LEVEL: 'trace' });
  const ava = await instance.signIn('Ava', { cookie: 'ssid=session-cookie' });
  const { accessToken, entitlementToken, idToken, playerId } = ava.tokens;
  const paths = [
    '/wallet',
    '/owned',
    '/rank',
    '/battle-pass',
    `/missing?token=${accessToken}`,
    `/s/${accessToken}`,
  ];
  const callRoutes = () =>
    Promise.all([
      ava.createSession(),
      ava.post('/share', { kind: idToken }),
      ...paths.map((path) => ava.get(path)),
    ]);

  const link = (await ava.shareStore('daily')).body;
  await callRoutes();
  for (const fault of FAULT_NAMES) {
    await control.injectFault(fault);
    await callRoutes();
  }
  await instance.close();

  const log = logLines.join('');
  const tables = await dumpTables(databaseUrl);
  expect(log).toContain('/wallet');
  expect(tables).toContain(link.id);
  for (const secret of [accessToken, entitlementToken, idToken, playerId, 'session-cookie']) {
    expect(log).not.toContain(secret);
    expect(tables).not.toContain(secret);
  }
});

test("a link's reader never gets the sender's player id", async () => {
  const { signIn, guest } = await startTestApi();
  const ava = await signIn('Ava');
  const { id } = (await ava.shareStore('discount')).body;

  for (const path of [`/share/${id}`, `/s/${id}`]) {
    const response = await guest.get(path);
    expect(response.status).toBe(200);
    expect(JSON.stringify(response)).not.toContain(ava.tokens.playerId);
  }
});
