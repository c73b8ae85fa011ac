import { useState, type ReactElement } from 'react';
import { Icon } from '@/components/ui/display/Icon';
import { DayStrip } from '@/components/ui/forms/DayStrip';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Notice } from '@/components/ui/feedback/Notice';
import { matchLoggedMeals } from '@/domain/planning/loggedMeals';
import type { SlotPosition } from '@/domain/planning/mealEdits';
import { summarizeMeal } from '@/domain/planning/mealSummary';
import type { PlanContext } from '@/domain/planning/planContext';
import { formatSlotKey, MEAL_SLOTS, PLAN_DAY_COUNT } from '@/domain/planning/plannedMeals';
import { MEAL_SLOT_NAMES } from '@/domain/planning/planText';
import { findSlotMeal, listSlotKeys } from '@/domain/planning/slotRecords';
import type { PlanSlot } from '@/lib/types';
import { removeDuplicates } from '@/utils/collections';
import { listDates, type IsoDate } from '@/utils/dates';
import { formatList } from '@/utils/formatText';

interface SlotPickerProps {
  context: PlanContext;
  babyIds: string[];
  initialDate: IsoDate;
  /** Precedes the title of the meal that a slot has, as in "Replaces". */
  effectText: string;
  /** Returns the reason why a slot cannot be chosen. */
  findRefusal: (position: SlotPosition) => string | undefined;
  onSelect: (position: SlotPosition) => void;
}

/** Chooses a slot of the next seven days. */
export function SlotPicker({
  context,
  babyIds,
  initialDate,
  effectText,
  findRefusal,
  onSelect,
}: SlotPickerProps): ReactElement {
  const [date, setDate] = useState(initialDate);
  const days = listDates(context.today, PLAN_DAY_COUNT).map((dayDate) => ({ date: dayDate }));
  const loggedMeals = matchLoggedMeals(context);
  const refusals = MEAL_SLOTS.map((slot) => findRefusal({ date, slot }));
  const dayRefusal = removeDuplicates(refusals).length === 1 ? refusals[0] : undefined;

  function renderSlot(slot: PlanSlot, index: number): ReactElement {
    const keys = listSlotKeys({ babyIds, date, slot });
    const isLogged = keys.some((key) => loggedMeals.has(formatSlotKey(key)));
    const refusal = isLogged ? 'Already logged' : refusals[index];
    const titles = keys
      .flatMap((key) => findSlotMeal(context, key) ?? [])
      .map((meal) => `“${summarizeMeal(context, meal).title}”`);
    const effect =
      titles.length > 0
        ? `${effectText} ${formatList(removeDuplicates(titles))}`
        : 'Nothing planned';
    return (
      <ListRow
        key={slot}
        title={MEAL_SLOT_NAMES[slot]}
        titleColor={refusal ? 'muted' : 'text'}
        subtitle={refusal ?? effect}
        trailing={refusal ? null : <Icon name="add-circle-outline" size={24} color="link" />}
        onPress={refusal ? undefined : () => onSelect({ date, slot })}
      />
    );
  }

  return (
    <>
      <DayStrip days={days} selectedDate={date} onSelectDate={setDate} />
      {dayRefusal ? (
        <Notice
          tone="yellow"
          icon="alert-circle"
          title="This can’t be planned"
          message={dayRefusal}
        />
      ) : (
        <RowGroup>{MEAL_SLOTS.map(renderSlot)}</RowGroup>
      )}
    </>
  );
}
