import { selectPlannedMeals } from '@/db/planQueries';
import { selectFoodStates } from '@/db/recordQueries';
import { createCustomFoodDraft } from '@/domain/foods/customFood';
import { searchFoods } from '@/domain/logging/mealOptions';
import {
  mergeCustomFood,
  setCustomFoodStatus,
  updateCustomFood,
} from '@/services/customFoodService';
import { getMealOptions } from '@/services/mealService';
import { saveRecords } from '@/services/recordService';
import type { Session } from '@/services/session';
import { TWIN } from '@tests/support/accountFixtures';
import { acceptConfirmation, declineConfirmation } from '@tests/support/confirmations';
import {
  addDish,
  editDish,
  getCustomFood,
  loadPausedAllergenIds,
  loadVerdict,
  logFoods,
} from '@tests/support/dishes';
import {
  BABY_ID,
  buildBaby,
  buildCustomFood,
  buildFoodLog,
  buildFoodState,
  NOW,
  TODAY,
} from '@tests/support/factories';
import { listLogs } from '@tests/support/mealEdits';
import { buildPlannedMeal } from '@tests/support/planRecords';
import type { SessionSeed } from '@tests/support/seededSession';
import { createStarterSession } from '@tests/support/starterSession';

const foodId = 'custom:avacado';
const FOOD = buildCustomFood({ id: foodId, name: 'Avacado' });
const SESAME_FOOD = buildCustomFood({ ...FOOD, allergenIds: ['sesame'] });
const REACTION_LOG = buildFoodLog({ foodId, reaction: 'moderate' });
const MERGE = { sourceId: foodId, targetId: 'avocado' };

function createSession(seed: SessionSeed = {}) {
  return createStarterSession({ customFoods: [FOOD], ...seed });
}

async function listMatchIds(session: Session, query: string) {
  return searchFoods(await getMealOptions(session, BABY_ID, TODAY), query).matches.map(
    ({ id }) => id,
  );
}

describe('an edit', () => {
  it('keeps the id of a renamed food', async () => {
    const session = await createSession();

    await editDish(session, foodId, { name: 'Grandma’s special' });

    expect(await listMatchIds(session, 'grandma')).toEqual([foodId]);
  });

  it('frees the former name for another food', async () => {
    const session = await createSession();
    await editDish(session, foodId, { name: 'Grandma’s special' });

    expect(await addDish(session, 'Avacado')).toBe('custom:avacado~2');
  });

  it('removes an allergen without asking when no pause depends on it', async () => {
    const session = await createSession({ customFoods: [SESAME_FOOD] });

    await editDish(session, foodId, { allergenIds: [] }, declineConfirmation);

    expect(await getCustomFood(session, foodId)).toMatchObject({ allergenIds: [] });
  });

  it.each([
    [declineConfirmation, ['sesame']],
    [acceptConfirmation, []],
  ])('follows the answer %p about ending a pause', async (confirmPauseEnd, expected) => {
    const session = await createSession({ customFoods: [SESAME_FOOD], foodLogs: [REACTION_LOG] });

    await editDish(session, foodId, { allergenIds: [] }, confirmPauseEnd);

    expect(await loadPausedAllergenIds(session)).toEqual(expected);
  });

  it('asks about the twin’s pause too', async () => {
    const foodLogs = [{ ...REACTION_LOG, babyId: TWIN.id }];
    const session = await createSession({
      babies: [buildBaby(), TWIN],
      customFoods: [SESAME_FOOD],
      foodLogs,
    });

    expect(await editDish(session, foodId, { allergenIds: [] }, declineConfirmation)).toBe(false);
  });

  it('keeps the pause of a 1.0 food that gains ingredients', async () => {
    const session = await createSession({ customFoods: [SESAME_FOOD], foodLogs: [REACTION_LOG] });

    await editDish(session, foodId, { labelText: 'avocado, tahini' });

    expect(await loadPausedAllergenIds(session)).toEqual(['sesame']);
  });

  it('keeps an allergen that was pulled while the sheet was open', async () => {
    const session = await createSession();
    await saveRecords(session, { customFoods: [SESAME_FOOD] });

    await updateCustomFood(
      session,
      FOOD,
      { ...createCustomFoodDraft(FOOD), name: 'Dip' },
      acceptConfirmation,
      NOW,
    );

    expect(await getCustomFood(session, foodId)).toMatchObject({
      name: 'Dip',
      allergenIds: ['sesame'],
    });
  });
});

describe('a status', () => {
  it.each(['archived', 'deleted'] as const)('of %s hides the food from search', async (status) => {
    const session = await createSession();

    await setCustomFoodStatus(session, foodId, status, NOW);

    expect(await listMatchIds(session, 'avac')).toEqual([]);
  });

  it('of archived leaves the food to be found by its whole name', async () => {
    const session = await createSession();

    await setCustomFoodStatus(session, foodId, 'archived', NOW);

    expect(await listMatchIds(session, 'avacado')).toEqual([foodId]);
  });

  it.each<[string, SessionSeed]>([
    ['logged', { foodLogs: [buildFoodLog({ foodId })] }],
    ['avoided', { foodStates: [buildFoodState({ foodId, isAvoided: true })] }],
  ])('of deleted is refused for a food that is %s', async (_description, seed) => {
    const session = await createSession(seed);

    await expect(setCustomFoodStatus(session, foodId, 'deleted', NOW)).rejects.toHaveProperty(
      'fieldErrors.status',
    );
  });
});

describe('a merge of "Avacado" into Avocado', () => {
  async function mergeFood(seed: SessionSeed) {
    const session = await createSession(seed);
    await mergeCustomFood(session, MERGE, declineConfirmation, NOW);
    return session;
  }

  it('moves the logs of every baby', async () => {
    const foodLogs = [buildFoodLog({ foodId }), buildFoodLog({ foodId, babyId: TWIN.id })];

    const session = await mergeFood({ babies: [buildBaby(), TWIN], foodLogs });

    expect(await listLogs(session)).toMatchObject([{ foodId: 'avocado' }]);
    expect(await listLogs(session, TWIN.id)).toMatchObject([{ foodId: 'avocado' }]);
  });

  it('moves a pause', async () => {
    const session = await mergeFood({ foodLogs: [REACTION_LOG] });

    expect(await loadVerdict(session, 'avocado')).toMatchObject({ level: 'dont_give' });
  });

  it('keeps a pause ended that the doctor cleared', async () => {
    const acknowledgedReactions = [
      { logId: REACTION_LOG.id, reaction: REACTION_LOG.reaction, symptoms: [] },
    ];

    const session = await mergeFood({
      foodLogs: [REACTION_LOG],
      foodStates: [buildFoodState({ foodId, acknowledgedReactions })],
    });

    expect(await loadVerdict(session, 'avocado')).toMatchObject({ level: 'eats_already' });
  });

  it('moves an avoidance, with the more serious reason', async () => {
    const session = await mergeFood({
      foodStates: [
        buildFoodState({ foodId, isAvoided: true, avoidReason: 'allergy' }),
        buildFoodState({ foodId: 'avocado', isAvoided: true, avoidReason: 'family_choice' }),
      ],
    });

    expect(await selectFoodStates(session.database, BABY_ID)).toMatchObject([
      { foodId: 'avocado', isAvoided: true, avoidReason: 'allergy' },
      { foodId, isAvoided: false },
    ]);
  });

  it.each([
    [{ foodIds: [foodId, 'avocado'] }, { foodIds: ['avocado'] }],
    [
      { foodIds: ['pear', foodId], sideFoodIds: [foodId] },
      { foodIds: ['pear', 'avocado'], sideFoodIds: ['avocado'] },
    ],
    [
      {
        dishId: foodId,
        cookingDate: TODAY,
        foodIds: [foodId, 'lime', 'egg'],
        sideFoodIds: ['egg'],
      },
      { foodIds: ['avocado', 'egg'], sideFoodIds: ['egg'] },
    ],
  ])('moves the planned meal %j', async (content, expectedContent) => {
    const session = await mergeFood({ plannedMeals: [buildPlannedMeal(content)] });

    expect(await selectPlannedMeals(session.database, TODAY)).toEqual([
      buildPlannedMeal(expectedContent),
    ]);
  });

  it('changes nothing when the parent keeps the pause of an allergen that Avocado lacks', async () => {
    const session = await mergeFood({ customFoods: [SESAME_FOOD], foodLogs: [REACTION_LOG] });

    expect(await listLogs(session)).toMatchObject([{ foodId }]);
  });

  it('counts one offer for a dish that had Avocado as its ingredient', async () => {
    const session = await createSession();
    await editDish(session, foodId, { labelText: 'avocado' });
    await logFoods(session, [foodId]);

    await mergeCustomFood(session, MERGE, declineConfirmation, NOW);

    expect(await listLogs(session)).toMatchObject([{ foodId: 'avocado' }]);
  });
});
