import { selectBabyLogs } from '@/db/foodLogQueries';
import type { MealDraft } from '@/domain/logging/mealDraft';
import type { FoodLog } from '@/lib/types';
import { openMealDraft, saveMeal } from '@/services/mealService';
import { saveRecords } from '@/services/recordService';
import type { Session } from '@/services/session';
import { TWIN } from '@tests/support/accountFixtures';
import { acceptConfirmation } from '@tests/support/confirmations';
import { BABY_ID, buildBaby, NOW } from '@tests/support/factories';
import { createSeededSession } from '@tests/support/seededSession';

export type MealEdit = Partial<MealDraft> | ((draft: MealDraft) => Partial<MealDraft>);

export function createTwinSession(foodLogs: FoodLog[]) {
  return createSeededSession({ babies: [buildBaby(), TWIN], foodLogs });
}

/** Opens `logs`, stores `pulledLogs` while the draft is open, and saves `edit`. */
export async function editLogs(
  session: Session,
  logs: FoodLog[],
  edit: MealEdit,
  pulledLogs: FoodLog[] = [],
) {
  const draft = await openMealDraft(session, { logIds: logs.map((log) => log.id) }, NOW);
  await saveRecords(session, { foodLogs: pulledLogs });
  const changes = typeof edit === 'function' ? edit(draft) : edit;
  return saveMeal(session, { ...draft, ...changes }, acceptConfirmation, NOW);
}

/** Edits all of `logs` in a new session, and returns the default baby's logs. */
export async function editMeal(logs: FoodLog[], edit: MealEdit, pulledLogs: FoodLog[] = []) {
  const session = await createTwinSession(logs);
  await editLogs(session, logs, edit, pulledLogs);
  return listLogs(session);
}

export function listLogs(session: Session, babyId = BABY_ID) {
  return selectBabyLogs(session.database, babyId);
}
