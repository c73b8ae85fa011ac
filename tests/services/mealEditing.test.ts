import { selectBabyLogs } from '@/db/foodLogQueries';
import type { MealDraft } from '@/domain/logging/mealDraft';
import type { FoodLog } from '@/lib/types';
import { getDashboard } from '@/services/dashboardService';
import { deleteLogs, openMealDraft, restoreLogs, saveMeal } from '@/services/mealService';
import { saveRecords } from '@/services/recordService';
import { acceptConfirmation, declineConfirmation } from '@tests/support/confirmations';
import { BABY_ID, buildBaby, buildFoodLog, NOW } from '@tests/support/factories';
import { createSeededSession } from '@tests/support/seededSession';

const bananaLog = buildFoodLog({ mealId: 'meal', liking: 'refused', amount: 'taste' });
const eggLog = buildFoodLog({
  mealId: 'meal',
  foodId: 'egg',
  reaction: 'moderate',
  reactionOnsetAt: '2027-01-08T13:30:00.000Z',
});

/** Edits `logIds` in the meal of banana and egg, and returns the baby's logs. */
async function editMeal(logIds: string[], changes: Partial<MealDraft>): Promise<FoodLog[]> {
  const session = await createSeededSession({ foodLogs: [bananaLog, eggLog] });
  const draft = await openMealDraft(session, { logIds });
  await saveMeal(session, { ...draft, ...changes }, acceptConfirmation, NOW);
  return selectBabyLogs(session.database, BABY_ID);
}

describe('editing', () => {
  it('applies the severity floor to one log and leaves the rest of its meal', async () => {
    expect(await editMeal([bananaLog.id], { symptoms: ['dyspnea'] })).toMatchObject([
      { id: bananaLog.id, reaction: 'severe' },
      eggLog,
    ]);
  });

  it('is followed by the Urgent Notice when it adds an emergency symptom', async () => {
    const session = await createSeededSession({ foodLogs: [bananaLog] });
    const draft = await openMealDraft(session, { logIds: [bananaLog.id] });

    expect(
      await saveMeal(session, { ...draft, symptoms: ['wheeze'] }, acceptConfirmation, NOW),
    ).toMatchObject({ notice: 'urgent' });
  });

  it('keeps the differences between foods when a meal’s note changes', async () => {
    expect(await editMeal([bananaLog.id, eggLog.id], { note: 'Lunch' })).toMatchObject([
      { note: 'Lunch', liking: 'refused', amount: 'taste', reaction: 'none' },
      { note: 'Lunch', liking: 'liked', amount: 'some', reaction: 'moderate' },
    ]);
  });

  it('keeps a food’s own note that the meal’s sheet did not show', async () => {
    const session = await createSeededSession({
      foodLogs: [{ ...bananaLog, note: 'Gagged' }, eggLog],
    });
    const draft = await openMealDraft(session, { logIds: [bananaLog.id, eggLog.id] });

    await saveMeal(session, { ...draft, note: 'Lunch' }, acceptConfirmation, NOW);

    expect(await selectBabyLogs(session.database, BABY_ID)).toMatchObject([
      { note: 'Gagged' },
      { note: 'Lunch' },
    ]);
  });

  it('does not extend a meal’s changed reaction to a food without one', async () => {
    expect(await editMeal([bananaLog.id, eggLog.id], { reaction: 'severe' })).toMatchObject([
      { reaction: 'none' },
      { reaction: 'severe' },
    ]);
  });

  it('moves the reaction and the time to a corrected food', async () => {
    expect(await editMeal([eggLog.id], { foodIds: ['yogurt'] })).toMatchObject([
      bananaLog,
      { foodId: 'yogurt', reaction: 'moderate', eatenAt: eggLog.eatenAt },
    ]);
  });

  it('moves the onset to a corrected food', async () => {
    expect(await editMeal([eggLog.id], { foodIds: ['yogurt'] })).toMatchObject([
      bananaLog,
      { foodId: 'yogurt', reactionOnsetAt: '2027-01-08T13:30:00.000Z' },
    ]);
  });

  it('opens a meal with the contact redness of its second food', async () => {
    const pearLog = buildFoodLog({
      mealId: 'meal',
      foodId: 'pear',
      symptoms: ['contact_erythema'],
    });
    const session = await createSeededSession({ foodLogs: [bananaLog, pearLog] });

    const draft = await openMealDraft(session, { logIds: [bananaLog.id, pearLog.id] });

    expect(draft.symptoms).toEqual(['contact_erythema']);
  });

  it('does not change a twin’s log of the same meal', async () => {
    const twinLog = buildFoodLog({ mealId: 'meal', foodId: 'egg', babyId: 'twin' });
    const session = await createSeededSession({
      babies: [buildBaby(), buildBaby({ id: 'twin' })],
      foodLogs: [eggLog, twinLog],
    });
    const draft = await openMealDraft(session, { logIds: [eggLog.id] });

    await saveMeal(session, { ...draft, foodIds: ['yogurt'] }, acceptConfirmation, NOW);

    expect(await selectBabyLogs(session.database, 'twin')).toEqual([twinLog]);
  });

  it('moves the reaction to a corrected food that the meal already has', async () => {
    expect(await editMeal([eggLog.id], { foodIds: ['banana'] })).toMatchObject([
      { id: bananaLog.id, reaction: 'moderate' },
    ]);
  });

  it.each<Partial<MealDraft>>([{ note: 'Lunch' }, { reaction: 'mild' }])(
    'keeps a severe reaction that was pulled during the edit %j',
    async (changes) => {
      const session = await createSeededSession({ foodLogs: [bananaLog] });
      const draft = await openMealDraft(session, { logIds: [bananaLog.id] });
      await saveRecords(session, { foodLogs: [{ ...bananaLog, reaction: 'severe' }] });

      await saveMeal(session, { ...draft, ...changes }, acceptConfirmation, NOW);

      expect(await selectBabyLogs(session.database, BABY_ID)).toMatchObject([
        { reaction: 'severe' },
      ]);
    },
  );

  it('asks before lowering the log behind a pause, and keeps it if declined', async () => {
    const session = await createSeededSession({ foodLogs: [eggLog] });
    const draft = await openMealDraft(session, { logIds: [eggLog.id] });
    const confirmPauseEnd = jest.fn(declineConfirmation);

    const result = await saveMeal(session, { ...draft, reaction: 'mild' }, confirmPauseEnd, NOW);

    expect(confirmPauseEnd).toHaveBeenCalledWith({
      allergenIds: ['egg'],
      foods: [expect.objectContaining({ id: 'egg' })],
    });
    expect(result).toBeNull();
    expect(await selectBabyLogs(session.database, BABY_ID)).toEqual([eggLog]);
  });
});

describe('deleting', () => {
  it('needs no confirmation for a log that pauses nothing', async () => {
    const session = await createSeededSession({ foodLogs: [bananaLog, eggLog] });

    await deleteLogs(session, [bananaLog.id], declineConfirmation, NOW);

    expect(await selectBabyLogs(session.database, BABY_ID)).toEqual([eggLog]);
  });

  it('keeps the log behind a pause if the parent declines', async () => {
    const session = await createSeededSession({ foodLogs: [eggLog] });

    expect(await deleteLogs(session, [eggLog.id], declineConfirmation, NOW)).toBe(false);
    expect(await selectBabyLogs(session.database, BABY_ID)).toEqual([eggLog]);
  });

  it('names only the pauses that no other log sustains', async () => {
    const noodleLog = buildFoodLog({ foodId: 'egg-noodles', reaction: 'severe' });
    const session = await createSeededSession({ foodLogs: [eggLog, noodleLog] });
    const confirmPauseEnd = jest.fn(acceptConfirmation);

    await deleteLogs(session, [noodleLog.id], confirmPauseEnd, NOW);

    expect(confirmPauseEnd).toHaveBeenCalledWith(
      expect.objectContaining({ allergenIds: ['wheat'] }),
    );
  });

  it('ends the pause, and Undo restores it', async () => {
    const session = await createSeededSession({ foodLogs: [eggLog] });

    await deleteLogs(session, [eggLog.id], acceptConfirmation, NOW);
    expect((await getDashboard(session, BABY_ID, NOW)).pauses.allergenIds).toEqual([]);

    await restoreLogs(session, [eggLog.id], NOW);
    expect((await getDashboard(session, BABY_ID, NOW)).pauses.allergenIds).toEqual(['egg']);
  });
});
