import { addDays } from 'date-fns/addDays';
import * as fc from 'fast-check';
import { toIsoDate } from '@/utils/dates';
import { filterRecipes } from '@/domain/recipes/recipeFilter';
import { rankSuggestions } from '@/domain/dashboard/suggestion';
import { filterTracker } from '@/domain/tracker/tracker';
import { getDashboard } from '@/services/dashboardService';
import { loadFeedingProfile } from '@/services/feedingProfileService';
import { getTracker } from '@/services/foodService';
import { getRecipeCatalog } from '@/services/recipeService';
import type { Session } from '@/services/session';
import { BABY_ID, buildRecipe, NOW } from '@tests/support/factories';
import { createSeededSession } from '@tests/support/seededSession';
import { TEST_FOODS } from '@tests/support/testContent';
import { commandArbitrary, type Command } from './commands';
import { computeExcludedIds, type ItemIds } from './oracle';

const SEED = 20270109;
const RUN_COUNT = 100;
const TIMEOUT_MS = 300_000;

const recipes = TEST_FOODS.map(({ id, allergenIds }) =>
  buildRecipe({ id, foodIds: [id], allergenIds }),
);

/** Returns all that the app prompts the parent to offer, including every "Show another" food. */
async function listPromptedIds(session: Session, now: Date): Promise<ItemIds> {
  const dashboard = await getDashboard(session, BABY_ID, now);
  const tracker = await getTracker(session, BABY_ID, toIsoDate(now));
  const profile = await loadFeedingProfile(session, BABY_ID, toIsoDate(now));
  const catalog = await getRecipeCatalog(session, BABY_ID, now);
  if (!catalog) throw new Error('The session has no recipes');

  const listings = [
    ...dashboard.recipes,
    ...filterRecipes(catalog.index, catalog.defaultFilter, ''),
  ];
  const allergenPrompts = [dashboard.nextAllergenStep, ...dashboard.reofferReminders];
  const foodPrompts = [
    dashboard.suggestion,
    ...rankSuggestions(profile, TEST_FOODS, []),
    ...filterTracker(tracker, { tab: 'toRetry', group: null, query: '' }).rows,
  ];
  return {
    allergenIds: allergenPrompts.flatMap((prompt) => prompt?.allergenId ?? []),
    foodIds: [
      ...foodPrompts.flatMap((prompt) => prompt?.food.id ?? []),
      ...listings.flatMap(({ recipe }) => recipe.foodIds),
    ],
  };
}

async function checkAfterEachCommand(commands: Command[]): Promise<void> {
  const session = await createSeededSession({ recipes });
  for (const [commandIndex, command] of commands.entries()) {
    const now = addDays(NOW, commandIndex);
    await command.run(session, now);

    const excluded = await computeExcludedIds(session);
    const prompted = await listPromptedIds(session, now);
    expect(prompted.allergenIds.filter((id) => excluded.allergenIds.includes(id))).toEqual([]);
    expect(prompted.foodIds.filter((id) => excluded.foodIds.includes(id))).toEqual([]);
  }
}

it(
  'never suggests, reminds of, recommends or lists to retry what is avoided or paused',
  async () => {
    const commands = fc.array(commandArbitrary, { maxLength: 40, size: 'max' });

    await fc.assert(fc.asyncProperty(commands, checkAfterEachCommand), {
      seed: SEED,
      numRuns: RUN_COUNT,
    });
  },
  TIMEOUT_MS,
);
