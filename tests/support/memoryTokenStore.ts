import type { TokenStore } from '@/platform/types';

export function createMemoryTokenStore(): TokenStore {
  let storedValue: string | null = null;
  return {
    get: async () => storedValue,
    set: async (value) => {
      storedValue = value;
    },
    clear: async () => {
      storedValue = null;
    },
  };
}
