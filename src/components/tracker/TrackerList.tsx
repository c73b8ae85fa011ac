import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ContentList } from '@/components/content/ContentList';
import { DownloadRetry } from '@/components/content/DownloadRetry';
import { AppText } from '@/components/ui/display/AppText';
import type { FoodStatus } from '@/domain/foods/foodStatus';
import { filterTracker, type TrackerFilter } from '@/domain/tracker/tracker';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import type { FoodTracker } from '@/services/foodService';
import { TrackerEmptyState } from './TrackerEmptyState';
import { TrackerFilters } from './TrackerFilters';
import { TrackerRow } from './TrackerRow';

interface TrackerListProps {
  tracker: FoodTracker;
  filter: TrackerFilter;
  onFilterChange: (changes: Partial<TrackerFilter>) => void;
}

export function TrackerList({ tracker, filter, onFilterChange }: TrackerListProps): ReactElement {
  const dateFormatter = useDateFormatter();
  const { rows, otherMatches, nearMatches } = filterTracker(tracker, filter);
  const otherRows = [...otherMatches, ...nearMatches];

  function renderRow({ item, index }: ListRenderItemInfo<FoodStatus>): ReactElement {
    const section = index < rows.length ? rows : otherRows;
    return (
      <View className="px-1.5">
        {item === otherRows[0] && (
          <AppText role="heading" variant="overline" color="muted" className="pb-2 pt-3">
            {nearMatches.length > 0 ? 'Did you mean' : 'Outside this list'}
          </AppText>
        )}
        <TrackerRow
          status={item}
          dateFormatter={dateFormatter}
          isFirst={item === section[0]}
          isLast={item === section.at(-1)}
        />
      </View>
    );
  }

  return (
    <ContentList
      data={[...rows, ...otherRows]}
      renderItem={renderRow}
      keyExtractor={({ food }) => food.id}
      ListHeaderComponent={
        <TrackerFilters filter={filter} counts={tracker.counts} onChange={onFilterChange} />
      }
      ListEmptyComponent={
        tracker.isContentMissing ? null : (
          <TrackerEmptyState filter={filter} onFilterChange={onFilterChange} />
        )
      }
      ListFooterComponent={
        <View className="pb-24">
          {tracker.isContentMissing && (
            <DownloadRetry title="The food guide isn’t on this phone yet" />
          )}
        </View>
      }
    />
  );
}
