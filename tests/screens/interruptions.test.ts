import { act, screen } from '@testing-library/react-native';
import { selectBabyLogs } from '@/db/foodLogQueries';
import { storeServerRows } from '@/db/serverRowWrites';
import { deleteBaby } from '@/services/babyService';
import { TWIN } from '@tests/support/accountFixtures';
import { enterForeground } from '@tests/support/appState';
import { BABY_ID, buildBaby, buildFoodLog, NOW } from '@tests/support/factories';
import { fillField, tapButton, tapByRole } from '@tests/support/gestures';
import { renderLogSheet } from '@tests/support/logSheet';
import { getAppSession, renderApp } from '@tests/support/renderApp';
import { respondWithError } from '@tests/support/testNetwork';

const REMOVAL_MESSAGE = 'Léa is no longer on this phone, so this wasn’t saved.';

/** Stores the tombstone as a sync would, and reloads the app's queries. */
async function removeBaby(babyId = BABY_ID) {
  await deleteBaby(getAppSession(), babyId, NOW);
  await enterForeground();
}

describe('a baby that is deleted on another phone', () => {
  it.each([
    { sheetName: 'Log sheet', path: '/', buttonName: 'Log food' },
    { sheetName: 'reaction sheet', path: '/reactions/report', buttonName: /^Banana/ },
  ])('closes the $sheetName with an explanation', async ({ path, buttonName }) => {
    await renderApp(path, { foodLogs: [buildFoodLog()] });
    await tapButton(buttonName);

    await removeBaby();

    expect(await screen.findByText(REMOVAL_MESSAGE)).toBeOnTheScreen();
    expect(await screen.findByText('Meet your baby')).toBeVisible();
  });

  it('does not block a shared meal from being saved for the other baby', async () => {
    const listLogs = await renderLogSheet({ babies: [buildBaby(), TWIN] });
    await tapByRole('checkbox', 'Noé');
    await tapByRole('checkbox', 'Banana');
    await removeBaby(TWIN.id);

    await tapButton('Save');

    expect(await listLogs()).toMatchObject([{ babyId: BABY_ID, foodId: 'banana' }]);
  });

  it('replaces its edit form with an explanation', async () => {
    await renderApp(`/babies/${BABY_ID}`);
    await fillField('Name', 'Léa Rose');

    await removeBaby();

    expect(await screen.findByText('We can’t find this baby')).toBeVisible();
  });
});

describe('a baby that is merged on another phone', () => {
  const babies = [buildBaby(), TWIN];

  /** Stores the tombstone as a pull would. Returns a function that lists the survivor's logs. */
  async function mergeBaby() {
    const { database } = getAppSession();
    const tombstone = { id: BABY_ID, mergedIntoBabyId: TWIN.id, updatedAt: NOW.toISOString() };
    await database.runTransaction((transaction) =>
      storeServerRows(transaction, 'babies', [{ ...tombstone, deleted: true, revision: 9 }]),
    );
    await enterForeground();
    return () => selectBabyLogs(database, TWIN.id);
  }

  it('gives the open Log sheet to the survivor', async () => {
    await renderLogSheet({ babies });
    await tapByRole('checkbox', 'Banana');
    await tapByRole('radio', 'Mild');

    const listLogs = await mergeBaby();
    await screen.findByText('What did Noé eat?');
    await tapButton('Save');

    expect(await listLogs()).toMatchObject([{ foodId: 'banana', reaction: 'mild' }]);
  });

  it('gives the open reaction sheet to the survivor', async () => {
    const foodLogs = [buildFoodLog()];
    await renderApp('/reactions/report', { babies, foodLogs });
    await tapButton(/^Banana/);
    await tapByRole('radio', 'Mild');

    const listLogs = await mergeBaby();
    await screen.findByText('Noé’s reaction');
    await tapButton('Save');

    expect(await listLogs()).toMatchObject([{ foodId: 'banana', reaction: 'mild' }]);
  });

  it('keeps the selection of Already tried', async () => {
    await renderApp('/already-tried', { babies });
    await tapByRole('checkbox', 'Banana');

    await mergeBaby();
    await screen.findByText('What has Noé tried?');

    expect(screen.getByRole('checkbox', { name: 'Banana' })).toBeChecked();
  });
});

describe('a session that expires', () => {
  it.each([
    { formName: 'sheet', path: '/foods/banana', buttonName: 'Log this food', optionName: 'Loved' },
    { formName: 'screen', path: '/profile', buttonName: 'Add a baby', optionName: 'Purées' },
  ])(
    'returns to Welcome from a $formName with unsaved changes',
    async ({ path, buttonName, optionName }) => {
      const routes = {};
      await renderApp(path, { routes });
      await tapButton(buttonName);
      await tapByRole('radio', optionName);

      Object.assign(routes, { 'PUT /babies': respondWithError(401, 'unauthorized') });
      await act(() => jest.advanceTimersByTimeAsync(60_000));

      expect(await screen.findByText(/^You were signed out/)).toBeVisible();
    },
  );
});
