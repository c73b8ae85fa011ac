import { subDays } from 'date-fns/subDays';
import { selectJson } from '@/db/database';
import { updateAllFoods, updateFood } from '@/domain/logging/foodValues';
import type { MealDraft } from '@/domain/logging/mealDraft';
import { getMealKey } from '@/domain/logging/meals';
import { EMPTY_REACTION_DRAFT } from '@/domain/reactions/reactionDraft';
import type { FoodLog } from '@/lib/types';
import { listBabies } from '@/services/babyService';
import { deleteLogs, openMealDraft, restoreLogs, saveMeal } from '@/services/mealService';
import { groupBy, toggleItem } from '@/utils/collections';
import { NOW } from '@tests/support/factories';
import { importCsv } from '@tests/support/imports';
import { buildNewPhoto } from '@tests/support/photos';
import { confirmAlways, type Action, type ActionContext } from './actionContext';

const FOOD_IDS = ['egg', 'pear', 'oats', 'yogurt', 'peanut-butter'];

type MealContext = ActionContext & { babyIds: string[] };

export function getMealTime(dayCount: number, utcOffsetMinutes = 0): MealDraft['time'] {
  return { eatenAt: subDays(NOW, dayCount).toISOString(), utcOffsetMinutes };
}

/** Returns the logs of one meal, among the deleted or the other logs. */
async function pickLogIds({ session, pickTarget }: ActionContext, isDeleted = false) {
  const sql = 'SELECT data FROM food_logs WHERE deleted = ? ORDER BY rowid';
  const logs = await selectJson<FoodLog>(session.database, sql, [Number(isDeleted)]);
  if (logs.length === 0) return [];
  return pickTarget([...groupBy(logs, getMealKey).values()]).map((log) => log.id);
}

function editMeal(
  getChanges: (draft: MealDraft, context: MealContext) => Partial<MealDraft>,
  scope: 'meal' | 'log' = 'meal',
): Action {
  return async (context) => {
    const { session, now } = context;
    const mealLogIds = await pickLogIds(context);
    if (mealLogIds.length === 0) return;

    const logIds = scope === 'meal' ? mealLogIds : [context.pickValue(mealLogIds)];
    const draft = await openMealDraft(session, { logIds }, now);
    const babyIds = (await listBabies(session)).map((baby) => baby.id);
    const changes = getChanges(draft, { ...context, babyIds });
    await context.waitForInput();
    await saveMeal(session, { ...draft, ...changes }, confirmAlways, now);
  };
}

export const MEAL_ACTIONS = {
  async logMeal({ session, now, pickTarget, pickValue }) {
    const babyIds = (await listBabies(session)).map((baby) => baby.id);
    const babyId = pickTarget(babyIds);
    const prefill = { foodIds: FOOD_IDS.slice(0, 3), time: getMealTime(pickValue([10, 11, 12])) };
    const draft = await openMealDraft(session, { babyId, ...prefill }, now);
    await saveMeal(
      session,
      { ...draft, babyIds: pickValue([[babyId], babyIds]) },
      confirmAlways,
      now,
    );
  },
  /** Every device has the same file, so its logs can be created twice. */
  async importMeal({ session, now, pickTarget }) {
    const babyId = pickTarget(await listBabies(session)).id;
    await importCsv(session, 'Date;Food\n2026-12-01;egg, pear', { babyId, now });
  },
  async deleteLog(context) {
    const logIds = await pickLogIds(context);
    if (logIds.length === 0) return;
    await deleteLogs(context.session, [context.pickValue(logIds)], confirmAlways, context.now);
  },
  async undoDeletion(context) {
    await restoreLogs(context.session, await pickLogIds(context, true), context.now);
  },
  toggleFood: editMeal(({ foodIds }, { pickValue }) => ({
    foodIds: toggleItem(foodIds, pickValue(FOOD_IDS)),
  })),
  correctFood: editMeal(({ foodIds }, { pickValue }) => ({
    foodIds: toggleItem(foodIds.slice(1), pickValue(FOOD_IDS)),
  })),
  setLiking: editMeal((draft, { pickValue }) =>
    updateFood(draft, pickValue(draft.foodIds), {
      liking: pickValue(['loved', 'liked', 'neutral', 'refused']),
    }),
  ),
  setServing: editMeal((draft, { pickValue }) =>
    updateAllFoods(
      draft,
      pickValue([{ amount: 'taste' }, { amount: 'lots' }, { form: 'finger' }, { form: 'puree' }]),
    ),
  ),
  setTime: editMeal((_, { pickValue }) => ({
    time: getMealTime(pickValue([13, 14]), pickValue([0, 60, -300])),
  })),
  setLogTime: editMeal((_, { pickValue }) => ({ time: getMealTime(pickValue([15, 16])) }), 'log'),
  correctBaby: editMeal((_, { babyIds, pickValue }) => ({ babyIds: [pickValue(babyIds)] })),
  replaceNote: editMeal((_, { text, pickValue }) => ({ note: pickValue([text, text, '']) })),
  extendLogNote: editMeal(({ note }, { text }) => ({ note: `${note}\n${text}` }), 'log'),
  toggleSkinSymptom: editMeal(({ symptoms }, { pickValue }) => ({
    symptoms: toggleItem(symptoms, pickValue(['localized_urticaria', 'pruritic_rash'])),
  })),
  toggleOtherSymptom: editMeal(({ symptoms }, { pickValue }) => ({
    symptoms: toggleItem(symptoms, pickValue(['single_vomiting', 'bloody_stool', 'wheeze'])),
  })),
  setSeverity: editMeal((_, { pickValue }) => ({
    reaction: pickValue(['mild', 'moderate', 'severe']),
  })),
  toggleRuledOut: editMeal((draft, { pickValue }) => ({
    reaction: 'moderate',
    ruledOutFoodIds: toggleItem(draft.ruledOutFoodIds, pickValue(draft.foodIds)),
  })),
  setReactionTimes: editMeal((_, { pickValue }) => ({
    onset: pickValue([{ delayMinutes: 5 }, { delayMinutes: 30 }, null]),
    durationMinutes: pickValue([15, 60]),
  })),
  toggleTreatment: editMeal(({ treatments }, { pickValue }) => ({
    treatments: toggleItem(treatments, pickValue(['antihistamine', 'doctor_call'])),
  })),
  replaceReactionNote: editMeal((_, { text }) => ({ reactionNote: text })),
  addPhoto: editMeal(() => ({
    reaction: 'moderate',
    addedPhotos: [buildNewPhoto()],
  })),
  removeReaction: editMeal(() => EMPTY_REACTION_DRAFT),
} satisfies Record<string, Action>;
