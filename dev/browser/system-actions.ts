import { createStore } from 'zustand/vanilla';

import type { SystemActions } from '@/services/device-services';
import type { NotificationPermission } from '@/services/notifier';

import type { LocalNotifier } from './local-notifier';

export interface RecordedShare {
  message: string;
  url: string;
}

interface DialogContent {
  title: string;
  body: string;
  action: { label: string; run(): void };
}

export type BrowserSystem = ReturnType<typeof createBrowserSystem>;

export function createBrowserSystem(notifier: LocalNotifier) {
  const dialog = createStore<DialogContent | null>(() => null);
  const shares: RecordedShare[] = [];

  function setNotificationPermission(permission: NotificationPermission): void {
    notifier.setPermission(permission);
    // On a phone the permission changes in system settings, after which the app resumes.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  const actions: SystemActions = {
    async openShareDialog(message, url) {
      shares.push({ message, url });
      dialog.setState({
        title: 'System share dialog',
        body: `${message}\n${url}`,
        action: { label: 'Open link', run: () => window.open(url) },
      });
    },
    async openNotificationSettings() {
      dialog.setState({
        title: 'System settings',
        body: "On a phone, Vitrine's notification settings open here.",
        action: { label: 'Allow notifications', run: () => setNotificationPermission('granted') },
      });
    },
  };

  return { ...actions, dialog, setNotificationPermission, listShares: () => shares };
}
