import { getFoodValues, updateAllFoods, updateFood } from '@/domain/logging/foodValues';
import { getDashboard } from '@/services/dashboardService';
import { deleteLogs, openMealDraft, restoreLogs, saveMeal } from '@/services/mealService';
import { listReactions } from '@/services/reactionService';
import { TWIN } from '@tests/support/accountFixtures';
import { acceptConfirmation, declineConfirmation } from '@tests/support/confirmations';
import { BABY_ID, buildFoodLog, NOW } from '@tests/support/factories';
import { createTwinSession, editLogs, editMeal, listLogs } from '@tests/support/mealEdits';
import { createSeededSession } from '@tests/support/seededSession';

const bananaLog = buildFoodLog({ mealId: 'meal', liking: 'refused', amount: 'none' });
const eggLog = buildFoodLog({
  mealId: 'meal',
  foodId: 'egg',
  reaction: 'moderate',
  reactionOnsetAt: '2027-01-08T13:30:00.000Z',
});
const pearLog = buildFoodLog({ mealId: 'meal', foodId: 'pear', liking: 'loved' });
const twinPearLog = buildFoodLog({ mealId: 'meal', foodId: 'pear', babyId: TWIN.id });
const time = { eatenAt: '2027-01-08T09:00:00.000Z', utcOffsetMinutes: 0 };

describe('editing foods', () => {
  it('corrects a loved food in place beside a refused one', async () => {
    expect(await editMeal([bananaLog, pearLog], { foodIds: ['banana', 'oats'] })).toMatchObject([
      bananaLog,
      { id: pearLog.id, foodId: 'oats', liking: 'loved', amount: 'some' },
    ]);
  });

  it('adds a food as liked and eaten to a refused meal', async () => {
    expect(await editMeal([bananaLog], { foodIds: ['banana', 'oats'] })).toMatchObject([
      bananaLog,
      { foodId: 'oats', liking: 'liked', amount: 'some', eatenAt: bananaLog.eatenAt },
    ]);
  });

  it('keeps a refused food uneaten when the meal’s amount changes', async () => {
    const logs = await editMeal([bananaLog, pearLog], (draft) =>
      updateAllFoods(draft, { amount: 'lots' }),
    );

    expect(logs).toMatchObject([bananaLog, { amount: 'lots' }]);
  });

  it('reopens with each food’s own values', async () => {
    const session = await createTwinSession([bananaLog, pearLog]);
    await editLogs(session, [bananaLog, pearLog], (draft) =>
      updateFood(draft, 'banana', { form: 'finger', amount: 'taste' }),
    );

    const draft = await openMealDraft(session, { logIds: [bananaLog.id, pearLog.id] }, NOW);

    expect(draft.foodIds.map((foodId) => getFoodValues(draft, foodId))).toEqual([
      { form: 'finger', amount: 'taste', liking: 'refused' },
      { form: 'mashed', amount: 'some', liking: 'loved' },
    ]);
  });

  it('deletes the log of a removed food', async () => {
    expect(await editMeal([bananaLog, pearLog], { foodIds: ['pear'] })).toEqual([pearLog]);
  });

  it('keeps the reaction, its onset and the time of a corrected food', async () => {
    expect(await editMeal([eggLog], { foodIds: ['yogurt'] })).toEqual([
      { ...eggLog, foodId: 'yogurt', updatedAt: NOW.toISOString() },
    ]);
  });

  it.each([
    ['added to a meal with a reaction', ['egg', 'pear', 'yogurt']],
    ['that corrects a ruled-out one', ['egg', 'yogurt']],
  ])('suspects a food %s', async (_, foodIds) => {
    expect(await editMeal([eggLog, { ...pearLog, isRuledOut: true }], { foodIds })).toContainEqual(
      expect.objectContaining({ foodId: 'yogurt', reaction: 'moderate', isRuledOut: false }),
    );
  });

  it('refuses to correct a log to a food that its meal already has', async () => {
    const session = await createTwinSession([bananaLog, eggLog]);

    await expect(editLogs(session, [eggLog], { foodIds: ['banana'] })).rejects.toThrow(
      'That food is already in this meal.',
    );
  });

  it('does not change a twin’s log of the same meal', async () => {
    const session = await createTwinSession([pearLog, twinPearLog]);

    await editLogs(session, [pearLog], { foodIds: ['yogurt'] });

    expect(await listLogs(session, TWIN.id)).toEqual([twinPearLog]);
  });
});

describe('editing the note', () => {
  it('shows and keeps the note of every food', async () => {
    const logs = await editMeal(
      [
        { ...bananaLog, note: 'Gagged' },
        { ...pearLog, note: 'Lunch' },
      ],
      (draft) => ({ note: `${draft.note} outside` }),
    );

    expect(logs).toMatchObject(Array(2).fill({ note: 'Gagged\nLunch outside' }));
  });

  it('accepts an addition to a merged note of more than 500 characters', async () => {
    const logs = await editMeal([{ ...pearLog, note: 'a'.repeat(700) }], { note: 'a'.repeat(710) });

    expect(logs[0]?.note).toHaveLength(710);
  });
});

describe('editing the time', () => {
  it('makes a meal of its own of a log that moves alone', async () => {
    const session = await createTwinSession([bananaLog, pearLog]);

    await editLogs(session, [pearLog], { time });

    const [firstLog, movedLog] = await listLogs(session);
    expect(firstLog).toEqual(bananaLog);
    expect(movedLog).toMatchObject({ id: pearLog.id, ...time });
    expect(movedLog?.mealId).not.toBe('meal');
  });

  it('adds a food again after release 1.0 moved its log out of the meal', async () => {
    const session = await createTwinSession([bananaLog, { ...pearLog, ...time }]);

    await editLogs(session, [bananaLog], { foodIds: ['banana', 'pear'] });

    expect(await listLogs(session)).toMatchObject([
      bananaLog,
      { foodId: 'pear', eatenAt: bananaLog.eatenAt },
      { ...pearLog, ...time },
    ]);
  });

  it.each([
    [{}, time.eatenAt],
    [{ isTimeShared: false }, twinPearLog.eatenAt],
  ])('with %j leaves the twin’s meal at %s', async (changes, expectedEatenAt) => {
    const session = await createTwinSession([pearLog, twinPearLog]);

    await editLogs(session, [pearLog], { time, ...changes });

    expect(await listLogs(session, TWIN.id)).toMatchObject([{ eatenAt: expectedEatenAt }]);
  });

  it.each([
    ['moves an onset that was chosen as a delay', '12:30', '09:30'],
    ['keeps an onset that was chosen by the clock', '12:40', '12:40'],
  ])('%s', async (_, onsetTime, expectedTime) => {
    const log = { ...eggLog, reactionOnsetAt: `2027-01-08T${onsetTime}:00.000Z` };

    expect(await editMeal([log], { time })).toMatchObject([
      { reactionOnsetAt: `2027-01-08T${expectedTime}:00.000Z` },
    ]);
  });

  it('keeps a clock onset that is exactly an hour after the meal', async () => {
    const session = await createTwinSession([eggLog]);
    await editLogs(session, [eggLog], { onset: { instant: '2027-01-08T13:00:00.000Z' } });

    await editLogs(session, [eggLog], { time });

    expect(await listReactions(session, BABY_ID)).toMatchObject([{ delayMinutes: 240 }]);
  });

  it('keeps a clock onset through a correction to exactly an hour before it', async () => {
    const session = await createTwinSession([eggLog]);
    await editLogs(session, [eggLog], { time: { ...time, eatenAt: '2027-01-08T12:30:00.000Z' } });

    await editLogs(session, [eggLog], { time });

    expect(await listReactions(session, BABY_ID)).toMatchObject([{ delayMinutes: 270 }]);
  });

  it('refuses a time after the onset', async () => {
    const laterTime = { ...time, eatenAt: '2027-01-08T15:00:00.000Z' };

    await expect(editMeal([eggLog], { time: laterTime })).rejects.toHaveProperty(
      'fieldErrors.onset',
    );
  });

  it('is followed by no notice for an old reaction', async () => {
    const session = await createTwinSession([eggLog]);

    expect(await editLogs(session, [eggLog], { time })).toMatchObject({ notice: null });
  });
});

describe('editing the baby', () => {
  it('moves the logs and the pause to the twin, keeping their ids', async () => {
    const session = await createTwinSession([eggLog, pearLog]);

    await editLogs(session, [eggLog, pearLog], { babyIds: [TWIN.id] });

    expect(await listLogs(session)).toEqual([]);
    expect(await listLogs(session, TWIN.id)).toMatchObject([
      { id: eggLog.id, reaction: 'moderate' },
      { id: pearLog.id, reaction: 'none', isRuledOut: true },
    ]);
  });

  it('suspects a food that joins the twin’s meal with a reaction', async () => {
    const session = await createTwinSession([pearLog, { ...eggLog, babyId: TWIN.id }]);

    await editLogs(session, [pearLog], { babyIds: [TWIN.id] });

    expect(await listLogs(session, TWIN.id)).toMatchObject(Array(2).fill({ reaction: 'moderate' }));
  });

  it('refuses a twin who already has that food in the meal', async () => {
    const session = await createTwinSession([pearLog, twinPearLog]);

    await expect(editLogs(session, [pearLog], { babyIds: [TWIN.id] })).rejects.toThrow(
      'Noé already has this food in this meal.',
    );
  });
});

describe('moving one of two suspected foods', () => {
  const oatsLog = { ...eggLog, id: 'oats-log', foodId: 'oats' };

  it.each([
    ['another time', { time }],
    ['the twin', { babyIds: [TWIN.id] }],
  ])('refuses %s, which would copy the reaction', async (_, changes) => {
    const session = await createTwinSession([eggLog, oatsLog]);

    await expect(editLogs(session, [oatsLog], changes)).rejects.toThrow(
      'This food shares a reaction with the rest of its meal.',
    );
  });

  it('leaves one reaction when the moved food is ruled out', async () => {
    const session = await createTwinSession([eggLog, oatsLog]);

    await editLogs(session, [oatsLog], { time, ruledOutFoodIds: ['oats'] });

    expect(await listReactions(session, BABY_ID)).toMatchObject([{ logIds: [eggLog.id] }]);
  });
});

describe('ending a pause', () => {
  it('asks before moving the log behind a pause to the twin', async () => {
    const session = await createTwinSession([eggLog]);
    const draft = await openMealDraft(session, { logIds: [eggLog.id] }, NOW);

    await saveMeal(session, { ...draft, babyIds: [TWIN.id] }, declineConfirmation, NOW);

    expect(await listLogs(session)).toEqual([eggLog]);
  });

  it('asks before lowering the log behind a pause, and keeps it if declined', async () => {
    const session = await createSeededSession({ foodLogs: [eggLog] });
    const draft = await openMealDraft(session, { logIds: [eggLog.id] }, NOW);
    const confirmPauseEnd = jest.fn(declineConfirmation);

    const result = await saveMeal(session, { ...draft, reaction: 'mild' }, confirmPauseEnd, NOW);

    expect(confirmPauseEnd).toHaveBeenCalledWith({
      allergenIds: ['egg'],
      foods: [expect.objectContaining({ id: 'egg' })],
    });
    expect(result).toBeNull();
    expect(await listLogs(session)).toEqual([eggLog]);
  });
});

describe('deleting', () => {
  it('needs no confirmation for a log that pauses nothing', async () => {
    const session = await createSeededSession({ foodLogs: [bananaLog, eggLog] });

    await deleteLogs(session, [bananaLog.id], declineConfirmation, NOW);

    expect(await listLogs(session)).toEqual([eggLog]);
  });

  it('keeps the log behind a pause if the parent declines', async () => {
    const session = await createSeededSession({ foodLogs: [eggLog] });

    expect(await deleteLogs(session, [eggLog.id], declineConfirmation, NOW)).toBe(false);
    expect(await listLogs(session)).toEqual([eggLog]);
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
