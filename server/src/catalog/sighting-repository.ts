import type { RadianitePack } from '@vitrine/core';
import { sql } from 'kysely';

import type { Database } from '../db/tables';
import type { SeenPrice, Sightings } from './records';

export interface Timestamped<Value> {
  value: Value;
  /** A `performance.now()` reading. */
  seenAt: number;
}

/** Sightings are ordered on the database's clock, since the instances' clocks can disagree. */
function toDatabaseTime(seenAt: number) {
  return sql<Date>`statement_timestamp() - ${performance.now() - seenAt} * interval '1 millisecond'`;
}

export async function readSightings(database: Database): Promise<Sightings> {
  const prices = await database
    .selectFrom('seen_prices')
    .select(['level_id as levelId', 'price', 'is_bundle_only as isBundleOnly'])
    .orderBy('level_id')
    .execute();
  const state = await database
    .selectFrom('catalog_state')
    .select('radianite_packs')
    .executeTakeFirstOrThrow();
  return { prices, radianitePacks: state.radianite_packs ?? [] };
}

async function upsertPrices(transaction: Database, prices: Timestamped<SeenPrice>[]) {
  await transaction
    .insertInto('seen_prices')
    .values(
      prices.map(({ value, seenAt }) => ({
        level_id: value.levelId,
        price: value.price,
        is_bundle_only: value.isBundleOnly,
        seen_at: toDatabaseTime(seenAt),
      })),
    )
    .onConflict((conflict) =>
      conflict
        .column('level_id')
        .doUpdateSet(({ ref }) => ({
          price: ref('excluded.price'),
          is_bundle_only: ref('excluded.is_bundle_only'),
          seen_at: ref('excluded.seen_at'),
        }))
        .whereRef('seen_prices.seen_at', '<=', 'excluded.seen_at'),
    )
    .execute();
}

async function updateRadianitePacks(
  transaction: Database,
  { value, seenAt }: Timestamped<RadianitePack[]>,
) {
  await transaction
    .updateTable('catalog_state')
    .set({
      radianite_packs: JSON.stringify(value),
      radianite_packs_seen_at: toDatabaseTime(seenAt),
    })
    .where((expression) =>
      expression('radianite_packs_seen_at', 'is', null).or(
        'radianite_packs_seen_at',
        '<=',
        toDatabaseTime(seenAt),
      ),
    )
    .execute();
}

/** The newest sighting wins, in whatever order the instances write. */
export function saveSightings(
  database: Database,
  prices: Timestamped<SeenPrice>[],
  radianitePacks: Timestamped<RadianitePack[]> | null,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    // This row's lock comes first: it serializes writers, so their upserts cannot deadlock.
    await transaction
      .updateTable('catalog_state')
      .set((expression) => ({ prices_revision: expression('prices_revision', '+', 1) }))
      .execute();
    if (prices.length > 0) await upsertPrices(transaction, prices);
    if (radianitePacks) await updateRadianitePacks(transaction, radianitePacks);
  });
}
