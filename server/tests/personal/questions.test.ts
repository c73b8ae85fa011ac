import { describe, expect, it } from 'vitest';
import { signIn } from '../support/accounts.js';
import { createSharedHousehold } from '../support/households.js';
import { buildQuestionRequest } from '../support/records.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer({ QUESTION_LIMIT_PER_USER: '2' });

describe('a question', () => {
  it('is stored once, as open, when it is sent twice', async () => {
    const { api } = await signIn(server);
    const request = buildQuestionRequest();

    await api.post('/questions', request);
    const retry = await api.post('/questions', request);

    expect(retry.body).toEqual({
      ...request,
      status: 'open',
      answer: null,
      answeredByRole: null,
      answeredAt: null,
      createdAt: '2027-01-09T12:00:00.000Z',
    });
    expect(await api.get('/questions')).toMatchObject({ body: { items: [retry.body] } });
  });

  it.each([
    { length: 9, expectedStatus: 400 },
    { length: 10, expectedStatus: 200 },
    { length: 1000, expectedStatus: 200 },
    { length: 1001, expectedStatus: 400 },
  ])('of $length characters gets a $expectedStatus', async ({ length, expectedStatus }) => {
    const { api } = await signIn(server);

    const response = await api.post(
      '/questions',
      buildQuestionRequest({ text: 'é'.repeat(length) }),
    );

    expect(response.status).toBe(expectedStatus);
  });

  it('is not shared with the household', async () => {
    const { owner, member } = await createSharedHousehold(server);

    await owner.api.post('/questions', buildQuestionRequest());

    expect(await member.api.get('/questions')).toMatchObject({ body: { items: [] } });
  });

  it('cannot be read by another user who sends its id', async () => {
    const [author, nonMember] = [await signIn(server), await signIn(server)];
    const request = buildQuestionRequest();
    await author.api.post('/questions', request);

    const response = await nonMember.api.post('/questions', request);

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });

  it('is rate-limited', async () => {
    const { api } = await signIn(server);
    await api.post('/questions', buildQuestionRequest());
    await api.post('/questions', buildQuestionRequest());

    expect(await api.post('/questions', buildQuestionRequest())).toMatchObject({ status: 429 });
  });
});
