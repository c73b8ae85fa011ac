import { useState, type ReactElement } from 'react';
import { createOptions } from '@/components/ui/forms/option';
import { RadioChips } from '@/components/ui/forms/RadioChips';
import { MEAL_SLOT_NAMES } from '@/domain/planning/planText';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import type { Baby, PlanSlot } from '@/lib/types';
import type { IsoDate } from '@/utils/dates';
import { MealPicker } from './MealPicker';
import { PlanSheet } from './PlanSheet';

interface AddMealSheetProps {
  baby: Baby;
  date: IsoDate;
  freeSlots: PlanSlot[];
  initialSlot: PlanSlot;
}

export function AddMealSheet({
  baby,
  date,
  freeSlots,
  initialSlot,
}: AddMealSheetProps): ReactElement {
  const { formatDate } = useDateFormatter();
  const [slot, setSlot] = useState(initialSlot);
  const options = createOptions(MEAL_SLOT_NAMES).filter(({ value }) => freeSlots.includes(value));

  return (
    <PlanSheet baby={baby} title={`Add to ${baby.name}’s ${formatDate(date, 'weekday')}`}>
      {({ context }) => (
        <>
          <RadioChips label="Meal" options={options} value={slot} onChange={setSlot} />
          <MealPicker context={context} baby={baby} position={{ date, slot }} />
        </>
      )}
    </PlanSheet>
  );
}
