import type { ReactElement } from 'react';
import { FoodTile } from '@/components/foods/FoodTile';
import { useOpenLogSheet } from '@/components/logging/useOpenLogSheet';
import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Section } from '@/components/ui/layout/Section';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import type { Meal } from '@/domain/logging/meals';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import type { Baby } from '@/lib/types';
import { REACTION_LABELS } from '@/utils/labels';
import { ReactionReportSheet } from './ReactionReportSheet';
import { formatMealFoods } from './reactionText';

interface RecentMealListProps {
  baby: Baby;
  meals: Meal[];
}

export function RecentMealList({ baby, meals }: RecentMealListProps): ReactElement {
  const openOverlay = useOpenOverlay();
  const openLogSheet = useOpenLogSheet();
  const { formatLogTime } = useDateFormatter();

  function logMeal(): void {
    openLogSheet({ babyId: baby.id });
  }

  function formatMealCaption(meal: Meal): string {
    if (meal.worstReaction === 'none') return formatLogTime(meal);
    return `${formatLogTime(meal)} · ${REACTION_LABELS[meal.worstReaction]} reaction`;
  }

  if (meals.length === 0) {
    return (
      <EmptyState
        pictureId="bowl_with_spoon"
        title="No recent meals"
        message={`Log what ${baby.name} ate, and add the reaction as you go.`}
      >
        <Button label="Log the meal" icon="add" onPress={logMeal} />
      </EmptyState>
    );
  }
  return (
    <Section title={`What did ${baby.name} eat before it?`}>
      <RowGroup>
        {meals.map((meal) => (
          <ListRow
            key={meal.key}
            title={formatMealFoods(meal)}
            titleVariant="item"
            subtitle={formatMealCaption(meal)}
            leading={<FoodTile food={meal.entries[0].food} size="small" />}
            onPress={() => openOverlay(<ReactionReportSheet baby={baby} meal={meal} />)}
          />
        ))}
      </RowGroup>
      <Button variant="link" icon="add" label="Not here? Log the meal" onPress={logMeal} />
    </Section>
  );
}
