import { keychain, secureStoreModule } from '../test/native/fakes/keychain';
import { secureStorage } from './secure-storage';

test('reads a value while the phone is locked', async () => {
  await secureStorage.setItem('session', 'value');
  keychain.isLocked = true;
  await expect(secureStorage.getItem('session')).resolves.toBe('value');
});

test('resolves to null for a removed key', async () => {
  await secureStorage.setItem('session', 'value');
  await secureStorage.removeItem('session');
  await expect(secureStorage.getItem('session')).resolves.toBeNull();
});

test('rejects when the keychain is unreadable', async () => {
  jest
    .spyOn(secureStoreModule, 'getValueWithKeyAsync')
    .mockRejectedValueOnce(new Error('I/O error'));
  await expect(secureStorage.getItem('session')).rejects.toThrow('I/O error');
});
