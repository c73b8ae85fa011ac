import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { expect, type Locator, type Page } from '@playwright/test';
import { getDatabaseUrl } from '@tests/support/postgres';
import { fetchSignInCode, SERVER_DIRECTORY } from '@tests/support/serverProcess';
import { createAccount, createAuthorizedClient, fetchCredentials, generateEmail } from './accounts';
import { getDatabaseName, getServerUrl } from './environment';

/** Runs `staff:add`. Parallel tests need their own editors, since a new code replaces the last. */
export async function createEditor(): Promise<string> {
  const email = generateEmail('editor');
  const env = { ...process.env, DATABASE_URL: getDatabaseUrl(getDatabaseName()) };
  const nodeArguments = ['--import', 'tsx', 'src/commands/addStaff.ts', email];
  await promisify(execFile)(process.execPath, nodeArguments, { cwd: SERVER_DIRECTORY, env });
  return email;
}

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(scope: Page | Locator, label: string): Locator {
  return scope.getByLabel(label, { exact: true });
}

export function getGroup(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('group', { name, exact: true });
}

export async function submitForm(
  page: Page,
  buttonName: string,
  expectedStatus: string,
): Promise<void> {
  await getButton(page, buttonName).click();
  await expect(page.getByRole('status')).toContainText(expectedStatus);
}

export async function requestEditorCode(page: Page, email: string): Promise<void> {
  await page.goto('/admin/sign-in');
  await getField(page, 'Work email').fill(email);
  await getButton(page, 'Email me a code').click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
}

export async function signInEditor(page: Page): Promise<void> {
  const email = await createEditor();
  await requestEditorCode(page, email);
  await getField(page, '6-digit code').fill(await fetchSignInCode(getServerUrl(), email));
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
}

export async function fillIngredient(page: Page, rowNumber: number, food: string): Promise<void> {
  const row = getGroup(page, `Ingredient ${rowNumber}`);
  await getField(row, 'Amount').fill('½');
  await getField(row, 'Name').fill(food);
  await getField(row, 'Linked food').fill(food);
}

/** Fills in a free stage 1 recipe of banana, without saving it. */
export async function fillNewRecipe(page: Page, title: string): Promise<void> {
  await page.goto('/admin/recipes/new');
  await getField(page, 'Title').fill(title);
  await getField(page, 'Earliest stage').selectOption('1');
  await getField(page, 'Servings').fill('2');
  await getField(page, 'Total time in minutes').fill('5');
  await page.getByRole('checkbox', { name: 'Mashed' }).check();
  await fillIngredient(page, 1, 'Banana');
  await getField(page, 'Step 1').fill('Mash the banana with a fork.');
  for (const note of await getGroup(page, 'Serving notes').getByRole('textbox').all()) {
    await note.fill('Offer it on a spoon.');
  }
  await getField(page, 'Storage note').fill('Serve it right away.');
}

/** Leaves `page` on the recipe's form. */
export async function publishRecipe(page: Page, title: string): Promise<void> {
  await fillNewRecipe(page, title);
  await submitForm(page, 'Publish', 'Published.');
}

export async function archiveRecipe(page: Page, title: string): Promise<void> {
  await page.goto('/admin/recipes');
  await getField(page, 'Search recipes').fill(title);
  await getButton(page, 'Search').click();
  await page.getByRole('link', { name: title, exact: true }).click();
  await getButton(page, 'Archive').click();
  await submitForm(page, 'Archive recipe', 'Archived.');
}

/** Leaves `page` on the tip's form. */
export async function saveDraftTip(page: Page, stage: number, text: string): Promise<void> {
  await page.goto('/admin/tips/new');
  await getField(page, 'Text').fill(text);
  await getField(page, 'Stage').selectOption(String(stage));
  await submitForm(page, 'Save draft', 'Draft saved.');
}

/** Saves a draft tip, asks for a change to it, and returns the path of its review page. */
export async function requestTipChange(page: Page, text: string, comment: string): Promise<string> {
  await saveDraftTip(page, 4, text);
  const reviewPath = new URL(page.url()).pathname.replace('/tips/', '/review/tips/');
  await page.goto(reviewPath);
  await getField(page, 'What should change?').fill(comment);
  await submitForm(page, 'Needs a change', 'went to the editors');
  return reviewPath;
}

export async function askQuestion(text: string): Promise<void> {
  const babyId = randomUUID();
  const email = await createAccount({ baby: { id: babyId, knownAllergenIds: ['milk'] } });
  const api = createAuthorizedClient(await fetchCredentials(email));
  await api.post('/questions', {
    body: {
      id: randomUUID(),
      babyId,
      text,
      babySummary: {
        ageMonths: 8,
        correctedAgeMonths: 7,
        feedingStyle: 'mix',
        eczemaSeverity: 'mild',
        diet: 'vegetarian',
        exclusions: [
          { name: 'Egg', cause: 'allergy' },
          { name: 'Oats', cause: 'fpies' },
          { name: 'Sesame', cause: 'paused' },
          { name: 'Chocolate hazelnut spread', cause: 'family_choice' },
        ],
      },
    },
  });
}

export async function openQuestion(page: Page, question: string): Promise<void> {
  await page.goto('/admin/questions');
  await page.getByRole('link', { name: question }).first().click();
}

export async function answerQuestion(
  page: Page,
  { question, answer, role }: { question: string; answer: string; role: string },
): Promise<void> {
  await openQuestion(page, question);
  await getField(page, 'Your answer').fill(answer);
  await page.getByRole('radio', { name: role }).check();
  await submitForm(page, 'Send answer', 'Answer sent.');
}
