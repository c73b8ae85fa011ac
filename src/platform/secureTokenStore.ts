import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from './types';

const STORAGE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function createSecureStore(key: string): TokenStore {
  return {
    get: () => SecureStore.getItemAsync(key, STORAGE_OPTIONS),
    set: (value) => SecureStore.setItemAsync(key, value, STORAGE_OPTIONS),
    clear: () => SecureStore.deleteItemAsync(key, STORAGE_OPTIONS),
  };
}

export const secureTokenStore = createSecureStore('spoonlet.session');
export const secureEndedSessionStore = createSecureStore('spoonlet.endedSessions');
