import { ERROR_CODES } from '@vitrine/core';
import { useStore } from 'zustand';

import { useResource } from '@/hooks/use-resource';
import { useRuntime } from '@/hooks/use-runtime';
import { ApiError } from '@/services/api-client';
import type { ResourceName } from '@/services/player-resources';

const FAILURE_REASONS: Record<string, string> = {
  [ERROR_CODES.maintenance]: 'Riot is down for maintenance.',
  [ERROR_CODES.blocked]: "Riot is blocking Vitrine's server for now.",
  [ERROR_CODES.noGameData]: 'Riot has no Valorant data for this account.',
  [ERROR_CODES.shareMismatch]: 'Your store has changed. Refresh it and share again.',
};

/** Returns null for a plain connection failure, which needs no line of its own. */
export function describeFailure(error: unknown): string | null {
  if (!(error instanceof ApiError)) return null;
  if (error.status === 429) return 'Too many requests just now. Try again in a minute.';
  return FAILURE_REASONS[error.code] ?? null;
}

export function useIsOnline(): boolean {
  return useStore(useRuntime().isOnline);
}

/** "Signed in but offline": there is no network, or the last request for `name` failed. */
export function useIsOffline(name: ResourceName): boolean {
  const { isError } = useResource(name);
  return !useIsOnline() || isError;
}
