import { setItemAsync } from 'expo-secure-store';
import { secureTokenStore } from '@/platform/secureTokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => items.set(key, value)),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

beforeEach(() => secureTokenStore.set('credentials'));

describe('secureTokenStore', () => {
  it('returns the stored value', async () => {
    expect(await secureTokenStore.get()).toBe('credentials');
  });

  it('returns null after clear', async () => {
    await secureTokenStore.clear();

    expect(await secureTokenStore.get()).toBeNull();
  });

  it('does not let a backup carry the value to another device', () => {
    expect(setItemAsync).toHaveBeenLastCalledWith('spoonlet.session', 'credentials', {
      keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    });
  });
});
