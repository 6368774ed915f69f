import closeWithGrace from 'close-with-grace';

import { createDatabaseIfMissing } from '../backend/database';
import { getDatabaseName, getDatabaseUrl, replaceDatabaseName } from '../backend/database-url';
import { readSetting } from '../backend/environment';
import { LOOPBACK_HOST, startBackend } from '../backend/start-backend';
import { loadReplayDataset } from '../stand-in/replay-dataset';
import { assertPortsFree } from './assert-ports-free';
import { parseOptions, USAGE } from './options';
import { startMetro, waitForMetro } from './start-metro';

/** A catalog refresh never deletes a skin, so a replayed catalog needs its own database. */
function selectDatabaseUrl(isReplay: boolean): string {
  const databaseUrl = getDatabaseUrl();
  return isReplay
    ? replaceDatabaseName(databaseUrl, `${getDatabaseName(databaseUrl)}_replay`)
    : databaseUrl;
}

async function runDevelopment(): Promise<void> {
  const { showHelp, replayDirectory, ports } = parseOptions(process.argv.slice(2));
  if (showHelp) return console.log(USAGE);

  // Validates the directory before a database is created for it.
  if (replayDirectory) loadReplayDataset(replayDirectory);
  await assertPortsFree(Object.values(ports));
  const databaseUrl = selectDatabaseUrl(replayDirectory !== undefined);
  await createDatabaseIfMissing(databaseUrl);

  const appOrigin = `http://localhost:${ports.app}`;
  const backend = await startBackend({
    databaseUrl,
    appOrigin,
    replayDirectory,
    ports,
    startTime: Date.now(),
    settings: {
      CORS_ORIGINS: `${appOrigin},http://${LOOPBACK_HOST}:${ports.app}`,
      LOG_LEVEL: readSetting('LOG_LEVEL') ?? 'error',
    },
  });
  const metro = startMetro(ports.app, backend);

  let isStopping = false;
  closeWithGrace(async ({ err }) => {
    isStopping = true;
    if (err) console.error(err);
    metro.kill();
    await Promise.all([metro, backend.stop()]);
  });

  async function printAddresses(): Promise<void> {
    await waitForMetro(appOrigin);
    console.log(`
Vitrine is running. Ctrl-C stops it.

  App           ${appOrigin}
  Control page  ${backend.standInUrl}
  API           ${backend.apiUrl}
`);
  }

  async function watchMetro(): Promise<void> {
    const { exitCode, signal } = await metro;
    if (!isStopping) throw new Error(`Metro exited unexpectedly (${signal ?? exitCode}).`);
  }

  await Promise.all([printAddresses(), watchMetro()]);
}

runDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
