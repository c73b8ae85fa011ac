import type { LinkedItems } from '@/domain/advice/linkedItems';
import type { Article } from '@/lib/types';
import { getLinkedItems } from '@/services/adviceService';
import { BABY_ID, buildArticle, buildFood, buildFoodLog, NOW } from '@tests/support/factories';
import { createSeededSession, type SessionSeed } from '@tests/support/seededSession';
import { TEST_FOODS } from '@tests/support/testContent';
import { PORRIDGE, YOGURT_BOWL, YOGURT_OATS } from '@tests/support/testRecipes';

const MILK_REACTION = { foodLogs: [buildFoodLog({ foodId: 'yogurt', reaction: 'severe' })] };

async function loadGroups(overrides: Partial<Article>, seed: SessionSeed = {}) {
  const article = buildArticle(overrides);
  const recipes = [PORRIDGE, YOGURT_BOWL, YOGURT_OATS];
  const session = await createSeededSession({ articles: [article], recipes, ...seed });
  return getLinkedItems(session, BABY_ID, article.id, NOW);
}

function listIds({ foods = [], recipes = [] }: Partial<LinkedItems> = {}) {
  return [...foods.map(({ food }) => food.id), ...recipes.map(({ recipe }) => recipe.id)];
}

it('sets apart what is too early or paused', async () => {
  const groups = await loadGroups(
    { foodIds: ['pear', 'honey', 'cheddar'], recipeIds: [PORRIDGE.id, YOGURT_BOWL.id] },
    MILK_REACTION,
  );

  expect(listIds(groups?.suitable)).toEqual(['pear', PORRIDGE.id]);
  expect(listIds(groups?.unsuitable)).toEqual(['honey', 'cheddar', 'yogurt-bowl']);
});

it('lists a recipe as the variant that the baby can have', async () => {
  const groups = await loadGroups({ recipeIds: [YOGURT_OATS.id] }, MILK_REACTION);

  expect(groups?.suitable.recipes).toMatchObject([{ recipe: { title: 'Pear oats' } }]);
});

it('omits withdrawn, unknown and repeated items', async () => {
  const groups = await loadGroups(
    { foodIds: ['pear', 'quince', 'unknown', 'pear'], recipeIds: ['withdrawn'] },
    { foods: [...TEST_FOODS, buildFood({ id: 'quince', name: 'Quince', status: 'archived' })] },
  );

  expect(listIds(groups?.suitable)).toEqual(['pear']);
  expect(listIds(groups?.unsuitable)).toEqual([]);
});

it('returns null for a locked article', async () => {
  expect(await loadGroups({ foodIds: ['pear'], premium: true })).toBeNull();
});
