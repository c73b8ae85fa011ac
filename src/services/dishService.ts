import type { DishSources } from '@/domain/dishes/dishForm';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { groupAsDish } from '@/domain/logging/draftItems';
import type { CustomFood } from '@/lib/types';
import { loadCatalog } from '@/services/catalogService';
import { loadHouseholdProfiles } from '@/services/feedingProfileService';
import { getLabelIndex } from '@/services/labelService';
import { openMealDraft, saveMeal } from '@/services/mealService';
import type { Session } from '@/services/session';
import type { IsoDate } from '@/utils/dates';

/** What the dish sheet reads synchronously as the parent types. It has one profile for each baby. */
export type DishOptions = DishSources & { profiles: FeedingProfile[] };

export async function getDishOptions(session: Session, today: IsoDate): Promise<DishOptions> {
  return {
    catalog: await loadCatalog(session),
    labelIndex: await getLabelIndex(session),
    profiles: await loadHouseholdProfiles(session, today),
  };
}

/** Stores `dish`, and makes the logged meal a serving of it. */
export async function saveMealAsDish(
  session: Session,
  logIds: string[],
  dish: CustomFood,
  now: Date,
): Promise<void> {
  const draft = await openMealDraft(session, { logIds }, now);
  // No log is removed, so no pause can end.
  const keepPause = (): Promise<boolean> => Promise.resolve(false);
  await saveMeal(session, groupAsDish(await loadCatalog(session), draft, dish), keepPause, now);
}
