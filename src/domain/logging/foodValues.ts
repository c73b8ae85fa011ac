import type { BabyAge } from '@/domain/babies/age';
import { listStyleTextures } from '@/domain/foods/textures';
import type { Amount, FeedingStyle, Liking, Texture } from '@/lib/types';
import { hasSameJson, removeDuplicates } from '@/utils/collections';
import { findCorrectedFoodId, type MealDraft } from './mealDraft';
import type { FoodValues } from './recordedValues';

const TEXTURES_SOFTEST_FIRST: Texture[] = ['puree', 'mashed', 'mixed', 'finger'];

/** Follows the feeding style from 6 months on. `recipeTextures` is empty without a recipe. */
export function getDefaultTexture(
  feedingStyle: FeedingStyle,
  age: BabyAge,
  recipeTextures: Texture[],
): Texture {
  const styleTextures = listStyleTextures(age.phase === 'ready' ? feedingStyle : 'puree');
  const candidates = [...styleTextures, ...TEXTURES_SOFTEST_FIRST];
  return candidates.find((texture) => recipeTextures.includes(texture)) ?? styleTextures[0];
}

/** Returns what the sheet shows for a food, which is also what Save writes. */
export function getFoodValues(draft: MealDraft, foodId: string): FoodValues {
  const { valuesByFoodId, defaultValues } = draft;
  const originalFoodId = findCorrectedFoodId(draft, foodId) ?? foodId;
  return valuesByFoodId[foodId] ?? valuesByFoodId[originalFoodId] ?? defaultValues;
}

/** Returns the values of each selected food, or the defaults while there is none. */
export function listFoodValues(draft: MealDraft): FoodValues[] {
  if (draft.foodIds.length === 0) return [draft.defaultValues];
  return draft.foodIds.map((foodId) => getFoodValues(draft, foodId));
}

export function hasDifferingFoods(draft: MealDraft): boolean {
  const [firstValues, ...otherValues] = listFoodValues(draft);
  return otherValues.some((values) => !hasSameJson(values, firstValues));
}

/** Returns null when the foods differ in `field`. */
export function getCommonValue<Field extends keyof FoodValues>(
  foodValues: FoodValues[],
  field: Field,
): FoodValues[Field] | null {
  const [value = null, ...otherValues] = removeDuplicates(foodValues.map((item) => item[field]));
  return otherValues.length === 0 ? value : null;
}

/** The amount none is offered with a refusal only. */
export function listAmountOptions(foodValues: FoodValues[]): Amount[] {
  const amounts: Amount[] = ['taste', 'some', 'lots'];
  return foodValues.every(isRefused) ? ['none', ...amounts] : amounts;
}

/** Returns the foods that one amount for the meal describes: not the refused, unless all are. */
export function listAmountTargets(foodValues: FoodValues[]): FoodValues[] {
  return foodValues.every(isRefused) ? foodValues : foodValues.filter((item) => !isRefused(item));
}

export function updateFood(
  draft: MealDraft,
  foodId: string,
  changes: Partial<FoodValues>,
): MealDraft {
  const values = applyChanges(getFoodValues(draft, foodId), changes);
  return { ...draft, valuesByFoodId: { ...draft.valuesByFoodId, [foodId]: values } };
}

/** Also applies `changes` to the foods that are added later. */
export function updateAllFoods(draft: MealDraft, changes: Partial<FoodValues>): MealDraft {
  const amountTargets = listAmountTargets(listFoodValues(draft));
  const valuesByFoodId = { ...draft.valuesByFoodId };
  for (const foodId of draft.foodIds) {
    const values = getFoodValues(draft, foodId);
    const amount = amountTargets.includes(values) ? changes.amount : undefined;
    valuesByFoodId[foodId] = applyChanges(values, { ...changes, amount });
  }
  return { ...draft, valuesByFoodId, defaultValues: applyChanges(draft.defaultValues, changes) };
}

function applyChanges(values: FoodValues, changes: Partial<FoodValues>): FoodValues {
  const { form = values.form, liking = values.liking } = changes;
  return { form, amount: changes.amount ?? getAmountForLiking(values, liking), liking };
}

/** Refused preselects the amount none, and withdrawing a refusal undoes that. */
function getAmountForLiking(values: FoodValues, liking: Liking | null): Amount | null {
  if (liking === values.liking) return values.amount;
  if (liking === 'refused') return 'none';
  return values.amount === 'none' ? 'some' : values.amount;
}

function isRefused({ liking, amount }: FoodValues): boolean {
  return liking === 'refused' || amount === 'none';
}
