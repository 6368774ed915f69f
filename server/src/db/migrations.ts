import { type Migration, Migrator } from 'kysely';

import { describeError } from '../logging';
import type { Database } from './tables';

/** Applied in name order. Add a new entry for each change; never edit a released one. */
const MIGRATIONS: Record<string, Migration> = {
  '001-catalog': {
    async up(database) {
      await database.schema
        .createTable('catalog_state')
        .addColumn('records_revision', 'integer', (column) => column.notNull())
        .addColumn('prices_revision', 'integer', (column) => column.notNull())
        .addColumn('manifest_id', 'text')
        .addColumn('client_version', 'text')
        .addColumn('refreshed_at', 'timestamptz')
        .addColumn('unknown_id_refreshed_at', 'timestamptz')
        .addColumn('radianite_packs', 'jsonb')
        .addColumn('radianite_packs_seen_at', 'timestamptz')
        .execute();
      await database
        .insertInto('catalog_state')
        .values({ records_revision: 0, prices_revision: 0 })
        .execute();
      await database.schema
        .createTable('catalog_records')
        .addColumn('kind', 'text')
        .addColumn('id', 'text')
        .addColumn('data', 'jsonb', (column) => column.notNull())
        .addPrimaryKeyConstraint('catalog_records_pkey', ['kind', 'id'])
        .execute();
      await database.schema
        .createTable('seen_prices')
        .addColumn('level_id', 'uuid', (column) => column.primaryKey())
        .addColumn('price', 'integer', (column) => column.notNull())
        .addColumn('is_bundle_only', 'boolean', (column) => column.notNull())
        .addColumn('seen_at', 'timestamptz', (column) => column.notNull())
        .execute();
    },
  },
  '002-share-links': {
    async up(database) {
      await database.schema
        .createTable('share_links')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('fingerprint', 'text', (column) => column.notNull().unique())
        .addColumn('kind', 'text', (column) => column.notNull())
        .addColumn('store_date', 'date', (column) => column.notNull())
        .addColumn('offers', 'jsonb', (column) => column.notNull())
        .addColumn('expires_at', 'timestamptz', (column) => column.notNull())
        .execute();
      await database.schema
        .createIndex('share_links_expires_at_index')
        .on('share_links')
        .column('expires_at')
        .execute();
    },
  },
};

export async function applyMigrations(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error)
    throw new Error(`Migrating the database at DATABASE_URL failed (${describeError(error)})`);
}
