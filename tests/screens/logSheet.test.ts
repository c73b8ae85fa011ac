// This mocks Reanimated, which must happen before DashboardContent imports a sheet.
import 'expo-router/testing-library';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import * as dashboardContentModule from '@/components/dashboard/DashboardContent';
import { buildFood, buildFoodLog, NOW } from '@tests/support/factories';
import { answerPicker, fillField, tapButton, tapByRole } from '@tests/support/gestures';
import { FOOD_SEARCH_LABEL, renderLogSheet, selectFood } from '@tests/support/logSheet';
import { createSqlJsDatabaseStore } from '@tests/support/sqlJsDatabase';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

async function enterNote(note: string) {
  await tapButton('Add a note');
  await fillField('Note', note);
}

describe('saving a meal', () => {
  it('logs one food with the defaults in three taps', async () => {
    const listLogs = await renderLogSheet({ baby: { feedingStyle: 'puree' } });

    await tapByRole('checkbox', 'Banana');
    await tapButton('Save');

    expect(await screen.findByText('Meal logged')).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenLastCalledWith('success');
    expect(await listLogs()).toMatchObject([
      { foodId: 'banana', form: 'puree', amount: 'some', liking: 'liked', reaction: 'none' },
    ]);
  });

  it('logs four recent foods as one meal in six taps', async () => {
    const foodLogs = ['pear', 'oats', 'beef', 'zucchini'].map((foodId) => buildFoodLog({ foodId }));
    const listLogs = await renderLogSheet({ foodLogs });

    for (const foodName of ['Pear', 'Oats', 'Beef', 'Zucchini'])
      await tapByRole('checkbox', foodName);
    await tapButton('Save');

    const newLogs = (await listLogs()).filter((log) => log.eatenAt >= NOW.toISOString());
    expect(newLogs).toHaveLength(4);
    expect(new Set(newLogs.map((log) => log.mealId)).size).toBe(1);
  });

  it('writes one meal for three quick taps on Save', async () => {
    const listLogs = await renderLogSheet();
    await tapByRole('checkbox', 'Banana');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      for (let tapCount = 0; tapCount < 3; tapCount += 1) fireEvent.press(saveButton);
    });

    expect(await listLogs()).toHaveLength(1);
  });

  it('saves a different liking for one food', async () => {
    const listLogs = await renderLogSheet();
    await tapByRole('checkbox', 'Banana');
    await selectFood('Zucchini', ' COURGETTE ');

    await tapButton('Choose for each food');
    await tapByRole('radio', 'Zucchini: Refused');
    await tapButton('Save');

    const summaries = (await listLogs()).map((log) => `${log.foodId} ${log.liking} ${log.amount}`);
    expect(summaries.sort()).toEqual(['banana liked some', 'zucchini refused none']);
  });

  it('keeps the entries after a failed save, and saves them on the next tap', async () => {
    const databaseStore = createSqlJsDatabaseStore();
    const listLogs = await renderLogSheet({ services: { databaseStore } });
    await tapByRole('checkbox', 'Banana');
    await enterNote('Held the spoon');
    databaseStore.onStatement = jest.fn().mockImplementationOnce(() => {
      throw new Error('database or disk is full');
    });

    await tapButton('Save');
    expect(screen.getByText(/^That didn’t save/)).toBeOnTheScreen();
    await tapButton('Save');

    expect(await listLogs()).toMatchObject([{ foodId: 'banana', note: 'Held the spoon' }]);
  });
});

describe('fields', () => {
  it('asks for a food', async () => {
    await renderLogSheet();

    await tapButton('Save');

    expect(screen.getByText('Choose at least one food.')).toBeOnTheScreen();
  });

  it('preselects None eaten for a refusal', async () => {
    await renderLogSheet();

    await tapByRole('radio', 'Refused');

    expect(screen.getByRole('radio', { name: 'None eaten' })).toBeChecked();
  });

  it('rejects a note over the limit and keeps its text', async () => {
    await renderLogSheet();
    await tapByRole('checkbox', 'Banana');
    await enterNote('a'.repeat(501));

    await tapButton('Save');

    expect(screen.getByText(/up to 500 characters. Remove 1/)).toBeOnTheScreen();
    expect(screen.getByText('501 / 500')).toBeOnTheScreen();
  });

  it('logs the near match that the parent chooses for a misspelled food', async () => {
    const listLogs = await renderLogSheet();

    await selectFood('Banana', 'bannana');
    await tapButton('Save');

    expect(await listLogs()).toMatchObject([{ foodId: 'banana' }]);
  });

  it('adds a custom food with the allergens on its label', async () => {
    const listLogs = await renderLogSheet({ baby: { knownAllergenIds: ['wheat'] } });

    await selectFood('Add “Injera”', ' Injera ');
    await tapByRole('radio', 'Grains');
    await tapByRole('checkbox', 'Wheat');
    await tapButton('Add food');
    expect(await screen.findByText('Léa has a known allergy to wheat.')).toBeOnTheScreen();
    await tapButton('Save');

    expect(await listLogs()).toMatchObject([{ foodId: 'custom:injera' }]);
  });

  it('asks before discarding changes', async () => {
    await renderLogSheet();
    await tapByRole('checkbox', 'Banana');

    await tapButton('Close');
    await tapButton('Keep editing');

    expect(screen.getByRole('checkbox', { name: 'Banana' })).toBeChecked();
  });

  it('does not render the screen behind it while typing', async () => {
    const renderDashboard = jest.spyOn(dashboardContentModule, 'DashboardContent');
    await renderLogSheet();
    expect(renderDashboard).toHaveBeenCalled();
    renderDashboard.mockClear();

    await enterNote('Held the spoon');
    await fillField(FOOD_SEARCH_LABEL, 'pea');

    expect(renderDashboard).not.toHaveBeenCalled();
  });
});

describe('a long list of foods', () => {
  const foods = [...'ABCDEFGHI'].map((letter) =>
    buildFood({ id: `berry_${letter}`, name: `Berry ${letter}`, minAgeMonths: 4 }),
  );
  const countChips = () => screen.getAllByRole('checkbox').length;
  const countResults = () => screen.getAllByText(/^Berry/).length;

  it('mounts the last chips once the row scrolls', async () => {
    await renderLogSheet({ foods });
    expect(countChips()).toBe(8);

    fireEvent.scroll(screen.getByLabelText('Berry A'));

    expect(countChips()).toBe(9);
  });

  it('mounts the last chips if the first ones leave nothing to scroll', async () => {
    await renderLogSheet({ foods });

    fireEvent(screen.getByLabelText('Berry A'), 'contentSizeChange', 300, 96);

    expect(countChips()).toBe(9);
  });

  it('keeps a selected chip from the end of the row in view after a search', async () => {
    await renderLogSheet({ foods });
    fireEvent.scroll(screen.getByLabelText('Berry A'));
    await tapByRole('checkbox', 'Berry I');

    await selectFood('Berry B');

    expect(screen.getByRole('checkbox', { name: 'Berry I' })).toBeChecked();
  });

  it('shows five search results, and the others on request', async () => {
    await renderLogSheet({ foods });
    await fillField(FOOD_SEARCH_LABEL, 'ber');
    expect(countResults()).toBe(5);

    await tapButton('Show more foods');

    expect(countResults()).toBe(9);
  });

  it('returns to five results for the next search', async () => {
    await renderLogSheet({ foods });
    await fillField(FOOD_SEARCH_LABEL, 'ber');
    await tapButton('Show more foods');

    await fillField(FOOD_SEARCH_LABEL, 'berr');

    expect(countResults()).toBe(5);
  });
});

describe('time control', () => {
  beforeEach(async () => {
    await renderLogSheet();
    await tapByRole('checkbox', 'Banana');
    await tapButton('Meal time: Now');
  });

  it('moves the meal to yesterday in one tap', async () => {
    await tapButton('Yesterday');

    expect(screen.getByRole('button', { name: /^Meal time: Yesterday, 12:00/ })).toBeOnTheScreen();
  });

  it('takes a day from the native picker', async () => {
    await tapButton('Day');
    await answerPicker(new Date(2027, 0, 5, 12));
    await tapButton('Use this time');

    expect(screen.getByRole('button', { name: /^Meal time: Tuesday, 12:00/ })).toBeOnTheScreen();
  });

  it('rejects a future time', async () => {
    await tapButton('Time');
    await answerPicker(new Date(2027, 0, 9, 18));
    expect(screen.getByRole('button', { name: 'Use this time' })).toBeDisabled();

    await tapButton('Close');
    await tapButton('Save');

    expect(screen.getByText('The time can’t be in the future.')).toBeOnTheScreen();
  });
});
