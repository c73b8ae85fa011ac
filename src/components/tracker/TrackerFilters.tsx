import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HorizontalList } from '@/components/ui/HorizontalList';
import { createOptions } from '@/components/ui/option';
import { RadioChips } from '@/components/ui/RadioChips';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { TrackerCounts, TrackerFilter } from '@/domain/tracker';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { FOOD_GROUP_LABELS } from '@/utils/labels';
import { TRACKER_TAB_OPTIONS } from './trackerTabs';

const GROUP_OPTIONS = [{ value: null, label: 'All' }, ...createOptions(FOOD_GROUP_LABELS)];
const MIN_SINGLE_LINE_TABS_WIDTH = 375;

interface TrackerFiltersProps {
  filter: TrackerFilter;
  counts: TrackerCounts;
  onChange: (changes: Partial<TrackerFilter>) => void;
}

export function TrackerFilters({ filter, counts, onChange }: TrackerFiltersProps): ReactElement {
  const countSeparator = useIsCompactLayout(MIN_SINGLE_LINE_TABS_WIDTH) ? '\n' : ' ';
  const tabOptions = TRACKER_TAB_OPTIONS.map(({ value, label }) => ({
    value,
    label: `${label}${countSeparator}${counts[value]}`,
  }));

  return (
    <View className="gap-2.5 px-4 pb-2.5 pt-1">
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
          label="Food group"
          options={GROUP_OPTIONS}
          value={filter.group}
          onChange={(group) => onChange({ group })}
        />
      </HorizontalList>
    </View>
  );
}
