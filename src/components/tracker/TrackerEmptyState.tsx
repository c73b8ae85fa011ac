import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { EmptyState, type EmptyStateProps } from '@/components/ui/feedback/EmptyState';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { getBabyAge } from '@/domain/babies/age';
import { hasQuery, type TrackerFilter, type TrackerTab } from '@/domain/tracker/tracker';
import { useToday } from '@/hooks/ui/useToday';

const EMPTY_TABS: Record<TrackerTab, EmptyStateProps> = {
  all: {
    pictureId: 'bowl_with_spoon',
    title: 'No foods in the guide yet',
    message: 'You can add your own foods when you log a meal.',
  },
  tried: {
    pictureId: 'bowl_with_spoon',
    title: 'First tastes go here',
    message: 'Log a food to begin. Even a lick counts.',
  },
  liked: {
    pictureId: 'face_loved',
    title: 'Favorites take time',
    message: 'Foods that went down well last time will gather here.',
  },
  toRetry: {
    pictureId: 'face_liked',
    tone: 'green',
    title: 'Nothing to retry',
    message: 'Foods that got a shrug or a no wait here for another day.',
  },
  notYet: {
    pictureId: 'party_popper',
    tone: 'purple',
    title: 'That’s every food for this age',
    message: 'You can add your own foods when you log a meal.',
  },
};

interface TrackerEmptyStateProps {
  filter: TrackerFilter;
  onFilterChange: (changes: Partial<TrackerFilter>) => void;
}

export function TrackerEmptyState({
  filter,
  onFilterChange,
}: TrackerEmptyStateProps): ReactElement {
  const baby = useActiveBaby();
  const today = useToday();

  if (hasQuery(filter) || filter.group !== null) {
    return (
      <EmptyState
        pictureId="compass"
        tone="purple"
        title="No foods match"
        message="Try another name or group, or add your own food when you log a meal."
      >
        <Button
          variant="tinted"
          label="Clear filters"
          onPress={() => onFilterChange({ query: '', group: null })}
        />
      </EmptyState>
    );
  }
  if (getBabyAge(baby, today).phase === 'not_ready') {
    return (
      <EmptyState
        pictureId="baby_bottle"
        tone="blue"
        title="Breast milk or formula for now"
        message={`Foods will appear as ${baby.name} gets ready for them. Search for any food to read ahead.`}
      />
    );
  }
  return (
    <EmptyState {...EMPTY_TABS[filter.tab]}>
      {filter.tab !== 'all' && filter.tab !== 'notYet' && (
        <Button
          variant="tinted"
          label="See foods to try"
          onPress={() => onFilterChange({ tab: 'notYet' })}
        />
      )}
    </EmptyState>
  );
}
