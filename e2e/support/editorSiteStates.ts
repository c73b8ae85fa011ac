import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { createAccount, createAuthorizedClient, fetchCredentials } from './accounts';
import {
  answerQuestion,
  fillIngredient,
  fillNewRecipe,
  getButton,
  getField,
  getGroup,
  openQuestion,
  requestEditorCode,
  saveDraftTip,
} from './editorSite';

type ShowState = (page: Page) => Promise<unknown>;

const PATHS_BY_NAME = {
  'sign-in': '/admin/sign-in',
  tips: '/admin/tips',
  'tip-new': '/admin/tips/new',
  terms: '/admin/terms',
  term: '/admin/terms/whey',
  articles: '/admin/articles',
  'article-new': '/admin/articles/new',
  recipes: '/admin/recipes',
  'recipes-filtered': '/admin/recipes?search=pear&stage=2',
  'recipes-no-results': '/admin/recipes?search=bouillabaisse',
  recipe: '/admin/recipes/pear-blueberry-porridge',
  'recipe-new': '/admin/recipes/new',
  foods: '/admin/foods?page=2',
  food: '/admin/foods/avocado',
  'food-new': '/admin/foods/new',
  allergens: '/admin/allergens',
  allergen: '/admin/allergens/peanut',
  'health-summaries': '/admin/health',
  'health-summary-new': '/admin/health/new',
  staff: '/admin/staff',
  'not-found': '/admin/recipes/missing',
};

async function askQuestion(text: string): Promise<void> {
  const babyId = randomUUID();
  const email = await createAccount({ baby: { id: babyId, knownAllergenIds: ['milk'] } });
  const api = createAuthorizedClient(await fetchCredentials(email));
  await api.post('/questions', { body: { id: randomUUID(), babyId, text } });
}

async function openFirstItem(page: Page, listPath: string): Promise<void> {
  await page.goto(listPath);
  await page.getByRole('listitem').getByRole('link').first().click();
}

async function submitInvalidForm(page: Page, buttonName: string, message: string): Promise<void> {
  await getButton(page, buttonName).click();
  await expect(page.getByText(message).first()).toBeVisible();
}

async function openPicker(page: Page, label: string): Promise<void> {
  await page.goto('/admin/foods/avocado');
  await getGroup(page, label).first().locator('summary').click();
}

const INTERACTIVE_STATES: Record<string, ShowState> = {
  'sign-in-wrong-code': async (page) => {
    await requestEditorCode(page, 'camille@example.com');
    await getField(page, '6-digit code').fill('123456');
    await submitInvalidForm(page, 'Sign in', 'That code is wrong');
  },
  overview: async (page) => {
    await askQuestion('Can I give yogurt made from sheep’s milk instead?');
    await saveDraftTip(page, 4, 'Let your toddler rinse the vegetables before dinner.');
    await page.goto('/admin');
  },
  article: (page) => openFirstItem(page, '/admin/articles'),
  'health-summary': (page) => openFirstItem(page, '/admin/health'),
  'illustration-picker': (page) => openPicker(page, 'Illustration'),
  'cut-picker': (page) => openPicker(page, 'Cut picture'),
  'recipe-refused': async (page) => {
    await fillNewRecipe(page, 'Banana with honey');
    await getButton(page, 'Add ingredient').click();
    await fillIngredient(page, 2, 'Honey');
    await submitInvalidForm(page, 'Publish', 'Honey must wait');
  },
  'food-archive-dialog': async (page) => {
    await page.goto('/admin/foods/salmon');
    await getButton(page, 'Archive').click();
  },
  'food-affects-recipes': async (page) => {
    await page.goto('/admin/foods/salmon');
    await getButton(page, 'Archive').click();
    await submitInvalidForm(page, 'Archive food', 'Not saved yet');
  },
  'tip-reviewed': async (page) => {
    await saveDraftTip(page, 4, 'Serve one familiar food beside each new one.');
    await getButton(page, 'Mark reviewed').click();
    await expect(page.getByRole('status')).toContainText('marked as reviewed');
  },
  'tip-conflict': async (page) => {
    await saveDraftTip(page, 4, 'Offer water with meals.');
    const otherPage = await page.context().newPage();
    await otherPage.goto(page.url());
    await getField(otherPage, 'Text').fill('Offer a few sips of water with each meal.');
    await getButton(otherPage, 'Mark reviewed').click();
    await expect(otherPage.getByRole('status')).toContainText('marked as reviewed');
    await otherPage.close();
    await getField(page, 'Text').fill('Offer water in an open cup with meals.');
    await submitInvalidForm(page, 'Save draft', 'while you were editing');
  },
  'tip-move-dialog': async (page) => {
    await page.goto('/admin/tips');
    await getButton(page, 'Move to…').first().click();
  },
  questions: async (page) => {
    await askQuestion('He gags on every lump. Should we go back to smooth purées for a while?');
    await askQuestion('How long can cooked lentils stay in the fridge?');
    await page.goto('/admin/questions');
  },
  question: async (page) => {
    const question = 'Is it okay that she only eats two spoonfuls at dinner?';
    await askQuestion(question);
    await openQuestion(page, question);
  },
  'questions-answered': async (page) => {
    const question = 'Do I need to peel peaches first?';
    await askQuestion(question);
    await answerQuestion(page, { question, answer: 'Yes, for now.', role: 'Dietitian' });
    await page.getByRole('link', { name: 'Answered' }).click();
  },
  'staff-remove-dialog': async (page) => {
    await page.goto('/admin/staff');
    await getButton(page, 'Remove').first().click();
  },
};

/** Each state starts from a signed-in page, and changes no content that parents can see. */
export const EDITOR_SITE_STATES: { name: string; showState: ShowState }[] = [
  ...Object.entries(PATHS_BY_NAME).map(([name, path]) => ({
    name,
    showState: (page: Page) => page.goto(path),
  })),
  ...Object.entries(INTERACTIVE_STATES).map(([name, showState]) => ({ name, showState })),
];
