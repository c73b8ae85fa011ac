import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useManualSync } from '@/hooks/session/useManualSync';
import { useTheme } from '@/contexts/ThemeContext';

/** Returns the `refreshControl` of a list that syncs on pull-to-refresh. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const manualSync = useManualSync();

  return (
    <RefreshControl
      refreshing={manualSync.isRunning}
      onRefresh={manualSync.run}
      tintColor={colors.link}
      colors={[colors.link]}
      progressBackgroundColor={colors.surface}
    />
  );
}
