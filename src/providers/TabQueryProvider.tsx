import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { QueryCacheProvider } from './QueryCacheProvider';

interface TabQueryProviderProps {
  routeKey: string;
  children: ReactNode;
}

/**
 * Pauses a tab's queries while another tab is selected. Focus is not the criterion, because the
 * selected tab also shows under a modal and during a back swipe.
 */
export function TabQueryProvider({ routeKey, children }: TabQueryProviderProps): ReactElement {
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  return <QueryCacheProvider isPaused={!isSelected}>{children}</QueryCacheProvider>;
}
