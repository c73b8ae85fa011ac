import {
  addMealSide,
  moveMeal,
  removeMealFood,
  setMeal,
  type SlotPosition,
} from '@/domain/planning/mealEdits';
import { replanWeek } from '@/domain/planning/planEdits';
import { createFoodsContent, type MealContent } from '@/domain/planning/plannedMeals';
import type { Session } from '@/services/session';
import { TWIN } from '@tests/support/accountFixtures';
import { BABY_ID, buildBaby, TODAY } from '@tests/support/factories';
import { buildPlannedMeal } from '@tests/support/planRecords';
import {
  applyEdit,
  buildPorridgeMeal,
  createPlanSession,
  loadMeals,
  loadWeek,
  PORRIDGE,
} from '@tests/support/planSession';

const TOMORROW = '2027-01-10';
const BREAKFAST = { babyIds: [BABY_ID], date: TODAY, slot: 'breakfast' as const };
const LEFTOVER = buildPorridgeMeal({ date: TOMORROW, storage: 'refrigerator' });
const BATCH = [buildPorridgeMeal(), LEFTOVER];

function setBreakfast(session: Session, content: MealContent | null, babyIds = [BABY_ID]) {
  const target = { ...BREAKFAST, babyIds };
  return applyEdit(session, (context, options) => setMeal(context, target, content, options));
}

function moveBreakfast(session: Session, destination: SlotPosition) {
  return applyEdit(session, (context, options) =>
    moveMeal(context, BREAKFAST, destination, options),
  );
}

describe('setMeal', () => {
  it('plans another meal for the leftover of a swapped dish', async () => {
    const session = await createPlanSession({ plannedMeals: BATCH });

    await setBreakfast(session, createFoodsContent(['pear']));

    expect(await loadMeals(session)).toMatchObject([{ foodIds: ['pear'] }, { storage: 'none' }]);
    expect(await loadWeek(session)).toMatchObject({ problemCount: 0 });
  });

  it('cooks a chosen leftover on its own day once the cooking day is removed', async () => {
    const plannedMeals = [buildPorridgeMeal(), { ...LEFTOVER, isChosen: true }];
    const session = await createPlanSession({ plannedMeals });

    await setBreakfast(session, null);

    expect(await loadMeals(session)).toMatchObject([
      { recipeId: 'porridge', cookingDate: TOMORROW, storage: 'none' },
    ]);
  });

  it('changes nothing else while a twin still has the dish', async () => {
    const session = await createPlanSession({
      babies: [buildBaby(), TWIN],
      plannedMeals: [...BATCH, buildPorridgeMeal({ babyId: TWIN.id })],
    });

    expect(await setBreakfast(session, null)).toHaveLength(1);
  });

  it('refuses for both twins a food that one cannot have', async () => {
    const babies = [buildBaby(), { ...TWIN, knownAllergenIds: ['milk' as const] }];
    const session = await createPlanSession({ babies });

    await expect(
      setBreakfast(session, createFoodsContent(['yogurt']), [BABY_ID, TWIN.id]),
    ).rejects.toThrow('Noé has a known allergy to milk.');
    expect(await loadMeals(session)).toEqual([]);
  });

  it('refuses a locked recipe', async () => {
    const session = await createPlanSession({ recipes: [{ ...PORRIDGE, premium: true }] });

    await expect(setBreakfast(session, buildPorridgeMeal())).rejects.toThrow('needs Premium');
  });
});

describe('moveMeal', () => {
  it('exchanges two meals', async () => {
    const plannedMeals = [buildPorridgeMeal(), buildPlannedMeal({ date: TOMORROW })];
    const session = await createPlanSession({ plannedMeals });

    await moveBreakfast(session, { date: TOMORROW, slot: 'lunch' });

    expect(await loadMeals(session)).toMatchObject([
      { date: TODAY, slot: 'breakfast', foodIds: ['banana'] },
      { date: TOMORROW, slot: 'lunch', recipeId: 'porridge', cookingDate: TOMORROW },
    ]);
  });

  it.each([
    ['2027-01-12', TOMORROW, 'refrigerator'],
    ['2027-01-13', '2027-01-13', 'none'],
  ])('to %s, after its leftover, is cooked on %s', async (date, cookingDate, storage) => {
    const session = await createPlanSession({ plannedMeals: BATCH });

    await moveBreakfast(session, { date, slot: 'breakfast' });

    expect(await loadMeals(session)).toMatchObject([
      { date: TOMORROW, cookingDate: TOMORROW, storage: 'none' },
      { date, cookingDate, storage },
    ]);
  });

  it('refuses to put an allergen step at dinner', async () => {
    const allergenStep = {
      allergenId: 'egg' as const,
      foodId: 'egg',
      dayNumber: 1,
      amount: '¼ tsp',
    };
    const step = buildPlannedMeal({ slot: 'breakfast', foodIds: ['egg'], allergenStep });
    const session = await createPlanSession({ plannedMeals: [step] });

    await expect(moveBreakfast(session, { date: TODAY, slot: 'dinner' })).rejects.toThrow(
      'early in the day',
    );
  });
});

describe('sides', () => {
  function addBreakfastSide(session: Session, foodId: string, date = TODAY) {
    const target = { ...BREAKFAST, date };
    return applyEdit(session, (context, options) => addMealSide(context, target, foodId, options));
  }

  function removeBreakfastFood(session: Session, foodId: string) {
    return applyEdit(session, (context, options) =>
      removeMealFood(context, BREAKFAST, foodId, options),
    );
  }

  it('adds a side once, and removes it', async () => {
    const session = await createPlanSession({ plannedMeals: [buildPorridgeMeal()] });

    for (const foodId of ['pear', 'pear', 'mango']) await addBreakfastSide(session, foodId);
    await removeBreakfastFood(session, 'mango');

    expect(await loadMeals(session)).toMatchObject([
      { foodIds: ['oats', 'pear'], sideFoodIds: ['pear'] },
    ]);
  });

  it('refuses honey at 8 months', async () => {
    const session = await createPlanSession({ plannedMeals: [buildPorridgeMeal()] });

    await expect(addBreakfastSide(session, 'honey')).rejects.toThrow('Wait until');
  });

  it('does not leave a topping by itself', async () => {
    const meal = buildPlannedMeal({ slot: 'breakfast', foodIds: ['banana', 'peanut-butter'] });
    const session = await createPlanSession({ plannedMeals: [meal] });

    expect(await removeBreakfastFood(session, 'banana')).toEqual([]);
  });

  it('keeps an edited leftover servable when the week is planned again', async () => {
    const session = await createPlanSession({ plannedMeals: BATCH });
    await addBreakfastSide(session, 'pear', TOMORROW);

    await applyEdit(session, replanWeek);

    expect(await loadMeals(session)).toContainEqual(
      expect.objectContaining({ recipeId: 'porridge', sideFoodIds: ['pear'] }),
    );
    expect(await loadWeek(session)).toMatchObject({ problemCount: 0 });
  });
});
