import { beforeEach, describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/time.js';
import { signIn, type Account } from '../support/accounts.js';
import { getFieldValue, listTexts, signInEditor } from '../support/editorClient.js';
import { buildBaby, buildQuestionRequest } from '../support/records.js';
import { storeRecord } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const editor = await signInEditor(server);

beforeEach(() => server.pool.query('DELETE FROM questions'));

async function askQuestion(
  text = 'Are two spoonfuls enough?',
  baby = buildBaby(),
): Promise<{ parent: Account; path: string }> {
  const parent = await signIn(server);
  const question = buildQuestionRequest({ text, babyId: baby.id });
  await storeRecord(parent, '/babies', baby);
  await parent.api.post('/questions', question);
  server.clock.advance(MINUTE_MS);
  return { parent, path: `/admin/questions/${question.id}` };
}

describe('the inbox', () => {
  it('lists open questions oldest first, apart from answered ones', async () => {
    await askQuestion('The oldest question');
    const { path } = await askQuestion('The answered question');
    await askQuestion('A newer question');

    const page = await editor.edit(path, { answer: 'Yes.', answeredByRole: 'dietitian' });

    const answeredPage = await editor.open('/admin/questions?tab=answered');
    expect(listTexts(page, '.item a')).toEqual(['The oldest question', 'A newer question']);
    expect(listTexts(answeredPage, '.item a')).toEqual(['The answered question']);
  });

  it('shows the baby’s age, corrected age, feeding style and allergies', async () => {
    const baby = buildBaby({
      birthDate: '2026-06-09',
      dueDate: '2026-07-28',
      feedingStyle: 'blw',
      knownAllergenIds: ['treenut'],
    });

    const page = await editor.open((await askQuestion(undefined, baby)).path);

    expect(listTexts(page, '.facts dd')).toEqual([
      '7 months (5 corrected)',
      'Baby-led',
      'Tree nuts',
    ]);
  });

  it('shows a parent’s text escaped', async () => {
    const text = '<b id="injected">Is this bold?</b>';
    const { path } = await askQuestion(text);

    for (const pagePath of ['/admin', '/admin/questions', path]) {
      const { $ } = await editor.open(pagePath);
      expect($('main').text()).toContain(text);
    }
  });

  it('shows no name or email address', async () => {
    const { parent, path } = await askQuestion('Is honey safe?', buildBaby({ name: 'Philomène' }));

    for (const pagePath of ['/admin', '/admin/questions', path]) {
      const { $ } = await editor.open(pagePath);
      expect($('main').text()).toContain('Is honey safe?');
      expect($.html()).not.toContain('Philomène');
      expect($.html()).not.toContain(parent.user.email);
    }
  });

  it.each([
    ['2027-02-27T12:00:00Z', 5],
    ['2027-02-28T12:00:00Z', 6],
  ])('gives a baby born on August 31, at %s, %i months', async (instant, ageMonths) => {
    const { rows } = await server.pool.query(
      `SELECT count_completed_months('2026-08-31', $1) AS "ageMonths"`,
      [instant],
    );

    expect(rows).toEqual([{ ageMonths }]);
  });
});

describe('an answer', () => {
  it('reaches the parent with its role', async () => {
    const { parent, path } = await askQuestion();

    await editor.edit(path, { answer: 'That is plenty.', answeredByRole: 'pediatrician' });

    expect((await parent.api.get('/questions')).body).toMatchObject({
      items: [{ status: 'answered', answer: 'That is plenty.', answeredByRole: 'pediatrician' }],
    });
  });

  it('comes back as typed without a role', async () => {
    const page = await editor.edit((await askQuestion()).path, { answer: 'That is plenty.' });

    expect([page.status, getFieldValue(page, 'answer')]).toEqual([422, 'That is plenty.']);
  });

  describe('that follows another editor’s', () => {
    async function submitSecondAnswer() {
      const { parent, path } = await askQuestion();
      const page = await editor.open(path);
      await editor.submit(page, { answer: 'First\nanswer', answeredByRole: 'dietitian' });
      const answer = { answer: 'Second', answeredByRole: 'allergist' };
      return { parent, conflictPage: await editor.submit(page, answer) };
    }

    it('comes back with the stored answer', async () => {
      const { conflictPage } = await submitSecondAnswer();

      expect(listTexts(conflictPage, '.conflicts dd')).toEqual(['First\nanswer']);
    });

    it('replaces the stored answer when submitted again', async () => {
      const { parent, conflictPage } = await submitSecondAnswer();

      await editor.submit(conflictPage, {});

      const { body } = await parent.api.get('/questions');
      expect(body).toMatchObject({ items: [{ answer: 'Second', answeredByRole: 'allergist' }] });
    });
  });
});
