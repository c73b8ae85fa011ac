import { randomUUID } from 'node:crypto';
import { screen } from 'expo-router/testing-library';
import { upsertQuestions } from '@/db/questionQueries';
import type { LocalQuestion } from '@/domain/advice/questions';
import { fillField, tapButton, tapByRole } from '@tests/support/gestures';
import { getAppSession, renderApp } from '@tests/support/renderApp';

const QUESTION_TEXT = 'Is two spoonfuls enough?';

function buildQuestion(overrides: Partial<LocalQuestion> = {}): LocalQuestion {
  return {
    id: randomUUID(),
    babyId: null,
    text: QUESTION_TEXT,
    status: 'waiting',
    answer: null,
    answeredByRole: null,
    answeredAt: null,
    createdAt: '2027-01-05T12:00:00.000Z',
    ...overrides,
  };
}

function renderAdvice(questions: LocalQuestion[]) {
  return renderApp('/advice', {
    prepareSession: (session) => upsertQuestions(session.database, questions),
  });
}

async function typeQuestion(text: string) {
  await renderAdvice([]);
  await tapButton(/Replies appear here/);
  await fillField('Your question', text);
}

describe('opening Advice', () => {
  it.each([
    ['waiting', 1],
    ['answered', 0],
  ] as const)('with a question that is %s starts %i syncs', async (status, expectedCount) => {
    await renderApp('/', {
      prepareSession: ({ database }) => upsertQuestions(database, [buildQuestion({ status })]),
    });
    await screen.findByText('On the menu');
    const requestSync = jest.spyOn(getAppSession().sync, 'requestSync');

    await tapByRole('tab', 'Advice');
    await screen.findByText(QUESTION_TEXT);

    expect(requestSync).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('Ask a question', () => {
  it('queues the question while offline', async () => {
    await typeQuestion(QUESTION_TEXT);

    await tapButton('Send question');

    expect(await screen.findByRole('button', { name: /Sending/ })).toHaveTextContent(
      /two spoonfuls/,
    );
    expect(screen).toHavePathname('/advice');
  });

  it('rejects a question over the limit and keeps its text', async () => {
    await typeQuestion('x'.repeat(1001));

    await tapButton('Send question');

    expect(screen.getByText('Your question can have up to 1000 characters.')).toBeVisible();
    expect(screen.getByText('1001 / 1000')).toBeVisible();
  });

  it('counts an emoji as one character, in the counter and for the minimum', async () => {
    await typeQuestion('Is 🥑 ok?');

    await tapButton('Send question');

    expect(screen.getByText('8 / 1000')).toBeVisible();
    expect(screen.getByText('Your question needs at least 10 characters.')).toBeVisible();
  });

  it('asks before leaving typed text', async () => {
    await typeQuestion(QUESTION_TEXT);

    await tapButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  it('opens the Urgent Notice without asking about typed text', async () => {
    await typeQuestion(QUESTION_TEXT);

    await tapButton('Get emergency help');

    expect(screen).toHavePathname('/urgent-notice');
  });
});

describe('questions in Advice', () => {
  it('shows two questions, with a new answer to an old one among them', async () => {
    const answeredQuestion = buildQuestion({
      status: 'answered',
      answer: 'Yes, appetites vary.',
      answeredByRole: 'allergist',
      answeredAt: '2027-01-08T12:00:00.000Z',
      createdAt: '2026-12-01T12:00:00.000Z',
    });

    await renderAdvice([buildQuestion(), buildQuestion(), buildQuestion(), answeredQuestion]);

    expect(await screen.findByText('Answered by an allergist')).toBeVisible();
    expect(screen.getAllByText(QUESTION_TEXT)).toHaveLength(2);
  });

  it('lists the others behind See all', async () => {
    await renderAdvice([buildQuestion(), buildQuestion(), buildQuestion()]);

    await tapButton('See all 3 questions');

    expect(await screen.findAllByText(QUESTION_TEXT)).toHaveLength(3);
  });

  it('queues a failed question again', async () => {
    await renderAdvice([buildQuestion({ status: 'failed' })]);

    await tapButton('Send again');

    expect(await screen.findByText('Sending')).toBeVisible();
  });

  it('discards a failed question after a confirmation', async () => {
    await renderAdvice([buildQuestion({ status: 'failed' })]);
    await tapButton(/Not sent/);

    await tapButton('Discard');
    await tapButton('Discard question');

    await screen.findByLabelText('Search advice');
    expect(screen.queryByText(QUESTION_TEXT)).toBeNull();
  });
});
