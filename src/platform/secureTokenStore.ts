import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '@/services/sessionService';

const STORAGE_KEY = 'spoonlet.session';
const STORAGE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  get: () => SecureStore.getItemAsync(STORAGE_KEY, STORAGE_OPTIONS),
  set: (value) => SecureStore.setItemAsync(STORAGE_KEY, value, STORAGE_OPTIONS),
  clear: () => SecureStore.deleteItemAsync(STORAGE_KEY, STORAGE_OPTIONS),
};
