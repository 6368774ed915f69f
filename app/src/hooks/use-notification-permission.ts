import { noop, useMutation, useQuery } from '@tanstack/react-query';

import { useRuntime } from '@/hooks/use-runtime';
import { QUERY_KEYS } from '@/services/query-keys';

export function useNotificationPermission() {
  const { services, queryClient, storeCheck } = useRuntime();
  const queryKey = QUERY_KEYS.notificationPermission;
  const { data: permission } = useQuery({
    queryKey,
    queryFn: () => services.notifier.getPermission(),
  });
  const request = useMutation({
    mutationFn: () => services.notifier.requestPermission(),
    onSuccess(answer) {
      queryClient.setQueryData(queryKey, answer);
      storeCheck.reconcileState().catch(noop);
    },
  });
  return { permission, request };
}
