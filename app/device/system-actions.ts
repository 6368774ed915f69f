import { Linking, Platform, Share } from 'react-native';

import type { SystemActions } from '@/services/device-services';

export const systemActions: SystemActions = {
  async openShareDialog(message, url) {
    // Android's share dialog ignores `url`.
    await Share.share(Platform.OS === 'ios' ? { message, url } : { message: `${message} ${url}` });
  },

  openNotificationSettings: () => Linking.openSettings(),
};
