import type { PlanPreferences } from '@/domain/planning/planSettings';
import type { PlannedMeal } from '@/lib/types';
import { listBabies } from '@/services/babyService';
import { savePlanSettings } from '@/services/planService';
import { saveRecords } from '@/services/recordService';
import { buildPlannedMeal } from '@tests/support/planRecords';
import type { Action } from './actionContext';

export const PLAN_ACTIONS = {
  async setPlannedMeal({ session, now, pickTarget, pickValue }) {
    const { id: babyId } = pickTarget(await listBabies(session));
    const content = pickValue<Partial<PlannedMeal>>([
      { foodIds: ['pear'] },
      { recipeId: 'porridge', foodIds: ['oats'], cookingDate: '2027-01-01', isChosen: true },
      { foodIds: [], deleted: true, isChosen: true },
    ]);
    const meal = buildPlannedMeal({ ...content, babyId, updatedAt: now.toISOString() });
    await saveRecords(session, { plannedMeals: [meal] });
  },
  async setPlanSetting({ session, now, pickTarget, pickValue }) {
    const { id: babyId } = pickTarget(await listBabies(session));
    const changes = pickValue<Partial<PlanPreferences>>([
      { cookingDayCount: 2 },
      { cookingDayCount: 7 },
      { daycareWeekdays: [1, 2] },
      { adultCount: 2 },
    ]);
    await savePlanSettings(session, babyId, changes, now);
  },
} satisfies Record<string, Action>;
