import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useDishSheets } from '@/components/dishes/useDishSheets';
import { Button } from '@/components/ui/buttons/Button';
import { SearchField } from '@/components/ui/forms/SearchField';
import { getFood } from '@/domain/foods/catalog';
import { createIngredient } from '@/domain/foods/dishIngredients';
import { addItem, addNewFood, groupAsDish, listDraftItems } from '@/domain/logging/draftItems';
import type { MealDraft } from '@/domain/logging/mealDraft';
import { createFoodItem } from '@/domain/logging/mealItems';
import type { MealOptions } from '@/domain/logging/mealOptions';
import type { DraftForm } from '@/hooks/ui/useDraftForm';
import { useStableCallback } from '@/hooks/ui/useStableCallback';
import { FoodChips } from './FoodChips';
import { FoodSearchResults } from './FoodSearchResults';
import { ItemIngredients } from './ItemIngredients';

interface MealFoodsFieldProps {
  form: DraftForm<MealDraft>;
  options: MealOptions;
  onSearchingChange: (isSearching: boolean) => void;
}

/** Holds the search text, so that a keystroke does not render the rest of the sheet. */
export function MealFoodsField({
  form,
  options,
  onSearchingChange,
}: MealFoodsFieldProps): ReactElement {
  const { draft, update } = form;
  const { catalog } = options;
  const { openNewDish } = useDishSheets();
  const items = listDraftItems(options, draft);
  const [addedItems, setAddedItems] = useState(items);
  const [searchText, setSearchText] = useState('');
  const newItems = draft.newFoods.map(({ id }) => createFoodItem(catalog, id));

  // The text is lost when the options load anew, and the sheet must show Save again.
  useEffect(() => () => onSearchingChange(false), [onSearchingChange]);

  function changeSearchText(text: string): void {
    setSearchText(text);
    onSearchingChange(text.trim() !== '');
  }

  /** The keyboard stays open for the next food. Earlier choices join it, since the rows scroll back. */
  const addFood = useStableCallback((foodId: string) => {
    const item = createFoodItem(catalog, foodId);
    update(addItem(draft, item));
    setAddedItems([...addedItems, ...items, item]);
    changeSearchText('');
  });

  function createFood(name: string): void {
    Keyboard.dismiss();
    openNewDish({
      saveLabel: 'Add food',
      initialValues: { name },
      newFoods: draft.newFoods,
      onCreate(food) {
        update(addNewFood(catalog, draft, food));
        changeSearchText('');
      },
    });
  }

  function saveAsDish(): void {
    openNewDish({
      title: 'Save as a dish',
      saveLabel: 'Done',
      initialValues: {
        ingredients: draft.foodIds.map((id) => createIngredient(getFood(catalog, id))),
      },
      newFoods: draft.newFoods,
      onCreate(dish) {
        update(groupAsDish(catalog, draft, dish));
        setAddedItems([]);
      },
    });
  }

  return (
    <View className="gap-2.5">
      <SearchField
        label="Search or add a food"
        value={searchText}
        onChangeText={changeSearchText}
      />
      {searchText.trim() !== '' ? (
        <FoodSearchResults
          babyIds={draft.babyIds}
          options={options}
          searchText={searchText}
          onSelect={addFood}
          onCreate={createFood}
        />
      ) : (
        <View>
          <FoodChips
            form={form}
            options={options}
            addedItems={[...addedItems, ...newItems]}
            onNewDish={() => createFood('')}
          />
          {items.map((item) => (
            <ItemIngredients key={item.key} form={form} catalog={catalog} item={item} />
          ))}
          {items.length > 1 && (
            <Button
              variant="link"
              icon="bookmark-outline"
              label="Save as a dish"
              className="-mb-3 self-start"
              onPress={saveAsDish}
            />
          )}
        </View>
      )}
    </View>
  );
}
