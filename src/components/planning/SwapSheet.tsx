import type { ReactElement } from 'react';
import type { SlotPosition } from '@/domain/planning/mealEdits';
import type { Baby } from '@/lib/types';
import { MealPicker } from './MealPicker';
import { formatSlotName } from './menuText';
import { PlanSheet } from './PlanSheet';

interface SwapSheetProps {
  baby: Baby;
  position: SlotPosition;
}

export function SwapSheet({ baby, position }: SwapSheetProps): ReactElement {
  return (
    <PlanSheet baby={baby} title={`Swap ${baby.name}’s ${formatSlotName(position.slot)}`}>
      {({ context }) => <MealPicker context={context} baby={baby} position={position} />}
    </PlanSheet>
  );
}
