import { updateAllFoods, updateFood } from '@/domain/logging/foodValues';
import { EMPTY_REACTION_DRAFT } from '@/domain/reactions/reactionDraft';
import type { FoodLog } from '@/lib/types';
import { TWIN } from '@tests/support/accountFixtures';
import { buildFoodLog } from '@tests/support/factories';
import { createTwinSession, editLogs, editMeal, type MealEdit } from '@tests/support/mealEdits';

const eggLog = buildFoodLog({ mealId: 'meal', foodId: 'egg' });
const oatsLog = buildFoodLog({ mealId: 'meal', foodId: 'oats' });
const pearLog = buildFoodLog({ mealId: 'meal', foodId: 'pear' });
const HIVES: Partial<FoodLog> = { reaction: 'moderate', symptoms: ['localized_urticaria'] };
const hivesLog = { ...eggLog, ...HIVES };
const time = { eatenAt: '2027-01-07T09:00:00.000Z', utcOffsetMinutes: 0 };

describe('a pulled note', () => {
  const pulledLog = { ...eggLog, note: 'Gagged' };

  it('survives a change of the liking', async () => {
    const edit: MealEdit = (draft) => updateAllFoods(draft, { liking: 'loved' });

    expect(await editMeal([eggLog], edit, [pulledLog])).toMatchObject([
      { note: 'Gagged', liking: 'loved' },
    ]);
  });

  it('is joined with the parent’s note', async () => {
    expect(await editMeal([eggLog], { note: 'Lunch' }, [pulledLog])).toMatchObject([
      { note: 'Gagged\nLunch' },
    ]);
  });
});

describe('a pulled reaction', () => {
  it('is united with the parent’s report', async () => {
    const logs = await editMeal(
      [eggLog],
      { symptoms: ['single_vomiting'], treatments: ['doctor_call'], reactionNote: 'Sleepy' },
      [{ ...hivesLog, treatments: ['observation'], reactionNote: 'On the neck' }],
    );

    expect(logs).toMatchObject([
      {
        reaction: 'severe',
        symptoms: ['localized_urticaria', 'single_vomiting'],
        treatments: ['observation', 'doctor_call'],
        reactionNote: 'On the neck\nSleepy',
      },
    ]);
  });

  it('opens the Urgent Notice when the union is severe', async () => {
    const session = await createTwinSession([eggLog]);

    expect(
      await editLogs(session, [eggLog], { symptoms: ['single_vomiting'] }, [hivesLog]),
    ).toMatchObject({ notice: 'urgent', hasPulledReaction: true });
  });

  it.each<[string, MealEdit]>([
    ['a note', { note: 'Lunch' }],
    ['a lower severity', { reaction: 'mild' }],
    ['ruling its food out', { reaction: 'mild', ruledOutFoodIds: ['egg'] }],
    ['removing its food', { foodIds: ['pear'] }],
    ['a refusal', (draft) => updateFood(draft, 'egg', { liking: 'refused' })],
    ['a move to the twin', { babyIds: [TWIN.id] }],
  ])('survives %s', async (_, edit) => {
    expect(await editMeal([eggLog, pearLog], edit, [hivesLog])).toContainEqual(
      expect.objectContaining({ ...HIVES, id: eggLog.id, amount: 'some' }),
    );
  });

  it('survives the removal of the milder reaction that the parent saw', async () => {
    const logs = await editMeal([{ ...eggLog, reaction: 'mild' }], EMPTY_REACTION_DRAFT, [
      hivesLog,
    ]);

    expect(logs).toEqual([hivesLog]);
  });

  it('follows the food that the parent corrects', async () => {
    expect(await editMeal([eggLog], { foodIds: ['yogurt'] }, [hivesLog])).toMatchObject([
      { ...HIVES, foodId: 'yogurt' },
    ]);
  });
});

describe('a pulled ruling-out', () => {
  const logs = [hivesLog, { ...pearLog, ...HIVES }];
  const pulledLog = { ...pearLog, isRuledOut: true };

  it('survives a change of the duration', async () => {
    expect(await editMeal(logs, { durationMinutes: 30 }, [pulledLog])).toMatchObject([
      { reactionDurationMinutes: 30 },
      pulledLog,
    ]);
  });

  it('does not remove the reaction when the parent rules out the other food', async () => {
    expect(await editMeal(logs, { ruledOutFoodIds: ['egg'] }, [pulledLog])).toMatchObject([
      { isRuledOut: true },
      HIVES,
    ]);
  });
});

describe('a pulled food', () => {
  it('is not added a second time', async () => {
    expect(await editMeal([eggLog], { foodIds: ['egg', 'pear'] }, [pearLog])).toEqual([
      eggLog,
      pearLog,
    ]);
  });

  it('moves with its meal', async () => {
    expect(await editMeal([eggLog], { time }, [pearLog])).toMatchObject([time, time]);
  });

  it('is a suspect of the parent’s report', async () => {
    expect(
      await editMeal([eggLog], { symptoms: ['localized_urticaria'] }, [pearLog]),
    ).toMatchObject([HIVES, HIVES]);
  });

  it('is a suspect when it corrects the food that the parent ruled out', async () => {
    const logs = await editMeal(
      [eggLog, pearLog],
      { reaction: 'mild', ruledOutFoodIds: ['pear'] },
      [{ ...pearLog, foodId: 'yogurt' }],
    );

    expect(logs).toMatchObject([{ foodId: 'egg' }, { foodId: 'yogurt', reaction: 'mild' }]);
  });
});

describe('a pulled deletion', () => {
  const deletedLog = { ...eggLog, deleted: true };

  it('holds, with a pulled edit, when the parent edits a third food', async () => {
    const logs = await editMeal(
      [eggLog, oatsLog, pearLog],
      (draft) => updateFood(draft, 'pear', { liking: 'loved' }),
      [deletedLog, { ...oatsLog, amount: 'lots' }],
    );

    expect(logs).toMatchObject([
      { foodId: 'oats', amount: 'lots' },
      { foodId: 'pear', liking: 'loved' },
    ]);
  });

  it('is undone by a reaction to that food', async () => {
    expect(await editMeal([eggLog], { reaction: 'mild' }, [deletedLog])).toMatchObject([
      { id: eggLog.id, reaction: 'mild' },
    ]);
  });

  it('does not lose the food that the parent chose instead', async () => {
    expect(await editMeal([eggLog], { foodIds: ['pear'] }, [deletedLog])).toMatchObject([
      { foodId: 'pear' },
    ]);
  });
});

describe('a pulled move', () => {
  it.each<Partial<FoodLog>>([{ ...time, mealId: 'other' }, { foodId: 'yogurt' }])(
    'to %j takes the edit without a duplicate',
    async (changes) => {
      expect(
        await editMeal([eggLog], { note: 'Lunch' }, [{ ...eggLog, ...changes }]),
      ).toMatchObject([{ id: eggLog.id, note: 'Lunch', ...changes }]);
    },
  );

  it('gives its time to a food that the parent adds', async () => {
    expect(
      await editMeal([eggLog], { foodIds: ['egg', 'pear'] }, [{ ...eggLog, ...time }]),
    ).toMatchObject([time, time]);
  });
});
