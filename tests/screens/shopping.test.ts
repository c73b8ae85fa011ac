import { screen, waitFor } from 'expo-router/testing-library';
import { buildFoodLog } from '@tests/support/factories';
import { fillField, tapButton, tapByRole } from '@tests/support/gestures';
import { renderApp, type AppOptions } from '@tests/support/renderApp';
import { planRecipe } from '@tests/support/shopping';
import { OMELET } from '@tests/support/testRecipes';

function renderList(options: AppOptions = {}) {
  return renderApp('/shopping', {
    recipes: [{ ...OMELET, audience: 'baby' }],
    plannedMeals: [planRecipe(OMELET, 1)],
    ...options,
  });
}

async function addItem(text: string) {
  await fillField('Add anything', text);
  await tapButton('Add to the list');
}

it('ticks a line in its row, and shares the others', async () => {
  const { documentSharing } = await renderList();

  await tapByRole('checkbox', 'Egg, 2');
  await screen.findByText('1 of 2');
  await tapButton('Share the list');

  expect(screen.getAllByRole('checkbox')[0]).toBeChecked();
  expect(documentSharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/^Shopping list\n\n.+\n- Zucchini, 2 oz$/),
  );
});

it('opens the recipe that needs a line', async () => {
  await renderList();

  await tapButton('Meals with Egg');
  await tapButton(/Make 2 servings/);

  expect(screen).toHavePathname('/recipes/omelet');
});

it('opens a family recipe at the servings that the list buys', async () => {
  await renderList({ recipes: [OMELET] });

  await tapButton('Meals with Egg');
  await tapButton(/Make 1 serving/);

  expect(await screen.findByText('1 serving')).toBeOnTheScreen();
});

it('clears a ticked typed item, with Undo', async () => {
  await renderList({ plannedMeals: [] });
  await addItem('wipes');
  await tapByRole('checkbox', 'Wipes');

  await tapButton('Clear 1 ticked item you added');
  expect(await screen.findByText('Nothing to buy yet')).toBeVisible();

  await tapButton('Undo');
  expect(await screen.findByRole('checkbox', { name: 'Wipes' })).toBeChecked();
});

it('keeps a text that is too long, and says why', async () => {
  await renderList();

  await addItem('x'.repeat(101));

  expect(await screen.findByText('An item can have up to 100 characters.')).toBeVisible();
  expect(screen.getByLabelText('Add anything')).toHaveDisplayValue('x'.repeat(101));
});

it('replaces the meal that a reaction affects', async () => {
  await renderList({ foodLogs: [buildFoodLog({ foodId: 'egg', reaction: 'moderate' })] });
  expect(await screen.findByText('Not for Léa: egg')).toBeVisible();

  await tapButton('Replace it');

  await waitFor(() => expect(screen.queryByText('Not for Léa: egg')).toBeNull());
});
