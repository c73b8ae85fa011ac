import { useCallback, useState } from 'react';
import type { TrackerCounts, TrackerFilter } from '@/domain/tracker/tracker';
import { useTabLink } from '@/hooks/ui/useTabLink';
import { parseTrackerTab } from './trackerTabs';

interface TrackerFilterState {
  /** Null until the initial tab is known. */
  filter: TrackerFilter | null;
  updateFilter: (changes: Partial<TrackerFilter>) => void;
}

function buildTabFilter(tab: string): TrackerFilter {
  return { tab: parseTrackerTab(tab), group: null, query: '' };
}

/**
 * Only the first `counts` select a tab: All if nothing is tried, otherwise Tried.
 * A link with the `tab` route parameter opens that whole list, without an earlier search or group.
 */
export function useTrackerFilter(counts: TrackerCounts | undefined): TrackerFilterState {
  const [filter, setFilter] = useState<TrackerFilter | null>(null);
  const openTab = useCallback((tab: string) => setFilter(buildTabFilter(tab)), []);
  const updateFilter = useCallback(
    (changes: Partial<TrackerFilter>) =>
      setFilter((current) => current && { ...current, ...changes }),
    [],
  );
  const linkedTab = useTabLink(openTab);
  if (filter === null && counts) openTab(linkedTab ?? (counts.tried === 0 ? 'all' : 'tried'));

  return { filter, updateFilter };
}
