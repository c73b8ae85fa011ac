import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/display/AppText';
import { useBabies } from '@/contexts/BabiesContext';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { findMoveRefusal, moveMeal, type SlotPosition } from '@/domain/planning/mealEdits';
import type { SlotTarget } from '@/domain/planning/slotRecords';
import { usePlanEditor } from '@/hooks/planning/usePlanEditor';
import type { Baby } from '@/lib/types';
import { formatList } from '@/utils/formatText';
import { formatSlotName } from './menuText';
import { PlanSheet } from './PlanSheet';
import { SlotPicker } from './SlotPicker';

interface MoveMealSheetProps {
  baby: Baby;
  source: SlotTarget;
  /** The title of the meal. */
  title: string;
}

export function MoveMealSheet({ baby, source, title }: MoveMealSheetProps): ReactElement {
  const { babies } = useBabies();
  const { close } = useCurrentOverlay();
  const editor = usePlanEditor();
  const names = babies.filter(({ id }) => source.babyIds.includes(id)).map(({ name }) => name);

  function selectSlot(position: SlotPosition): Promise<void> {
    return editor.run(
      (stored, options) => moveMeal(stored, source, position, options),
      'Meal moved',
      close,
    );
  }

  return (
    <PlanSheet baby={baby} title={`Move ${formatList(names)}’s ${formatSlotName(source.slot)}`}>
      {({ context }) => (
        <>
          <AppText color="muted">{title}</AppText>
          <SlotPicker
            context={context}
            babyIds={source.babyIds}
            initialDate={source.date}
            effectText="Trades places with"
            findRefusal={(position) =>
              position.date === source.date && position.slot === source.slot
                ? 'It’s here now'
                : findMoveRefusal(context, source, position)
            }
            onSelect={selectSlot}
          />
        </>
      )}
    </PlanSheet>
  );
}
