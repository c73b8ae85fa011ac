import { askQuestion, listQuestions } from '@/services/questionService';
import { NOW } from '@tests/support/factories';
import { createTestSession } from '@tests/support/testSession';

describe('askQuestion', () => {
  it.each([10, 1000])('queues a question of %d characters as sending', async (length) => {
    const session = await createTestSession();
    const text = 'x'.repeat(length);

    await askQuestion(session, { babyId: null, text: ` ${text} ` }, NOW);

    expect(await listQuestions(session)).toMatchObject([{ text, status: 'sending' }]);
  });

  it.each([
    [9, 'Your question needs at least 10 characters.'],
    [1001, 'Your question can have up to 1000 characters.'],
  ])('rejects a question of %d characters', async (length, message) => {
    const session = await createTestSession();
    const draft = { babyId: null, text: ` ${'x'.repeat(length)} ` };

    await expect(askQuestion(session, draft, NOW)).rejects.toMatchObject({
      fieldErrors: { text: message },
    });
  });
});
