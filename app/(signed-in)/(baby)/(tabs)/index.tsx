import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DashboardContent } from '@/components/dashboard/DashboardContent';
import { EmergencyIconButton } from '@/components/emergency/EmergencyIconButton';
import { LogFoodButton } from '@/components/logging/LogFoodButton';
import { ShortcutRow } from '@/components/navigation/ShortcutRow';
import { TabHeader } from '@/components/navigation/TabHeader';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Screen } from '@/components/ui/layout/Screen';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useDashboard } from '@/hooks/dashboard/useDashboard';

export default function DashboardScreen(): ReactElement {
  const dashboardQuery = useDashboard(useActiveBaby().id);
  const isLoaded = dashboardQuery.data !== undefined && !dashboardQuery.error;

  return (
    <Screen>
      {/* A long menu pushes the Emergency shortcut off the screen. */}
      <TabHeader title="Today" action={<EmergencyIconButton />} />
      {/* Emergency help must not wait for the query. */}
      {!isLoaded && (
        <View className="px-4 pt-1">
          <ShortcutRow />
        </View>
      )}
      <QueryView query={dashboardQuery}>
        {(dashboard) => <DashboardContent dashboard={dashboard} />}
      </QueryView>
      <LogFoodButton />
    </Screen>
  );
}
