import { addDays } from 'date-fns/addDays';
import { setMeal } from '@/domain/planning/mealEdits';
import { listFoodServings } from '@/domain/planning/mealServings';
import { clearPlan, fillOpenSlots, replanWeek, revertChanges } from '@/domain/planning/planEdits';
import { createFoodsContent } from '@/domain/planning/plannedMeals';
import { replaceMeals } from '@/domain/planning/replaceMeals';
import type { Serving } from '@/lib/types';
import { openMealDraft, saveMeal } from '@/services/mealService';
import { getPlanOverview, savePlanSettings } from '@/services/planService';
import { saveRecords } from '@/services/recordService';
import type { Session } from '@/services/session';
import { TWIN } from '@tests/support/accountFixtures';
import { acceptConfirmation } from '@tests/support/confirmations';
import { BABY_ID, buildBaby, buildFood, buildFoodLog, NOW, TODAY } from '@tests/support/factories';
import { buildPlannedMeal } from '@tests/support/planRecords';
import {
  applyEdit,
  buildPorridgeMeal,
  createPlanSession,
  loadMeals,
  loadMenuMeals,
  loadWeek,
  PORRIDGE,
} from '@tests/support/planSession';

const LUNCH = { babyIds: [BABY_ID], date: TODAY, slot: 'lunch' as const };
const MINUTE_LATER = new Date(NOW.getTime() + 60_000);

function fillPlan(session: Session, now = NOW) {
  return applyEdit(session, (context, options) => fillOpenSlots(context, BABY_ID, options), now);
}

function setLunch(session: Session, foodId: string | null, date = TODAY) {
  const content = foodId === null ? null : createFoodsContent([foodId]);
  return applyEdit(session, (context, options) =>
    setMeal(context, { ...LUNCH, date }, content, options),
  );
}

async function loadFoodIds(session: Session) {
  return (await loadMeals(session)).map(({ foodIds }) => foodIds);
}

describe('planning', () => {
  it('fills seven days for both twins without a problem', async () => {
    const session = await createPlanSession({ babies: [buildBaby(), TWIN] });

    await fillPlan(session);

    expect(await loadMeals(session)).toHaveLength(7);
    expect(await loadWeek(session, TWIN.id)).toMatchObject({ problemCount: 0, shortfalls: [] });
  });

  it('plans nothing under 6 months until the readiness signs are confirmed', async () => {
    const session = await createPlanSession({ baby: { birthDate: '2026-08-01' } });
    expect(await fillPlan(session)).toEqual([]);

    await savePlanSettings(session, BABY_ID, { isReadinessConfirmed: true }, NOW);

    expect(await fillPlan(session)).toHaveLength(7);
  });

  it('keeps the remaining meals when the plan is extended', async () => {
    const session = await createPlanSession();
    await fillPlan(session);
    const lastMeals = (await loadMeals(session)).slice(5);
    const sixthDay = addDays(NOW, 5);
    expect(await loadWeek(session, BABY_ID, sixthDay)).toMatchObject({ isExtendable: true });

    await fillPlan(session, sixthDay);

    const meals = await loadMeals(session, BABY_ID, sixthDay);
    expect(meals.slice(0, 2)).toEqual(lastMeals);
    expect(meals.at(-1)?.date).toBe('2027-01-20');
  });

  it('keeps a chosen meal when planning again, and restores the others on undo', async () => {
    const session = await createPlanSession();
    await fillPlan(session);
    await setLunch(session, 'pear');
    const originalFoodIds = await loadFoodIds(session);

    const changes = await applyEdit(session, replanWeek, MINUTE_LATER);
    const replannedFoodIds = await loadFoodIds(session);
    await applyEdit(session, (context, options) => revertChanges(context, changes, options));

    expect(replannedFoodIds[0]).toEqual(['pear']);
    expect(replannedFoodIds).not.toEqual(originalFoodIds);
    expect(await loadFoodIds(session)).toEqual(originalFoodIds);
  });

  it('does not undo a slot that has changed since', async () => {
    const session = await createPlanSession();
    const changes = await fillPlan(session);
    await setLunch(session, 'pear', '2027-01-15');

    await applyEdit(session, (context, options) => revertChanges(context, changes, options));

    expect(await loadFoodIds(session)).toEqual([['pear']]);
    expect(await loadWeek(session)).toMatchObject({ shortfalls: [] });
  });

  it('fills an emptied slot only after the week is cleared', async () => {
    const session = await createPlanSession();
    await fillPlan(session);
    await setLunch(session, null);
    await fillPlan(session);
    expect(await loadMeals(session)).toHaveLength(6);

    await applyEdit(session, (context, options) => clearPlan(context, BABY_ID, options));

    expect(await loadWeek(session)).toBeNull();
    expect(await fillPlan(session)).toHaveLength(7);
  });

  it('marks a meal after a reaction until it is replaced', async () => {
    const session = await createPlanSession({ plannedMeals: [buildPlannedMeal()] });
    await saveRecords(session, { foodLogs: [buildFoodLog({ reaction: 'moderate' })] });
    expect(await loadWeek(session)).toMatchObject({ problemCount: 1 });

    await applyEdit(session, (context, options) => replaceMeals(context, [BABY_ID], options));

    expect(await loadWeek(session)).toMatchObject({ problemCount: 0 });
  });

  it('shares the cooking days with a twin, but not the meal count', async () => {
    const session = await createPlanSession({ babies: [buildBaby(), TWIN] });

    await savePlanSettings(session, BABY_ID, { cookingDayCount: 2, mealCount: 3 }, NOW);

    expect(await getPlanOverview(session, TWIN.id, NOW)).toMatchObject({
      preferences: { cookingDayCount: 2, mealCount: null },
    });
  });
});

it('suggests no serving with a new food on the day of an allergen step', async () => {
  const allergenStep = { allergenId: 'egg' as const, foodId: 'egg', dayNumber: 1, amount: '¼ tsp' };
  const servings: Serving[] = [
    { texture: 'mashed', cut: 'mash', text: 'Mash with pear.', foodIds: ['pear'] },
    { texture: 'mashed', cut: 'mash', text: 'Mash it.', foodIds: [] },
  ];
  const banana = buildFood({ servingByStage: { 1: [], 2: servings, 3: [], 4: [] } });
  const meals = [buildPlannedMeal({ allergenStep }), buildPlannedMeal({ date: '2027-01-10' })];
  const foods = [banana, buildFood({ id: 'pear' })];
  const overview = await getPlanOverview(
    await createPlanSession({ foods, plannedMeals: meals }),
    BABY_ID,
    NOW,
  );

  expect(
    overview && meals.flatMap((meal) => listFoodServings(overview.context, meal)),
  ).toMatchObject([{ serving: { text: 'Mash it.' } }, { serving: { text: 'Mash with pear.' } }]);
});

describe('logging a planned meal', () => {
  async function logFirstMeal(session: Session) {
    const [menuMeal] = await loadMenuMeals(session);
    const draft = await openMealDraft(session, { babyId: BABY_ID, ...menuMeal?.prefill }, NOW);
    await saveMeal(session, draft, acceptConfirmation, NOW);
    return (await loadMenuMeals(session))[0]?.loggedMeal;
  }

  it('logs the planned ingredients with the recipe, and a side by itself', async () => {
    const meal = buildPorridgeMeal({ foodIds: ['millet', 'pear'], sideFoodIds: ['pear'] });

    const loggedMeal = await logFirstMeal(await createPlanSession({ plannedMeals: [meal] }));

    expect(loggedMeal?.entries.map(({ log }) => [log.foodId, log.recipeId]).sort()).toEqual([
      ['millet', 'porridge'],
      ['pear', null],
    ]);
  });

  it('dates yesterday’s dinner to the evening', async () => {
    const dinner = buildPlannedMeal({ date: '2027-01-08', slot: 'dinner' });
    const session = await createPlanSession({ plannedMeals: [dinner, buildPlannedMeal()] });

    expect((await logFirstMeal(session))?.eatenAt).toBe(new Date(2027, 0, 8, 18).toISOString());
  });

  it.each([
    [['banana'], true],
    [['banana', 'pear'], false],
  ])('with a twin who has %j, logs for both: %s', async (foodIds, expected) => {
    const session = await createPlanSession({
      babies: [buildBaby(), TWIN],
      plannedMeals: [buildPlannedMeal(), buildPlannedMeal({ babyId: TWIN.id, foodIds })],
    });

    await logFirstMeal(session);

    const [twinMeal] = await loadMenuMeals(session, TWIN.id);
    expect(twinMeal?.loggedMeal !== null).toBe(expected);
  });
});

describe('a logged recipe', () => {
  const { recipeId, foodIds } = buildPorridgeMeal();
  const foodLogs = [buildFoodLog({ recipeId, foodId: foodIds[0], eatenAt: NOW.toISOString() })];

  it('has its recipe in the diary meal of its slot', async () => {
    const session = await createPlanSession({ foodLogs, plannedMeals: [buildPorridgeMeal()] });

    expect(await loadMenuMeals(session)).toMatchObject([
      { loggedMeal: { entries: [{ recipe: { id: recipeId } }] } },
    ]);
  });

  it('has storage notes only for the twin who eats its frozen portion', async () => {
    const session = await createPlanSession({
      babies: [buildBaby(), TWIN],
      recipes: [{ ...PORRIDGE, isFreezable: true }],
      foodLogs,
      plannedMeals: [
        buildPorridgeMeal(),
        buildPorridgeMeal({ babyId: TWIN.id, date: '2027-01-14', storage: 'freezer' }),
      ],
    });

    const weeks = [await loadWeek(session), await loadWeek(session, TWIN.id)];

    expect(weeks.map((week) => week?.days.flatMap(({ notes }) => notes))).toMatchObject([
      [],
      [{ type: 'freeze' }, { type: 'thaw' }],
    ]);
  });
});
