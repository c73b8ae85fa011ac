import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/forms/Chip';
import { Icon } from '@/components/ui/display/Icon';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import type { MealDraft } from '@/domain/logging/mealDraft';
import { getMealTime } from '@/domain/logging/mealTime';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import type { DraftForm } from '@/hooks/ui/useDraftForm';
import { MealTimeSheet } from './MealTimeSheet';

interface MealTimeButtonProps {
  form: DraftForm<MealDraft>;
  onOpen: () => void;
}

export function MealTimeButton({
  form: { draft, update },
  onOpen,
}: MealTimeButtonProps): ReactElement {
  const openOverlay = useOpenOverlay();
  const { formatLogTime } = useDateFormatter();
  const label = draft.time ? formatLogTime(getMealTime(draft, new Date())) : 'Now';

  function openTimeSheet(): void {
    onOpen();
    openOverlay(<MealTimeSheet initialDraft={draft} onChange={(time) => update({ time })} />);
  }

  return (
    <Chip
      label={label}
      accessibilityLabel={`Meal time: ${label}`}
      leading={<Icon name="time-outline" size={16} />}
      trailingIcon="chevron-down"
      onPress={openTimeSheet}
    />
  );
}
