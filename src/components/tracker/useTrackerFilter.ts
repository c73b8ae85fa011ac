import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import type { TrackerFilter } from '@/domain/tracker/tracker';
import { parseTrackerTab } from './trackerTabs';

interface TrackerFilterState {
  filter: TrackerFilter;
  updateFilter: (changes: Partial<TrackerFilter>) => void;
}

function buildTabFilter(tabParameter: string | undefined): TrackerFilter {
  return { tab: parseTrackerTab(tabParameter), group: null, query: '' };
}

/** A link with the `tab` route parameter opens that whole list, without an earlier search or group. */
export function useTrackerFilter(): TrackerFilterState {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const [filter, setFilter] = useState(() => buildTabFilter(tab));

  useFocusEffect(
    useCallback(() => {
      if (tab === undefined) return;
      setFilter(buildTabFilter(tab));
      // Removing the parameter lets a return from Food Detail keep the filter.
      router.setParams({ tab: undefined });
    }, [tab]),
  );

  return { filter, updateFilter: (changes) => setFilter({ ...filter, ...changes }) };
}
