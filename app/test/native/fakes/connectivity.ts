import { createExpoModule } from './expo-module';

export const connectivity = {
  isConnected: true,

  reset() {
    this.isConnected = true;
  },

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    networkModule.emit('onNetworkStateChanged', { isConnected });
  },
};

export const networkModule = createExpoModule('ExpoNetwork', {
  getNetworkStateAsync: async () => ({ isConnected: connectivity.isConnected }),
});
