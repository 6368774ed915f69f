import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '@/services/device-services';

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    let needsInitialState = true;

    // `isInternetReachable` is ignored: Android clears it on networks that block its own probe.
    function reportState({ isConnected }: NetworkState) {
      needsInitialState = false;
      listener(isConnected !== false);
    }

    const subscription = addNetworkStateListener(reportState);
    // Android emits only changes.
    void getNetworkStateAsync().then((state) => {
      if (needsInitialState) reportState(state);
    });

    return () => {
      needsInitialState = false;
      subscription.remove();
    };
  },
};
