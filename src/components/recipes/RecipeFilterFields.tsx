import type { ReactElement } from 'react';
import { CheckboxChips } from '@/components/ui/forms/CheckboxChips';
import { FormField } from '@/components/ui/forms/FormField';
import { createOptions } from '@/components/ui/forms/option';
import { RadioChips } from '@/components/ui/forms/RadioChips';
import type { FoodSummary } from '@/domain/foods/catalog';
import type { RecipeFilter } from '@/domain/recipes/recipeFilter';
import { ALLERGEN_LABELS } from '@/utils/labels';
import { FEATURE_OPTIONS, FILTER_CHOICES } from './filterChoices';

const ANY_OPTION = { value: null, label: 'Any' };

interface RecipeFilterFieldsProps {
  filter: RecipeFilter;
  /** The foods that the baby avoids or has paused. */
  excludableFoods: FoodSummary[];
  onChange: (changes: Partial<RecipeFilter>) => void;
}

export function RecipeFilterFields({
  filter,
  excludableFoods,
  onChange,
}: RecipeFilterFieldsProps): ReactElement {
  function excludeFoods(foodIds: string[]): void {
    onChange({ excludedFoods: excludableFoods.filter((food) => foodIds.includes(food.id)) });
  }

  return (
    <>
      <FormField label="Allergens to leave out">
        <CheckboxChips
          label="Allergens to leave out"
          options={createOptions(ALLERGEN_LABELS)}
          values={filter.excludedAllergenIds}
          onChange={(excludedAllergenIds) => onChange({ excludedAllergenIds })}
        />
      </FormField>
      {excludableFoods.length > 0 && (
        <FormField label="Foods to leave out">
          <CheckboxChips
            label="Foods to leave out"
            options={excludableFoods.map((food) => ({ value: food.id, label: food.name }))}
            values={filter.excludedFoods.map((food) => food.id)}
            onChange={excludeFoods}
          />
        </FormField>
      )}
      <FormField label="Only show">
        <CheckboxChips
          label="Only show"
          options={FEATURE_OPTIONS}
          values={filter.features}
          onChange={(features) => onChange({ features })}
        />
      </FormField>
      {FILTER_CHOICES.map(({ field, label, options }) => (
        <FormField key={field} label={label}>
          <RadioChips
            label={label}
            options={[ANY_OPTION, ...options]}
            value={filter[field]}
            onChange={(value) => onChange({ [field]: value })}
          />
        </FormField>
      ))}
    </>
  );
}
