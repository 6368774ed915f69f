import type { WireCatalog } from './catalog/wire-catalog';
import type { MovableClock } from './movable-clock';
import type { StandInState } from './state';
import type { StoreSource } from './store/store-source';

/** What the stand-in serves: its own tables, or a replay directory. */
export interface Dataset {
  catalog: WireCatalog;
  listSeasons(now: number): unknown;
  actId: string;
  battlePassId: string;
  /** Absent from the catalog until a control publishes them. */
  unreleasedSkinIds: string[];
  store: StoreSource;
}

export interface StandInContext {
  readonly clock: MovableClock;
  readonly dataset: Dataset;
  state: StandInState;
  expireStorefrontCache(): void;
  expireShareLinks(): Promise<void>;
}
