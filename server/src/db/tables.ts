import type { Offer, RadianitePack, ShareRequest } from '@vitrine/core';
import type { ColumnType, JSONColumnType, Kysely } from 'kysely';

export interface Tables {
  /** One row. Each server instance polls the revisions to learn of the others' writes. */
  catalog_state: {
    records_revision: number;
    prices_revision: number;
    manifest_id: string | null;
    client_version: string | null;
    refreshed_at: Date | null;
    unknown_id_refreshed_at: Date | null;
    radianite_packs: ColumnType<RadianitePack[] | null, never, string>;
    radianite_packs_seen_at: Date | null;
  };
  catalog_records: {
    kind: string;
    id: string;
    data: JSONColumnType<{ id: string }>;
  };
  /** Keyed by level id, so that a price can be seen before the catalog has its skin. */
  seen_prices: {
    level_id: string;
    price: number;
    is_bundle_only: boolean;
    seen_at: Date;
  };
  share_links: {
    id: string;
    /** A hash of the sender and the content, which makes sharing idempotent. */
    fingerprint: string;
    kind: ShareRequest['kind'];
    store_date: string;
    offers: JSONColumnType<Offer[]>;
    expires_at: Date;
  };
}

export type Database = Kysely<Tables>;
