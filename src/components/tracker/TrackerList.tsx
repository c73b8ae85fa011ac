import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SearchableList } from '@/components/content/SearchableList';
import { DownloadRetry } from '@/components/content/DownloadRetry';
import { useGridLayout } from '@/components/foods/useGridLayout';
import { AlreadyTriedButton } from '@/components/triedFoods/AlreadyTriedButton';
import { RetryState } from '@/components/ui/feedback/RetryState';
import { SearchField } from '@/components/ui/forms/SearchField';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { hasQuery, type TrackerFilter } from '@/domain/tracker/tracker';
import { useSearchableRecipes } from '@/hooks/tracker/useSearchableRecipes';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import type { FoodTracker } from '@/services/foodService';
import { NotReadyNotice } from './NotReadyNotice';
import { TrackerEmptyState } from './TrackerEmptyState';
import { TrackerFilters } from './TrackerFilters';
import { listGridItems, listRowItems } from './trackerItems';
import { TrackerItemView } from './TrackerItemView';

interface TrackerListProps {
  tracker: FoodTracker;
  filter: TrackerFilter;
  onFilterChange: (changes: Partial<TrackerFilter>) => void;
}

/** The grid and the rows share one list, so the search field in its header keeps the focus. */
export function TrackerList({ tracker, filter, onFilterChange }: TrackerListProps): ReactElement {
  const dateFormatter = useDateFormatter();
  const { columnCount, tileWidth } = useGridLayout();
  const isSearching = hasQuery(filter);
  const recipesQuery = useSearchableRecipes(useActiveBaby().id, isSearching);
  const areRecipesPending = isSearching && recipesQuery.data === undefined;
  const isGrid = filter.tab === 'all' && !isSearching;
  const items = isGrid
    ? listGridItems(tracker, filter.group, columnCount)
    : listRowItems(tracker, filter, recipesQuery.data?.index);

  return (
    <SearchableList
      rows={items}
      renderRow={(item) => (
        <TrackerItemView item={item} tileWidth={tileWidth} dateFormatter={dateFormatter} />
      )}
      getRowKey={(item) => item.key}
      getRowType={(item) => item.type}
      header={
        <View className="gap-2.5 px-1.5 pb-2.5 pt-1">
          <SearchField
            label="Search foods"
            value={filter.query}
            onChangeText={(query) => onFilterChange({ query })}
          />
          <TrackerFilters
            tab={filter.tab}
            group={filter.group}
            counts={tracker.counts}
            onChange={onFilterChange}
          />
          {(isGrid || (filter.tab === 'tried' && !isSearching)) && (
            <AlreadyTriedButton label="Add foods already tried" />
          )}
          {isGrid && <NotReadyNotice />}
        </View>
      }
      emptyState={
        tracker.isContentMissing || areRecipesPending ? null : (
          <TrackerEmptyState filter={filter} onFilterChange={onFilterChange} />
        )
      }
      footer={
        <View className="pb-24">
          {tracker.isContentMissing && (
            <DownloadRetry title="The food guide isn’t on this phone yet" />
          )}
          {recipesQuery.error !== undefined && (
            <RetryState message="Recipes couldn’t be searched." onRetry={recipesQuery.reload} />
          )}
        </View>
      }
    />
  );
}
