import path from 'node:path';
import { parseArgs } from 'node:util';

const DEFAULT_PORT = '8081';
const MIN_PORT = 1024;
const MAX_PORT = 65_533;

export const USAGE = `Usage: npm run dev -- [--replay <directory>] [--port <number>]

  --replay  Serve the catalog and the newest storefront captured in <directory>.
  --port    The app's port (default ${DEFAULT_PORT}). The server and the stand-in take the next two.`;

export function parseOptions(args: string[]) {
  const { values } = parseArgs({
    args,
    options: {
      replay: { type: 'string' },
      port: { type: 'string', default: DEFAULT_PORT },
      help: { type: 'boolean', short: 'h' },
    },
  });
  const port = Number(values.port);
  if (!Number.isInteger(port) || port < MIN_PORT || port > MAX_PORT) {
    throw new Error(
      `--port must be an integer from ${MIN_PORT} to ${MAX_PORT}, not "${values.port}".`,
    );
  }
  return {
    showHelp: values.help,
    replayDirectory: values.replay === undefined ? undefined : path.resolve(values.replay),
    ports: { app: port, api: port + 1, standIn: port + 2 },
  };
}
