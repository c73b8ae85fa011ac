import { createRoute } from '@hono/zod-openapi';
import { listBabyRecords } from '../babies/queries.js';
import type { AppDependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { enforceRateLimit } from '../http/rateLimits.js';
import {
  createRouter,
  defineErrorResponse,
  defineJsonBody,
  defineJsonResponse,
  type Router,
} from '../http/router.js';
import { getSurvivorId } from '../shared/babyMerges.js';
import { createQuestion, listQuestions } from './queries.js';
import { questionListSchema, questionRequestSchema, questionSchema } from './schemas.js';

const listQuestionsRoute = createRoute({
  method: 'get',
  path: '/questions',
  summary: "List the user's questions",
  responses: { 200: defineJsonResponse(questionListSchema, 'Newest first.') },
});

const askQuestionRoute = createRoute({
  method: 'post',
  path: '/questions',
  summary: 'Ask a question',
  request: { body: defineJsonBody(questionRequestSchema) },
  responses: {
    200: defineJsonResponse(questionSchema, 'The new or existing question.'),
    409: defineErrorResponse('id_conflict'),
    429: defineErrorResponse('rate_limited'),
  },
});

export function createQuestionRoutes(dependencies: AppDependencies): Router {
  const { pool, clock } = dependencies;
  const router = createRouter();

  router.openapi(listQuestionsRoute, async (c) => {
    return c.json({ items: await listQuestions(pool, c.var.user.id) }, 200);
  });

  router.openapi(askQuestionRoute, async (c) => {
    const request = c.req.valid('json');
    await enforceRateLimit(dependencies, 'questionsPerUser', c.var.user.id);
    const babies = await listBabyRecords(pool, c.var.user.householdId);
    const babyId = request.babyId && getSurvivorId(babies, request.babyId);
    const question = await createQuestion(pool, c.var.user.id, { ...request, babyId }, clock.now());
    if (!question) throw new ApiError('id_conflict', `id ${request.id} is already in use`);
    return c.json(question, 200);
  });

  return router;
}
