import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DashboardContent } from '@/components/dashboard/DashboardContent';
import { LogFoodButton } from '@/components/logging/LogFoodButton';
import { ShortcutRow } from '@/components/navigation/ShortcutRow';
import { TabHeader } from '@/components/navigation/TabHeader';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Screen } from '@/components/ui/layout/Screen';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useDashboard } from '@/hooks/dashboard/useDashboard';
import { useCurrentHour } from '@/hooks/ui/useToday';

function getGreeting(hour: number): string {
  if (hour < 5 || hour >= 18) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

export default function DashboardScreen(): ReactElement {
  const dashboardQuery = useDashboard(useActiveBaby().id);
  const isLoaded = dashboardQuery.data !== undefined && !dashboardQuery.error;
  const hour = useCurrentHour();

  return (
    <Screen>
      <TabHeader title="Today" greeting={getGreeting(hour)} />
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
