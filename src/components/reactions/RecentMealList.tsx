import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { MealItemTile } from '@/components/foods/MealItemTile';
import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Section } from '@/components/ui/layout/Section';
import { listMealItems, type Meal } from '@/domain/logging/meals';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import type { Baby } from '@/lib/types';
import { REACTION_LABELS } from '@/utils/labels';
import { formatMealFoods } from './reactionText';
import { useOpenReactionSheet } from './useOpenReactionSheet';

function renderMealTile(meal: Meal): ReactNode {
  const [firstItem] = listMealItems(meal);
  return firstItem && <MealItemTile meal={meal} item={firstItem} />;
}

interface RecentMealListProps {
  baby: Baby;
  meals: Meal[];
  onLogMeal: () => void;
}

export function RecentMealList({ baby, meals, onLogMeal }: RecentMealListProps): ReactElement {
  const openReactionSheet = useOpenReactionSheet(() => router.dismissTo('/reactions'));
  const { formatLogTime } = useDateFormatter();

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
        <Button label="Log the meal" icon="add" onPress={onLogMeal} />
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
            leading={renderMealTile(meal)}
            onPress={() => openReactionSheet(meal.logIds)}
          />
        ))}
      </RowGroup>
      <Button variant="link" icon="add" label="Not here? Log the meal" onPress={onLogMeal} />
    </Section>
  );
}
