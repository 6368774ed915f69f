import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from '../api-error';
import { describeError } from '../logging';
import { MAX_BODY_BYTES } from './limits';

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) {
    return new ApiError('body_too_large', `The body must be at most ${MAX_BODY_BYTES} bytes`);
  }
  if (error.statusCode && error.statusCode < 500)
    return new ApiError('invalid_request', error.message);
  return new ApiError('internal_error', 'The server failed to handle the request');
}

/** Logs `error` and sets the reply's status and headers. The caller sends the body. */
export function prepareErrorReply(error: FastifyError, reply: FastifyReply): ApiError {
  const apiError = toApiError(error);
  const { code, statusCode, retryAfterSeconds } = apiError;

  if (code === 'internal_error') reply.log.error({ err: error }, 'Unexpected error');
  else if (statusCode >= 500) reply.log.warn({ code }, describeError(error));

  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.code(statusCode);
  return apiError;
}

export function sendJsonError(
  error: FastifyError,
  _request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message } = prepareErrorReply(error, reply);
  reply.send({ code, message });
}
