import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { setFavorite } from '@/services/favoriteService';
import { TWIN } from '@tests/support/accountFixtures';
import { BABY_ID, buildBaby, NOW } from '@tests/support/factories';
import { fillField, tapButton, tapByRole } from '@tests/support/gestures';
import { renderApp, type AppOptions } from '@tests/support/renderApp';
import { OMELET, PORRIDGE, PREMIUM_OAT_BARS, YOGURT_BOWL } from '@tests/support/testRecipes';

const SEARCH_LABEL = 'Recipe or ingredient';

async function renderRecipes(options: AppOptions = {}) {
  await renderApp('/recipes', {
    baby: { knownAllergenIds: ['milk'] },
    recipes: [OMELET, PORRIDGE, YOGURT_BOWL],
    ...options,
  });
  await screen.findAllByRole('button', { name: /from \d+ months/ });
}

function listCardTitles(): string[] {
  const cards = screen.queryAllByRole('button', { name: /from \d+ months/ });
  return cards.map((card) => card.props.accessibilityLabel.split(',')[0]).sort();
}

describe('Recipes', () => {
  it('leaves out a known allergen by default', async () => {
    await renderRecipes();

    expect(listCardTitles()).toEqual(['Omelet', 'Porridge']);
  });

  it('warns on the card once the allergen filter is removed, and can restore it', async () => {
    await renderRecipes();

    await tapButton('Remove filter: No milk');
    expect(await screen.findByText('Don’t give: milk')).toBeVisible();

    await tapButton('Leave them out');
    expect(listCardTitles()).toEqual(['Omelet', 'Porridge']);
  });

  it('drops an earlier search each time that Today’s See all opens it', async () => {
    await renderApp('/', { recipes: [PORRIDGE] });
    await tapButton('See all recipes');
    await fillField(SEARCH_LABEL, 'omelet');
    await tapByRole('tab', 'Today');

    await tapButton('See all recipes');

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
  });

  it('finds a recipe by an ingredient’s other name', async () => {
    await renderRecipes();

    await fillField(SEARCH_LABEL, 'courgette');

    expect(listCardTitles()).toEqual(['Omelet']);
  });

  it('says when the filter hides every match', async () => {
    await renderRecipes();

    await fillField(SEARCH_LABEL, 'yogurt');

    expect(screen.getByText('Your filters are hiding 1 recipe.')).toBeVisible();
  });

  it.each(['Up to 6 mo', 'Finger food', 'For the family', '15 min or less'])(
    'applies the filter "%s"',
    async (optionLabel) => {
      await renderRecipes();

      await tapButton('Filters');
      await tapByRole('radio', optionLabel);
      await tapButton('Apply');

      await screen.findByRole('button', { name: `Remove filter: ${optionLabel}` });
      expect(listCardTitles()).toEqual(['Omelet']);
    },
  );

  it('restores the baby’s allergens on Reset', async () => {
    await renderRecipes();
    await tapButton('Remove filter: No milk');

    await tapButton('Filters');
    await tapButton('Reset');

    expect(screen.getByRole('checkbox', { name: 'Milk' })).toBeChecked();
  });

  it('does not carry a cleared filter over to another baby', async () => {
    await renderRecipes({ babies: [buildBaby({ knownAllergenIds: ['milk'] }), TWIN] });
    await tapButton('Remove filter: No milk');

    await tapButton(/^Switch baby/);
    await tapByRole('radio', /Noé/);

    await screen.findByRole('radio', { name: 'For Noé' });
    expect(screen.getByRole('button', { name: 'Remove filter: No milk' })).toBeVisible();
  });

  it('leaves out an allergy that is added after the filter was changed', async () => {
    await renderRecipes();
    await tapButton('Remove filter: No milk');

    await act(async () => router.push(`/babies/${BABY_ID}`));
    await tapByRole('checkbox', 'Egg');
    await tapButton('Save');

    await screen.findByRole('button', { name: 'Remove filter: No egg, milk' });
    expect(listCardTitles()).toEqual(['Porridge']);
  });

  it('lists a recipe under Favorites after a tap on its heart', async () => {
    await renderRecipes();

    await tapByRole('checkbox', 'Favorite: Porridge');
    await tapByRole('radio', 'Favorites');

    expect(listCardTitles()).toEqual(['Porridge']);
  });

  it('enables the heart of a favorite that a search moves into another recipe’s card', async () => {
    await renderRecipes({
      prepareSession: (session) => setFavorite(session, OMELET.id, true, NOW),
    });

    await fillField(SEARCH_LABEL, 'omelet');

    expect(screen.getByRole('checkbox', { name: 'Favorite: Omelet' })).toBeEnabled();
  });

  it('keeps a favorite that contains a known allergen, with a warning', async () => {
    await renderRecipes({
      prepareSession: (session) => setFavorite(session, YOGURT_BOWL.id, true, NOW),
    });

    await tapByRole('radio', 'Favorites');

    expect(screen.getByRole('button', { name: /^Yogurt bowl, Don’t give: milk/ })).toBeVisible();
  });

  it('opens the Paywall from a locked card', async () => {
    await renderRecipes({ recipes: [PREMIUM_OAT_BARS] });

    await tapButton(/^Oat bars.*Premium$/);

    expect(screen).toHavePathname('/paywall');
    expect(screen).toHaveSearchParams({ next: '/recipes/oat-bars' });
  });
});

describe('Dashboard recipes', () => {
  it('recommends only recipes without the baby’s allergens', async () => {
    await renderApp('/', {
      baby: { knownAllergenIds: ['milk'] },
      recipes: [PORRIDGE, YOGURT_BOWL],
    });

    await screen.findByText('Recipes for Léa');

    expect(listCardTitles()).toEqual(['Porridge']);
  });
});
