import type { Allergen, AllergenId } from '@/lib/types';
import { sortByKeys } from '@/utils/collections';
import type { Exposure } from './allergenActions';
import type { AllergenStatus } from './allergenState';
import { countDaysBetween, toIsoDate, type IsoDate } from '@/utils/dates';
import { getAllergenStatus, type FeedingProfile } from '@/domain/foods/feedingProfile';
import { isExcludedBySource } from '@/domain/foods/restrictionReasons';
import { getAllergenVerdict, type Verdict } from '@/domain/foods/verdict';

const REOFFER_INTERVAL_DAYS = 7;

export type TimelineEntry = AllergenStatus & {
  allergen: Allergen;
  daysSinceOffered: number | null;
  /** Null unless the allergen is in progress. */
  exposure: Exposure | null;
  isReofferDue: boolean;
  isBelowMinAge: boolean;
  isOutsideDiet: boolean;
  /** All of its foods that the baby has a record of are avoided or paused, so it is not prompted. */
  hasOnlyExcludedFoods: boolean;
  verdict: Verdict;
};

export function buildTimelineEntry(
  profile: FeedingProfile,
  allergen: Allergen,
  exposure: Exposure | null,
): TimelineEntry {
  const status = getAllergenStatus(profile, allergen.id);
  const verdict = getAllergenVerdict(profile, allergen);
  return {
    ...status,
    allergen,
    daysSinceOffered: countDaysSinceOffered(status, profile.today),
    exposure: status.state === 'in_progress' ? exposure : null,
    isReofferDue: isReofferDue(profile, status),
    hasOnlyExcludedFoods: hasOnlyExcludedFoods(profile, allergen.id),
    isBelowMinAge: verdict.reasons.some(({ type }) => type === 'age'),
    isOutsideDiet: verdict.reasons.some(({ type }) => type === 'diet'),
    verdict,
  };
}

/** `currentExposure` belongs to the allergen in progress, if there is one. */
export function buildTimeline(
  profile: FeedingProfile,
  allergens: Allergen[],
  currentExposure: Exposure | null,
): TimelineEntry[] {
  return sortByKeys(allergens, (allergen) => [allergen.order]).map((allergen) =>
    buildTimelineEntry(profile, allergen, currentExposure),
  );
}

/** Returns the allergen in progress, else the first not started that fits the age and the diet. */
export function findNextStep(timeline: TimelineEntry[]): TimelineEntry | null {
  const current = timeline.find((entry) => entry.state === 'in_progress');
  const firstEligible = timeline.find(
    (entry) =>
      entry.state === 'not_started' &&
      !entry.isBelowMinAge &&
      !entry.isOutsideDiet &&
      !entry.hasOnlyExcludedFoods,
  );
  return current ?? firstEligible ?? null;
}

export function isReofferDue(profile: FeedingProfile, status: AllergenStatus): boolean {
  if (status.state !== 'introduced') return false;
  if (hasOnlyExcludedFoods(profile, status.allergenId)) return false;
  const { lastOfferedDate, toleranceReportedAt } = status;
  // A report has no meal date, so the interval starts on the day of the report.
  const reportDate = toleranceReportedAt === null ? null : toIsoDate(new Date(toleranceReportedAt));
  return [lastOfferedDate, reportDate].every(
    (date) => date === null || countDaysBetween(date, profile.today) >= REOFFER_INTERVAL_DAYS,
  );
}

/** Ignores a food with a `minAgeReason`, such as chocolate, which is avoided for another reason. */
function hasOnlyExcludedFoods(profile: FeedingProfile, allergenId: AllergenId): boolean {
  const foods = profile.recordedFoods.filter(
    (food) => food.allergenIds.includes(allergenId) && food.minAgeReason === null,
  );
  return foods.length > 0 && foods.every((food) => isExcludedBySource(profile, food));
}

function countDaysSinceOffered({ lastOfferedDate }: AllergenStatus, today: IsoDate): number | null {
  // After westward travel, a log's date can be later than the device's.
  return lastOfferedDate === null ? null : Math.max(0, countDaysBetween(lastOfferedDate, today));
}
