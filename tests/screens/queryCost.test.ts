import { act, screen } from 'expo-router/testing-library';
import * as tabContentModule from '@/components/navigation/TabContent';
import { markFileStored } from '@/db/photoQueries';
import * as allergenState from '@/domain/allergens/allergenState';
import * as dashboardService from '@/services/dashboardService';
import { respondWithAccount, TWIN } from '@tests/support/accountFixtures';
import { enterForeground } from '@tests/support/appState';
import {
  buildArticle,
  buildBaby,
  buildFoodLog,
  buildProgress,
  buildTip,
} from '@tests/support/factories';
import { tapButton, tapByRole } from '@tests/support/gestures';
import { addPhoto } from '@tests/support/photos';
import { buildPlannedMeal } from '@tests/support/planRecords';
import type { AppOptions } from '@tests/support/renderApp';
import { renderOnlineApp } from '@tests/support/renderOnlineApp';
import { createSqlJsDatabaseStore } from '@tests/support/sqlJsDatabase';
import { OMELET, PORRIDGE } from '@tests/support/testRecipes';

const OTHER_TABS = ['Foods', 'Allergens', 'Recipes', 'Advice'];

const BABIES = [buildBaby(), TWIN];
const REACTION_LOG = buildFoodLog({ foodId: 'egg', reaction: 'mild' });

const WITH_PLAN: AppOptions = {
  plannedMeals: BABIES.map(({ id }) => buildPlannedMeal({ babyId: id, foodIds: ['pear'] })),
};
const WITH_TWINS: AppOptions = {
  babies: BABIES,
  progress: BABIES.map(({ id }) =>
    buildProgress({ babyId: id, allergenId: 'egg', state: 'in_progress' }),
  ),
};
const WITH_PHOTO: AppOptions = {
  foodLogs: [REACTION_LOG],
  async prepareSession(session) {
    const photo = await addPhoto(session, REACTION_LOG);
    await markFileStored(session.database, photo.id, 1);
  },
};

const renderTabContent = jest.spyOn(tabContentModule, 'TabContent');
// Each build of a profile calls this once.
const buildProfile = jest.spyOn(allergenState, 'getAllergenStatuses');
const getDashboard = jest.spyOn(dashboardService, 'getDashboard');

/** Each render of a tab's route passes new children to its TabContent. */
function countTabRenders() {
  return new Set(renderTabContent.mock.calls.map(([{ children }]) => children)).size;
}

function waitUntilSettled() {
  return act(() => jest.advanceTimersByTimeAsync(1_000));
}

async function visitTabs(tabNames: string[]) {
  for (const tabName of tabNames) {
    await tapByRole('tab', tabName);
    await waitUntilSettled();
  }
}

/** Returns the work from the tap on Save until its sync has ended. */
async function saveMealAfterVisiting(tabNames: string[], household: AppOptions = {}) {
  const databaseStore = createSqlJsDatabaseStore();
  await renderOnlineApp('/', {
    services: { databaseStore },
    routes: { 'POST /account/reconcile': respondWithAccount({ tipNotifications: true }) },
    foodLogs: [buildFoodLog({ foodId: 'egg' })],
    progress: [buildProgress({ allergenId: 'egg', state: 'in_progress' })],
    recipes: [OMELET, PORRIDGE],
    tips: [buildTip({ stage: 2 })],
    articles: [buildArticle()],
    ...household,
  });
  await visitTabs([...tabNames, 'Today']);
  await tapButton('Log food');
  await tapByRole('checkbox', 'Banana');
  if (household.babies) await tapByRole('checkbox', TWIN.name);
  await waitUntilSettled();

  let statementCount = 0;
  databaseStore.onStatement = () => statementCount++;
  const initialRenderCount = countTabRenders();
  buildProfile.mockClear();
  getDashboard.mockClear();
  await tapButton('Save');
  await waitUntilSettled();
  await screen.findByRole('button', { name: '2 Tried' });
  return {
    statementCount,
    tabRenderCount: countTabRenders() - initialRenderCount,
    profileCount: buildProfile.mock.calls.length,
    dashboardCount: getDashboard.mock.calls.length,
  };
}

it.each([
  { tabCount: 1, tabNames: [] },
  { tabCount: 5, tabNames: OTHER_TABS },
])(
  'saves and syncs a meal in one reload and at most 45 statements, with $tabCount tabs visited',
  async ({ tabNames }) => {
    const { statementCount, ...counts } = await saveMealAfterVisiting(tabNames);

    expect(statementCount).toBeLessThanOrEqual(45);
    expect(counts).toEqual({ tabRenderCount: 1, profileCount: 1, dashboardCount: 1 });
  },
);

it.each([
  ['a plan', WITH_PLAN],
  ['twins', WITH_TWINS],
  ['a photo', WITH_PHOTO],
  ['a plan, twins and a photo', { ...WITH_PLAN, ...WITH_TWINS, ...WITH_PHOTO }],
])(
  'saves and syncs a meal in at most 45 statements in a household with %s',
  async (_name, household) => {
    const { statementCount } = await saveMealAfterVisiting([], household);

    expect(statementCount).toBeLessThanOrEqual(45);
  },
);

it('renders no tab again for a foreground with nothing new', async () => {
  await saveMealAfterVisiting(OTHER_TABS);

  for (const tabName of ['Today', ...OTHER_TABS]) {
    await visitTabs([tabName]);
    const initialRenderCount = countTabRenders();

    await enterForeground();
    await waitUntilSettled();

    expect([tabName, countTabRenders()]).toEqual([tabName, initialRenderCount]);
  }
});
