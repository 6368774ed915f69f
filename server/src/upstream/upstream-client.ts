import { SECOND_MS } from '@vitrine/core';
import { Agent, type Dispatcher, errors, request } from 'undici';

import packageJson from '../../package.json' with { type: 'json' };
import { ApiError } from '../api-error';

const USER_AGENT = `Vitrine/${packageJson.version}`;
const MAX_CONNECTIONS_PER_HOST = 256;
const CONNECT_TIMEOUT_MS = 4 * SECOND_MS;

export interface UpstreamRequest {
  host: string;
  path: string;
  method?: 'GET' | 'POST' | 'PUT';
  headers?: Record<string, string>;
  body?: object;
  signal: AbortSignal;
}

export interface UpstreamResponse {
  status: number;
  headers: Dispatcher.ResponseData['headers'];
  text: string;
  /** Undefined when the body is not JSON. */
  json: unknown;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function toTransportError(cause: unknown, { host, signal }: UpstreamRequest): ApiError {
  if (signal.aborted || cause instanceof errors.ConnectTimeoutError) {
    return new ApiError('upstream_timeout', `The request to ${host} timed out`);
  }
  if (cause instanceof errors.ResponseExceededMaxSizeError) {
    return new ApiError('riot_bad_response', `The response from ${host} exceeds the size limit`);
  }
  return new ApiError('upstream_unreachable', `The connection to ${host} failed`, { cause });
}

export type UpstreamClient = ReturnType<typeof createUpstreamClient>;

/** Redirects are never followed, so a token reaches only the host that it is meant for. */
export function createUpstreamClient(urlTemplate: string, maxResponseBytes: number) {
  const dispatcher = new Agent({
    connections: MAX_CONNECTIONS_PER_HOST,
    maxResponseSize: maxResponseBytes,
    connect: { timeout: CONNECT_TIMEOUT_MS },
  });

  return {
    async sendRequest(upstreamRequest: UpstreamRequest): Promise<UpstreamResponse> {
      const { host, path, method = 'GET', headers, body, signal } = upstreamRequest;
      try {
        const response = await request(urlTemplate.replace('{host}', host) + path, {
          dispatcher,
          method,
          signal,
          headers: {
            'user-agent': USER_AGENT,
            ...(body && { 'content-type': 'application/json' }),
            ...headers,
          },
          body: body && JSON.stringify(body),
        });
        const text = await response.body.text();
        return {
          status: response.statusCode,
          headers: response.headers,
          text,
          json: parseJson(text),
        };
      } catch (error) {
        throw toTransportError(error, upstreamRequest);
      }
    },

    /** Aborts the requests in flight. */
    close: () => dispatcher.destroy(),
  };
}
