import { addItem, listDraftItems, updateItem } from '@/domain/logging/draftItems';
import { getFoodValues } from '@/domain/logging/foodValues';
import { createFoodItem } from '@/domain/logging/mealItems';
import { applyVariantOffer, listVariantOffers } from '@/domain/logging/variantOffers';
import { filterFavorites, filterRecipes, type RecipeFilter } from '@/domain/recipes/recipeFilter';
import { getDashboard } from '@/services/dashboardService';
import { setFavorite } from '@/services/favoriteService';
import { loadFeedingProfile } from '@/services/feedingProfileService';
import { getMealOptions, openMealDraft, saveMeal } from '@/services/mealService';
import { getRecipeCatalog, getRecipeDetail, listRecipesWithFood } from '@/services/recipeService';
import type { Session } from '@/services/session';
import { BABY_ID, buildBaby, buildFoodState, NOW, TODAY } from '@tests/support/factories';
import { getOnlyItem } from '@tests/support/getOnlyItem';
import { createSeededSession, type SessionSeed } from '@tests/support/seededSession';
import { TEST_FOODS } from '@tests/support/testContent';
import { PEAR_FOR_YOGURT, YOGURT_OATS } from '@tests/support/testRecipes';

const MILK_ALLERGY: SessionSeed = { baby: { knownAllergenIds: ['milk'] } };
const ALLERGIC_TWIN = buildBaby({ id: 'twin', name: 'Tom', knownAllergenIds: ['milk'] });
const TWINS: SessionSeed = { babies: [buildBaby(), ALLERGIC_TWIN] };
const VARIANT_LISTING = {
  recipe: { title: 'Pear oats' },
  allergenIds: [],
  featuredFoods: [{ id: 'pear' }],
  replacedFoods: [{ id: 'yogurt' }],
};

function createSession(seed: SessionSeed = {}) {
  const foods = TEST_FOODS.map((food) =>
    food.id === 'yogurt' ? { ...food, diet: 'vegetarian' as const } : food,
  );
  return createSeededSession({ foods, recipes: [YOGURT_OATS], ...seed });
}

async function loadCatalog(session: Session) {
  const catalog = await getRecipeCatalog(session, BABY_ID, NOW);
  if (!catalog) throw new Error('The session has no recipes');
  return catalog;
}

async function listRecipes(seed: SessionSeed, overrides: Partial<RecipeFilter> = {}, query = '') {
  const { defaultFilter, getIndex } = await loadCatalog(await createSession(seed));
  const filter = { ...defaultFilter, ...overrides };
  return filterRecipes(getIndex(filter), filter, query);
}

async function openRecipeDraft(session: Session) {
  const detail = await getRecipeDetail(session, BABY_ID, YOGURT_OATS.id, NOW);
  return openMealDraft(session, { babyId: BABY_ID, ...detail?.mealPrefill }, NOW);
}

describe('lists', () => {
  it('have the variant that the baby can have, without the allergen tag', async () => {
    expect(await listRecipes(MILK_ALLERGY)).toMatchObject([VARIANT_LISTING]);
  });

  it('have the original with its warning once the filter is cleared', async () => {
    expect(await listRecipes(MILK_ALLERGY, { excludedAllergenIds: [] })).toMatchObject([
      { recipe: { title: 'Yogurt oats' }, verdict: { level: 'dont_give' } },
    ]);
  });

  it.each<Partial<RecipeFilter>>([{ excludedAllergenIds: ['milk'] }, { diet: 'vegan' }])(
    'have the variant that the parent’s own filter %j calls for',
    async (overrides) => {
      expect(await listRecipes({}, overrides)).toMatchObject([VARIANT_LISTING]);
    },
  );

  it('hide the recipe when the baby cannot have the substitute either', async () => {
    const foodStates = [buildFoodState({ foodId: 'pear', isAvoided: true })];

    expect(await listRecipes({ ...MILK_ALLERGY, foodStates })).toEqual([]);
  });

  it('find a variant by its original title', async () => {
    expect(await listRecipes(MILK_ALLERGY, {}, 'yogurt oats')).toMatchObject([VARIANT_LISTING]);
  });

  it('have the variant on Today and among the favorites', async () => {
    const session = await createSession(MILK_ALLERGY);
    await setFavorite(session, YOGURT_OATS.id, true, NOW);

    expect((await getDashboard(session, BABY_ID, NOW)).recipes).toMatchObject([VARIANT_LISTING]);
    expect(filterFavorites((await loadCatalog(session)).index, '')).toMatchObject([
      VARIANT_LISTING,
    ]);
  });

  it.each<[string, SessionSeed, number]>([
    ['pear', MILK_ALLERGY, 1],
    ['yogurt', MILK_ALLERGY, 0],
    ['pear', {}, 0],
  ])('on the Food Detail of %s with %j have %i recipes', async (foodId, seed, expectedCount) => {
    const session = await createSession(seed);
    const profile = await loadFeedingProfile(session, BABY_ID, TODAY);

    expect(await listRecipesWithFood(session, profile, foodId, NOW)).toHaveLength(expectedCount);
  });
});

describe('Recipe Detail', () => {
  it('has the variant’s ingredients and steps', async () => {
    const session = await createSession(MILK_ALLERGY);

    expect(await getRecipeDetail(session, BABY_ID, YOGURT_OATS.id, NOW)).toMatchObject({
      body: {
        ingredients: [{ name: 'Rolled oats' }, { name: 'Pear purée', qty: 50 }],
        steps: ['Stir the pear into the oats.'],
      },
      suggestedVariant: null,
    });
  });

  it('falls back to the baby’s variant when a link names an unlisted substitution', async () => {
    const session = await createSession(MILK_ALLERGY);
    const substitutions = [{ replacedFoodId: 'yogurt', foodId: 'cheddar' }];

    expect(
      await getRecipeDetail(session, BABY_ID, YOGURT_OATS.id, NOW, substitutions),
    ).toMatchObject(VARIANT_LISTING);
  });

  it('suggests the variant that twins can share', async () => {
    const detail = await getRecipeDetail(await createSession(TWINS), BABY_ID, YOGURT_OATS.id, NOW);

    expect(detail).toMatchObject({
      recipe: { title: 'Yogurt oats' },
      suggestedVariant: {
        babies: [{ name: 'Léa' }, { name: 'Tom' }],
        substitutions: [PEAR_FOR_YOGURT],
      },
    });
  });
});

describe('logging', () => {
  it('logs the variant’s foods, and repeats the variant from the Log sheet', async () => {
    const session = await createSession(MILK_ALLERGY);

    await saveMeal(session, await openRecipeDraft(session), async () => true, NOW);

    expect((await getMealOptions(session, BABY_ID, TODAY)).mealShortcuts).toMatchObject([
      { items: [{ name: 'Pear oats', foodIds: ['oats', 'pear'] }] },
    ]);
  });

  it('offers the shared variant once a twin who cannot have the original joins', async () => {
    const session = await createSession(TWINS);
    const options = await getMealOptions(session, BABY_ID, TODAY);
    const draft = await openRecipeDraft(session);

    expect(listVariantOffers(options, draft)).toEqual([]);
    expect(listVariantOffers(options, { ...draft, babyIds: [BABY_ID, 'twin'] })).toMatchObject([
      { variant: { title: 'Pear oats' } },
    ]);
  });

  it('keeps the liking and the other foods when the offer is accepted', async () => {
    const session = await createSession(TWINS);
    const options = await getMealOptions(session, BABY_ID, TODAY);
    const twinDraft = { ...(await openRecipeDraft(session)), babyIds: [BABY_ID, 'twin'] };
    const offer = getOnlyItem(listVariantOffers(options, twinDraft));
    const banana = createFoodItem(options.catalog, 'banana');
    const editedDraft = addItem(updateItem(twinDraft, offer.item, { liking: 'refused' }), banana);

    const draft = applyVariantOffer(editedDraft, offer);

    expect(listDraftItems(options, draft)).toMatchObject([
      { name: 'Banana' },
      { name: 'Pear oats', foodIds: ['oats', 'pear'] },
    ]);
    expect(getFoodValues(draft, 'pear').liking).toBe('refused');
    expect(listVariantOffers(options, draft)).toEqual([]);
  });
});
