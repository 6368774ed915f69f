import type {
  BattlePass,
  Bundle,
  Catalog,
  Market,
  OwnedItems,
  RankInfo,
  SessionGrant,
  SharedStore,
  ShareLink,
  ShareRequest,
  StoreSnapshot,
  Wallet,
} from '@vitrine/core';

export const REQUEST_TIMEOUT_MS = 10_000;

export interface Credentials {
  accessToken: string;
  entitlementToken: string;
  region: string;
}

/** The only error that an `ApiClient` throws. It holds no request, hence no token. */
export class ApiError extends Error {
  /** Null when no usable response arrived. */
  readonly status: number | null;
  /** The server's error code, or `network`, `timeout` or `invalid_response`. */
  readonly code: string;
  readonly retryAfterSeconds: number | null;

  constructor(status: number | null, code: string, retryAfterSeconds: number | null = null) {
    super(`API request failed: status=${status} code=${code}`);
    this.status = status;
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && error.status !== null && statuses.includes(error.status);
}

export interface ApiClient {
  /** Resolves to null when `sinceVersion` is current. */
  getCatalog(sinceVersion: string | null): Promise<Catalog | null>;
  createSession(accessToken: string, idToken: string): Promise<SessionGrant>;
  getDailyStore(credentials: Credentials): Promise<StoreSnapshot>;
  getNightMarket(credentials: Credentials): Promise<Market>;
  getBundles(credentials: Credentials): Promise<Bundle[]>;
  getAccessories(credentials: Credentials): Promise<Market>;
  getWallet(credentials: Credentials): Promise<Wallet>;
  getOwnedItems(credentials: Credentials): Promise<OwnedItems>;
  getRank(credentials: Credentials): Promise<RankInfo>;
  getBattlePass(credentials: Credentials): Promise<BattlePass | null>;
  createShareLink(credentials: Credentials, request: ShareRequest): Promise<ShareLink>;
  getSharedStore(shareId: string): Promise<SharedStore>;
}
