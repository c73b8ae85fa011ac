import { act, screen } from '@testing-library/react-native';
import { storeServerRows } from '@/db/serverRowWrites';
import { openUrgentNotice } from '@/lib/navigation';
import { findSevereAlert } from '@/services/severeAlertService';
import { buildFoodLog, NOW, TODAY } from '@tests/support/factories';
import { pressBackButton, tapButton } from '@tests/support/gestures';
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

  it('is closed by the back button', async () => {
    const { backHandler, databaseStore } = await renderAfterSeverePull();
    await screen.findByText('Léa’s reaction is severe');

    await pressBackButton(backHandler);

    expect(await findSevereAlert(await createTestSession({ databaseStore }), TODAY)).toBeNull();
  });

  it('leaves the back button to an emergency screen that covers it', async () => {
    const { backHandler } = await renderAfterSeverePull();
    await screen.findByText('Léa’s reaction is severe');
    await act(async () => openUrgentNotice());

    expect(await pressBackButton(backHandler)).toBe(false);
  });

  it('is not shown again once it is closed', async () => {
    const { databaseStore } = await renderAfterSeverePull();

    await tapButton('Close');

    expect(await findSevereAlert(await createTestSession({ databaseStore }), TODAY)).toBeNull();
  });
});
