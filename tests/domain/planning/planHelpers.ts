import { applyRecords } from '@/domain/planning/batchRepair';
import type { RecordChanges } from '@/db/recordTypes';
import type { PlanContext } from '@/domain/planning/planContext';
import { UNSET_PLAN_SETTINGS } from '@/domain/planning/planSettings';
import { planWeek } from '@/domain/planning/planWeek';
import type { AllergenId, Baby, PlanSettings } from '@/lib/types';
import { BABY_ID, buildBaby, buildFoodLog, buildProgress, NOW } from '@tests/support/factories';
import { loadStarterPlanContext, STARTER_FOODS_BY_ID } from '@tests/support/starterPlans';

export const LAST_MONTH = '2026-12-01T12:00:00.000Z';

export function buildSettings(settings: Partial<PlanSettings>): PlanSettings {
  return { ...UNSET_PLAN_SETTINGS, babyId: BABY_ID, updatedAt: LAST_MONTH, ...settings };
}

/** Returns a baby of 10 months who eats the common foods, apart from the other allergens. */
export function buildEater(
  baby: Partial<Baby> = {},
  allergenIds: AllergenId[] = [],
): RecordChanges {
  const babyId = baby.id ?? BABY_ID;
  const foods = [...STARTER_FOODS_BY_ID.values()].filter(
    (food) => food.isCommon && food.allergenIds.every((id) => allergenIds.includes(id)),
  );
  return {
    babies: [buildBaby({ birthDate: '2026-03-01', ...baby })],
    foodLogs: foods.map(({ id }) => buildFoodLog({ babyId, foodId: id, eatenAt: LAST_MONTH })),
    progress: allergenIds.map((allergenId) =>
      buildProgress({ babyId, allergenId, state: 'introduced' }),
    ),
  };
}

/** A record of a later part replaces an earlier one with its key. */
export function loadContext(...parts: RecordChanges[]): Promise<PlanContext> {
  const records: Record<string, unknown[]> = {};
  for (const [type, list] of parts.flatMap((part) => Object.entries(part))) {
    records[type] = [...(records[type] ?? []), ...list];
  }
  return loadStarterPlanContext(records);
}

export function applyPlan(context: PlanContext, seed = 1): PlanContext {
  const babyIds = context.babies.map(({ profile }) => profile.baby.id);
  return applyRecords(context, planWeek(context, babyIds, { seed, now: NOW }));
}
