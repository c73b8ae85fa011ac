import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/forms/Chip';
import { FormField } from '@/components/ui/forms/FormField';
import { createOptions } from '@/components/ui/forms/option';
import { RadioChips } from '@/components/ui/forms/RadioChips';
import { SwitchRow } from '@/components/ui/forms/SwitchRow';
import { TextField } from '@/components/ui/forms/TextField';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import {
  changeLabelText,
  removeIngredient,
  resolveDish,
  toggleAllergen,
  type DishForm,
} from '@/domain/dishes/dishForm';
import { getDraftVerdict } from '@/domain/dishes/draftVerdict';
import { getIngredientKey, listIngredientFoodIds } from '@/domain/foods/dishIngredients';
import { LABEL_TOO_LONG_MESSAGE } from '@/domain/labels/labelText';
import type { DraftForm } from '@/hooks/ui/useDraftForm';
import type { DishIngredient } from '@/lib/types';
import type { DishOptions } from '@/services/dishService';
import { ALLERGEN_LABELS, FOOD_GROUP_LABELS } from '@/utils/labels';
import { IngredientChips } from './IngredientChips';
import { LabelNotices } from './LabelNotices';

interface DishFieldsProps {
  form: DraftForm<DishForm>;
  options: DishOptions;
}

export function DishFields({ form, options }: DishFieldsProps): ReactElement {
  const { draft: values, initialDraft, errors, update } = form;
  const { draft, allergenIds, labelCheck } = resolveDish(options, values);
  const { ingredients } = draft;
  const precautionaryIngredients = ingredients.filter(({ role }) => role === 'precautionary');
  const initialKeys = values.ingredients.map(getIngredientKey);
  // An unknown word of the text is corrected in the text, so only a stored one has a chip.
  const containedIngredients = ingredients.filter((item) =>
    item.role === 'unknown'
      ? initialKeys.includes(getIngredientKey(item))
      : item.role !== 'precautionary',
  );
  const verdicts = options.profiles.map((profile) => ({
    profile,
    verdict: getDraftVerdict({ ...profile, catalog: options.catalog }, draft),
  }));

  function renderChips(items: DishIngredient[]): ReactElement {
    return (
      <IngredientChips
        catalog={options.catalog}
        ingredients={items}
        onRemove={(ingredient) => update(removeIngredient(values, ingredient))}
      />
    );
  }

  return (
    <>
      <TextField
        label="Name"
        value={values.name}
        error={errors.name}
        autoFocus={initialDraft.name === ''}
        onChangeText={(name) => update({ name })}
      />
      <TextField
        multiline
        label="What’s in it?"
        placeholder={
          initialKeys.length > 0 ? 'Add more ingredients' : 'Type, paste or scan the ingredients'
        }
        value={values.labelText}
        error={labelCheck.status === 'tooLong' ? LABEL_TOO_LONG_MESSAGE : errors.labelText}
        onChangeText={(labelText) => update(changeLabelText(options, values, labelText))}
      />
      {containedIngredients.length > 0 && renderChips(containedIngredients)}
      <LabelNotices
        labelCheck={labelCheck}
        hasText={values.labelText.trim() !== ''}
        verdicts={verdicts}
      />
      <FormField label="Contains" hint="Check these, so a reaction pauses the right ones.">
        <View role="group" aria-label="Contains" className="flex-row flex-wrap gap-2">
          {createOptions(ALLERGEN_LABELS).map(({ value, label }) => (
            <Chip
              key={value}
              role="checkbox"
              label={label}
              isSelected={allergenIds.includes(value)}
              onPress={() => update(toggleAllergen(options, values, value))}
            />
          ))}
        </View>
      </FormField>
      {precautionaryIngredients.length > 0 && (
        <FormField label="May contain" hint="These warn, but never count as tasted.">
          {renderChips(precautionaryIngredients)}
        </FormField>
      )}
      {listIngredientFoodIds(ingredients, ['main']).length === 0 && (
        <FormField label="Food group">
          <RadioChips
            label="Food group"
            options={createOptions(FOOD_GROUP_LABELS)}
            value={values.group}
            onChange={(group) => update({ group })}
          />
        </FormField>
      )}
      <RowGroup>
        <SwitchRow
          title="Bought ready-made"
          subtitle="The shopping list names it, not its ingredients"
          isOn={values.isProduct}
          onChange={(isProduct) => update({ isProduct })}
        />
      </RowGroup>
    </>
  );
}
