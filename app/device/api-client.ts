import {
  battlePassSchema,
  bundlesSchema,
  catalogSchema,
  errorResponseSchema,
  marketSchema,
  ownedItemsSchema,
  rankInfoSchema,
  sessionGrantSchema,
  sharedStoreSchema,
  shareLinkSchema,
  storeSnapshotSchema,
  walletSchema,
} from '@vitrine/core';
import { AxiosError, type AxiosRequestConfig, create as createAxios, isAxiosError } from 'axios';
import type { ZodType } from 'zod';

import {
  type ApiClient,
  ApiError,
  type Credentials,
  hasStatus,
  REQUEST_TIMEOUT_MS,
} from '@/services/api-client';

/** The catalog is the one large response, and the timeout covers the whole download. */
const CATALOG_TIMEOUT_MS = 30_000;

/** An AxiosError holds the request's headers, so only these fields may leave this module. */
function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) return new ApiError(null, 'network');
  if (error.code === AxiosError.ETIMEDOUT) return new ApiError(null, 'timeout');
  if (!error.response) return new ApiError(null, 'network');

  const { status, data, headers } = error.response;
  const code = errorResponseSchema.safeParse(data).data?.code ?? 'invalid_response';
  const retryAfterSeconds = Number.parseInt(headers['retry-after'], 10);
  return new ApiError(status, code, Number.isNaN(retryAfterSeconds) ? null : retryAfterSeconds);
}

function buildPlayerHeaders({ accessToken, entitlementToken, region }: Credentials) {
  return {
    Authorization: `Bearer ${accessToken}`,
    'X-Entitlement-Token': entitlementToken,
    'X-Region': region,
  };
}

export function createApiClient(baseUrl: string): ApiClient {
  const http = createAxios({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  async function sendRequest<Body>(schema: ZodType<Body>, config: AxiosRequestConfig) {
    const response = await http.request(config).catch((error: unknown) => {
      throw toApiError(error);
    });
    const result = schema.safeParse(response.data);
    if (!result.success) throw new ApiError(null, 'invalid_response');
    return result.data;
  }

  function createPlayerGetter<Body>(url: string, schema: ZodType<Body>) {
    return (credentials: Credentials) =>
      sendRequest(schema, { url, headers: buildPlayerHeaders(credentials) });
  }

  return {
    async getCatalog(sinceVersion) {
      try {
        return await sendRequest(catalogSchema, {
          url: '/catalog',
          params: { since: sinceVersion },
          timeout: CATALOG_TIMEOUT_MS,
        });
      } catch (error) {
        if (hasStatus(error, 304)) return null;
        throw error;
      }
    },
    createSession: (accessToken, idToken) =>
      sendRequest(sessionGrantSchema, {
        method: 'POST',
        url: '/session',
        headers: { Authorization: `Bearer ${accessToken}` },
        data: { idToken },
      }),
    getDailyStore: createPlayerGetter('/store/daily', storeSnapshotSchema),
    getNightMarket: createPlayerGetter('/store/discount', marketSchema),
    getBundles: createPlayerGetter('/store/bundles', bundlesSchema),
    getAccessories: createPlayerGetter('/store/accessories', marketSchema),
    getWallet: createPlayerGetter('/wallet', walletSchema),
    getOwnedItems: createPlayerGetter('/owned', ownedItemsSchema),
    getRank: createPlayerGetter('/rank', rankInfoSchema),
    getBattlePass: createPlayerGetter('/battle-pass', battlePassSchema),
    createShareLink: (credentials, request) =>
      sendRequest(shareLinkSchema, {
        method: 'POST',
        url: '/share',
        headers: buildPlayerHeaders(credentials),
        data: request,
      }),
    getSharedStore: (shareId) =>
      sendRequest(sharedStoreSchema, { url: `/share/${encodeURIComponent(shareId)}` }),
  };
}
