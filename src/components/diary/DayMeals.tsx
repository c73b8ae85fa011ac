import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Section } from '@/components/ui/layout/Section';
import type { DiaryDay } from '@/domain/diary/diary';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { DiaryMeal } from './DiaryMeal';

interface DayMealsProps {
  day: DiaryDay;
}

export function DayMeals({ day }: DayMealsProps): ReactElement {
  const dateFormatter = useDateFormatter();

  return (
    <Section title={dateFormatter.formatRelativeDate(day.date)}>
      {day.meals.map((meal) => (
        <DiaryMeal key={meal.key} meal={meal} dateFormatter={dateFormatter} />
      ))}
      {day.meals.length === 0 && (
        <EmptyState
          pictureId="bowl_with_spoon"
          tone="yellow"
          title="No meals logged"
          message="Add one for this day if you like. There’s no need to log every bite."
        />
      )}
    </Section>
  );
}
