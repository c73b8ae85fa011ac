import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/display/Icon';
import { createOptions } from '@/components/ui/forms/option';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { AVOID_REASON_LABELS } from '@/domain/foods/avoidance';
import type { FoodSummary } from '@/domain/foods/catalog';
import { formatFoodName } from '@/domain/foods/verdictText';
import type { AvoidReason } from '@/lib/types';

const REASON_DESCRIPTIONS: Record<AvoidReason, string> = {
  allergy: 'Even a little can cause a reaction',
  fpies: 'A diagnosed allergy with heavy vomiting hours later',
  intolerance: 'It upsets the tummy, but isn’t an allergy',
  family_choice: 'For religion, culture or preference',
};

interface AvoidReasonSheetProps {
  food: FoodSummary;
  currentReason?: AvoidReason | null;
  onSelect: (reason: AvoidReason) => void;
}

export function AvoidReasonSheet({
  food,
  currentReason,
  onSelect,
}: AvoidReasonSheetProps): ReactElement {
  const { close } = useCurrentOverlay();

  function selectReason(reason: AvoidReason): void {
    close();
    onSelect(reason);
  }

  return (
    <Sheet title={`Why avoid ${formatFoodName(food)}?`}>
      <RowGroup>
        {createOptions(AVOID_REASON_LABELS).map(({ value, label }) => (
          <ListRow
            key={value}
            title={label}
            subtitle={REASON_DESCRIPTIONS[value]}
            trailing={
              value === currentReason ? <Icon name="checkmark-circle" color="link" /> : null
            }
            onPress={() => selectReason(value)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
