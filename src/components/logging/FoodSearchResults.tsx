import type { ReactElement } from 'react';
import { CustomFoodSheet } from '@/components/foods/CustomFoodSheet';
import { formatFoodCaption } from '@/components/foods/foodText';
import { FoodTile } from '@/components/foods/FoodTile';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { Icon } from '@/components/ui/display/Icon';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import { validateCustomFoodDraft, type CustomFoodDraft } from '@/domain/foods/customFood';
import { searchFoods, type MealOptions } from '@/domain/logging/mealOptions';

const MAX_RESULT_COUNT = 12;

interface FoodSearchResultsProps {
  options: MealOptions;
  searchText: string;
  onSelect: (foodId: string) => void;
}

export function FoodSearchResults({
  options,
  searchText,
  onSelect,
}: FoodSearchResultsProps): ReactElement {
  const openOverlay = useOpenOverlay();
  const { foods, newFoodName } = searchFoods(options, searchText);
  const newFood: CustomFoodDraft = { name: searchText.trim(), group: 'other', allergenIds: [] };
  const nameError = validateCustomFoodDraft(newFood).name;

  if (nameError !== undefined) return <ErrorNotice message={nameError} />;
  return (
    <RowGroup>
      {foods.slice(0, MAX_RESULT_COUNT).map((food) => (
        <ListRow
          key={food.id}
          title={food.name}
          titleVariant="item"
          subtitle={formatFoodCaption(food)}
          leading={<FoodTile food={food} size="small" />}
          trailing={<Icon name="add-circle-outline" size={24} color="link" />}
          onPress={() => onSelect(food.id)}
        />
      ))}
      {newFoodName !== null && (
        <ListRow
          title={`Add “${newFoodName}”`}
          titleColor="link"
          subtitle="As a food of your own"
          leading={<IconTile icon="add" tone="coral" />}
          onPress={() =>
            openOverlay(
              <CustomFoodSheet initialDraft={newFood} saveLabel="Add food" onSaved={onSelect} />,
            )
          }
        />
      )}
    </RowGroup>
  );
}
