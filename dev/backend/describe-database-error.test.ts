import { expect, it } from 'vitest';

import { describeDatabaseError } from './describe-database-error';

const DATABASE_URL = 'postgresql://sam:secret@127.0.0.1/vitrine';

it.each([
  [{ code: '28000', message: 'role "sam" does not exist' }, 'createuser --createdb'],
  [{ code: '28P01', message: 'password authentication failed' }, 'refused the login of "sam"'],
  [{ message: 'SASL: client password must be a string' }, 'refused the login of "sam"'],
  [{ code: '42501', message: 'permission denied' }, 'ALTER ROLE "sam" CREATEDB'],
])('gives the remedy for %o', (error, expected) => {
  expect(describeDatabaseError(error, DATABASE_URL)).toContain(expected);
});

it('omits the password', () => {
  expect(describeDatabaseError(new Error('timeout expired'), DATABASE_URL)).not.toContain('secret');
});
