import { selectPlanSettings } from '@/db/planQueries';
import { selectBabies } from '@/db/recordQueries';
import { writeLocalChanges } from '@/db/recordWrites';
import {
  buildTimeline,
  findNextStep,
  type TimelineEntry,
} from '@/domain/allergens/allergenTimeline';
import { repairBatches } from '@/domain/planning/batchRepair';
import { getPlanBaby, type PlanContext } from '@/domain/planning/planContext';
import type { PlanEdit, SlotChange } from '@/domain/planning/planEdits';
import { UNSET_PLAN_SETTINGS, type PlanPreferences } from '@/domain/planning/planSettings';
import { findPrecondition, type PlanPrecondition } from '@/domain/planning/schedule';
import { listShortfalls, type Shortfall } from '@/domain/planning/shortfalls';
import { findRecord } from '@/domain/planning/slotRecords';
import {
  buildPlanDay,
  checkWeek,
  type CheckedWeek,
  type PlanDay,
} from '@/domain/planning/weekView';
import { ValidationError } from '@/lib/validationError';
import { requireBaby } from '@/services/babyService';
import { loadPlanContext, loadPlanLibrary, selectPlanContext } from '@/services/planContextService';
import { runRecordTransaction, updateRecords } from '@/services/recordService';
import type { Session } from '@/services/session';

const SEED_RANGE = 2 ** 31;

export type PlannedWeek = CheckedWeek & { days: PlanDay[]; shortfalls: Shortfall[] };

export type PlanOverview = {
  context: PlanContext;
  preferences: PlanPreferences;
  precondition: PlanPrecondition | null;
  /** Null if the baby has no meal from today on. */
  week: PlannedWeek | null;
  /** The allergen that the timeline would start next. */
  nextAllergen: TimelineEntry | null;
};

/** Returns null until foods, recipes and allergens have been downloaded once. */
export async function getPlanOverview(
  session: Session,
  babyId: string,
  now: Date,
): Promise<PlanOverview | null> {
  const context = await loadPlanContext(session, now);
  await requireBaby(session.database, babyId);
  if (!context) return null;
  const baby = getPlanBaby(context, babyId);
  const week = checkWeek(context, babyId);
  const nextStep = findNextStep(buildTimeline(baby.profile, context.allergens, null));
  return {
    context,
    preferences: baby.preferences,
    precondition: findPrecondition(baby),
    week: week && {
      ...week,
      days: week.dates.map((date) => buildPlanDay(context, week, date)),
      shortfalls: week.isGenerated ? listShortfalls(context, babyId) : [],
    },
    nextAllergen: nextStep?.state === 'not_started' ? nextStep : null,
  };
}

/** Applies `edit` to the stored plan in one transaction. `revertChanges` undoes the result. */
export async function editPlan(session: Session, edit: PlanEdit, now: Date): Promise<SlotChange[]> {
  const library = await loadPlanLibrary(session, now);
  if (!library) {
    throw new ValidationError({ library: 'Connect once to download the foods and recipes.' });
  }
  return runRecordTransaction(session, async (transaction) => {
    const context = await selectPlanContext(transaction, library, now);
    const records = edit(context, { seed: now.getTime() % SEED_RANGE, now });
    const plannedMeals = repairBatches(context, records, now);
    await writeLocalChanges(transaction, { plannedMeals });
    return plannedMeals.map((after) => ({ before: findRecord(context, after), after }));
  });
}

/** The cooking days and the adults are saved for every baby, since a household has one kitchen. */
export function savePlanSettings(
  session: Session,
  babyId: string,
  changes: Partial<PlanPreferences>,
  now: Date,
): Promise<void> {
  const { cookingDayCount, adultCount } = changes;
  const householdChanges = {
    ...(cookingDayCount !== undefined && { cookingDayCount }),
    ...(adultCount !== undefined && { adultCount }),
  };
  return updateRecords(session, async (transaction) => {
    const babies = await selectBabies(transaction);
    const planSettings = await Promise.all(
      babies.map(async ({ id }) => ({
        ...((await selectPlanSettings(transaction, id)) ?? UNSET_PLAN_SETTINGS),
        ...(id === babyId ? changes : householdChanges),
        babyId: id,
        updatedAt: now.toISOString(),
      })),
    );
    return { planSettings };
  });
}
