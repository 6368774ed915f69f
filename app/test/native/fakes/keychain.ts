import { createExpoModule } from './expo-module';

const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const keychain = {
  items: new Map(),
  isLocked: false,

  reset() {
    this.items.clear();
    this.isLocked = false;
  },
};

export const secureStoreModule = createExpoModule('ExpoSecureStore', {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  async getValueWithKeyAsync(key) {
    const item = keychain.items.get(key);
    if (!item) return null;
    if (keychain.isLocked && item.keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY) {
      throw new Error('User interaction is not allowed.');
    }
    return item.value;
  },
  async setValueWithKeyAsync(value, key, { keychainAccessible }) {
    keychain.items.set(key, { value, keychainAccessible });
  },
  async deleteValueWithKeyAsync(key) {
    keychain.items.delete(key);
  },
});
