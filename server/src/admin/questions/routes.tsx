import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { AppDependencies } from '../../dependencies.js';
import { uuidSchema } from '../../http/schemas.js';
import { redirectWithNotice } from '../components/Notice.js';
import { createFormState } from '../forms/controls/controlProps.js';
import { getText, parseFields, readFormValues, toFormValues } from '../forms/formValues.js';
import { validateInput } from '../forms/validation.js';
import { getCountLimit, getOffset, PAGE_SIZE, pageNumberSchema } from '../paging.js';
import { readIdParameter, type AdminContext, type AdminEnv, type AdminRouter } from '../router.js';
import { ANSWER_FIELDS, answerSchema } from './answerForm.js';
import { InboxPage } from './InboxPage.js';
import {
  countQuestions,
  findQuestion,
  listInboxQuestions,
  storeAnswer,
  type InboxQuestion,
} from './queries.js';
import { QuestionPage } from './QuestionPage.js';

export function createInboxRoutes({ pool, clock }: AppDependencies): AdminRouter {
  const router = new Hono<AdminEnv>();

  async function loadQuestion(c: AdminContext): Promise<InboxQuestion> {
    const question = await findQuestion(pool, readIdParameter(c, uuidSchema));
    if (!question) throw new HTTPException(404);
    return question;
  }

  router.get('/', async (c) => {
    const tab = c.req.query('tab') === 'answered' ? 'answered' : 'open';
    const pageNumber = pageNumberSchema.parse(c.req.query('page'));
    const [rows, rowCount] = await Promise.all([
      listInboxQuestions(pool, tab, { limit: PAGE_SIZE, offset: getOffset(pageNumber) }),
      countQuestions(pool, tab, getCountLimit(pageNumber)),
    ]);
    if (rows.length === 0 && pageNumber > 1) return c.redirect(`/admin/questions?tab=${tab}`);
    return c.render(<InboxPage tab={tab} page={{ rows, pageNumber, rowCount }} />);
  });

  router.get('/:id', async (c) => {
    const question = await loadQuestion(c);
    const values = toFormValues(ANSWER_FIELDS, question);
    values.set('baseline', question.answer ?? '');
    return c.render(<QuestionPage question={question} form={createFormState(values)} />);
  });

  router.post('/:id', async (c) => {
    const question = await loadQuestion(c);
    const values = await readFormValues(c.req);
    const input = validateInput(answerSchema, parseFields(ANSWER_FIELDS, values));
    if (!input.isValid) {
      c.status(422);
      return c.render(<QuestionPage question={question} form={{ values, issues: input.issues }} />);
    }

    const baselineAnswer = getText(values, 'baseline');
    const answer = { ...input.data, questionId: question.id, baselineAnswer };
    const isStored = await storeAnswer(pool, answer, clock.now());
    if (isStored) return redirectWithNotice(c, '/admin/questions', 'answered');

    const answeredQuestion = await loadQuestion(c);
    values.set('baseline', answeredQuestion.answer ?? '');
    c.status(409);
    return c.render(
      <QuestionPage question={answeredQuestion} form={createFormState(values)} hasConflict />,
    );
  });

  return router;
}
