import { ERROR_CODES } from '@vitrine/core';
import { z } from 'zod';

import { ApiError } from '../api-error';
import type { UpstreamResponse } from '../upstream/upstream-client';

const DEFAULT_RETRY_AFTER_SECONDS = 60;

const retryAfterSchema = z.coerce.number().int().positive().catch(DEFAULT_RETRY_AFTER_SECONDS);
const errorBodySchema = z.object({ errorCode: z.unknown(), error: z.unknown() }).partial();

/** Game hosts send `errorCode` and auth hosts send `error`. */
export function readErrorCode(response: UpstreamResponse): unknown {
  const body = errorBodySchema.safeParse(response.json).data;
  return body?.errorCode ?? body?.error;
}

// Messages never quote Riot's body, which could echo a token.
function findFailure(response: UpstreamResponse): ApiError | null {
  const { status, headers, text, json } = response;
  const errorCode = readErrorCode(response);

  if (
    status === 429 ||
    errorCode === 'rate_limited' ||
    headers.location?.includes('error=rate_limited')
  ) {
    return new ApiError('riot_rate_limited', 'Riot is rate limiting requests', {
      retryAfterSeconds: retryAfterSchema.parse(headers['retry-after']),
    });
  }
  if (json === undefined && (status === 403 || text.includes('error code: 1020'))) {
    return new ApiError(ERROR_CODES.blocked, "Riot's firewall is blocking this server");
  }
  if (errorCode === 'SCHEDULED_DOWNTIME') {
    return new ApiError(ERROR_CODES.maintenance, 'Riot is down for scheduled maintenance');
  }
  if (status === 401 || errorCode === 'BAD_CLAIMS') {
    return new ApiError('token_rejected', 'Riot rejected the access token');
  }
  if (status !== 200) {
    return new ApiError('riot_bad_response', `Riot responded with status ${status}`);
  }
  return null;
}

/** Returns the body as `schema` parses it, or throws the API error for Riot's failure. */
export function parseRiotResponse<Body>(response: UpstreamResponse, schema: z.ZodType<Body>): Body {
  const failure = findFailure(response);
  if (failure) throw failure;
  const body = schema.safeParse(response.json);
  if (!body.success)
    throw new ApiError('riot_bad_response', 'Riot responded with a malformed body');
  return body.data;
}
