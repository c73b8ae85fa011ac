import type { ReactElement } from 'react';
import { EmergencyRow } from '@/components/emergency/EmergencyRow';
import { useOpenLogSheet } from '@/components/logging/useOpenLogSheet';
import { DoctorDisclaimer } from '@/components/reactions/DoctorDisclaimer';
import { ActiveBabyChips } from '@/components/babies/ActiveBabyChips';
import { RecentMealList } from '@/components/reactions/RecentMealList';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { useSyncRefreshControl } from '@/components/ui/feedback/useSyncRefreshControl';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useRecentMeals } from '@/hooks/reactions/useReactions';

export default function ReportReactionScreen(): ReactElement {
  const baby = useActiveBaby();
  const mealsQuery = useRecentMeals(baby.id);
  const openLogSheet = useOpenLogSheet();
  const refreshControl = useSyncRefreshControl();

  return (
    <Screen>
      <ScreenHeader title="Report a reaction" />
      <ScreenContent refreshControl={refreshControl}>
        <RowGroup>
          <EmergencyRow />
        </RowGroup>
        <ActiveBabyChips showsLabel label="Who reacted?" />
        <QueryView query={mealsQuery}>
          {(meals) => (
            <RecentMealList
              baby={baby}
              meals={meals}
              onLogMeal={() => openLogSheet({ babyId: baby.id })}
            />
          )}
        </QueryView>
        <DoctorDisclaimer />
      </ScreenContent>
    </Screen>
  );
}
