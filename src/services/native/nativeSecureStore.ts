import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { SecureStore } from '../types';

export const nativeSecureStore: SecureStore = {
  getItemAsync,
  deleteItemAsync,
  // iOS can prewarm the app while the phone is locked, when an item with the default accessibility
  // is unreadable. A backup would also copy such an item to another phone.
  setItemAsync: (key, value) =>
    setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
};
