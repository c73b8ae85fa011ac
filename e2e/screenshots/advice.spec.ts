import { createAccount, createDemoAccount } from '../support/accounts';
import { getServerUrl } from '../support/environment';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { sendQuestion } from '../support/questions';
import { captureScreen, captureSection } from '../support/screenshots';

/** Empties the body of each new question, so that the server rejects it. */
async function invalidateQuestionRequests({ page }: Phone): Promise<void> {
  await page.route(`${getServerUrl()}/questions`, (route) =>
    route.request().method() === 'POST' ? route.continue({ postData: '{}' }) : route.fallback(),
  );
}

test('articles', async ({ phone }) => {
  await phone.signIn(await createDemoAccount());
  await phone.tap('tab', 'Advice');
  await expect(phone.getByText('Answered by')).toBeVisible();
  await captureScreen(phone, 'advice');

  await phone.fillField('Search advice', 'sushi');
  await captureScreen(phone, 'advice-no-results');

  await phone.fillField('Search advice', 'choking');
  await captureScreen(phone, 'advice-search');

  await phone.tapButton(/^Choking first aid under/);
  await expect(phone.getByRole('heading', 'What to do')).toBeVisible();
  await captureScreen(phone, 'article');

  await captureSection(phone, 'article-body', 'What to do');

  await phone.launchApp('/articles/four-relaxed-meals-a-day');
  await expect(phone.getByRole('button', 'Unlock with Premium')).toBeVisible();
  await captureScreen(phone, 'article-locked');
});

test('article links', async ({ phone }) => {
  await phone.signIn(await createDemoAccount());
  await phone.launchApp('/articles/teething-and-eating');
  await expect(phone.getByText('In short')).toBeVisible();
  await captureScreen(phone, 'article-summary');

  await captureSection(phone, 'article-cautions', 'Where this comes from');

  await captureSection(phone, 'article-links', 'Foods in this article');
});

test('question form', async ({ phone }) => {
  await phone.signIn(await createAccount());
  await phone.launchApp('/questions');
  await expect(phone.getByText('No questions yet')).toBeVisible();
  await captureScreen(phone, 'questions-empty');

  await phone.tapButton('Ask a question');
  await captureScreen(phone, 'question-new');

  await phone.fillField('Your question', 'Honey?');
  await phone.tapButton('Send question');
  await captureScreen(phone, 'question-new-error');
});

test('question states', async ({ phone }) => {
  await phone.signIn(await createDemoAccount());
  await phone.tap('tab', 'Advice');
  await sendQuestion(phone, 'How long can cooked lentils stay in the fridge?');
  await expect(phone.getByText('Waiting for a reply')).toBeVisible();
  await invalidateQuestionRequests(phone);
  await sendQuestion(phone, 'Do I need to peel peaches first?');
  await expect(phone.getByText('Not sent')).toBeVisible();
  await phone.goOffline();
  await sendQuestion(
    phone,
    'Every lump ends in gagging this week. Should we go back to smooth purées for a while, or keep going?',
  );
  await expect(phone.getByText('Sending')).toBeVisible();
  await expect(phone.getByText('Got it.')).toBeHidden();
  await captureScreen(phone, 'advice-questions');

  await phone.tapButton('See all 4 questions');
  await captureScreen(phone, 'questions');

  const labelsByStatus = {
    answered: /Answered/,
    waiting: /Waiting/,
    sending: /Sending/,
    failed: /Not sent/,
  };
  for (const [status, label] of Object.entries(labelsByStatus)) {
    await phone.tapButton(label);
    await captureScreen(phone, `question-${status}`);
    await phone.tapButton('Back');
  }
});
