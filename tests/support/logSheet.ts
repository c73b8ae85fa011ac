import { screen } from '@testing-library/react-native';
import { fillField, tapButton } from '@tests/support/gestures';
import { renderApp, type AppOptions } from '@tests/support/renderApp';
import { listStoredRecords } from '@tests/support/storedRecords';
import { createTestSession } from '@tests/support/testSession';

export const FOOD_SEARCH_LABEL = 'Search or add a food';

/** Opens the Log sheet from the Dashboard. Returns a function that reads the stored logs. */
export async function renderLogSheet(options: AppOptions = {}) {
  const { databaseStore } = await renderApp('/', options);
  await tapButton('Log food');
  await screen.findByLabelText(FOOD_SEARCH_LABEL);
  return async () => listStoredRecords(await createTestSession({ databaseStore }), 'foodLogs');
}

export async function selectFood(foodName: string, searchText = foodName) {
  await fillField(FOOD_SEARCH_LABEL, searchText);
  await tapButton(foodName);
}
