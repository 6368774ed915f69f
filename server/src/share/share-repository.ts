import { randomBytes } from 'node:crypto';

import type { SharedStore } from '@vitrine/core';

import { throwDatabaseUnavailable } from '../db/database-error';
import type { Database } from '../db/tables';
import { hashJson } from '../hash-json';

/** 128 random bits. Hex survives chat apps, which trim or format "-" and "_". */
const ID_BYTE_COUNT = 16;
const ID_PATTERN = /^[\da-f]{32}$/;

export type ShareContent = Pick<SharedStore, 'kind' | 'date' | 'offers' | 'expiresAt'>;

/** Returns the link's id. The same content from the same player gives the same link. */
export async function insertShare(
  database: Database,
  playerId: string,
  content: ShareContent,
): Promise<string> {
  const fingerprint = hashJson([playerId, content]);
  const { id } = await database
    .insertInto('share_links')
    .values({
      id: randomBytes(ID_BYTE_COUNT).toString('hex'),
      fingerprint,
      kind: content.kind,
      store_date: content.date,
      offers: JSON.stringify(content.offers),
      expires_at: new Date(content.expiresAt),
    })
    // DO NOTHING would not return the existing row.
    .onConflict((conflict) => conflict.column('fingerprint').doUpdateSet({ fingerprint }))
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(throwDatabaseUnavailable);
  return id;
}

export async function findShare(database: Database, id: string): Promise<ShareContent | null> {
  if (!ID_PATTERN.test(id)) return null;
  const row = await database
    .selectFrom('share_links')
    .select(['kind', 'store_date as date', 'offers', 'expires_at as expiresAt'])
    .where('id', '=', id)
    .executeTakeFirst()
    .catch(throwDatabaseUnavailable);
  return row ? { ...row, expiresAt: row.expiresAt.toISOString() } : null;
}

export async function deleteSharesExpiredBefore(database: Database, cutoff: Date): Promise<void> {
  await database.deleteFrom('share_links').where('expires_at', '<', cutoff).execute();
}
