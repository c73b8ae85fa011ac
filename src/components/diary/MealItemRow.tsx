import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { MealItemTile } from '@/components/foods/MealItemTile';
import { LikingFace } from '@/components/logging/LikingFace';
import { ReactionBadge } from '@/components/reactions/ReactionBadge';
import { AppText } from '@/components/ui/display/AppText';
import type { MealItem } from '@/domain/logging/mealItems';
import type { Meal } from '@/domain/logging/meals';
import { readFoodValues } from '@/domain/logging/recordedValues';
import { getWorstReaction } from '@/domain/reactions/reactions';
import { inferSubstitutions } from '@/domain/recipes/recipeVariants';
import { openFoodDetail } from '@/lib/navigation';
import { openRecipe } from '@/lib/recipeNavigation';
import { formatLogSummary } from '@/utils/formatText';

interface MealItemRowProps {
  meal: Meal;
  item: MealItem;
}

export function MealItemRow({ meal, item }: MealItemRowProps): ReactElement {
  const entries = meal.entries.filter(({ food }) => item.foodIds.includes(food.id));
  const ingredientNames = entries
    .filter(({ food }) => food.id !== item.key)
    .map(({ food }) => food.name);
  const [firstEntry = meal.entries[0]] = entries;
  const { log, recipe } = entries.find(({ food }) => food.id === item.key) ?? firstEntry;
  const values = readFoodValues(log);

  function openItem(): void {
    if (recipe) openRecipe(recipe.id, { substitutions: inferSubstitutions(recipe, item.foodIds) });
    else openFoodDetail(item.key);
  }

  return (
    <Pressable
      role="button"
      onPress={openItem}
      className="min-h-11 flex-row items-center gap-3 active:opacity-60"
    >
      <MealItemTile meal={meal} item={item} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="label" className="shrink">
            {item.name}
          </AppText>
          <ReactionBadge reaction={getWorstReaction(entries.map((entry) => entry.log.reaction))} />
        </View>
        {ingredientNames.length > 0 && (
          <AppText variant="caption">{ingredientNames.join(', ')}</AppText>
        )}
        <AppText variant="caption" color="muted">
          {formatLogSummary(values)}
        </AppText>
      </View>
      {values.liking && <LikingFace liking={values.liking} size={28} />}
    </Pressable>
  );
}
