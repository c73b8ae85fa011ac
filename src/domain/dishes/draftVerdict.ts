import { parseIsoDate } from '@/utils/dates';
import { addCustomFoods, getFood } from '@/domain/foods/catalog';
import { createCustomFood, type CustomFoodDraft } from '@/domain/foods/customFood';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { getFoodVerdict, type Verdict } from '@/domain/foods/verdict';

/** Returns the verdict that the draft's ingredients and allergens will have once it is saved. */
export function getDraftVerdict(profile: FeedingProfile, draft: CustomFoodDraft): Verdict {
  // No stored food has an empty name, so the draft replaces none in the catalog.
  const food = createCustomFood({ ...draft, name: '' }, [], parseIsoDate(profile.today));
  const catalog = addCustomFoods(profile.catalog, [food]);
  return getFoodVerdict({ ...profile, catalog }, getFood(catalog, food.id));
}
