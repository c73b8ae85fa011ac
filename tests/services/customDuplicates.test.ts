import { searchFoods } from '@/domain/logging/mealOptions';
import { mergeCustomFood } from '@/services/customFoodService';
import { getMealOptions } from '@/services/mealService';
import { declineConfirmation } from '@tests/support/confirmations';
import { editDish, getCustomFood, loadVerdict, logFoods } from '@tests/support/dishes';
import {
  BABY_ID,
  buildCustomFood,
  buildFoodLog,
  buildFoodState,
  NOW,
  TODAY,
} from '@tests/support/factories';
import { listLogs } from '@tests/support/mealEdits';
import type { SessionSeed } from '@tests/support/seededSession';
import { createStarterSession } from '@tests/support/starterSession';

const foodId = 'custom:fonio';
const ALLERGY = buildFoodState({ foodId, isAvoided: true, avoidReason: 'allergy' });

function createSession(seed: SessionSeed = {}, name = 'Fonio') {
  return createStarterSession({ customFoods: [buildCustomFood({ id: foodId, name })], ...seed });
}

describe('two custom foods that a join kept apart', () => {
  const otherId = `${foodId}~2`;

  it.each([
    ['Dal (Sam)', 'Dal', 'dont_give'],
    ['Dal', 'DAL (Sam)', 'dont_give'],
    ['Pouch (pear) (Sam)', 'Pouch (pear)', 'dont_give'],
    ['Pouch (apple)', 'Pouch (pear)', 'new'],
  ])('share an allergy or pause of %j with %j as %s', async (name, otherName, level) => {
    const customFoods = [
      buildCustomFood({ id: foodId, name }),
      buildCustomFood({ id: otherId, name: otherName }),
    ];
    const foodLogs = [buildFoodLog({ foodId, reaction: 'moderate' })];

    for (const restriction of [{ foodStates: [ALLERGY] }, { foodLogs }]) {
      const session = await createSession({ customFoods, ...restriction });

      expect(await loadVerdict(session, otherId)).toMatchObject({ level });
    }
  });
});

describe('a custom food whose name the library gained later', () => {
  it('precedes the library food in a search', async () => {
    const options = await getMealOptions(await createSession(), BABY_ID, TODAY);

    expect(searchFoods(options, 'fonio').matches).toMatchObject([{ id: foodId }, { id: 'fonio' }]);
  });

  it('can be edited under that name', async () => {
    const session = await createSession();

    await editDish(session, foodId, { allergenIds: ['peanut'] });

    expect(await getCustomFood(session, foodId)).toMatchObject({
      name: 'Fonio',
      allergenIds: ['peanut'],
    });
  });

  it('can be logged, and merged into the library food', async () => {
    const session = await createSession();
    await logFoods(session, [foodId]);

    await mergeCustomFood(
      session,
      { sourceId: foodId, targetId: 'fonio' },
      declineConfirmation,
      NOW,
    );

    expect(await listLogs(session)).toMatchObject([{ foodId: 'fonio' }]);
  });

  it.each([
    ['Fonio', 'fonio', 'dont_give'],
    ['ACHA', 'fonio', 'dont_give'],
    ['Rice cake', 'rice-cakes', 'dont_give'],
    ['Masa', 'tamal', 'dont_give'],
    ['Fonio surprise', 'fonio', 'new'],
  ])('named %j and avoided gives %s the level %s', async (name, libraryFoodId, level) => {
    const session = await createSession({ foodStates: [ALLERGY] }, name);

    expect(await loadVerdict(session, libraryFoodId)).toMatchObject({ level });
  });

  it.each([
    ['Fonio', 'fonio', 'dont_give'],
    ['Breast milk', 'breast-milk', 'new'],
  ])('named %j and paused gives %s the level %s', async (name, libraryFoodId, level) => {
    const foodLogs = [buildFoodLog({ foodId, reaction: 'moderate' })];
    const session = await createSession({ foodLogs }, name);

    expect(await loadVerdict(session, libraryFoodId)).toMatchObject({ level });
  });
});
