import type { ReactElement } from 'react';
import { HorizontalList } from '@/components/ui/layout/HorizontalList';
import { createOptions } from '@/components/ui/forms/option';
import { RadioChips } from '@/components/ui/forms/RadioChips';
import { SegmentedControl } from '@/components/ui/forms/SegmentedControl';
import { memoByValue } from '@/components/ui/memoByValue';
import type { TrackerCounts, TrackerFilter } from '@/domain/tracker/tracker';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';
import { FOOD_GROUP_LABELS } from '@/utils/labels';
import { TRACKER_TAB_OPTIONS } from './trackerTabs';

const GROUP_OPTIONS = [{ value: null, label: 'All groups' }, ...createOptions(FOOD_GROUP_LABELS)];

interface TrackerFiltersProps extends Omit<TrackerFilter, 'query'> {
  counts: TrackerCounts;
  onChange: (changes: Partial<TrackerFilter>) => void;
}

export const TrackerFilters = memoByValue(function TrackerFilters({
  tab,
  group,
  counts,
  onChange,
}: TrackerFiltersProps): ReactElement {
  const areTabsWrapped = useIsCompactLayout();
  // The counts go under the labels, so that the five tabs share one row.
  const countSeparator = areTabsWrapped ? ' ' : '\n';
  const tabOptions = TRACKER_TAB_OPTIONS.map(({ value, label }) => ({
    value,
    label: `${label}${countSeparator}${counts[value]}`,
  }));

  return (
    <>
      <SegmentedControl
        label="Food lists"
        options={tabOptions}
        value={tab}
        onChange={(value) => onChange({ tab: value })}
      />
      <HorizontalList>
        <RadioChips
          isSingleLine
          label="Food group"
          options={GROUP_OPTIONS}
          value={group}
          onChange={(value) => onChange({ group: value })}
        />
      </HorizontalList>
    </>
  );
});
