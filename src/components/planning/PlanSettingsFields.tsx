import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { CheckboxChips } from '@/components/ui/forms/CheckboxChips';
import { FormField } from '@/components/ui/forms/FormField';
import type { Option } from '@/components/ui/forms/option';
import { SegmentedControl } from '@/components/ui/forms/SegmentedControl';
import { COOKING_DAY_COUNTS, type PlanPreferences } from '@/domain/planning/planSettings';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { useToday } from '@/hooks/ui/useToday';
import { getWeekStart, listDates, MONDAY, parseIsoDate } from '@/utils/dates';

function createCountOptions(zeroLabel: string, maxCount: number): Option<number>[] {
  return Array.from({ length: maxCount + 1 }, (_, value) => ({
    value,
    label: value === 0 ? zeroLabel : String(value),
  }));
}

const MEAL_COUNT_OPTIONS = createCountOptions('By age', 5);
const ADULT_COUNT_OPTIONS = createCountOptions('None', 4);
const COOKING_DAY_OPTIONS = COOKING_DAY_COUNTS.map((value) => ({ value, label: `${value} days` }));

interface PlanSettingsFieldsProps {
  babyName: string;
  /** False under 6 months, where a day has one meal. */
  canSetMealCount: boolean;
  preferences: PlanPreferences;
  onChange: (changes: Partial<PlanPreferences>) => void;
}

export function PlanSettingsFields({
  babyName,
  canSetMealCount,
  preferences,
  onChange,
}: PlanSettingsFieldsProps): ReactElement {
  const { formatDate } = useDateFormatter();
  const weekdayOptions = listDates(getWeekStart(useToday(), MONDAY), daysInWeek).map((date) => ({
    value: parseIsoDate(date).getDay(),
    label: formatDate(date, 'shortWeekday'),
  }));

  return (
    <>
      {canSetMealCount && (
        <FormField label={`${babyName}’s meals a day`} hint="The fourth and fifth are snacks.">
          <SegmentedControl
            label="Meals a day"
            options={MEAL_COUNT_OPTIONS}
            value={preferences.mealCount ?? 0}
            onChange={(count) => onChange({ mealCount: count === 0 ? null : count })}
          />
        </FormField>
      )}
      <FormField label="Lunch at daycare" hint="These days get no lunch and no new allergen.">
        <CheckboxChips
          label="Lunch at daycare"
          options={weekdayOptions}
          values={preferences.daycareWeekdays}
          onChange={(weekdays) => onChange({ daycareWeekdays: [...weekdays].sort() })}
        />
      </FormField>
      <FormField label="Cooking days a week" hint="Other days have leftovers and simple plates.">
        <SegmentedControl
          label="Cooking days a week"
          options={COOKING_DAY_OPTIONS}
          value={preferences.cookingDayCount}
          onChange={(cookingDayCount) => onChange({ cookingDayCount })}
        />
      </FormField>
      <FormField label="Adults who share dinner" hint="The shopping list includes their portions.">
        <SegmentedControl
          label="Adults who share dinner"
          options={ADULT_COUNT_OPTIONS}
          value={preferences.adultCount}
          onChange={(adultCount) => onChange({ adultCount })}
        />
      </FormField>
    </>
  );
}
