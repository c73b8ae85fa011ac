import { useState, type ReactElement } from 'react';
import { formatFoodList } from '@/components/foods/foodText';
import { Button } from '@/components/ui/buttons/Button';
import { ChoiceCards } from '@/components/ui/forms/ChoiceCards';
import { FormField } from '@/components/ui/forms/FormField';
import { createOptions } from '@/components/ui/forms/option';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { getFood, type Catalog } from '@/domain/foods/catalog';
import {
  getFoodLiking,
  selectFoodLiking,
  selectLiking,
  type MealDraft,
} from '@/domain/logging/mealDraft';
import type { DraftForm } from '@/hooks/ui/useDraftForm';
import { LIKING_LABELS } from '@/utils/labels';
import { FoodLikingRow } from './FoodLikingRow';
import { LikingFace } from './LikingFace';

interface LikingFieldProps {
  form: DraftForm<MealDraft>;
  catalog: Catalog;
}

export function LikingField({ form: { draft, update }, catalog }: LikingFieldProps): ReactElement {
  const [isPerFoodRequested, setIsPerFoodRequested] = useState(false);
  const foods = draft.foodIds.map((foodId) => getFood(catalog, foodId));
  const hasSeveralFoods = foods.length > 1;
  const hasOverride = draft.foodIds.some((foodId) => draft.likingByFoodId[foodId] !== undefined);
  const isPerFood = hasOverride || (isPerFoodRequested && hasSeveralFoods);

  return (
    <FormField label="How did it go?" hint={hasSeveralFoods ? formatFoodList(foods) : undefined}>
      <ChoiceCards
        label="How did it go?"
        options={createOptions(LIKING_LABELS)}
        value={draft.liking}
        onChange={(liking) => update(selectLiking(draft, liking))}
        renderPicture={(liking) => <LikingFace liking={liking} size={36} />}
      />
      {isPerFood && (
        <RowGroup>
          {foods.map(({ id, name }) => (
            <FoodLikingRow
              key={id}
              foodName={name}
              value={getFoodLiking(draft, id)}
              onChange={(liking) => update(selectFoodLiking(draft, id, liking))}
            />
          ))}
        </RowGroup>
      )}
      {hasSeveralFoods && !isPerFood && (
        <Button
          variant="link"
          icon="options-outline"
          label="Choose for each food"
          className="-mb-3 -mt-1 self-start"
          onPress={() => setIsPerFoodRequested(true)}
        />
      )}
    </FormField>
  );
}
