import { screen } from '@testing-library/react-native';
import { storeServerRows } from '@/db/serverRowWrites';
import { findSevereAlert } from '@/services/severeAlertService';
import { buildFoodLog, NOW, TODAY } from '@tests/support/factories';
import { tapButton } from '@tests/support/gestures';
import { renderApp } from '@tests/support/renderApp';
import { createTestSession } from '@tests/support/testSession';

function renderAfterSeverePull() {
  const log = buildFoodLog({
    eatenAt: NOW.toISOString(),
    reaction: 'severe',
    symptoms: ['wheeze'],
  });
  return renderApp('/', {
    prepareSession: ({ database }) =>
      storeServerRows(database, 'foodLogs', [{ ...log, revision: 2 }]),
  });
}

describe('a severe reaction that a sync brought', () => {
  it('is shown with its symptoms', async () => {
    await renderAfterSeverePull();

    expect(await screen.findByText('Léa’s reaction is severe')).toBeOnTheScreen();
    expect(screen.getByText('Wheezing or noisy breathing')).toBeOnTheScreen();
  });

  it('leads to the Urgent Notice', async () => {
    await renderAfterSeverePull();

    await tapButton('See what to do');

    expect(screen).toHavePathname('/urgent-notice');
  });

  it('is not shown again once it is closed', async () => {
    const { databaseStore } = await renderAfterSeverePull();

    await tapButton('Close');

    expect(await findSevereAlert(await createTestSession({ databaseStore }), TODAY)).toBeNull();
  });
});
