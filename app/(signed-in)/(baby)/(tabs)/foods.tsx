import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { LogFoodButton } from '@/components/logging/LogFoodButton';
import { TabHeader } from '@/components/navigation/TabHeader';
import { TrackerList } from '@/components/tracker/TrackerList';
import { parseTrackerTab } from '@/components/tracker/trackerTabs';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Screen } from '@/components/ui/layout/Screen';
import { useActiveBaby } from '@/contexts/BabiesContext';
import type { TrackerFilter } from '@/domain/tracker/tracker';
import { useFoodTracker } from '@/hooks/tracker/useFoodTracker';

export default function FoodTrackerScreen(): ReactElement {
  const params = useLocalSearchParams<{ tab?: string }>();
  const trackerQuery = useFoodTracker(useActiveBaby().id);
  const [search, setSearch] = useState<Omit<TrackerFilter, 'tab'>>({ group: null, query: '' });
  const filter = { ...search, tab: parseTrackerTab(params.tab) };

  function updateFilter({ tab, ...searchChanges }: Partial<TrackerFilter>): void {
    if (tab) router.setParams({ tab });
    setSearch({ ...search, ...searchChanges });
  }

  return (
    <Screen>
      <TabHeader title="Foods" />
      <QueryView query={trackerQuery}>
        {(tracker) => (
          <TrackerList tracker={tracker} filter={filter} onFilterChange={updateFilter} />
        )}
      </QueryView>
      <LogFoodButton />
    </Screen>
  );
}
