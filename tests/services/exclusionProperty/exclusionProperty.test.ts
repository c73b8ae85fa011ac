import { addDays } from 'date-fns/addDays';
import * as fc from 'fast-check';
import { toIsoDate } from '@/utils/dates';
import { filterRecipes } from '@/domain/recipes/recipeFilter';
import { rankSuggestions } from '@/domain/dashboard/suggestion';
import { getStageServings } from '@/domain/foods/servings';
import { filterTracker } from '@/domain/tracker/tracker';
import { getDashboard } from '@/services/dashboardService';
import { loadFeedingProfile } from '@/services/feedingProfileService';
import { getTracker } from '@/services/foodService';
import { getMealOptions } from '@/services/mealService';
import { getRecipeCatalog } from '@/services/recipeService';
import type { Session } from '@/services/session';
import { BABY_ID, buildFood, buildRecipe, NOW } from '@tests/support/factories';
import { createSeededSession } from '@tests/support/seededSession';
import { buildServingsNaming, RELATED_FOODS } from '@tests/support/relatedFoods';
import { commandArbitrary, type Command } from './commands';
import { DISHES } from './dishes';
import { computeExcludedIds } from './oracle';

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const RUNS_PER_SEED = 10;

/** No command names it, so an app that suggests nothing fails on it. */
const CONTROL_FOOD = buildFood({ id: 'quince', servingByStage: buildServingsNaming('quince') });

const foods = [...RELATED_FOODS, CONTROL_FOOD];
const recipes = foods.map(({ id, allergenIds }) => buildRecipe({ id, foodIds: [id], allergenIds }));

/** Returns all that the app prompts the parent to offer, including every "Show another" food. */
async function listPromptedIds(session: Session, now: Date) {
  const dashboard = await getDashboard(session, BABY_ID, now);
  const tracker = await getTracker(session, BABY_ID, toIsoDate(now));
  const profile = await loadFeedingProfile(session, BABY_ID, toIsoDate(now));
  const catalog = await getRecipeCatalog(session, BABY_ID, now);
  const { mealShortcuts } = await getMealOptions(session, BABY_ID, toIsoDate(now));
  if (!catalog) throw new Error('The session has no recipes');

  const listings = filterRecipes(catalog.index, catalog.defaultFilter, '');
  const allergenPrompts = [dashboard.nextAllergenStep, ...dashboard.reofferReminders];
  const suggestions = [dashboard.suggestion ?? [], rankSuggestions(profile, foods, [])].flat();
  const retries = filterTracker(tracker, { tab: 'toRetry', group: null, query: '' }).rows;
  const servings = foods.flatMap(
    (food) => getStageServings(profile, food, profile.age.stage).servings,
  );
  return {
    allergenIds: allergenPrompts.flatMap((prompt) => prompt?.allergenId ?? []),
    suggestedIds: suggestions.flatMap(({ food, serving }) => [food.id, ...serving.foodIds]),
    recommendedIds: dashboard.recipes.flatMap(({ recipe }) => recipe.foodIds),
    listedIds: listings.flatMap(({ recipe }) => recipe.foodIds),
    retryIds: retries.map(({ food }) => food.id),
    dishIds: DISHES.map(({ id }) => id).filter((id) => mealShortcuts.some(({ key }) => key === id)),
    servingIds: servings.flatMap((serving) => serving.foodIds),
  };
}

async function checkAfterEachCommand(commands: Command[]) {
  const session = await createSeededSession({ foods, recipes, customFoods: DISHES });
  for (const [commandIndex, command] of commands.entries()) {
    const now = addDays(NOW, commandIndex);
    await command.run(session, now);

    const excluded = await computeExcludedIds(session);
    const prompted = await listPromptedIds(session, now);
    const { allergenIds, ...foodIdLists } = prompted;
    const foodIds = Object.values(foodIdLists).flat();
    expect(allergenIds.filter((id) => excluded.allergenIds.includes(id))).toEqual([]);
    expect(foodIds.filter((id) => excluded.foodIds.includes(id))).toEqual([]);
    expect(prompted.dishIds).toEqual(
      DISHES.map(({ id }) => id).filter((id) => !excluded.foodIds.includes(id)),
    );
    expect(prompted.suggestedIds).toContain(CONTROL_FOOD.id);
    expect(prompted.listedIds).toContain(CONTROL_FOOD.id);
    expect(prompted.servingIds).toContain(CONTROL_FOOD.id);
    expect(prompted.recommendedIds).not.toEqual([]);
  }
}

it.each(SEEDS)(
  'never suggests, reminds of, recommends or lists to retry what is avoided or paused (seed %d)',
  async (seed) => {
    const commands = fc.array(commandArbitrary, { maxLength: 40, size: 'max' });

    await fc.assert(fc.asyncProperty(commands, checkAfterEachCommand), {
      seed,
      numRuns: RUNS_PER_SEED,
    });
  },
);
