// Runs as a child process, because the server is an ES module that jest's presets cannot load.
import { once } from 'node:events';

import { createTemporaryDatabase, startBackend } from '../../../dev/backend';

const backendCount = Number(process.argv[2]);
const disconnection = once(process, 'disconnect');
const cleanupSteps = [];

try {
  const backendUrls = [];
  while (backendUrls.length < backendCount) {
    const database = await createTemporaryDatabase();
    cleanupSteps.unshift(database.drop);
    const { apiUrl, standInUrl, stop } = await startBackend({ databaseUrl: database.url });
    cleanupSteps.unshift(stop);
    backendUrls.push({ apiUrl, standInUrl });
  }
  process.send(backendUrls);
  await disconnection;
} finally {
  for (const runStep of cleanupSteps) await runStep();
}
