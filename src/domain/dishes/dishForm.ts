import { listContainedAllergenIds } from '@shared/ingredients';
import type { AllergenId, CustomFood, DishIngredient } from '@/lib/types';
import { removeDuplicates } from '@/utils/collections';
import { collectFieldErrors, type FieldErrors } from '@/utils/validation';
import type { Catalog } from '@/domain/foods/catalog';
import {
  findCustomFoodByName,
  validateCustomFoodDraft,
  type CustomFoodDraft,
} from '@/domain/foods/customFood';
import { getIngredientKey } from '@/domain/foods/dishIngredients';
import { checkLabel, type LabelCheck } from '@/domain/labels/labelCheck';
import type { LabelIndex } from '@/domain/labels/labelIndex';
import { LABEL_TOO_LONG_MESSAGE } from '@/domain/labels/labelText';
import { joinIngredients, listLabelIngredients, listNameIngredients } from './suggestedIngredients';

/** What the parent entered in the dish sheet. `ingredients` are those that it opened with. */
export type DishForm = Required<CustomFoodDraft> & {
  labelText: string;
  /** The name of the food being edited. Its suggestions have been reviewed already. */
  savedName: string | null;
  /** From `getIngredientKey`. */
  removedKeys: string[];
  removedAllergenIds: AllergenId[];
};

export type DishSources = { catalog: Catalog; labelIndex: LabelIndex | null };

export type ResolvedDish = {
  draft: Required<CustomFoodDraft>;
  /** The selected allergens, and those of the ingredients. */
  allergenIds: AllergenId[];
  labelCheck: LabelCheck;
};

export function createDishForm(values: Partial<DishForm>): DishForm {
  return {
    name: '',
    group: 'other',
    allergenIds: [],
    ingredients: [],
    isProduct: false,
    labelText: '',
    savedName: null,
    removedKeys: [],
    removedAllergenIds: [],
    ...values,
  };
}

/** Reads the label and the name, and leaves out what the parent removed. */
export function resolveDish({ catalog, labelIndex }: DishSources, form: DishForm): ResolvedDish {
  const { name, group, allergenIds, isProduct, labelText } = form;
  const labelCheck = checkLabel(labelIndex, labelText);
  const listed = [...form.ingredients, ...listLabelIngredients(catalog, labelCheck, labelText)];
  const suggested =
    name === form.savedName
      ? []
      : listNameIngredients(catalog, checkLabel(labelIndex, name), listed);
  const ingredients = joinIngredients([...listed, ...suggested])
    .filter((ingredient) => !form.removedKeys.includes(getIngredientKey(ingredient)))
    .flatMap((ingredient) => removeAllergens(catalog, ingredient, form.removedAllergenIds) ?? []);
  return {
    draft: { name, group, allergenIds, ingredients, isProduct },
    allergenIds: removeDuplicates([...allergenIds, ...listContainedAllergenIds(ingredients)]),
    labelCheck,
  };
}

/** A removal applies to the text that the parent reviewed, so what a new text adds is shown again. */
export function changeLabelText(sources: DishSources, form: DishForm, labelText: string): DishForm {
  const readText = (text: string): DishIngredient[] =>
    listLabelIngredients(sources.catalog, checkLabel(sources.labelIndex, text), text);
  const previousKeys = readText(form.labelText).map(getIngredientKey);
  const added = readText(labelText).filter(
    (item) => !previousKeys.includes(getIngredientKey(item)),
  );
  const addedKeys = added.map(getIngredientKey);
  const addedAllergenIds = listContainedAllergenIds(added);
  return {
    ...form,
    labelText,
    removedKeys: form.removedKeys.filter((key) => !addedKeys.includes(key)),
    removedAllergenIds: form.removedAllergenIds.filter((id) => !addedAllergenIds.includes(id)),
  };
}

export function removeIngredient(form: DishForm, ingredient: DishIngredient): DishForm {
  return { ...form, removedKeys: [...form.removedKeys, getIngredientKey(ingredient)] };
}

/** Selecting an allergen again brings back the ingredients that deselecting it removed. */
export function toggleAllergen(
  sources: DishSources,
  form: DishForm,
  allergenId: AllergenId,
): DishForm {
  const isContained = (values: DishForm): boolean =>
    resolveDish(sources, values).allergenIds.includes(allergenId);
  const allergenIds = form.allergenIds.filter((id) => id !== allergenId);
  const removedAllergenIds = form.removedAllergenIds.filter((id) => id !== allergenId);
  if (isContained(form)) {
    return { ...form, allergenIds, removedAllergenIds: [...removedAllergenIds, allergenId] };
  }
  const restoredForm = { ...form, removedAllergenIds };
  if (isContained(restoredForm)) return restoredForm;
  return { ...restoredForm, allergenIds: [...allergenIds, allergenId] };
}

/** `otherFoods` are the household's custom foods besides the one being edited. */
export function validateDish(
  { draft, labelCheck }: ResolvedDish,
  otherFoods: CustomFood[],
): FieldErrors<DishForm> {
  const errors = validateCustomFoodDraft(draft);
  const duplicate = findCustomFoodByName(otherFoods, draft.name);
  return collectFieldErrors<DishForm>({
    name: duplicate ? `You already have “${duplicate.name}”. Choose another name.` : errors.name,
    labelText: labelCheck.status === 'tooLong' ? LABEL_TOO_LONG_MESSAGE : errors.ingredients,
  });
}

/** Bread without wheat is not the library's bread. Returns null if no allergen is left. */
function removeAllergens(
  catalog: Catalog,
  ingredient: DishIngredient,
  removedIds: AllergenId[],
): DishIngredient | null {
  const isRemoved = (allergenId: AllergenId): boolean => removedIds.includes(allergenId);
  if (ingredient.role === 'precautionary' || !ingredient.allergenIds.some(isRemoved))
    return ingredient;
  const allergenIds = ingredient.allergenIds.filter((allergenId) => !isRemoved(allergenId));
  if (allergenIds.length === 0) return null;
  const food = ingredient.foodId === null ? undefined : catalog.get(ingredient.foodId);
  return {
    ...ingredient,
    allergenIds,
    foodId: food?.allergenIds.some(isRemoved) ? null : ingredient.foodId,
  };
}
