import { expect, type Page } from '@playwright/test';
import {
  answerQuestion,
  askQuestion,
  fillIngredient,
  fillNewRecipe,
  getButton,
  getField,
  getGroup,
  openQuestion,
  requestEditorCode,
  requestTipChange,
  saveDraftTip,
  submitForm,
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
  'recipe-variants': '/admin/recipes/bell-pepper-frittata-cups',
  'recipe-new': '/admin/recipes/new',
  foods: '/admin/foods?page=2',
  food: '/admin/foods/avocado',
  'food-new': '/admin/foods/new',
  allergens: '/admin/allergens',
  allergen: '/admin/allergens/peanut',
  'health-summaries': '/admin/health',
  'health-summary-new': '/admin/health/new',
  'review-queues': '/admin/review',
  'review-allergen': '/admin/review/allergist',
  'review-article': '/admin/review/articles/gagging-or-choking',
  'review-food': '/admin/review/foods/grape?previous=foods/avocado&notice=approved',
  'review-recipe': '/admin/review/recipes/bell-pepper-frittata-cups',
  'review-term': '/admin/review/terms/whey',
  'review-end': '/admin/review/allergist/end',
  staff: '/admin/staff',
  'not-found': '/admin/recipes/missing',
};

/** Leaves `page` on the tip's form, and returns the path of its review page. */
async function resolveTipRequest(page: Page): Promise<string> {
  const text = 'Halve grapes before they go in the lunchbox.';
  const reviewPath = await requestTipChange(page, text, 'Halves are still round. Say quarters.');
  await page.goto(reviewPath.replace('/review', ''));
  await getField(page, 'Text').fill('Quarter grapes lengthwise before they go in the lunchbox.');
  await getField(page, 'Stage').selectOption('3');
  await submitForm(page, 'Save and send back to review', 'sent back');
  return reviewPath;
}

function requestMilkChange(page: Page): Promise<string> {
  const comment = 'Give a daily limit, since too much milk crowds out iron-rich food.';
  return requestTipChange(page, 'Offer milk whenever your toddler asks.', comment);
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
  'recipe-unlinked-foods': async (page) => {
    await fillNewRecipe(page, 'Sunday mash');
    await getField(getGroup(page, 'Ingredient 1'), 'Name').fill('Cashew butter');
    await getField(page, 'Step 1').fill('Mash the banana and drizzle it with honey.');
    await submitInvalidForm(page, 'Publish', 'means Tree nuts');
  },
  'food-loses-allergen': async (page) => {
    await page.goto('/admin/foods/oat-ring-cereal');
    await getGroup(page, 'Allergens').getByRole('checkbox', { name: 'Wheat' }).uncheck();
    await submitInvalidForm(page, 'Save changes', 'will no longer warn of Wheat');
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
  'recipe-unfinished': async (page) => {
    await page.goto('/admin/recipes/new');
    await getField(page, 'Title').fill('Apricot couscous');
    await submitForm(page, 'Save draft', 'Draft saved.');
  },
  'tip-signed-out': async (page) => {
    await page.goto('/admin/tips/new');
    await getField(page, 'Text').fill('Put a splash mat under the high chair.');
    await page.context().clearCookies();
    await submitInvalidForm(page, 'Save draft', 'Sign in to save');
  },
  'tip-change-requested': async (page) =>
    page.goto((await requestMilkChange(page)).replace('/review', '')),
  'change-requests': async (page) => {
    await requestMilkChange(page);
    await page.goto('/admin/requests');
  },
  'review-after-edit': async (page) => page.goto(await resolveTipRequest(page)),
  'review-all-fields': async (page) => {
    await page.goto('/admin/review/foods/butter');
    await page.getByText('Every field and setting').click();
  },
  history: async (page) => {
    await resolveTipRequest(page);
    await submitForm(page, 'Mark reviewed', 'marked as reviewed');
    await page.getByRole('link', { name: 'History' }).click();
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
