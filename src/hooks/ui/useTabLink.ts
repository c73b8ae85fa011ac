import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

/**
 * Calls `onOpen`, which must be memoized, each time that a link opens the screen with the `tab`
 * route parameter. Returns the parameter until then.
 */
export function useTabLink(onOpen: (tab: string) => void): string | undefined {
  const { tab } = useLocalSearchParams<{ tab?: string }>();

  useFocusEffect(
    useCallback(() => {
      if (tab === undefined) return;
      onOpen(tab);
      // Without the parameter, a return from a detail screen does not count as a link.
      router.setParams({ tab: undefined });
    }, [tab, onOpen]),
  );

  return tab;
}
