import * as fc from 'fast-check';
import { selectJson } from '@/db/database';
import type { AllergenAction } from '@/domain/allergens/allergenActions';
import { updateAllFoods } from '@/domain/logging/foodValues';
import { listMealFoodIds } from '@/domain/logging/mealDraft';
import { selectYesterday } from '@/domain/logging/mealTime';
import type { AllergenId, FoodLog, Liking, Reaction, SymptomId, VisitAnswer } from '@/lib/types';
import { performAllergenAction } from '@/services/allergenActionService';
import { requireBaby, updateBaby } from '@/services/babyService';
import { setFoodAvoidance, setFoodToRetry } from '@/services/foodStateService';
import { deleteLogs, openMealDraft, restoreLogs, saveMeal } from '@/services/mealService';
import { saveRecords } from '@/services/recordService';
import type { Session } from '@/services/session';
import { listVisits, openVisit, saveVisit } from '@/services/visitService';
import { removeDuplicates, toggleItem } from '@/utils/collections';
import { acceptConfirmation } from '@tests/support/confirmations';
import { BABY_ID, buildFoodState, buildProgress } from '@tests/support/factories';
import { RELATED_FOODS } from '@tests/support/relatedFoods';
import { DISHES } from './dishes';

/** `toString` identifies the command in a counterexample. */
export type Command = {
  toString: () => string;
  run: (session: Session, now: Date) => Promise<unknown>;
};

function defineCommand<Input>(
  name: string,
  inputs: { [Key in keyof Input]: fc.Arbitrary<Input[Key]> },
  run: (session: Session, input: Input, now: Date) => Promise<unknown>,
): fc.Arbitrary<Command> {
  return fc.record<Input>(inputs).map((input) => ({
    run: (session: Session, now: Date) => run(session, input, now),
    toString: () => `${name} ${JSON.stringify(input)}`,
  }));
}

/** Selects among all logs in order of insertion, deleted ones included. */
async function findLog(session: Session, logIndex: number): Promise<FoodLog | undefined> {
  const logs = await selectJson<FoodLog>(
    session.database,
    'SELECT data FROM food_logs ORDER BY rowid',
  );
  return logs[logIndex % logs.length];
}

const foodId = fc.constantFrom(...[...RELATED_FOODS, ...DISHES].map((food) => food.id));
const dishId = fc.constantFrom(...DISHES.map((dish) => dish.id));
const allergenId = fc.constantFrom<AllergenId>('egg', 'milk', 'wheat', 'treenut');
const action = fc.constantFrom<AllergenAction>('start', 'pause', 'introduce', 'resume');
const reaction = fc.constantFrom<Reaction>('none', 'none', 'none', 'mild', 'moderate', 'severe');
const symptom = fc.constantFrom<SymptomId>(
  'contact_erythema',
  'pruritic_rash',
  'single_vomiting',
  'wheeze',
);
const liking = fc.constantFrom<Liking>('loved', 'neutral', 'refused');
const answers = fc.array(fc.constantFrom<VisitAnswer>('cleared', 'cleared', 'allergy', 'waiting'));
const logIndex = fc.nat();

const logMeal = defineCommand(
  'logMeal',
  {
    foodIds: fc.uniqueArray(foodId, { minLength: 1, maxLength: 2 }),
    reaction,
    liking,
    isBackdated: fc.boolean(),
  },
  async (session, { isBackdated, liking, ...values }, now) => {
    const initialDraft = await openMealDraft(session, { babyId: BABY_ID }, now);
    const draft = updateAllFoods({ ...initialDraft, ...values }, { liking });
    await saveMeal(
      session,
      isBackdated ? selectYesterday(draft, now) : draft,
      acceptConfirmation,
      now,
    );
  },
);

export const commandArbitrary: fc.Arbitrary<Command> = fc.oneof(
  { arbitrary: logMeal, weight: 4 },
  defineCommand(
    'logDish',
    { dishId, reaction, ruledOutIndex: fc.nat(4) },
    async (session, input, now) => {
      const draft = await openMealDraft(session, { babyId: BABY_ID, foodIds: [input.dishId] }, now);
      const ruledOutFoodIds = draft.foodIds.filter((_, index) => index === input.ruledOutIndex);
      await saveMeal(
        session,
        { ...draft, reaction: input.reaction, ruledOutFoodIds },
        acceptConfirmation,
        now,
      );
    },
  ),
  defineCommand('editFood', { logIndex, foodId, reaction }, async (session, input, now) => {
    const log = await findLog(session, input.logIndex);
    if (!log) return;
    const draft = await openMealDraft(session, { logIds: [log.id] }, now);
    if (draft.siblingLogs.some((sibling) => sibling.foodId === input.foodId)) return;
    const changes = { foodIds: [input.foodId], reaction: input.reaction };
    await saveMeal(session, { ...draft, ...changes }, acceptConfirmation, now);
  }),
  defineCommand('editReaction', { logIndex, reaction }, async (session, input, now) => {
    const log = await findLog(session, input.logIndex);
    if (!log) return;
    const draft = await openMealDraft(session, { logIds: [log.id] }, now);
    await saveMeal(
      session,
      { ...draft, reaction: input.reaction, symptoms: [], onset: null },
      acceptConfirmation,
      now,
    );
  }),
  defineCommand('deleteOrRestoreLog', { logIndex }, async (session, input, now) => {
    const log = await findLog(session, input.logIndex);
    if (log?.deleted) await restoreLogs(session, [log.id], now);
    else if (log) await deleteLogs(session, [log.id], acceptConfirmation, now);
  }),
  defineCommand('reportReaction', { logIndex, symptom }, async (session, input, now) => {
    const log = await findLog(session, input.logIndex);
    if (!log) return;
    const draft = await openMealDraft(session, { logIds: [log.id] }, now);
    const report = {
      symptoms: removeDuplicates([...draft.symptoms, input.symptom]),
      ruledOutFoodIds: listMealFoodIds(draft).filter((id) => id !== log.foodId),
      onset: { instant: now.toISOString() },
    };
    await saveMeal(session, { ...draft, ...report }, acceptConfirmation, now);
  }),
  {
    arbitrary: defineCommand(
      'performAllergenAction',
      { allergenId, action },
      (session, input, now) =>
        performAllergenAction(session, { babyId: BABY_ID, ...input }, acceptConfirmation, now),
    ),
    weight: 4,
  },
  defineCommand('receiveStaleIntroduction', { allergenId }, (session, input) =>
    saveRecords(session, { progress: [buildProgress({ ...input, state: 'introduced' })] }),
  ),
  defineCommand('toggleKnownAllergy', { allergenId }, async (session, input, now) => {
    const baby = await requireBaby(session.database, BABY_ID);
    const knownAllergenIds = toggleItem(baby.knownAllergenIds, input.allergenId);
    await updateBaby(session, baby, { ...baby, knownAllergenIds }, now);
  }),
  defineCommand('setFoodAvoidance', { foodId, isAvoided: fc.boolean() }, (session, input, now) =>
    setFoodAvoidance(
      session,
      { babyId: BABY_ID, foodId: input.foodId },
      { isAvoided: input.isAvoided, avoidReason: null },
      now,
    ),
  ),
  defineCommand('receiveFoodAllergy', { foodId }, (session, input) =>
    saveRecords(session, {
      foodStates: [buildFoodState({ ...input, isAvoided: true, avoidReason: 'allergy' })],
    }),
  ),
  defineCommand('setFoodToRetry', { foodId }, (session, input, now) =>
    setFoodToRetry(session, { babyId: BABY_ID, ...input }, true, now),
  ),
  defineCommand(
    'saveVisit',
    { answers, isCorrection: fc.boolean() },
    async (session, input, now) => {
      const [latestVisit] = input.isCorrection ? await listVisits(session, BABY_ID) : [];
      const snapshot = await openVisit(session, { babyId: BABY_ID, visitId: latestVisit?.id }, now);
      const outcomes = snapshot.visit.outcomes.map((outcome, index) => ({
        ...outcome,
        answer: input.answers[index] ?? 'cleared',
      }));
      await saveVisit(
        session,
        snapshot,
        { date: snapshot.profile.today, outcomes, note: 'Seen' },
        now,
      );
    },
  ),
);
