import { ApiError } from '../api-error';

export function throwDatabaseUnavailable(cause: unknown): never {
  throw new ApiError('database_unavailable', 'The database is unavailable', { cause });
}
