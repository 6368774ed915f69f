import { userInfo } from 'node:os';

import { readSetting } from './environment';

/** Debian accepts a login without a password on its socket, and Homebrew on localhost. */
const DEFAULT_DATABASE_URL =
  process.platform === 'linux'
    ? 'postgresql:///vitrine_dev?host=/var/run/postgresql'
    : 'postgresql://localhost/vitrine_dev';

export function getDatabaseUrl(): string {
  const url = URL.parse(readSetting('DATABASE_URL') ?? DEFAULT_DATABASE_URL);
  if (!url || !/^postgres(ql)?:$/.test(url.protocol) || !getDatabaseName(url.href)) {
    throw new Error('DATABASE_URL must have the form postgresql://user:password@host/database.');
  }
  // pg's default user is $USER, which containers and CI often leave unset.
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', readSetting('PGUSER') ?? userInfo().username);
  }
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURI(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}
