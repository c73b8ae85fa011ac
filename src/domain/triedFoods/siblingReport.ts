import { getFood } from '@/domain/foods/catalog';
import { getAllergenStatus, type FeedingProfile } from '@/domain/foods/feedingProfile';
import { listAllergenReasons } from '@/domain/foods/restrictionReasons';
import { getFoodVerdict, isCaution } from '@/domain/foods/verdict';
import type { AllergenId } from '@/lib/types';
import { isEntryReportable } from './toleranceOptions';
import type { TriedReport } from './triedReport';

/**
 * Returns the part of another baby's report that is copied to `sibling`. The parent has not seen
 * the sibling's cautions, so an entry that has one is left out.
 */
export function getSiblingReport(sibling: FeedingProfile, report: TriedReport): TriedReport {
  const isFoodCopied = (foodId: string): boolean =>
    !isCaution(getFoodVerdict(sibling, getFood(sibling.catalog, foodId)).level);
  return {
    foodIds: report.foodIds.filter(isFoodCopied),
    allergenIds: report.allergenIds.filter((allergenId) => isAllergenCopied(sibling, allergenId)),
    speciesIds: report.speciesIds.filter(isFoodCopied),
  };
}

function isAllergenCopied(sibling: FeedingProfile, id: AllergenId): boolean {
  if (listAllergenReasons(sibling, id, null).length > 0) return false;
  return (
    getAllergenStatus(sibling, id).state === 'introduced' ||
    isEntryReportable(sibling, { type: 'allergen', id })
  );
}
