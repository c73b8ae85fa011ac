import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { NearMatchHeading } from '@/components/foods/NearMatchHeading';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { validateFoodName } from '@/domain/foods/customFood';
import { getStrictestVerdict, searchFoods, type MealOptions } from '@/domain/logging/mealOptions';
import { FoodSearchRow } from './FoodSearchRow';

const MAX_MATCH_COUNT = 12;
/** Few enough to keep the Add row above the keyboard. */
const MAX_NEAR_MATCH_COUNT = 3;

interface FoodSearchResultsProps {
  options: MealOptions;
  babyIds: string[];
  searchText: string;
  onSelect: (foodId: string) => void;
  onCreate: (name: string) => void;
}

export function FoodSearchResults({
  options,
  babyIds,
  searchText,
  onSelect,
  onCreate,
}: FoodSearchResultsProps): ReactElement {
  const { matches, nearMatches, newFoodName } = searchFoods(options, searchText);
  const foods = [
    ...matches.slice(0, MAX_MATCH_COUNT),
    ...nearMatches.slice(0, MAX_NEAR_MATCH_COUNT),
  ];
  const nameError = validateFoodName(searchText);

  if (nameError !== undefined) return <ErrorNotice message={nameError} />;
  return (
    <View className="gap-2">
      {nearMatches.length > 0 && <NearMatchHeading />}
      <RowGroup>
        {foods.map((food) => (
          <FoodSearchRow
            key={food.id}
            food={food}
            verdict={getStrictestVerdict(options, babyIds, food)}
            onSelect={onSelect}
          />
        ))}
        {newFoodName !== null && (
          <ListRow
            title={`Add “${newFoodName}”`}
            titleColor="link"
            subtitle="As your own food, dish or product"
            leading={<IconTile icon="add" tone="coral" />}
            onPress={() => onCreate(newFoodName)}
          />
        )}
      </RowGroup>
    </View>
  );
}
