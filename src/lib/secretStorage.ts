import type { SecretStorage } from '@data/adapters';
import * as SecureStore from 'expo-secure-store';

// The default, WHEN_UNLOCKED, makes the token unreadable to the location task on a locked phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secretStorage: SecretStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
