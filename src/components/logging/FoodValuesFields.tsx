import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { ChoiceCards } from '@/components/ui/forms/ChoiceCards';
import { FormField } from '@/components/ui/forms/FormField';
import { createOptions } from '@/components/ui/forms/option';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { listDraftItems, updateItem } from '@/domain/logging/draftItems';
import {
  getCommonValue,
  getFoodValues,
  hasDifferingFoods,
  listFoodValues,
  updateAllFoods,
} from '@/domain/logging/foodValues';
import type { MealDraft } from '@/domain/logging/mealDraft';
import type { ItemSources, MealItem } from '@/domain/logging/mealItems';
import type { FoodValues } from '@/domain/logging/recordedValues';
import type { DraftForm } from '@/hooks/ui/useDraftForm';
import { formatList } from '@/utils/formatText';
import { LIKING_LABELS } from '@/utils/labels';
import { FoodValuesRow } from './FoodValuesRow';
import { LikingFace } from './LikingFace';
import { ServingControls } from './ServingControls';

interface FoodValuesFieldsProps {
  form: DraftForm<MealDraft>;
  sources: ItemSources;
}

/** Foods whose values differ are always listed one by one. */
export function FoodValuesFields({
  form: { draft, update },
  sources,
}: FoodValuesFieldsProps): ReactElement {
  const [isPerFoodRequested, setIsPerFoodRequested] = useState(false);
  const items = listDraftItems(sources, draft);
  const foodValues = listFoodValues(draft);
  const isPerFood = items.length > 1 && (isPerFoodRequested || hasDifferingFoods(draft));
  const isShared = items.length > 1 && !isPerFood;
  const likingHint = foodValues.every(({ liking }) => liking === null) ? 'Not recorded' : undefined;
  const isServingMissing = foodValues.some(({ form, amount }) => form === null || amount === null);
  const servingHint = isServingMissing ? 'Not recorded where nothing is selected' : undefined;

  function changeItem(item: MealItem, changes: Partial<FoodValues>): void {
    setIsPerFoodRequested(true);
    update(updateItem(draft, item, changes));
  }

  return (
    <>
      <FormField
        label="How did it go?"
        hint={isShared ? formatList(items.map(({ name }) => name)) : likingHint}
      >
        {isPerFood ? (
          <RowGroup>
            {items.map((item) => (
              <FoodValuesRow
                key={item.key}
                foodName={item.name}
                values={getFoodValues(draft, item.foodIds[0] ?? item.key)}
                onChange={(changes) => changeItem(item, changes)}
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
        hint={isPerFood ? 'For the whole meal. A refused food keeps its amount.' : servingHint}
      >
        <ServingControls
          foodValues={foodValues}
          onChange={(changes) => update(updateAllFoods(draft, changes))}
        />
      </FormField>
    </>
  );
}
