import { screen } from 'expo-router/testing-library';
import { CAREGIVER, OWNER } from '@tests/support/accountFixtures';
import {
  buildCustomFood,
  buildFood,
  buildFoodLog,
  buildFoodState,
  buildRecipe,
} from '@tests/support/factories';
import { tapButton, tapByRole } from '@tests/support/gestures';
import { renderApp } from '@tests/support/renderApp';
import { RELATED_FOODS } from '@tests/support/relatedFoods';

const BANANA_PATH = '/foods/banana';
const LOG_MENU = /^Edit or delete/;

describe('guidance', () => {
  it('suggests no finger food at 5 months', async () => {
    await renderApp(BANANA_PATH, { baby: { birthDate: '2026-08-01' } });

    expect(await screen.findByText('Mash with a fork.')).toBeVisible();
    expect(screen.getByText('Pair it only with foods Léa already eats.')).toBeVisible();
    expect(screen.queryByText('Finger food')).toBeNull();
  });

  it('leads with the finger food, and describes its picture', async () => {
    await renderApp(BANANA_PATH);

    expect(await screen.findByText('Cut into soft spears.')).toBeVisible();
    expect(
      screen.getByRole('img', {
        name: 'Banana, beside an adult’s finger for size. Spears as long as your finger.',
      }),
    ).toBeVisible();
  });

  it('leads with the mash for a spoon-fed baby', async () => {
    await renderApp(BANANA_PATH, { baby: { feedingStyle: 'puree' } });

    expect(await screen.findByRole('heading', { name: 'A soft mash' })).toBeVisible();
  });

  it('keeps the chosen texture in another stage', async () => {
    await renderApp(BANANA_PATH);

    await tapByRole('radio', 'Mashed');
    await tapByRole('radio', /12/);

    expect(screen.getByText('Mash with a fork.')).toBeVisible();
    expect(screen.queryByText('Cut into soft spears.')).toBeNull();
  });

  it('shows the servings of an avoided food only on request', async () => {
    await renderApp('/foods/yogurt', { baby: { knownAllergenIds: ['milk'] } });
    await screen.findByText('Léa has a known allergy to milk.');
    expect(screen.queryByText('Cut into soft spears.')).toBeNull();

    await tapButton('Show the serving guide');

    expect(screen.getByText('Cut into soft spears.')).toBeVisible();
  });

  it('opens the Allergen Step from an allergen tag', async () => {
    await renderApp('/foods/yogurt');

    await tapButton('Contains milk · Not started');

    expect(screen).toHavePathname('/allergens/milk');
  });

  it('marks an archived food', async () => {
    await renderApp(BANANA_PATH, { foods: [buildFood({ status: 'archived' })] });

    expect(await screen.findByText('No longer in the food guide')).toBeVisible();
  });

  it('offers a retry for a food that is not on the phone', async () => {
    await renderApp('/foods/quince');

    expect(await screen.findByText('This food isn’t on this phone')).toBeVisible();
  });

  it('adds an allergen to a custom food', async () => {
    await renderApp('/foods/custom%3Ainjera', { customFoods: [buildCustomFood()] });

    await tapButton(/^Your own food/);
    await tapByRole('checkbox', 'Wheat');
    await tapButton('Save');

    expect(await screen.findByRole('button', { name: /^Contains wheat/ })).toBeVisible();
  });
});

describe('the answer', () => {
  it('is in the header', async () => {
    await renderApp(BANANA_PATH, { foodLogs: [buildFoodLog()] });

    expect(await screen.findByText('Eats already')).toBeVisible();
  });

  it('links to the avoided food that this one is made from', async () => {
    const foodStates = [buildFoodState({ foodId: 'oats', isAvoided: true })];
    await renderApp('/foods/oat-cereal', { foods: RELATED_FOODS, foodStates });

    await tapButton('Review oats');

    expect(screen).toHavePathname('/foods/oats');
  });

  it('hides a serving that names a food to avoid, and says so', async () => {
    await renderApp('/foods/cauliflower', {
      foods: RELATED_FOODS,
      baby: { knownAllergenIds: ['milk'] },
    });

    expect(await screen.findByText(/^We left out the ideas/)).toBeVisible();
    expect(screen.queryByText('Mash with cheddar.')).toBeNull();
    expect(screen.queryByRole('radio', { name: 'Mashed' })).toBeNull();
  });
});

describe('recipes', () => {
  const recipes = ['pear', 'zucchini', 'oats', 'yogurt'].map((id) =>
    buildRecipe({ id, title: `Mash of ${id}`, foodIds: ['banana', id] }),
  );

  it('opens one that uses the food', async () => {
    await renderApp('/foods/pear', { recipes });
    await screen.findByRole('heading', { name: 'Make it with pear' });

    await tapButton(/^Mash of/);

    expect(screen).toHavePathname('/recipes/pear');
  });

  it('lists all that the baby can have', async () => {
    await renderApp(BANANA_PATH, { recipes, baby: { knownAllergenIds: ['milk'] } });

    await tapButton('See all');

    expect(await screen.findAllByRole('button', { name: /^Mash of/ })).toHaveLength(3);
  });
});

describe('food state', () => {
  it('marks a liked food to retry', async () => {
    await renderApp(BANANA_PATH, { foodLogs: [buildFoodLog()] });

    await tapByRole('switch', 'Mark to retry');

    expect(screen.getByRole('switch', { name: 'Mark to retry' })).toBeChecked();
  });

  it('ignores the second tap of a double tap on a switch', async () => {
    await renderApp(BANANA_PATH, { foodLogs: [buildFoodLog()] });

    await tapByRole('switch', 'Mark to retry');
    await tapByRole('switch', 'Mark to retry');

    expect(screen.getByRole('switch', { name: 'Mark to retry' })).toBeChecked();
  });

  it('replaces the retry switch with a warning once the food is avoided', async () => {
    await renderApp(BANANA_PATH, { foodLogs: [buildFoodLog()] });

    await tapByRole('switch', 'Avoid this food');
    await tapButton(/^Family choice/);

    expect(await screen.findByText('Not for Léa: banana')).toBeVisible();
    expect(screen.queryByRole('switch', { name: 'Mark to retry' })).toBeNull();
  });

  it('asks before it stops avoiding a food', async () => {
    await renderApp(BANANA_PATH, { foodStates: [buildFoodState({ isAvoided: true })] });

    await tapByRole('switch', 'Avoid this food');
    await tapButton('Keep the warning');

    expect(screen.getByRole('switch', { name: 'Avoid this food' })).toBeChecked();
  });

  it('ends a pause after the doctor confirmation', async () => {
    await renderApp(BANANA_PATH, { foodLogs: [buildFoodLog({ reaction: 'moderate' })] });
    await screen.findByText(/^Not for Léa/);

    await tapButton('Resume this food');
    await tapByRole('radio', 'Cleared');
    await tapButton('Save');
    await tapButton('Yes, our doctor agreed');

    expect(await screen.findByRole('switch', { name: 'Mark to retry' })).toBeVisible();
    expect(screen.queryByText(/^Not for Léa/)).toBeNull();
  });
});

describe('history', () => {
  it('logs the food again without its reaction or note', async () => {
    await renderApp(BANANA_PATH, { foodLogs: [buildFoodLog({ reaction: 'mild', note: 'Rash' })] });

    await tapButton('Log again');

    expect(await screen.findByRole('checkbox', { name: 'Banana' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'None' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Add a note' })).toBeOnTheScreen();
  });

  it('shows an edit', async () => {
    await renderApp(BANANA_PATH, { foodLogs: [buildFoodLog()] });
    await tapButton(LOG_MENU);
    await tapButton('Edit');

    await tapByRole('radio', 'Lots');
    await tapButton('Save');

    expect(await screen.findByText('Liked · Mashed · Lots')).toBeVisible();
  });

  it('keeps the sheet open when the parent declines to end a pause', async () => {
    await renderApp(BANANA_PATH, { foodLogs: [buildFoodLog({ reaction: 'moderate' })] });
    await tapButton(LOG_MENU);
    await tapButton('Edit');

    await tapByRole('radio', 'None');
    await tapButton('Save');
    await tapButton('Keep the pause');

    expect(screen.getByRole('heading', { name: 'Edit log' })).toBeOnTheScreen();
  });

  it('restores a deleted log and its pause with Undo', async () => {
    await renderApp(BANANA_PATH, { foodLogs: [buildFoodLog({ reaction: 'moderate' })] });
    await tapButton(LOG_MENU);
    await tapButton('Delete');
    await tapButton('Delete and end the pause');
    await screen.findByText(/^Not offered yet/);

    await tapButton('Undo');

    expect(await screen.findByText(/^Not for Léa/)).toBeVisible();
  });

  it('names the author in a household with several members', async () => {
    await renderApp(BANANA_PATH, {
      foodLogs: [buildFoodLog({ createdByUserId: CAREGIVER.userId })],
      members: [OWNER, CAREGIVER],
    });

    expect(await screen.findByText('Logged by Sam')).toBeVisible();
  });

  it.each(['/foods/egg', '/allergens/egg'])(
    'previews 5 of 300 logs on %s, and virtualizes the full list',
    async (path) => {
      const foodLogs = Array.from({ length: 300 }, () => buildFoodLog({ foodId: 'egg' }));
      await renderApp(path, { foodLogs });
      expect(await screen.findAllByLabelText(LOG_MENU)).toHaveLength(5);

      await tapButton('See all 300 logs');

      const rowCount = (await screen.findAllByLabelText(LOG_MENU)).length;
      expect(rowCount).toBeGreaterThan(5);
      expect(rowCount).toBeLessThan(40);
    },
  );
});
