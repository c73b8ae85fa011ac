import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HorizontalList } from '@/components/ui/layout/HorizontalList';
import { createOptions } from '@/components/ui/forms/option';
import { RadioChips } from '@/components/ui/forms/RadioChips';
import { SearchField } from '@/components/ui/forms/SearchField';
import { SegmentedControl } from '@/components/ui/forms/SegmentedControl';
import type { TrackerCounts, TrackerFilter } from '@/domain/tracker/tracker';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';
import { FOOD_GROUP_LABELS } from '@/utils/labels';
import { TRACKER_TAB_OPTIONS } from './trackerTabs';

const GROUP_OPTIONS = [{ value: null, label: 'All' }, ...createOptions(FOOD_GROUP_LABELS)];
const MIN_INLINE_COUNTS_WIDTH = 385;

interface TrackerFiltersProps {
  filter: TrackerFilter;
  counts: TrackerCounts;
  onChange: (changes: Partial<TrackerFilter>) => void;
}

export function TrackerFilters({ filter, counts, onChange }: TrackerFiltersProps): ReactElement {
  const isNarrow = useIsCompactLayout(MIN_INLINE_COUNTS_WIDTH);
  const areTabsWrapped = useIsCompactLayout();
  // On a narrow phone the counts go under the labels, so that the four tabs share one row.
  const countSeparator = isNarrow && !areTabsWrapped ? '\n' : ' ';
  const tabOptions = TRACKER_TAB_OPTIONS.map(({ value, label }) => ({
    value,
    label: `${label}${countSeparator}${counts[value]}`,
  }));

  return (
    <View className="gap-2.5 px-1.5 pb-2.5 pt-1">
      <SearchField
        label="Search foods"
        value={filter.query}
        onChangeText={(query) => onChange({ query })}
      />
      <SegmentedControl
        label="Food lists"
        options={tabOptions}
        value={filter.tab}
        onChange={(tab) => onChange({ tab })}
      />
      <HorizontalList>
        <RadioChips
          isSingleLine
          label="Food group"
          options={GROUP_OPTIONS}
          value={filter.group}
          onChange={(group) => onChange({ group })}
        />
      </HorizontalList>
    </View>
  );
}
