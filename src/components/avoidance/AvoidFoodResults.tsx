import type { ReactElement } from 'react';
import { FoodRow } from '@/components/foods/FoodRow';
import { NearMatchHeading } from '@/components/foods/NearMatchHeading';
import { IconTile } from '@/components/ui/display/IconTile';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import type { AvoidanceChange } from '@/domain/foods/avoidance';
import { buildCatalog, getFood, listCustomFoods, type Catalog } from '@/domain/foods/catalog';
import {
  createCustomFood,
  findCustomFoodByName,
  validateCustomFoodDraft,
  type CustomFoodDraft,
} from '@/domain/foods/customFood';
import { useFoodSearch } from '@/hooks/foods/useFoodSearch';

export type FoodChoice = Omit<AvoidanceChange, 'avoidance'>;

/** An archived food of that name is chosen as it is. */
function createFoodChoice(catalog: Catalog, draft: CustomFoodDraft): FoodChoice {
  const customFoods = listCustomFoods(catalog);
  const archivedFood = findCustomFoodByName(customFoods, draft.name);
  if (archivedFood) return { food: getFood(catalog, archivedFood.id) };
  const newFood = createCustomFood(draft, customFoods, new Date());
  return { food: getFood(buildCatalog([], [newFood]), newFood.id), newFood };
}

interface AvoidFoodResultsProps {
  catalog: Catalog;
  query: string;
  onSelect: (choice: FoodChoice) => void;
}

export function AvoidFoodResults({
  catalog,
  query,
  onSelect,
}: AvoidFoodResultsProps): ReactElement {
  const { foods, isNearMatch, hasExactMatch } = useFoodSearch(catalog, query);
  const newFoodDraft: CustomFoodDraft = { name: query, group: 'other', allergenIds: [] };
  const nameError = validateCustomFoodDraft(newFoodDraft).name;

  if (nameError !== undefined) return <ErrorNotice message={nameError} />;
  return (
    <>
      {isNearMatch && <NearMatchHeading />}
      <RowGroup>
        {foods.map((food) => (
          <FoodRow
            key={food.id}
            food={food}

            onPress={() => onSelect({ food })}
          />
        ))}
        {!hasExactMatch && (
          <ListRow
            title={`Add “${query}”`}
            titleColor="link"
            subtitle="As a food of your own"
            leading={<IconTile icon="add" tone="coral" />}
            onPress={() => onSelect(createFoodChoice(catalog, newFoodDraft))}
          />
        )}
      </RowGroup>
    </>
  );
}
