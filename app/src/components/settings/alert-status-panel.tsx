import { useMutation } from '@tanstack/react-query';

import { Button } from '@/components/ui/button';
import { BellIcon } from '@/components/ui/icons';
import { Panel } from '@/components/ui/panel';
import { ValueRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import { useIsSignedIn } from '@/hooks/use-account';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useResource } from '@/hooks/use-resource';
import { useRuntime } from '@/hooks/use-runtime';
import { formatLocalDateTime } from '@/services/format-date';
import { showToast } from '@/store/toast';

export function AlertStatusPanel() {
  const { alerts } = useRuntime();
  const { request } = useNotificationPermission();
  const checkedAt = useResource('daily').data?.requestedAt;
  const uncheckedLabel = useIsSignedIn() ? 'Not yet' : 'Signed out';
  const testAlert = useMutation({
    async mutationFn() {
      const permission = await request.mutateAsync();
      await alerts.sendTestAlert();
      return permission;
    },
    onSuccess: (permission) =>
      showToast({
        message:
          permission === 'granted'
            ? 'Test alert sent'
            : 'Notifications are off, so the test is only in Alerts',
      }),
    onError: () => showToast({ message: 'The test alert could not be sent' }),
  });
  return (
    <Panel>
      <ValueRow
        label="Store last checked"
        value={checkedAt ? formatLocalDateTime(checkedAt) : uncheckedLabel}
      />
      <Text variant="caption">
        Your phone decides when Vitrine may check in the background. With wishlist matches on, you
        get a reminder before an unchecked store resets.
      </Text>
      <Button
        variant="secondary"
        icon={BellIcon}
        label="Send a test alert"
        isBusy={testAlert.isPending}
        onPress={testAlert.mutate}
      />
    </Panel>
  );
}
