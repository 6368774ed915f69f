import { sql } from 'kysely';

import type { Database } from '../db/tables';
import { type CatalogRecords, EMPTY_RECORDS, indexById } from './records';

/** An arbitrary key that no other advisory lock on this database uses. */
const REFRESH_LOCK_KEY = 1775;
const UPSERT_BATCH_SIZE = 500;

interface RefreshState {
  manifestId: string | null;
  clientVersion: string | null;
  refreshedAt: Date | null;
  unknownIdRefreshedAt: Date | null;
}

export interface CatalogState extends RefreshState {
  recordsRevision: number;
  pricesRevision: number;
}

export function readCatalogState(database: Database): Promise<CatalogState> {
  return database
    .selectFrom('catalog_state')
    .select([
      'records_revision as recordsRevision',
      'prices_revision as pricesRevision',
      'manifest_id as manifestId',
      'client_version as clientVersion',
      'refreshed_at as refreshedAt',
      'unknown_id_refreshed_at as unknownIdRefreshedAt',
    ])
    .executeTakeFirstOrThrow();
}

export async function readRecords(database: Database): Promise<CatalogRecords> {
  const groups = await database
    .selectFrom('catalog_records')
    .select(({ fn }) => ['kind', fn.agg('json_agg', ['data']).orderBy('id').as('records')])
    .groupBy('kind')
    .execute();
  return {
    ...EMPTY_RECORDS,
    ...Object.fromEntries(groups.map(({ kind, records }) => [kind, records])),
  };
}

/** Upserts and never deletes, so a row that is missing or malformed keeps its last good form. */
export async function saveRecords(
  transaction: Database,
  records: CatalogRecords,
  state: RefreshState,
): Promise<void> {
  const rows = Object.entries(records).flatMap(([kind, recordsOfKind]) =>
    // One statement cannot upsert the same key twice.
    [...indexById<{ id: string }>(recordsOfKind)].map(([id, record]) => ({
      kind,
      id,
      data: JSON.stringify(record),
    })),
  );
  for (let offset = 0; offset < rows.length; offset += UPSERT_BATCH_SIZE) {
    await transaction
      .insertInto('catalog_records')
      .values(rows.slice(offset, offset + UPSERT_BATCH_SIZE))
      .onConflict((conflict) =>
        conflict
          .columns(['kind', 'id'])
          .doUpdateSet({ data: sql`excluded.data` })
          .whereRef('catalog_records.data', '<>', 'excluded.data'),
      )
      .execute();
  }
  await transaction
    .updateTable('catalog_state')
    .set((expression) => ({
      records_revision: expression('records_revision', '+', 1),
      manifest_id: state.manifestId,
      client_version: state.clientVersion,
      refreshed_at: state.refreshedAt,
      unknown_id_refreshed_at: state.unknownIdRefreshedAt,
    }))
    .execute();
}

/** Runs `refresh` in a transaction, or does nothing while another instance holds the lock. */
export function withRefreshLock(
  database: Database,
  refresh: (transaction: Database) => Promise<void>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { isAcquired } = await transaction
      .selectNoFrom(sql<boolean>`pg_try_advisory_xact_lock(${REFRESH_LOCK_KEY})`.as('isAcquired'))
      .executeTakeFirstOrThrow();
    if (isAcquired) await refresh(transaction);
  });
}
