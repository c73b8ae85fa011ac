import type { ReactElement } from 'react';
import { LogFoodButton } from '@/components/logging/LogFoodButton';
import { TabContent } from '@/components/navigation/TabContent';
import { TabHeader } from '@/components/navigation/TabHeader';
import { TrackerList } from '@/components/tracker/TrackerList';
import { useTrackerFilter } from '@/components/tracker/useTrackerFilter';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Screen } from '@/components/ui/layout/Screen';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useFoodTracker } from '@/hooks/tracker/useFoodTracker';

export default function FoodTrackerScreen(): ReactElement {
  const trackerQuery = useFoodTracker(useActiveBaby().id);
  const { filter, updateFilter } = useTrackerFilter(trackerQuery.data?.counts);

  return (
    <Screen>
      <TabHeader title="Foods" />
      <TabContent>
        <QueryView query={trackerQuery}>
          {(tracker) =>
            filter && (
              <TrackerList tracker={tracker} filter={filter} onFilterChange={updateFilter} />
            )
          }
        </QueryView>
        <LogFoodButton />
      </TabContent>
    </Screen>
  );
}
