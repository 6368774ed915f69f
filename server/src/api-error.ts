import { ERROR_CODES } from '@vitrine/core';

const STATUS_BY_CODE = {
  invalid_request: 400,
  unknown_region: 400,
  token_rejected: 401,
  not_found: 404,
  share_not_found: 404,
  [ERROR_CODES.noGameData]: 404,
  [ERROR_CODES.shareMismatch]: 409,
  share_expired: 410,
  body_too_large: 413,
  rate_limited: 429,
  riot_rate_limited: 429,
  internal_error: 500,
  riot_bad_response: 502,
  upstream_unreachable: 502,
  [ERROR_CODES.maintenance]: 503,
  [ERROR_CODES.blocked]: 503,
  catalog_unavailable: 503,
  database_unavailable: 503,
  upstream_timeout: 504,
} as const;

type ErrorCode = keyof typeof STATUS_BY_CODE;

/** An expected failure. Its `code` and `message` are sent to the client; its `cause` is not. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly retryAfterSeconds: number | undefined;

  constructor(
    code: ErrorCode,
    message: string,
    options: ErrorOptions & { retryAfterSeconds?: number } = {},
  ) {
    super(message, options);
    this.code = code;
    this.statusCode = STATUS_BY_CODE[code];
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
