import { screen } from '@testing-library/react-native';
import { enterForeground } from '@tests/support/appState';
import { buildArticle, buildFoodLog, buildRecipe } from '@tests/support/factories';
import { fillField, tapButton, tapByRole } from '@tests/support/gestures';
import { renderApp } from '@tests/support/renderApp';
import { listRenderedControls } from '@tests/support/renderCounts';

const SEED = {
  foodLogs: [buildFoodLog(), buildFoodLog({ foodId: 'pear' })],
  recipes: [buildRecipe({ title: 'Banana mash', foodIds: ['banana'] })],
  articles: [buildArticle({ title: 'Banana basics' })],
};

describe('a keystroke that keeps the results', () => {
  it.each([
    ['/foods', 'Search foods', 'Banana mash', ['Clear search']],
    ['/recipes', 'Recipe or ingredient', 'Banana mash', ['Clear search', 'Filters']],
    ['/advice', 'Search advice', 'Banana basics', ['Clear search']],
  ])('renders no row, filter or header of %s', async (path, label, result, expectedControls) => {
    await renderApp(path, SEED);
    await fillField(label, 'ban');
    await screen.findByText(result);

    expect(await listRenderedControls(() => fillField(label, 'bana'))).toEqual(expectedControls);
  });

  it('renders only the Add row of the Log sheet', async () => {
    await renderApp('/', SEED);
    await tapButton('Log food');
    await fillField('Search or add a food', 'ban');

    expect(await listRenderedControls(() => fillField('Search or add a food', 'bana'))).toEqual([
      'Clear search',
      'Add “bana”',
    ]);
  });
});

describe('a saved meal', () => {
  it('renders only the menu of Today', async () => {
    await renderApp('/', SEED);
    await tapButton('Log food');
    await tapByRole('checkbox', 'Banana');

    expect(await listRenderedControls(() => tapButton('Save'))).toEqual(['Plan my week', 'Banana']);
  });
});

describe('a return to the foreground with nothing new', () => {
  it.each(['/', '/foods', '/allergens', '/recipes', '/advice'])(
    'renders nothing of %s',
    async (path) => {
      await renderApp(path, SEED);
      await screen.findAllByText(/^(Banana|Egg)/);

      expect(await listRenderedControls(enterForeground)).toEqual([]);
    },
  );
});
