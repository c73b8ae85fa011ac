import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { AppText } from '@/components/ui/display/AppText';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Section } from '@/components/ui/layout/Section';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import type { PlanDay } from '@/domain/planning/weekView';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { AddMealSheet } from './AddMealSheet';
import { PlannedMealRow } from './PlannedMealRow';

interface DaySectionProps {
  day: PlanDay;
  isPast: boolean;
}

export function DaySection({ day, isPast }: DaySectionProps): ReactElement {
  const { date, meals, freeSlots } = day;
  const baby = useActiveBaby();
  const openOverlay = useOpenOverlay();
  const { formatDate } = useDateFormatter();
  const [initialSlot] = isPast ? [] : freeSlots;
  const hasDaycareLunch = day.isDaycareDay && freeSlots.includes('lunch');

  const addButton = initialSlot && (
    <Button
      variant="link"
      label="Add a meal"
      className="-my-2"
      onPress={() =>
        openOverlay(
          <AddMealSheet baby={baby} date={date} freeSlots={freeSlots} initialSlot={initialSlot} />,
        )
      }
    />
  );
  return (
    <Section title={formatDate(date, 'weekday')} action={addButton}>
      <RowGroup>
        {meals.map((menuMeal) => (
          <PlannedMealRow
            key={menuMeal.meal.slot}
            menuMeal={menuMeal}
            action={isPast ? 'log' : 'swap'}
          />
        ))}
        {(hasDaycareLunch || meals.length === 0) && (
          <AppText color="muted" className="py-4">
            {hasDaycareLunch ? 'Lunch is at daycare.' : 'Nothing is planned for this day.'}
          </AppText>
        )}
      </RowGroup>
    </Section>
  );
}
