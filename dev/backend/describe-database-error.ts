import { Client } from 'pg';

const INSUFFICIENT_PRIVILEGE_CODE = '42501';
const AUTHORIZATION_ERROR_CLASS = '28';

function listRemedies(
  { code = '', message }: NodeJS.ErrnoException,
  { host, port, user }: Client,
): string[] {
  if (code === INSUFFICIENT_PRIVILEGE_CODE) {
    return [
      `The PostgreSQL role "${user}" lacks a privilege. To let it create databases:`,
      `  sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'`,
    ];
  }
  // pg reports a missing password as a SASL error without a code.
  if (code.startsWith(AUTHORIZATION_ERROR_CLASS) || message.startsWith('SASL')) {
    return [
      `PostgreSQL refused the login of "${user}". Create a role for your system user:`,
      '  Debian:    sudo -u postgres createuser --createdb "$(whoami)"',
      '  Homebrew:  the role already exists; leave DATABASE_URL unset',
    ];
  }
  return [
    `PostgreSQL is unavailable at ${host}, port ${port}. Start it:`,
    '  Debian:    sudo service postgresql start',
    '  Homebrew:  brew services start postgresql@<version>',
  ];
}

/** Says what to do about `error`. The password is never included. */
export function describeDatabaseError(error: NodeJS.ErrnoException, databaseUrl: string): string {
  return [
    ...listRemedies(error, new Client(databaseUrl)),
    'To use another server or role, set DATABASE_URL in .env (see .env.example).',
    `Cause: ${error.message || error.code}`,
  ].join('\n');
}
