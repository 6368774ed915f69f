import { Banner } from '@/components/ui/banner';
import { BellOffIcon } from '@/components/ui/icons';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useRuntime } from '@/hooks/use-runtime';

export function PermissionBanner() {
  const { system } = useRuntime().services;
  const { permission, request } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;
  const action =
    permission === 'denied'
      ? { label: 'Open settings', onPress: () => system.openNotificationSettings() }
      : { label: 'Turn on', onPress: () => request.mutate() };
  return (
    <Banner
      icon={BellOffIcon}
      title="Notifications are off"
      message="Alerts show only inside Vitrine."
      action={action}
    />
  );
}
