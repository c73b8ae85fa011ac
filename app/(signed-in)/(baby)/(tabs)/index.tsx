import type { ReactElement } from 'react';
import { DashboardContent } from '@/components/dashboard/DashboardContent';
import { EmergencyIconButton } from '@/components/emergency/EmergencyIconButton';
import { LogFoodButton } from '@/components/logging/LogFoodButton';
import { TabContent } from '@/components/navigation/TabContent';
import { TabHeader } from '@/components/navigation/TabHeader';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Screen } from '@/components/ui/layout/Screen';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useDashboard } from '@/hooks/dashboard/useDashboard';

export default function DashboardScreen(): ReactElement {
  const dashboardQuery = useDashboard(useActiveBaby().id);

  return (
    <Screen>
      {/* In the header, emergency help neither waits for the query nor scrolls out of view. */}
      <TabHeader title="Today" action={<EmergencyIconButton />} />
      <TabContent>
        <QueryView query={dashboardQuery}>
          {(dashboard) => <DashboardContent dashboard={dashboard} />}
        </QueryView>
        <LogFoodButton />
      </TabContent>
    </Screen>
  );
}
