import { screen } from '@testing-library/react-native';
import { buildArticle, buildFoodLog, buildRecipe } from '@tests/support/factories';
import { fillField, tapButton } from '@tests/support/gestures';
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
