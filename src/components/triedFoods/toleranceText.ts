import { ALLERGEN_AVOID_REASON_LABELS } from '@/domain/allergens/allergenAvoidance';
import { getFood } from '@/domain/foods/catalog';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { formatFoodName } from '@/domain/foods/verdictText';
import { getSiblingReport } from '@/domain/triedFoods/siblingReport';
import type { AllergenOption } from '@/domain/triedFoods/toleranceOptions';
import {
  listReportedFoodIds,
  subtractIds,
  type TriedReport,
} from '@/domain/triedFoods/triedReport';
import { removeDuplicates } from '@/utils/collections';
import { formatAllergenList, formatTruncatedList } from '@/utils/formatText';

const MAX_NAME_COUNT = 4;

/** Returns why the allergen is unavailable, or else which of the selected foods contain it. */
export function formatAllergenHint({
  status,
  lock,
  reportedFoods,
}: AllergenOption): string | undefined {
  switch (lock) {
    case 'avoided':
      return ALLERGEN_AVOID_REASON_LABELS[status.avoidReason ?? 'allergy'];
    case 'paused':
      return status.pauseCause === 'reaction' ? 'Paused after a reaction' : 'Taking a break';
    case 'doctor_check':
      return 'Had a mild reaction. Ask the doctor first.';
    case 'related_allergy':
      return 'Allergic to a food with it. Ask the doctor first.';
    case 'earlier_reaction':
      return 'Had a reaction before, so it goes step by step';
    case 'introduced':
      return 'Already introduced';
    case null:
      return reportedFoods.length > 0
        ? `You chose ${formatTruncatedList(reportedFoods.map(formatFoodName), MAX_NAME_COUNT)}`
        : undefined;
  }
}

export function formatSiblingCopy(sibling: FeedingProfile, report: TriedReport): string {
  const copy = getSiblingReport(sibling, report);
  const omittedNames = removeDuplicates([
    ...subtractIds(report.allergenIds, copy.allergenIds).map((id) => formatAllergenList([id])),
    ...subtractIds(listReportedFoodIds(report), listReportedFoodIds(copy)).map((id) =>
      formatFoodName(getFood(sibling.catalog, id)),
    ),
  ]);
  const exception =
    omittedNames.length > 0 ? `, except ${formatTruncatedList(omittedNames, MAX_NAME_COUNT)}` : '';
  return `Adds the foods and allergens you choose${exception}`;
}
