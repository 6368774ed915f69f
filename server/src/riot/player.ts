import { jwtDecode } from 'jwt-decode';

import { ApiError } from '../api-error';
import { idSchema } from '../upstream/lenient-schemas';

const SHARD_BY_REGION = new Map([
  ['na', 'na'],
  ['latam', 'na'],
  ['br', 'na'],
  ['eu', 'eu'],
  ['ap', 'ap'],
  ['kr', 'kr'],
  ['pbe', 'pbe'],
]);

export interface Player {
  /** Unverified until Riot accepts the tokens, so never a cache key. */
  id: string;
  shard: string;
  accessToken: string;
  entitlementToken: string;
  /** A hash of both tokens and the shard, which keys caches and rate limits. */
  credentialsHash: string;
}

/** There is no default, because a wrong shard can respond with 200 and empty data. */
export function getShard(region: string): string {
  const shard = SHARD_BY_REGION.get(region);
  if (!shard) {
    const regions = [...SHARD_BY_REGION.keys()].join(', ');
    throw new ApiError('unknown_region', `The region must be one of ${regions}`);
  }
  return shard;
}

export function readPlayerId(accessToken: string): string {
  try {
    return idSchema.parse(jwtDecode(accessToken).sub);
  } catch {
    throw new ApiError('invalid_request', 'The access token must be a JWT whose sub is a UUID');
  }
}
