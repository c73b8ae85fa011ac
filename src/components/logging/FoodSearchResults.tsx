import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { NearMatchHeading } from '@/components/foods/NearMatchHeading';
import { Button } from '@/components/ui/buttons/Button';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { validateFoodName } from '@/domain/foods/customFood';
import { getStrictestVerdict, searchFoods, type MealOptions } from '@/domain/logging/mealOptions';
import { FoodSearchRow } from './FoodSearchRow';

/** About as many as fit above the keyboard. */
const INITIAL_MATCH_COUNT = 5;
const ADDITIONAL_MATCH_COUNT = 10;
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
  const [expansion, setExpansion] = useState({ searchText, matchCount: INITIAL_MATCH_COUNT });
  const matchCount =
    expansion.searchText === searchText ? expansion.matchCount : INITIAL_MATCH_COUNT;
  const foods = [...matches.slice(0, matchCount), ...nearMatches.slice(0, MAX_NEAR_MATCH_COUNT)];
  const nameError = validateFoodName(searchText);

  if (nameError !== undefined) return <ErrorNotice message={nameError} />;
  return (
    <View className="gap-2">
      {nearMatches.length > 0 && <NearMatchHeading />}
      <RowGroup>
        {/* With its index as the key, a row's views are reused for the next keystroke's food. */}
        {foods.map((food, index) => (
          <FoodSearchRow
            key={index}
            food={food}
            verdict={getStrictestVerdict(options, babyIds, food)}
            onSelect={onSelect}
          />
        ))}
        {matches.length > matchCount && (
          <Button
            variant="link"
            label="Show more foods"
            onPress={() =>
              setExpansion({ searchText, matchCount: matchCount + ADDITIONAL_MATCH_COUNT })
            }
          />
        )}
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
