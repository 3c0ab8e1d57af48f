import { setItemAsync } from 'expo-secure-store';

import { nativeSecureStore } from './nativeSecureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

it('stores an item that is readable while locked, on this device only', async () => {
  await nativeSecureStore.setItemAsync('key', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
