import { acceptsReport, ALLERGEN_IDS, type AllergenStatus } from '@/domain/allergens/allergenState';
import { hasPeanutRisk } from '@/domain/allergens/peanutRisk';
import { meetsMinimumAge } from '@/domain/babies/age';
import {
  getFood,
  isSelectableFood,
  sortFoodsByName,
  type FoodSummary,
} from '@/domain/foods/catalog';
import { getAllergenStatus, type FeedingProfile } from '@/domain/foods/feedingProfile';
import { isMultiSpeciesAllergen } from '@/domain/foods/foodSources';
import { listAllergiesSharingAllergen } from '@/domain/foods/relatedAllergies';
import { getAllergenRestriction, type Restriction } from '@/domain/foods/restrictions';
import { getFoodVerdict, type Verdict } from '@/domain/foods/verdict';
import type { AllergenId } from '@/lib/types';
import { sortByKeys } from '@/utils/collections';
import type { ReportEntry, TriedReport } from './triedReport';

/** Why a parent cannot report an allergen as tolerated. */
export type ToleranceLock = Restriction | 'introduced' | 'earlier_reaction' | 'related_allergy';

export type SpeciesOption = {
  food: FoodSummary;
  verdict: Verdict;
  /** `logged` species count as eaten without a report. */
  lock: 'restricted' | 'logged' | null;
};

export type AllergenOption = {
  status: AllergenStatus;
  lock: ToleranceLock | null;
  isSelected: boolean;
  hasPeanutRisk: boolean;
  /** The foods of the report that contain the allergen. */
  reportedFoods: FoodSummary[];
  /** Empty until the allergen is selected or introduced. */
  species: SpeciesOption[];
};

export function listAllergenOptions(
  profile: FeedingProfile,
  report: TriedReport,
): AllergenOption[] {
  const reportedFoods = report.foodIds.map((foodId) => getFood(profile.catalog, foodId));
  return ALLERGEN_IDS.map((allergenId) => {
    const lock = getAllergenLock(profile, allergenId);
    const isSelected =
      lock === null ? report.allergenIds.includes(allergenId) : lock === 'introduced';
    return {
      status: getAllergenStatus(profile, allergenId),
      lock,
      isSelected,
      hasPeanutRisk: hasPeanutRisk(profile, allergenId),
      reportedFoods: reportedFoods.filter((food) => food.allergenIds.includes(allergenId)),
      species: isSelected ? listSpeciesOptions(profile, allergenId, report) : [],
    };
  });
}

/** Any food can be reported as tried, since that lifts no restriction. */
export function isEntryReportable(profile: FeedingProfile, { type, id }: ReportEntry): boolean {
  if (type === 'allergen') return getAllergenLock(profile, id) === null;
  return type === 'food' || !isRestricted(getFoodVerdict(profile, getFood(profile.catalog, id)));
}

function getAllergenLock(profile: FeedingProfile, allergenId: AllergenId): ToleranceLock | null {
  const status = getAllergenStatus(profile, allergenId);
  if (status.isReported) return null;

  const restriction = getAllergenRestriction(status);
  if (restriction) return restriction;
  if (status.state === 'introduced') return 'introduced';
  if (!acceptsReport(status)) return 'earlier_reaction';
  // An allergy to one species locks only that species.
  const hasRelatedAllergy =
    !isMultiSpeciesAllergen(allergenId) &&
    listAllergiesSharingAllergen(profile, allergenId, null).length > 0;
  return hasRelatedAllergy ? 'related_allergy' : null;
}

function listSpeciesOptions(
  profile: FeedingProfile,
  allergenId: AllergenId,
  { foodIds }: TriedReport,
): SpeciesOption[] {
  const isFamiliar = ({ id }: FoodSummary): boolean =>
    foodIds.includes(id) || profile.eatenSpeciesIds.has(id);
  const foods = [...profile.catalog.values()]
    .filter((food) => food.isSpecies && food.allergenIds.includes(allergenId))
    .filter((food) => isFamiliar(food) || (isSelectableFood(food) && !isAgeHazard(profile, food)));
  return sortByKeys(sortFoodsByName(foods), (food) => [
    Number(!isFamiliar(food)),
    Number(!food.isCommon),
  ]).map((food) => buildSpeciesOption(profile, food));
}

function isAgeHazard({ age }: FeedingProfile, food: FoodSummary): boolean {
  return food.minAgeReason !== null && !meetsMinimumAge(food, age);
}

function buildSpeciesOption(profile: FeedingProfile, food: FoodSummary): SpeciesOption {
  const verdict = getFoodVerdict(profile, food);
  if (isRestricted(verdict)) return { food, verdict, lock: 'restricted' };
  const isLogged =
    profile.eatenSpeciesIds.has(food.id) && !profile.foodStates.get(food.id)?.toleranceReportedAt;
  return { food, verdict, lock: isLogged ? 'logged' : null };
}

function isRestricted({ reasons }: Verdict): boolean {
  return reasons.some(({ type }) => type === 'food' || type === 'allergen');
}
