import { useMutation, useQuery } from '@tanstack/react-query';
import type { ShareRequest } from '@vitrine/core';
import { setStringAsync } from 'expo-clipboard';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { CheckIcon, CopyIcon, ShareIcon, TriangleAlertIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';
import { CONNECTION_ADVICE } from '@/constants/copy';
import { useAccount } from '@/hooks/use-account';
import { describeFailure } from '@/hooks/use-connection';
import { useRuntime } from '@/hooks/use-runtime';
import { formatLocalDateTime } from '@/services/format-date';
import { QUERY_KEYS } from '@/services/query-keys';

export function ShareLinkActions({ request }: { request: ShareRequest }) {
  const { services, session } = useRuntime();
  const {
    data: link,
    error,
    refetch,
  } = useQuery({
    queryKey: QUERY_KEYS.shareLink(useAccount().playerId, request),
    queryFn: () =>
      session.sendAuthorized((credentials) => services.api.createShareLink(credentials, request)),
    gcTime: 0,
  });
  const url = link?.url ?? '';
  const message = request.kind === 'daily' ? 'My Valorant store today' : 'My Valorant Night Market';
  const send = useMutation({ mutationFn: () => services.system.openShareDialog(message, url) });
  const copy = useMutation({ mutationFn: () => setStringAsync(url) });

  return (
    <>
      {error ? (
        <Banner
          icon={TriangleAlertIcon}
          title="Could not make the link"
          message={describeFailure(error) ?? CONNECTION_ADVICE}
          action={{ label: 'Retry', onPress: refetch }}
        />
      ) : (
        <View className="gap-1 rounded-2xl border border-rule bg-card px-4 py-3">
          <Text testID="share-url" weight="medium" selectable numberOfLines={1}>
            {link ? url : 'Making your link…'}
          </Text>
          <Text variant="caption">
            Anonymous{link && ` · works until ${formatLocalDateTime(link.expiresAt)}`}
          </Text>
        </View>
      )}
      {send.isError && (
        <Banner
          icon={TriangleAlertIcon}
          title="Could not open the share dialog"
          message="Copy the link instead."
        />
      )}
      <View className="gap-3">
        <Button icon={ShareIcon} label="Send link" disabled={!link} onPress={send.mutate} />
        <Button
          variant="secondary"
          icon={copy.data ? CheckIcon : CopyIcon}
          label={copy.data ? 'Copied' : 'Copy link'}
          disabled={!link}
          onPress={copy.mutate}
        />
      </View>
    </>
  );
}
