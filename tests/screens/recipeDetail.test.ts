import { screen } from 'expo-router/testing-library';
import type { Recipe } from '@/lib/types';
import { buildFoodLog } from '@tests/support/factories';
import { tapButton, tapByRole } from '@tests/support/gestures';
import { renderApp, type AppOptions } from '@tests/support/renderApp';
import {
  OMELET,
  PORRIDGE,
  PREMIUM_OAT_BARS,
  YOGURT_BOWL,
  YOGURT_OATS,
} from '@tests/support/testRecipes';

async function renderRecipe(recipe: Recipe, options: AppOptions = {}) {
  await renderApp(`/recipes/${recipe.id}`, { recipes: [recipe], ...options });
  await screen.findByRole('heading', { name: recipe.title });
}

describe('Recipe Detail', () => {
  it('shows the serving note of the baby’s stage', async () => {
    await renderRecipe(PORRIDGE, { baby: { birthDate: '2026-03-01' } });

    expect(screen.getByText('For Léa, at 10 months')).toBeVisible();
    expect(screen.getByText('Leave lumps.')).toBeVisible();
  });

  it('warns about a known allergen, and does not address the serving note to the baby', async () => {
    await renderRecipe(YOGURT_BOWL, { baby: { knownAllergenIds: ['milk'] } });

    expect(screen.getByText('Léa has a known allergy to milk.')).toBeVisible();
    expect(screen.queryByText(/^For Léa/)).toBeNull();
  });

  it('names the corrected age above the serving note of a preterm baby', async () => {
    await renderRecipe(PORRIDGE, { baby: { birthDate: '2026-03-01', dueDate: '2026-05-01' } });

    expect(screen.getByText('For Léa, at 8 months of corrected age')).toBeVisible();
  });

  it('shows a diet note, and does not address a meat recipe to a vegetarian baby', async () => {
    await renderRecipe({ ...PORRIDGE, diet: 'omnivore' }, { baby: { diet: 'vegetarian' } });

    expect(screen.getByText('Léa’s diet is vegetarian.')).toBeVisible();
    expect(screen.queryByText(/^For Léa/)).toBeNull();
  });

  it('sends a baby with an egg allergy to the doctor before peanut', async () => {
    const recipe = { ...PORRIDGE, foodIds: ['peanut-butter'] };

    await renderRecipe(recipe, { baby: { knownAllergenIds: ['egg'] } });

    expect(screen.getByText('Ask the doctor first')).toBeVisible();
  });

  it('links an allergen that is not started to its step', async () => {
    await renderRecipe(OMELET);
    expect(screen.getByText('First taste of egg')).toBeVisible();

    await tapButton('About egg');

    expect(screen).toHavePathname('/allergens/egg');
  });

  it.each([
    ['Fewer servings', 2, '1 serving', '50 g'],
    ['More servings', 7, '8 servings', '110 g'],
  ])(
    'scales with "%s" and stops at the limit',
    async (buttonName, baseServings, servingsText, quantity) => {
      await renderRecipe({ ...PORRIDGE, baseServings });

      await tapButton(buttonName);

      expect(screen.getByText(servingsText)).toBeVisible();
      expect(screen.getByText(quantity)).toBeVisible();
      expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
    },
  );

  it('keeps an ingredient checked while scaling', async () => {
    await renderRecipe(PORRIDGE);

    await tapByRole('checkbox', /Rolled oats/);
    await tapButton('More servings');

    expect(screen.getByRole('checkbox', { name: /Rolled oats.*150 g/ })).toBeChecked();
  });

  it('marks only the foods that the baby has not eaten', async () => {
    await renderRecipe(OMELET, { foodLogs: [buildFoodLog({ foodId: 'egg' })] });

    expect(screen.getByRole('checkbox', { name: /Zucchini/ })).toHaveTextContent(/New/);
    expect(screen.getByRole('checkbox', { name: /Eggs/ })).not.toHaveTextContent(/New/);
  });

  it('opens Food Detail from an ingredient', async () => {
    await renderRecipe(PORRIDGE);

    await tapButton('How to serve Oats');

    expect(screen).toHavePathname('/foods/oats');
  });

  it('prefills the Log sheet with its foods', async () => {
    await renderRecipe(OMELET);

    await tapButton('Log as eaten');

    expect(await screen.findByRole('checkbox', { name: 'Egg' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Zucchini' })).toBeChecked();
  });

  it('hides a cached premium body after the subscription ends, and offers to unlock it', async () => {
    await renderRecipe(PREMIUM_OAT_BARS, { premiumExpiresAt: '2027-01-01T00:00:00.000Z' });
    expect(screen.queryByText('Ingredients')).toBeNull();

    await tapButton('Unlock with Premium');

    expect(screen).toHavePathname('/paywall');
  });

  it('offers a subscriber a retry when only the preview is downloaded', async () => {
    const preview = { ...PREMIUM_OAT_BARS, ingredients: null, steps: null };

    await renderRecipe(preview, { premiumExpiresAt: '2028-01-01T00:00:00.000Z' });

    expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
    expect(screen.queryByText('Unlock with Premium')).toBeNull();
  });

  it('does not call an uncached recipe withdrawn while offline', async () => {
    await renderApp('/recipes/published-today');

    expect(await screen.findByText('This recipe isn’t on this phone')).toBeVisible();
  });
});

describe('variants', () => {
  const milkAllergy: AppOptions = { baby: { knownAllergenIds: ['milk'] }, recipes: [YOGURT_OATS] };

  it('opens the labelled variant from the list, and the original with its warning', async () => {
    await renderApp('/recipes', milkAllergy);
    await tapButton(/^Pear oats, Without milk/);
    expect(await screen.findByText('This version uses pear instead of yogurt.')).toBeVisible();
    expect(screen.queryByText('Contains milk')).toBeNull();

    await tapButton('See the original');
    expect(await screen.findByText('Léa has a known allergy to milk.')).toBeVisible();

    await tapButton('See that version');
    expect(await screen.findByText('Stir the pear into the oats.')).toBeVisible();
  });

  it('keeps the servings when a substitution is chosen, and logs its foods', async () => {
    await renderRecipe(YOGURT_OATS);
    await tapButton('More servings');

    await tapByRole('radio', 'Pear');

    expect(await screen.findByRole('checkbox', { name: /Pear purée.*75 g/ })).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Pear' })).toBeChecked();
    await tapButton('Log as eaten');
    expect(await screen.findByRole('checkbox', { name: 'Pear' })).toBeChecked();
    expect(screen.queryByRole('checkbox', { name: 'Yogurt' })).toBeNull();
  });
});

describe('cooking', () => {
  it('starts in US measures in the US, and remembers a switch to metric', async () => {
    await renderRecipe(YOGURT_OATS);
    expect(screen.getByRole('checkbox', { name: /^Rolled oats, ½ cup, 40 g/ })).toBeVisible();

    await tapByRole('radio', 'Metric measures');
    await tapButton('Back');
    await tapButton(/^Yogurt oats/);

    expect(await screen.findByRole('checkbox', { name: /^Rolled oats, 40 g/ })).toBeVisible();
  });

  it('keeps the screen on only while the recipe is the focused screen', async () => {
    const releaseLock = jest.fn();
    const acquireWakeLock = jest.fn(() => releaseLock);
    await renderRecipe(PORRIDGE, { services: { acquireWakeLock } });
    expect(acquireWakeLock).toHaveBeenCalledTimes(1);
    expect(releaseLock).not.toHaveBeenCalled();

    await tapButton('How to serve Oats');

    expect(releaseLock).toHaveBeenCalledTimes(1);
  });
});
