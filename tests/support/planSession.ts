import type { PlanEdit } from '@/domain/planning/planEdits';
import { editPlan, getPlanOverview } from '@/services/planService';
import type { Session } from '@/services/session';
import { BABY_ID, buildRecipe, NOW, TODAY } from '@tests/support/factories';
import type { PlannedMeal } from '@/lib/types';
import { buildPlannedMeal } from '@tests/support/planRecords';
import type { SessionSeed } from '@tests/support/seededSession';
import { createStarterSession } from '@tests/support/starterSession';

/** Keeps for 2 days in the refrigerator, and does not freeze. */
export const PORRIDGE = buildRecipe();

export function buildPorridgeMeal(overrides: Partial<PlannedMeal> = {}) {
  const content = { recipeId: PORRIDGE.id, foodIds: PORRIDGE.foodIds, cookingDate: TODAY };
  return buildPlannedMeal({ slot: 'breakfast', ...content, ...overrides });
}

export function createPlanSession(seed: SessionSeed = {}) {
  return createStarterSession({ recipes: [PORRIDGE], ...seed });
}

export function applyEdit(session: Session, edit: PlanEdit, now = NOW) {
  return editPlan(session, edit, now);
}

export async function loadWeek(session: Session, babyId = BABY_ID, now = NOW) {
  return (await getPlanOverview(session, babyId, now))?.week;
}

export async function loadMenuMeals(session: Session, babyId = BABY_ID, now = NOW) {
  return (await loadWeek(session, babyId, now))?.days.flatMap(({ meals }) => meals) ?? [];
}

export async function loadMeals(session: Session, babyId = BABY_ID, now = NOW) {
  return (await loadMenuMeals(session, babyId, now)).map(({ meal }) => meal);
}
