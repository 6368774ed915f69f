import type { Clock } from '@vitrine/core';

import type { CatalogCache } from '../catalog/catalog-cache';
import type { ActResolver } from './act-resolver';

export interface ProfileContext {
  acts: ActResolver;
  catalog: Pick<CatalogCache, 'getLookup'>;
  clock: Clock;
}
