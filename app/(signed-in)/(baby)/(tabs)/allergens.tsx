import type { ReactElement } from 'react';
import { OtherFoodsSection } from '@/components/allergens/OtherFoodsSection';
import { Timeline } from '@/components/allergens/Timeline';
import { TimelineShortcuts } from '@/components/allergens/TimelineShortcuts';
import { DownloadRetry } from '@/components/content/DownloadRetry';
import { TabContent } from '@/components/navigation/TabContent';
import { TabHeader } from '@/components/navigation/TabHeader';
import { DoctorDisclaimer } from '@/components/reactions/DoctorDisclaimer';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { useSyncRefreshControl } from '@/components/ui/feedback/useSyncRefreshControl';
import { VisitsRow } from '@/components/visits/VisitsRow';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useAllergenTimeline } from '@/hooks/allergens/useAllergens';

export default function AllergenTimelineScreen(): ReactElement {
  const timelineQuery = useAllergenTimeline(useActiveBaby().id);
  const refreshControl = useSyncRefreshControl();
  const isLoading = timelineQuery.data === undefined && !timelineQuery.error;

  return (
    <Screen>
      <TabHeader title="Allergens" />
      <TabContent>
        <ScreenContent refreshControl={refreshControl}>
          <TimelineShortcuts />
          <QueryView query={timelineQuery}>
            {({ timeline, allergenDays }) =>
              timeline ? (
                <Timeline timeline={timeline} allergenDays={allergenDays} />
              ) : (
                <DownloadRetry title="The timeline isn’t on this phone yet" />
              )
            }
          </QueryView>
          {!isLoading && (
            <>
              <OtherFoodsSection />
              <VisitsRow />
              <DoctorDisclaimer />
            </>
          )}
        </ScreenContent>
      </TabContent>
    </Screen>
  );
}
