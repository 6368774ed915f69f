import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/hooks/use-account';
import { useRuntime } from '@/hooks/use-runtime';
import type { ResourceName } from '@/services/player-resources';

/** The signed-in player's data. The store check fetches it, unless `fetchesOnMount` is set. */
export function useResource<Name extends ResourceName>(
  name: Name,
  { fetchesOnMount = false } = {},
) {
  const { playerData } = useRuntime();
  const { status, playerId } = useAccount();
  const isSignedIn = status === 'signedIn';
  return useQuery({
    ...playerData.getQuery(isSignedIn ? playerId : null, name),
    enabled: isSignedIn && fetchesOnMount,
  });
}
