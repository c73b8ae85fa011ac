import { act, screen } from 'expo-router/testing-library';
import * as tabContentModule from '@/components/navigation/TabContent';
import * as allergenState from '@/domain/allergens/allergenState';
import * as dashboardService from '@/services/dashboardService';
import { respondWithAccount } from '@tests/support/accountFixtures';
import { enterForeground } from '@tests/support/appState';
import { buildArticle, buildFoodLog, buildProgress, buildTip } from '@tests/support/factories';
import { tapButton, tapByRole } from '@tests/support/gestures';
import { renderOnlineApp } from '@tests/support/renderOnlineApp';
import { createSqlJsDatabaseStore } from '@tests/support/sqlJsDatabase';
import { OMELET, PORRIDGE } from '@tests/support/testRecipes';

const OTHER_TABS = ['Foods', 'Allergens', 'Recipes', 'Advice'];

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
async function saveMealAfterVisiting(tabNames: string[]) {
  const databaseStore = createSqlJsDatabaseStore();
  await renderOnlineApp('/', {
    services: { databaseStore },
    routes: { 'POST /account/reconcile': respondWithAccount({ tipNotifications: true }) },
    foodLogs: [buildFoodLog({ foodId: 'egg' })],
    progress: [buildProgress({ allergenId: 'egg', state: 'in_progress' })],
    recipes: [OMELET, PORRIDGE],
    tips: [buildTip({ stage: 2 })],
    articles: [buildArticle()],
  });
  await visitTabs([...tabNames, 'Today']);
  await tapButton('Log food');
  await tapByRole('checkbox', 'Banana');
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
