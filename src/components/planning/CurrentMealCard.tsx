import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { AppText } from '@/components/ui/display/AppText';
import { Icon } from '@/components/ui/display/Icon';
import { Chip } from '@/components/ui/forms/Chip';
import { Card } from '@/components/ui/layout/Card';
import { useCurrentOverlay, useOpenOverlay } from '@/contexts/OverlayContext';
import { getFood } from '@/domain/foods/catalog';
import { listRemovableFoodIds, removeMealFood, setMeal } from '@/domain/planning/mealEdits';
import { summarizeMeal } from '@/domain/planning/mealSummary';
import type { PlanContext } from '@/domain/planning/planContext';
import { MEAL_SLOT_NAMES } from '@/domain/planning/planText';
import type { SlotTarget } from '@/domain/planning/slotRecords';
import { usePlanEditor } from '@/hooks/planning/usePlanEditor';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import type { Baby, PlannedMeal } from '@/lib/types';
import { AddSideSheet } from './AddSideSheet';
import { MoveMealSheet } from './MoveMealSheet';

interface CurrentMealCardProps {
  context: PlanContext;
  baby: Baby;
  meal: PlannedMeal;
  target: SlotTarget;
}

/** The meal that a slot has, with every edit other than a swap. */
export function CurrentMealCard({
  context,
  baby,
  meal,
  target,
}: CurrentMealCardProps): ReactElement {
  const { formatDate } = useDateFormatter();
  const { close } = useCurrentOverlay();
  const openOverlay = useOpenOverlay();
  const editor = usePlanEditor();
  const { title } = summarizeMeal(context, meal);
  const foods = listRemovableFoodIds(context, meal).map((id) => getFood(context.catalog, id));

  function removeFood(foodId: string, name: string): Promise<void> {
    return editor.run(
      (stored, options) => removeMealFood(stored, target, foodId, options),
      `${name} removed`,
    );
  }

  function removeMeal(): Promise<void> {
    const message = `${MEAL_SLOT_NAMES[meal.slot]} removed`;
    return editor.run((stored, options) => setMeal(stored, target, null, options), message, close);
  }

  function openMoveSheet(): void {
    close();
    openOverlay(<MoveMealSheet baby={baby} source={target} title={title} />);
  }

  return (
    <Card padding="none" className="gap-2 px-4 pt-3">
      <View className="gap-0.5">
        <AppText variant="overline" color="muted">
          Planned for {formatDate(meal.date, 'weekday')}
        </AppText>
        <AppText variant="item">{title}</AppText>
      </View>
      <View className="flex-row flex-wrap gap-2 pb-1">
        {foods.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            accessibilityLabel={`Remove ${name}`}
            trailingIcon="close"
            onPress={() => removeFood(id, name)}
          />
        ))}
        <Chip
          label="Add a side"
          leading={<Icon name="add" size={16} />}
          onPress={() => openOverlay(<AddSideSheet baby={baby} target={target} />)}
        />
      </View>
      <View className="flex-row flex-wrap justify-around gap-x-2 border-t border-border">
        <Button variant="link" icon="calendar-outline" label="Move" onPress={openMoveSheet} />
        <Button
          variant="destructiveLink"
          icon="trash-outline"
          label="Remove meal"
          onPress={removeMeal}
        />
      </View>
    </Card>
  );
}
