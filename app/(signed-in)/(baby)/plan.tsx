import type { ReactElement } from 'react';
import { ActiveBabyChips } from '@/components/babies/ActiveBabyChips';
import { PlanPrompt } from '@/components/planning/PlanPrompt';
import { PlanQueryView } from '@/components/planning/PlanQueryView';
import { PlanSettingsSheet } from '@/components/planning/PlanSettingsSheet';
import { ShoppingFooter } from '@/components/planning/ShoppingFooter';
import { WeekContent } from '@/components/planning/WeekContent';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { useSyncRefreshControl } from '@/components/ui/feedback/useSyncRefreshControl';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import { usePlanOverview } from '@/hooks/planning/usePlanOverview';

export default function WeekScreen(): ReactElement {
  const baby = useActiveBaby();
  const overviewQuery = usePlanOverview(baby.id);
  const openOverlay = useOpenOverlay();
  const refreshControl = useSyncRefreshControl();
  const { data } = overviewQuery;

  const settingsButton = data && data.precondition !== 'too_young' && (
    <IconButton
      icon="options-outline"
      label="Plan settings"
      onPress={() => openOverlay(<PlanSettingsSheet baby={baby} overview={data} />)}
    />
  );
  return (
    <Screen>
      <ScreenHeader title={`${baby.name}’s week`} action={settingsButton} />
      <PlanQueryView query={overviewQuery}>
        {(overview) => (
          <ScreenContent refreshControl={refreshControl}>
            <ActiveBabyChips label="Whose week?" />
            {overview.week ? (
              <WeekContent overview={overview} week={overview.week} />
            ) : (
              <PlanPrompt precondition={overview.precondition} />
            )}
          </ScreenContent>
        )}
      </PlanQueryView>
      {data?.week && <ShoppingFooter />}
    </Screen>
  );
}
