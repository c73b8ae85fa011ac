import { fireEvent, screen } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';
import type { Article } from '@/lib/types';
import { buildArticle } from '@tests/support/factories';
import { fillField, tapButton, tapByRole } from '@tests/support/gestures';
import { renderApp } from '@tests/support/renderApp';
import { PORRIDGE } from '@tests/support/testRecipes';

const articles = [
  buildArticle(),
  buildArticle({ id: 'iron', title: 'Iron', topic: 'nutrition', premium: true }),
  buildArticle({ id: 'readiness', title: 'Signs of readiness', stage: 1 }),
];

async function renderArticle(overrides: Partial<Article>) {
  await renderApp('/articles/first-meals', {
    articles: [buildArticle(overrides)],
    recipes: [PORRIDGE],
  });
  await screen.findByRole('heading', { name: 'First meals' });
}

beforeEach(() => jest.mocked(openBrowserAsync).mockClear());

describe('Advice', () => {
  it('starts at the baby’s stage', async () => {
    await renderApp('/advice', { articles });

    expect(await screen.findByText('First meals')).toBeVisible();
  });

  it('switches to another stage', async () => {
    await renderApp('/advice', { articles });

    await tapByRole('radio', '6 mo');

    expect(screen.getByText('Signs of readiness')).toBeVisible();
    expect(screen.queryByText('First meals')).toBeNull();
  });

  it('searches every stage and names the stage of a match', async () => {
    await renderApp('/advice', { articles });

    await fillField('Search advice', 'readiness');

    expect(
      await screen.findByRole('button', { name: 'Signs of readiness, 6 mo · 1 min read' }),
    ).toBeVisible();
  });

  it('opens the Paywall from a locked article', async () => {
    await renderApp('/advice', { articles });

    await tapButton(/^Iron.*Premium$/);

    expect(screen).toHavePathname('/paywall');
    expect(screen).toHaveSearchParams({ next: '/articles/iron' });
  });

  it('puts articles and no recipes on the Dashboard under 4 months', async () => {
    await renderApp('/', { baby: { birthDate: '2026-11-01' }, articles, recipes: [PORRIDGE] });

    expect(await screen.findByText('Signs of readiness')).toBeVisible();
    expect(screen.queryByText('Recipes for Léa')).toBeNull();
  });
});

describe('Article', () => {
  it('renders Markdown', async () => {
    await renderArticle({ body: '## At the table\n\n3. Sit **upright**.\n4. Watch.' });

    expect(screen.getByRole('heading', { name: 'At the table' })).toBeVisible();
    expect(screen.getByText('upright')).toHaveStyle({ fontFamily: 'Inter_600SemiBold' });
    expect(screen.getByText('4.')).toBeVisible();
  });

  it('names the reviewer’s role', async () => {
    await renderArticle({ reviewedAt: '2027-01-02T00:00:00.000Z' });

    expect(screen.getByText('Reviewed by a pediatrician')).toBeVisible();
  });

  it('opens only HTTPS links', async () => {
    await renderArticle({
      body: '[Guide](https://example.org/guide), [old](http://example.org) or [call](tel:123)',
    });

    fireEvent.press(screen.getByText('old'));
    fireEvent.press(screen.getByText('call'));
    await tapByRole('link', 'Guide');

    expect(jest.mocked(openBrowserAsync).mock.calls).toEqual([['https://example.org/guide']]);
  });

  it('loads no image and shows HTML as text', async () => {
    await renderArticle({ body: '![Chart](https://example.org/chart.png)\n\n<b>Water</b>' });

    expect(screen.queryByLabelText('Chart')).toBeNull();
    expect(screen.getByText('<b>Water</b>')).toBeVisible();
  });

  it('sets apart a linked food that the baby can’t have, and opens a linked recipe', async () => {
    await renderArticle({ foodIds: ['honey'], recipeIds: [PORRIDGE.id] });

    expect(await screen.findByRole('heading', { name: 'Not for Léa right now' })).toBeVisible();
    expect(screen.getByText('Honey')).toBeVisible();
    expect(screen.queryByText('Foods in this article')).toBeNull();

    await tapButton(new RegExp(PORRIDGE.title));

    expect(screen).toHavePathname(`/recipes/${PORRIDGE.id}`);
  });

  it('shows the rest of a long list of foods on request', async () => {
    await renderArticle({ foodIds: ['banana', 'beef', 'egg', 'oats', 'pear', 'zucchini'] });
    await screen.findByText('Pear');
    expect(screen.queryByText('Zucchini')).toBeNull();

    await tapButton('Show all 6');

    expect(screen.getByText('Zucchini')).toBeVisible();
  });

  it('shows only the summary of a locked article', async () => {
    await renderArticle({ premium: true });

    expect(screen.getByText('What to expect at the table.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Unlock with Premium' })).toBeVisible();
    expect(screen.queryByText('Start with one meal a day.')).toBeNull();
  });
});
