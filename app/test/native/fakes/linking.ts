import { Linking } from 'react-native';

import { createExpoModule } from './expo-module';

export const linking = {
  latestUrl: null,

  reset() {
    this.latestUrl = null;
  },

  /** Before a launch, this sets the URL that launches the app. */
  openUrl(url: string) {
    this.latestUrl = url;
    linkingModule.emit('onURLReceived', { url });
    for (const [, listener] of jest.mocked(Linking.addEventListener).mock.calls) listener({ url });
  },
};

export const linkingModule = createExpoModule('ExpoLinking', {
  getLinkingURL: () => linking.latestUrl,
  clearInitialURL: () => linking.reset(),
});
