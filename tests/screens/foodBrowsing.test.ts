import { screen } from 'expo-router/testing-library';
import { buildCustomFood, buildFood, buildFoodLog, buildFoodState } from '@tests/support/factories';
import { fillField, tapButton, tapByRole } from '@tests/support/gestures';
import { renderApp } from '@tests/support/renderApp';
import { OMELET, PREMIUM_OAT_BARS, YOGURT_BOWL } from '@tests/support/testRecipes';

describe('the grid of all foods', () => {
  it('opens for an account with nothing tried, and stays after the first log', async () => {
    await renderApp('/foods');
    await screen.findByRole('button', { name: 'Banana' });

    await tapButton('Log food');
    await tapByRole('checkbox', 'Banana');
    await tapButton('Save');

    expect(await screen.findByLabelText('Banana, Tried')).toBeOnTheScreen();
  });

  it('gives the answer in words on a food that the baby cannot have', async () => {
    await renderApp('/foods', { baby: { knownAllergenIds: ['milk'] } });

    await tapByRole('radio', 'Dairy');

    expect(screen.getByRole('button', { name: /^Yogurt/ })).toHaveTextContent(/Don’t give/);
  });

  it('leaves out the other groups once one is selected', async () => {
    await renderApp('/foods');

    await tapByRole('radio', 'Dairy');

    expect(screen.queryByText('Banana')).toBeNull();
  });

  it('shows the family’s own food', async () => {
    await renderApp('/foods', { customFoods: [buildCustomFood({ group: 'fruit' })] });

    expect(await screen.findByRole('button', { name: 'Injera' })).toBeOnTheScreen();
  });

  it('leaves out an archived food, even a tried one', async () => {
    const foods = [
      buildFood({ id: 'pear', name: 'Pear' }),
      buildFood({ id: 'banana', name: 'Banana', status: 'archived' }),
    ];
    await renderApp('/foods?tab=all', { foods, foodLogs: [buildFoodLog()] });

    await screen.findByText('Pear');

    expect(screen.queryByText('Banana')).toBeNull();
  });

  it('mounts only the first tiles of 2,000 foods', async () => {
    const foods = Array.from({ length: 2000 }, (_, index) =>
      buildFood({ id: `food-${index}`, name: `Food ${index}` }),
    );
    await renderApp('/foods', { foods });

    expect((await screen.findAllByText(/^Food \d+$/)).length).toBeLessThan(150);
  });
});

describe('Foods search', () => {
  it('finds a food outside the selected tab and group', async () => {
    await renderApp('/foods?tab=liked');
    await tapByRole('radio', 'Dairy');

    await fillField('Search foods', 'pear');

    expect(screen.getByText('Pear')).toBeOnTheScreen();
  });

  it('finds the family’s dish by an ingredient', async () => {
    const dish = buildCustomFood({
      name: 'Breakfast pouch',
      ingredients: [
        {
          name: 'Pear',
          foodId: 'pear',
          role: 'main',
          allergenIds: [],
          diet: 'vegan',
          addedAt: null,
        },
      ],
    });
    await renderApp('/foods', { customFoods: [dish] });

    await fillField('Search foods', 'pear');

    expect(screen.getByText('Breakfast pouch')).toBeOnTheScreen();
  });

  it('shows a matching recipe with its answer', async () => {
    await renderApp('/foods', { baby: { knownAllergenIds: ['milk'] }, recipes: [YOGURT_BOWL] });

    await fillField('Search foods', 'yogurt');

    const recipeRow = await screen.findByRole('button', { name: /Yogurt bowl/ });
    expect(recipeRow).toHaveTextContent(/Don’t give: milk/);
  });

  it('opens the Paywall from a premium recipe', async () => {
    await renderApp('/foods', { recipes: [PREMIUM_OAT_BARS] });
    await fillField('Search foods', 'bars');

    await tapButton(/Oat bars/);

    expect(screen).toHavePathname('/paywall');
  });

  it('marks the recipes of a misspelled query as similar', async () => {
    await renderApp('/foods', { recipes: [OMELET] });

    await fillField('Search foods', 'zuchini');

    expect(await screen.findByText('Similar recipes')).toBeOnTheScreen();
  });
});

it('gives an avoided food’s reason in the search, and not its age limit', async () => {
  await renderApp('/foods', {
    foodStates: [buildFoodState({ foodId: 'honey', isAvoided: true, avoidReason: 'allergy' })],
  });

  await fillField('Search foods', 'honey');

  expect(await screen.findByText('Léa is allergic to honey.')).toBeOnTheScreen();
});
