import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FoodIllustration } from '@/components/illustrations/FoodIllustration';
import { Chip } from '@/components/ui/forms/Chip';
import { HorizontalList } from '@/components/ui/layout/HorizontalList';
import { getFood } from '@/domain/foods/catalog';
import type { MealDraft } from '@/domain/logging/mealDraft';
import type { MealOptions } from '@/domain/logging/mealOptions';
import type { DraftForm } from '@/hooks/ui/useDraftForm';
import { removeDuplicates, toggleItem } from '@/utils/collections';

const SHORTCUT_ROW_INDEXES = [0, 1];

interface FoodChipsProps {
  form: DraftForm<MealDraft>;
  options: MealOptions;
  /** The foods that were prefilled or searched for. They keep their chip when deselected. */
  addedFoodIds: string[];
}

/** Shortcuts fill two rows, so that the four most recent foods need no scrolling. */
export function FoodChips({ form, options, addedFoodIds }: FoodChipsProps): ReactElement {
  const { foodIds } = form.draft;
  const isPrefilled = form.initialDraft.foodIds.length > 0;
  const shortcutFoods = isPrefilled ? [] : options.shortcutFoods;
  const shortcutIds = shortcutFoods.map(({ id }) => id).filter((id) => !addedFoodIds.includes(id));
  const otherIds = removeDuplicates([...addedFoodIds, ...foodIds]).filter(
    (id) => !shortcutIds.includes(id),
  );

  function renderChip(foodId: string): ReactElement {
    const food = getFood(options.catalog, foodId);
    return (
      <Chip
        key={foodId}
        role="checkbox"
        label={food.name}
        leading={<FoodIllustration food={food} size={24} />}
        isSelected={foodIds.includes(foodId)}
        onPress={() => form.update({ foodIds: toggleItem(foodIds, foodId) })}
      />
    );
  }

  return (
    <View role="group" aria-label="Foods" className="gap-1.5">
      {otherIds.length > 0 && (
        <View className="flex-row flex-wrap gap-2">{otherIds.map(renderChip)}</View>
      )}
      {shortcutIds.length > 0 && (
        <HorizontalList>
          <View className="gap-2">
            {SHORTCUT_ROW_INDEXES.map((rowIndex) => (
              <View key={rowIndex} className="flex-row gap-2">
                {shortcutIds
                  .filter((_, index) => index % SHORTCUT_ROW_INDEXES.length === rowIndex)
                  .map(renderChip)}
              </View>
            ))}
          </View>
        </HorizontalList>
      )}
    </View>
  );
}
