import { useState, type ReactElement } from 'react';
import { formatFoodList } from '@/components/foods/foodText';
import { Button } from '@/components/ui/buttons/Button';
import { ChoiceCards } from '@/components/ui/forms/ChoiceCards';
import { FormField } from '@/components/ui/forms/FormField';
import { createOptions } from '@/components/ui/forms/option';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { getFood, type Catalog } from '@/domain/foods/catalog';
import {
  getCommonValue,
  getFoodValues,
  hasDifferingFoods,
  listFoodValues,
  updateAllFoods,
  updateFood,
} from '@/domain/logging/foodValues';
import type { FoodValues, MealDraft } from '@/domain/logging/mealDraft';
import type { DraftForm } from '@/hooks/ui/useDraftForm';
import { LIKING_LABELS } from '@/utils/labels';
import { FoodValuesRow } from './FoodValuesRow';
import { LikingFace } from './LikingFace';
import { ServingControls } from './ServingControls';

interface FoodValuesFieldsProps {
  form: DraftForm<MealDraft>;
  catalog: Catalog;
}

/** Foods whose values differ are always listed one by one. */
export function FoodValuesFields({
  form: { draft, update },
  catalog,
}: FoodValuesFieldsProps): ReactElement {
  const [isPerFoodRequested, setIsPerFoodRequested] = useState(false);
  const foods = draft.foodIds.map((foodId) => getFood(catalog, foodId));
  const foodValues = listFoodValues(draft);
  const isPerFood = foods.length > 1 && (isPerFoodRequested || hasDifferingFoods(draft));
  const isShared = foods.length > 1 && !isPerFood;

  function changeFood(foodId: string, changes: Partial<FoodValues>): void {
    setIsPerFoodRequested(true);
    update(updateFood(draft, foodId, changes));
  }

  return (
    <>
      <FormField label="How did it go?" hint={isShared ? formatFoodList(foods) : undefined}>
        {isPerFood ? (
          <RowGroup>
            {foods.map(({ id, name }) => (
              <FoodValuesRow
                key={id}
                foodName={name}
                values={getFoodValues(draft, id)}
                onChange={(changes) => changeFood(id, changes)}
              />
            ))}
          </RowGroup>
        ) : (
          <ChoiceCards
            label="How did it go?"
            options={createOptions(LIKING_LABELS)}
            value={getCommonValue(foodValues, 'liking')}
            onChange={(liking) => update(updateAllFoods(draft, { liking }))}
            renderPicture={(liking) => <LikingFace liking={liking} size={36} />}
          />
        )}
        {isShared && (
          <Button
            variant="link"
            icon="options-outline"
            label="Choose for each food"
            className="-mb-3 -mt-1 self-start"
            onPress={() => setIsPerFoodRequested(true)}
          />
        )}
      </FormField>
      <FormField
        label="Texture and amount"
        hint={isPerFood ? 'For the whole meal. A refused food keeps its amount.' : undefined}
      >
        <ServingControls
          foodValues={foodValues}
          onChange={(changes) => update(updateAllFoods(draft, changes))}
        />
      </FormField>
    </>
  );
}
