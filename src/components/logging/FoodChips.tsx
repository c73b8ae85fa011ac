import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FoodIllustration } from '@/components/illustrations/FoodIllustration';
import { Icon } from '@/components/ui/display/Icon';
import { Chip } from '@/components/ui/forms/Chip';
import { LazyHorizontalList } from '@/components/ui/layout/LazyHorizontalList';
import { addItem, listDraftItems, removeItem } from '@/domain/logging/draftItems';
import type { MealDraft } from '@/domain/logging/mealDraft';
import { createFoodItem, type MealItem } from '@/domain/logging/mealItems';
import type { MealOptions } from '@/domain/logging/mealOptions';
import type { MealShortcut } from '@/domain/logging/mealShortcuts';
import type { DraftForm } from '@/hooks/ui/useDraftForm';
import { indexBy } from '@/utils/collections';
import { formatTruncatedList } from '@/utils/formatText';

const SHORTCUT_ROW_INDEXES = [0, 1];
const MAX_NAME_COUNT = 3;
const INITIAL_FOOD_COUNT = 8;
const INITIAL_MEAL_COUNT = 2;

function formatShortcut({ items }: MealShortcut): string {
  const names = items.map(({ name }) => name);
  return formatTruncatedList(names, MAX_NAME_COUNT);
}

interface FoodChipsProps {
  form: DraftForm<MealDraft>;
  options: MealOptions;
  /** The items that were prefilled, or selected at a search. They keep their chip when deselected. */
  addedItems: MealItem[];
  onNewDish: () => void;
}

/** Recent foods fill two rows, so that the latest four need no scrolling. Dishes and meals follow. */
export function FoodChips({ form, options, addedItems, onNewDish }: FoodChipsProps): ReactElement {
  const { draft } = form;
  const selectedItems = listDraftItems(options, draft);
  const isPrefilled = form.initialDraft.foodIds.length > 0;
  const isOffered = ({ key }: { key: string }): boolean =>
    !isPrefilled && addedItems.every((item) => item.key !== key);
  const foodItems = options.shortcutFoods
    .map(({ id }) => createFoodItem(options.catalog, id))
    .filter(isOffered);
  const mealShortcuts = options.mealShortcuts.filter(isOffered);
  const shortcutKeys = [...foodItems, ...mealShortcuts].map(({ key }) => key);
  const otherItems = [
    ...indexBy([...addedItems, ...selectedItems], ({ key }) => key).values(),
  ].filter(({ key }) => !shortcutKeys.includes(key));

  function renderShortcut(shortcut: MealShortcut): ReactElement {
    const { key, items } = shortcut;
    const missingItems = items.filter((item) =>
      selectedItems.every((other) => other.key !== item.key),
    );
    const isSelected = missingItems.length === 0;
    return (
      <Chip
        key={key}
        role="checkbox"
        label={formatShortcut(shortcut)}
        leading={<FoodIllustration food={items[0].picture} size={24} />}
        isSelected={isSelected}
        onPress={() =>
          form.update(
            isSelected ? items.reduce(removeItem, draft) : missingItems.reduce(addItem, draft),
          )
        }
      />
    );
  }

  function renderItem(item: MealItem): ReactElement {
    return renderShortcut({ key: item.key, items: [item] });
  }

  return (
    <View className="gap-1.5">
      <View role="group" aria-label="Foods" className="gap-1.5">
        {otherItems.length > 0 && (
          <View className="flex-row flex-wrap gap-2">{otherItems.map(renderItem)}</View>
        )}
        {foodItems.length > 0 && (
          <LazyHorizontalList initialItemCount={INITIAL_FOOD_COUNT}>
            {(maxItemCount) => (
              <View className="gap-2">
                {SHORTCUT_ROW_INDEXES.map((rowIndex) => (
                  <View key={rowIndex} className="flex-row gap-2">
                    {foodItems
                      .slice(0, maxItemCount)
                      .filter((_, index) => index % SHORTCUT_ROW_INDEXES.length === rowIndex)
                      .map(renderItem)}
                  </View>
                ))}
              </View>
            )}
          </LazyHorizontalList>
        )}
      </View>
      {!isPrefilled && (
        <LazyHorizontalList initialItemCount={INITIAL_MEAL_COUNT}>
          {(maxItemCount) => (
            <View role="group" aria-label="Dishes and meals" className="flex-row gap-2">
              <Chip
                label="New dish"
                accessibilityLabel="New dish or product"
                leading={<Icon name="add" size={20} color="link" />}
                onPress={onNewDish}
              />
              {mealShortcuts.slice(0, maxItemCount).map(renderShortcut)}
            </View>
          )}
        </LazyHorizontalList>
      )}
    </View>
  );
}
