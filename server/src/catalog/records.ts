import type { Availability, ItemType, RadianitePack, Skin, Tier } from '@vitrine/core';

export interface SkinRecord extends Omit<
  Skin,
  'collection' | 'availability' | 'basePrice' | 'priceSource'
> {
  /** The id by which storefronts and contracts refer to the skin. */
  firstLevelId: string;
  isLimitedEdition: boolean;
}

export interface NamedRecord {
  id: string;
  name: string;
  imageUrl: string | null;
}

export interface ItemReference {
  type: ItemType;
  itemId: string;
}

export interface ContractRecord {
  id: string;
  name: string;
  /** Set for a battle pass only. */
  actId: string | null;
  /** The availability of the skins that the contract awards. */
  availability: Availability;
  skinLevelIds: string[];
  tiers: { xp: number; reward: ItemReference | null }[];
}

export interface ActRecord {
  id: string;
  startsAt: number;
  endsAt: number;
}

/** The catalog host's data as it is stored: validated, not yet joined or priced. */
export type CatalogRecords = {
  skins: SkinRecord[];
  tiers: Tier[];
  themes: NamedRecord[];
  contracts: ContractRecord[];
  /** Buddies, sprays, cards, titles, flex items and currencies. */
  items: NamedRecord[];
  bundles: NamedRecord[];
  acts: ActRecord[];
  /** The id is the competitive tier's number. */
  ranks: NamedRecord[];
};

export const EMPTY_RECORDS: CatalogRecords = {
  skins: [],
  tiers: [],
  themes: [],
  contracts: [],
  items: [],
  bundles: [],
  acts: [],
  ranks: [],
};

export interface SeenPrice {
  levelId: string;
  price: number;
  isBundleOnly: boolean;
}

/** The prices learned from storefronts. */
export interface Sightings {
  prices: SeenPrice[];
  /** Empty until a storefront has listed some. */
  radianitePacks: RadianitePack[];
}

export const NO_SIGHTINGS: Sightings = { prices: [], radianitePacks: [] };

export function indexById<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}
