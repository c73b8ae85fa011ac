import type { RecipeDetail } from '@/domain/recipes/recipeDetail';
import {
  EMPTY_RECIPE_FILTER,
  filterFavorites,
  filterRecipes,
  type RecipeFilter,
} from '@/domain/recipes/recipeFilter';
import type { Recipe } from '@/lib/types';
import { getDashboard } from '@/services/dashboardService';
import { setFavorite } from '@/services/favoriteService';
import { openMealDraft } from '@/services/mealService';
import { getRecipeDetail, getRecipeCatalog } from '@/services/recipeService';
import {
  BABY_ID,
  buildFoodLog,
  buildFoodState,
  buildProgress,
  buildRecipe,
  NOW,
} from '@tests/support/factories';
import { createSeededSession, type SessionSeed } from '@tests/support/seededSession';

const milkAllergySeed: SessionSeed = {
  baby: { knownAllergenIds: ['milk'] },
  recipes: [buildRecipe({ foodIds: ['oats', 'yogurt'], allergenIds: ['milk'] })],
};

async function listRecipeIds(
  seed: SessionSeed,
  overrides: Partial<RecipeFilter> = {},
  query = '',
): Promise<string[]> {
  const catalog = await getRecipeCatalog(await createSeededSession(seed), BABY_ID, NOW);
  if (!catalog) throw new Error('The session has no recipes');
  const filter = { ...catalog.defaultFilter, ...overrides };
  return filterRecipes(catalog.index, filter, query).map(({ recipe }) => recipe.id);
}

async function listRecommendedIds(seed: SessionSeed): Promise<string[]> {
  const dashboard = await getDashboard(await createSeededSession(seed), BABY_ID, NOW);
  return dashboard.recipes.map(({ recipe }) => recipe.id);
}

async function loadDetail(seed: SessionSeed): Promise<RecipeDetail | null> {
  return getRecipeDetail(await createSeededSession(seed), BABY_ID, 'porridge', NOW);
}

describe('exclusions', () => {
  it.each<[string, Partial<Recipe>, SessionSeed]>([
    ['a known allergen', { allergenIds: ['milk'] }, { baby: { knownAllergenIds: ['milk'] } }],
    [
      'an allergen that only its food is tagged with',
      { foodIds: ['yogurt'] },
      { baby: { knownAllergenIds: ['milk'] } },
    ],
    [
      'a paused allergen',
      { allergenIds: ['egg'] },
      { progress: [buildProgress({ state: 'paused' })] },
    ],
    ['a paused food', {}, { foodLogs: [buildFoodLog({ foodId: 'oats', reaction: 'moderate' })] }],
    ['an avoided food', {}, { foodStates: [buildFoodState({ foodId: 'oats', isAvoided: true })] }],
    ['another diet', { diet: 'omnivore' }, { baby: { diet: 'pescatarian' } }],
    ['a later stage', { stage: 3 }, {}],
  ])(
    'keep a recipe with %s off the list and the Dashboard',
    async (_description, overrides, records) => {
      const seed = { ...records, recipes: [buildRecipe(overrides)] };

      expect(await listRecipeIds(seed)).toEqual([]);
      expect(await listRecommendedIds(seed)).toEqual([]);
    },
  );

  it('end when the filter is cleared', async () => {
    expect(await listRecipeIds(milkAllergySeed, EMPTY_RECIPE_FILTER)).toEqual(['porridge']);
  });

  it('leave a favorite listed, with a warning', async () => {
    const session = await createSeededSession(milkAllergySeed);
    await setFavorite(session, 'porridge', true, NOW);

    const catalog = await getRecipeCatalog(session, BABY_ID, NOW);

    expect(catalog && filterFavorites(catalog.index, '')).toMatchObject([
      { verdict: { level: 'dont_give' } },
    ]);
  });

  it('keep a first peanut off the Dashboard with severe eczema', async () => {
    const recipes = [buildRecipe({ allergenIds: ['peanut'] })];

    expect(await listRecommendedIds({ baby: { eczemaSeverity: 'severe' }, recipes })).toEqual([]);
  });

  it('keep finger food off the Dashboard at 5 months', async () => {
    const recipes = (['finger', 'puree'] as const).map((texture) =>
      buildRecipe({
        id: texture,
        textures: [texture],
        stage: 1,
        minAgeMonths: 4,
        foodIds: ['banana'],
      }),
    );

    expect(await listRecommendedIds({ baby: { birthDate: '2026-08-01' }, recipes })).toEqual([
      'puree',
    ]);
  });
});

describe('filters', () => {
  it.each<[Partial<RecipeFilter>, Partial<Recipe>]>([
    [{ stage: 1 }, { stage: 1 }],
    [{ texture: 'finger' }, { textures: ['mashed', 'finger'] }],
    [{ audience: 'family' }, { audience: 'family' }],
    [{ maxPrepMinutes: 15 }, { prepMinutes: 15 }],
  ])('apply %j', async (filter, overrides) => {
    const recipes = [buildRecipe(), buildRecipe({ id: 'match', ...overrides })];

    expect(await listRecipeIds({ recipes }, filter)).toEqual(['match']);
  });

  it.each(['VELOUTE', 'courgette'])('find %j by title or ingredient', async (query) => {
    const recipes = [
      buildRecipe(),
      buildRecipe({ id: 'soup', title: 'Green velouté', foodIds: ['zucchini'] }),
    ];

    expect(await listRecipeIds({ recipes }, {}, query)).toEqual(['soup']);
  });
});

describe('ranking', () => {
  it.each<[string, Partial<Recipe>, SessionSeed]>([
    ['the baby’s stage to an earlier one', { stage: 3 }, { baby: { birthDate: '2026-03-01' } }],
    ['the feeding style', { textures: ['finger'] }, { baby: { feedingStyle: 'blw' } }],
    [
      'short prep for store-bought food',
      { prepMinutes: 10 },
      { baby: { foodSource: 'storebought' } },
    ],
    ['a liked food', { foodIds: ['banana'] }, { foodLogs: [buildFoodLog()] }],
    [
      'an allergen that is due again',
      { allergenIds: ['egg'] },
      { progress: [buildProgress({ state: 'introduced' })] },
    ],
  ])('prefers %s, in either input order', async (_description, overrides, seed) => {
    const other = buildRecipe({ id: 'other' });
    const preferred = buildRecipe({ id: 'preferred', ...overrides });

    expect(await listRecipeIds({ ...seed, recipes: [other, preferred] })).toEqual([
      'preferred',
      'other',
    ]);
    expect(await listRecipeIds({ ...seed, recipes: [preferred, other] })).toEqual([
      'preferred',
      'other',
    ]);
  });

  it.each(['a', 'b'])(
    'lists the recipe %s last when its allergen is not started',
    async (eggId) => {
      const recipes = ['a', 'b'].map((id) =>
        buildRecipe({ id, allergenIds: id === eggId ? ['egg'] : [] }),
      );

      expect((await listRecipeIds({ recipes }))[1]).toBe(eggId);
    },
  );

  it.each(['a', 'b'])(
    'lists the unlocked recipe %s before an equally good locked one',
    async (freeId) => {
      const recipes = ['a', 'b'].map((id) => buildRecipe({ id, premium: id !== freeId }));

      expect((await listRecipeIds({ recipes }))[0]).toBe(freeId);
    },
  );

  it('gives the Dashboard three recipes, unlocked first', async () => {
    const recipes = ['a', 'b', 'c', 'd'].map((id) => buildRecipe({ id, premium: id === 'b' }));

    expect((await listRecommendedIds({ recipes })).sort()).toEqual(['a', 'c', 'd']);
  });
});

describe('getRecipeDetail', () => {
  it('warns about an excluded allergen', async () => {
    expect((await loadDetail(milkAllergySeed))?.verdict.reasons[0]).toMatchObject({
      type: 'allergen',
      restriction: 'avoided',
      allergenId: 'milk',
    });
  });

  it('has the serving note of the stage, and marks new foods', async () => {
    expect((await loadDetail({ recipes: [buildRecipe()] }))?.body).toMatchObject({
      servingNote: 'Serve it thick.',
      ingredients: [
        { foodId: 'oats', verdict: { level: 'new' } },
        { name: 'Water', verdict: null },
      ],
    });
  });

  it.each([
    ['2027-02-01T00:00:00.000Z', false],
    ['2027-01-01T00:00:00.000Z', true],
  ])(
    'with a subscription until %s sets isLocked to %s, offline',
    async (premiumExpiresAt, isLocked) => {
      const detail = await loadDetail({
        recipes: [buildRecipe({ premium: true })],
        premiumExpiresAt,
      });

      expect(detail?.isLocked).toBe(isLocked);
      expect(detail?.body === null).toBe(isLocked);
    },
  );

  it('prefills "Log as eaten" with the linked foods and the recipeId', async () => {
    const session = await createSeededSession(milkAllergySeed);
    const detail = await getRecipeDetail(session, BABY_ID, 'porridge', NOW);

    expect(
      await openMealDraft(session, { babyId: BABY_ID, ...detail?.mealPrefill }, NOW),
    ).toMatchObject({
      foodIds: ['oats', 'yogurt'],
      originsByFoodId: { oats: [{ recipeId: 'porridge' }], yogurt: [{ recipeId: 'porridge' }] },
    });
  });
});
