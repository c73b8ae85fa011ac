import { buildInitialProgress } from '@/domain/allergens/allergenProgress';
import { getFood, type Catalog } from '@/domain/foods/catalog';
import type { FeedingHistory } from '@/domain/foods/feedingHistory';
import { changeFoodState } from '@/domain/foods/foodState';
import type { AllergenId, AllergenProgress, FoodState } from '@/lib/types';
import { indexBy, removeDuplicates } from '@/utils/collections';

/** What a parent says that one baby ate before the diary began. */
export type TriedReport = {
  foodIds: string[];
  /** The allergens eaten without a reaction. */
  allergenIds: AllergenId[];
  /** The tree nuts, fish and shellfish eaten without a reaction. They count as tried too. */
  speciesIds: string[];
};

export type ReportEntry =
  { type: 'food' | 'species'; id: string } | { type: 'allergen'; id: AllergenId };

/** A null `reportedAt` withdraws the entry. */
export type ReportChange = ReportEntry & { reportedAt: string | null };

type ReportRecords = { foodStates: FoodState[]; progress: AllergenProgress[] };

export const EMPTY_REPORT: TriedReport = { foodIds: [], allergenIds: [], speciesIds: [] };

export const REPORT_FIELDS = {
  food: 'triedReportedAt',
  species: 'toleranceReportedAt',
  allergen: 'toleranceReportedAt',
} as const;

export function getTriedReport({ foodStates, progress }: FeedingHistory): TriedReport {
  const states = [...foodStates.values()];
  return {
    foodIds: states.filter((state) => state.triedReportedAt).map(({ foodId }) => foodId),
    allergenIds: progress
      .filter((record) => record.toleranceReportedAt)
      .map(({ allergenId }) => allergenId),
    speciesIds: states.filter((state) => state.toleranceReportedAt).map(({ foodId }) => foodId),
  };
}

export function listReportedFoodIds({ foodIds, speciesIds }: TriedReport): string[] {
  return removeDuplicates([...foodIds, ...speciesIds]);
}

export function addReportedFoods(report: TriedReport, foodIds: string[]): TriedReport {
  return { ...report, foodIds: removeDuplicates([...report.foodIds, ...foodIds]) };
}

export function removeReportedFoods(report: TriedReport, foodIds: string[]): TriedReport {
  return {
    ...report,
    foodIds: subtractIds(report.foodIds, foodIds),
    speciesIds: subtractIds(report.speciesIds, foodIds),
  };
}

/** Also removes the allergen's species. */
export function removeReportedAllergen(
  report: TriedReport,
  allergenId: AllergenId,
  catalog: Catalog,
): TriedReport {
  return {
    ...report,
    allergenIds: subtractIds(report.allergenIds, [allergenId]),
    speciesIds: report.speciesIds.filter(
      (id) => !getFood(catalog, id).allergenIds.includes(allergenId),
    ),
  };
}

export function listReportChanges(
  before: TriedReport,
  after: TriedReport,
  now: Date,
): ReportChange[] {
  const reportedAt = now.toISOString();
  return [
    ...listAddedEntries(before, after).map((entry) => ({ ...entry, reportedAt })),
    ...listAddedEntries(after, before).map((entry) => ({ ...entry, reportedAt: null })),
  ];
}

export function isSameReport(first: TriedReport, second: TriedReport): boolean {
  return listAddedEntries(first, second).length + listAddedEntries(second, first).length === 0;
}

/** Returns the change that sets `entry` to its value in `history`. */
export function buildRestoringChange(history: FeedingHistory, entry: ReportEntry): ReportChange {
  const reportedAt =
    entry.type === 'allergen'
      ? history.progress.find(({ allergenId }) => allergenId === entry.id)?.toleranceReportedAt
      : history.foodStates.get(entry.id)?.[REPORT_FIELDS[entry.type]];
  return { ...entry, reportedAt: reportedAt ?? null };
}

/** A stored record keeps its `updatedAt`, so that a report decides no conflict of another field. */
export function buildReportRecords(
  history: FeedingHistory,
  changes: ReportChange[],
  now: Date,
): ReportRecords {
  const babyId = history.baby.id;
  const storedProgress = indexBy(history.progress, ({ allergenId }) => allergenId);
  const statesByFoodId = new Map<string, FoodState>();
  const progress: AllergenProgress[] = [];

  for (const { type, id, reportedAt } of changes) {
    if (type === 'allergen') {
      const record = storedProgress.get(id) ?? buildInitialProgress(babyId, id, now);
      progress.push({ ...record, toleranceReportedAt: reportedAt });
    } else {
      const state =
        statesByFoodId.get(id) ??
        history.foodStates.get(id) ??
        changeFoodState([], { babyId, foodId: id }, {}, now);
      statesByFoodId.set(id, { ...state, [REPORT_FIELDS[type]]: reportedAt });
    }
  }
  return { foodStates: [...statesByFoodId.values()], progress };
}

export function subtractIds<Id>(ids: Id[], removedIds: Id[]): Id[] {
  const removedIdSet = new Set(removedIds);
  return ids.filter((id) => !removedIdSet.has(id));
}

function listAddedEntries(before: TriedReport, after: TriedReport): ReportEntry[] {
  return [
    ...subtractIds(after.foodIds, before.foodIds).map((id) => ({ type: 'food', id }) as const),
    ...subtractIds(after.speciesIds, before.speciesIds).map(
      (id) => ({ type: 'species', id }) as const,
    ),
    ...subtractIds(after.allergenIds, before.allergenIds).map(
      (id) => ({ type: 'allergen', id }) as const,
    ),
  ];
}
