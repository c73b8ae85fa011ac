import { selectMealLogs } from '@/db/foodLogQueries';
import { updateAllFoods, updateFood } from '@/domain/logging/foodValues';
import { createMealDraft, type MealDraft } from '@/domain/logging/mealDraft';
import type { FoodLog } from '@/lib/types';
import { openMealDraft, saveMeal } from '@/services/mealService';
import { acceptConfirmation } from '@tests/support/confirmations';
import { BABY_ID, buildBaby, buildFoodLog, buildRecipe, NOW } from '@tests/support/factories';
import { createSeededSession } from '@tests/support/seededSession';
import { setTimeZone } from '@tests/support/timeZone';

const TWIN_ID = 'twin';

function buildDraft(overrides: Partial<MealDraft> = {}): MealDraft {
  return { ...createMealDraft('meal', BABY_ID, 'mashed', { foodIds: ['banana'] }), ...overrides };
}

async function saveAndListLogs(draft: MealDraft): Promise<FoodLog[]> {
  const session = await createSeededSession({ babies: [buildBaby(), buildBaby({ id: TWIN_ID })] });
  await saveMeal(session, draft, acceptConfirmation, NOW);
  return selectMealLogs(session.database, draft.mealId);
}

describe('saveMeal', () => {
  it('writes one log per food and baby with a shared mealId', async () => {
    const logs = await saveAndListLogs(
      buildDraft({ babyIds: [BABY_ID, TWIN_ID], foodIds: ['banana', 'oats'] }),
    );

    expect(logs.map((log) => [log.babyId, log.foodId]).sort()).toEqual([
      [BABY_ID, 'banana'],
      [BABY_ID, 'oats'],
      [TWIN_ID, 'banana'],
      [TWIN_ID, 'oats'],
    ]);
  });

  it('writes one meal for three concurrent saves', async () => {
    const session = await createSeededSession();

    await Promise.all(
      [1, 2, 3].map(() => saveMeal(session, buildDraft(), acceptConfirmation, NOW)),
    );

    expect(await selectMealLogs(session.database, 'meal')).toHaveLength(1);
  });

  it('records nothing eaten for the one food that was refused', async () => {
    const draft = updateFood(buildDraft({ foodIds: ['banana', 'oats'] }), 'oats', {
      liking: 'refused',
    });

    expect(await saveAndListLogs(draft)).toMatchObject([
      { foodId: 'banana', liking: 'liked', amount: 'some' },
      { foodId: 'oats', liking: 'refused', amount: 'none' },
    ]);
  });

  it('records an amount for the one food that was liked in a refused meal', async () => {
    const draft = updateAllFoods(buildDraft({ foodIds: ['banana', 'oats'] }), {
      liking: 'refused',
    });

    expect(await saveAndListLogs(updateFood(draft, 'oats', { liking: 'liked' }))).toMatchObject([
      { amount: 'none' },
      { amount: 'some' },
    ]);
  });

  it('records the time of saving with the UTC offset, east positive', async () => {
    setTimeZone('Asia/Kathmandu');

    expect(await saveAndListLogs(buildDraft())).toMatchObject([
      { eatenAt: NOW.toISOString(), utcOffsetMinutes: 345 },
    ]);
  });

  it('raises the severity to the floor of the symptoms', async () => {
    expect(
      await saveAndListLogs(buildDraft({ reaction: 'mild', symptoms: ['wheeze'] })),
    ).toMatchObject([{ reaction: 'severe' }]);
  });

  it('applies the reaction only to the chosen baby', async () => {
    const logs = await saveAndListLogs(
      buildDraft({ babyIds: [BABY_ID, TWIN_ID], reaction: 'mild', reactionBabyIds: [TWIN_ID] }),
    );

    expect(logs.filter((log) => log.reaction === 'mild')).toMatchObject([{ babyId: TWIN_ID }]);
  });

  it('asks who reacted in a meal of two babies', async () => {
    await expect(
      saveAndListLogs(buildDraft({ babyIds: [BABY_ID, TWIN_ID], reaction: 'moderate' })),
    ).rejects.toHaveProperty('fieldErrors', { reactionBabyIds: 'Choose who reacted.' });
  });

  it('saves the details of a reaction on its suspects, with the onset after the meal', async () => {
    const draft = buildDraft({
      foodIds: ['banana', 'egg'],
      time: { eatenAt: '2027-01-08T18:00:00.000Z', utcOffsetMinutes: 0 },
      reaction: 'mild',
      ruledOutFoodIds: ['banana'],
      onset: { delayMinutes: 15 },
    });

    expect(await saveAndListLogs(draft)).toMatchObject([
      { reaction: 'none', reactionOnsetAt: null, isRuledOut: true },
      { reaction: 'mild', reactionOnsetAt: '2027-01-08T18:15:00.000Z', isRuledOut: false },
    ]);
  });

  it('keeps the reaction when the chosen baby is no longer in the meal', async () => {
    expect(
      await saveAndListLogs(buildDraft({ reaction: 'severe', reactionBabyIds: [TWIN_ID] })),
    ).toMatchObject([{ babyId: BABY_ID, reaction: 'severe' }]);
  });

  it('saves a food that has a warning', async () => {
    expect(await saveAndListLogs(buildDraft({ foodIds: ['honey'] }))).toMatchObject([
      { foodId: 'honey' },
    ]);
  });

  it.each<[Partial<MealDraft>, string | null]>([
    [{ reaction: 'mild' }, null],
    [{ reaction: 'moderate' }, 'moderate'],
    [{ reaction: 'severe' }, 'urgent'],
    [{ symptoms: ['localized_urticaria', 'single_vomiting'] }, 'urgent'],
  ])('follows %j with the notice %j', async (overrides, notice) => {
    const session = await createSeededSession();

    expect(await saveMeal(session, buildDraft(overrides), acceptConfirmation, NOW)).toEqual({
      mealId: 'meal',
      notice,
      hasPulledReaction: false,
    });
  });

  it('refuses an invalid draft', async () => {
    await expect(saveAndListLogs(buildDraft({ foodIds: [] }))).rejects.toHaveProperty(
      'fieldErrors.foodIds',
    );
  });

  it('refuses a baby that does not exist', async () => {
    await expect(saveAndListLogs(buildDraft({ babyIds: ['deleted'] }))).rejects.toThrow(
      'received deleted',
    );
  });
});

describe('openMealDraft', () => {
  it('gives a baby-led baby a texture that the recipe has', async () => {
    const session = await createSeededSession({
      baby: { feedingStyle: 'blw' },
      recipes: [buildRecipe({ id: 'porridge', textures: ['mashed'] })],
    });

    const draft = await openMealDraft(session, { babyId: BABY_ID, recipeId: 'porridge' }, NOW);

    expect(draft.defaultValues.form).toBe('mashed');
  });

  it('gives a baby-led baby purée at 5 months corrected', async () => {
    const session = await createSeededSession({
      baby: { feedingStyle: 'blw', birthDate: '2026-06-01', dueDate: '2026-08-01' },
    });

    const draft = await openMealDraft(session, { babyId: BABY_ID }, NOW);

    expect(draft.defaultValues.form).toBe('puree');
  });

  it('logs a food again without its reaction, symptoms or note', async () => {
    const log = buildFoodLog({ reaction: 'mild', symptoms: ['pruritic_rash'], note: 'Rash' });
    const session = await createSeededSession({ foodLogs: [log] });

    const draft = await openMealDraft(session, { babyId: BABY_ID, foodIds: [log.foodId] }, NOW);

    expect(draft).toMatchObject({ foodIds: ['banana'], reaction: 'none', symptoms: [], note: '' });
    expect(draft.mealId).not.toBe(log.mealId);
  });
});
