import type { FastifyError, FastifyRequest } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/** Joins the messages of `error` and its causes. */
export function describeError(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message} (${describeError(error.cause)})` : error.message;
}

/** The serializers are allow-lists: URLs hold share ids, and error objects can hold credentials. */
export function createLoggerOptions(level: string, stream: LogStream | undefined) {
  return {
    level,
    stream,
    serializers: {
      req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
      err: (error: FastifyError) => ({
        type: error.name,
        message: describeError(error),
        stack: error.stack ?? '',
      }),
    },
  };
}
