import type { CustomFood } from '@/lib/types';
import { removeDuplicates } from '@/utils/collections';
import { normalizeText } from '@/utils/search';
import { countCharacters, sanitizeText } from '@/utils/text';
import type { FieldErrors } from '@/utils/validation';

export const CUSTOM_FOOD_ID_PREFIX = 'custom:';
const MAX_FOOD_NAME_LENGTH = 60;

export type CustomFoodDraft = Pick<CustomFood, 'name' | 'group' | 'allergenIds'>;

/** Two devices that add the same name produce the same id. */
export function getCustomFoodId(name: string): string {
  return CUSTOM_FOOD_ID_PREFIX + normalizeText(sanitizeText(name));
}

export function validateCustomFoodDraft(draft: CustomFoodDraft): FieldErrors<CustomFoodDraft> {
  const name = sanitizeText(draft.name);
  const normalizedName = normalizeText(name);
  if (normalizedName === '') return { name: 'Enter the food’s name.' };
  if (Math.max(countCharacters(name), countCharacters(normalizedName)) > MAX_FOOD_NAME_LENGTH) {
    return { name: `Food name can have up to ${MAX_FOOD_NAME_LENGTH} characters.` };
  }
  return {};
}

/** Adding a saved food again keeps its name and never drops one of its allergens. */
export function buildCustomFood(
  draft: CustomFoodDraft,
  savedFood: CustomFood | undefined,
  now: Date,
): CustomFood {
  return {
    id: getCustomFoodId(draft.name),
    name: savedFood?.name ?? sanitizeText(draft.name),
    group: draft.group,
    allergenIds: removeDuplicates([...(savedFood?.allergenIds ?? []), ...draft.allergenIds]),
    manualAllergenIds: [],
    ingredients: [],
    status: 'active',
    mergedIntoFoodId: null,
    updatedAt: now.toISOString(),
  };
}
