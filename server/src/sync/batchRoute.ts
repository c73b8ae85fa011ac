import { createRoute, z } from '@hono/zod-openapi';
import { isRelease1Phone } from '../auth/restoreEpoch.js';
import type { AppDependencies } from '../dependencies.js';
import { assertHousehold } from '../households/access.js';
import { hasTransferredHousehold } from '../households/transfers.js';
import { errorBodySchema } from '../http/errors.js';
import {
  defineErrorResponse,
  defineJsonBody,
  defineJsonResponse,
  type Router,
} from '../http/router.js';
import { createArraySchema, instantSchema, uuidSchema } from '../http/schemas.js';
import { createStoredSchema, pushFieldsSchema } from '../records/schemas.js';
import { deliverBatch } from './deliverBatch.js';
import { pushBatch, pushTransferredBatch } from './pushBatch.js';
import { pushRelease1Babies } from './release1Merges.js';
import { RESOURCES, type RecordType } from './resources.js';
import { pushStatusSchema } from './schemas.js';

const MAX_BATCH_SIZE = 500;

function createBatchSchema(
  itemSchema: z.ZodType,
): z.ZodType<{ householdId: string; sentAt?: string; items: unknown[] }> {
  return z.object({
    householdId: uuidSchema,
    sentAt: instantSchema
      .optional()
      .describe("The device's clock. Set only to deliver records to a former household."),
    items: createArraySchema(itemSchema, MAX_BATCH_SIZE),
  });
}

function createResultsSchema(name: string, storedSchema: z.ZodType): z.ZodType {
  const resultSchema = z.object({
    status: pushStatusSchema,
    item: z.union([storedSchema, z.null()]),
    error: errorBodySchema.optional(),
  });
  return z.object({ results: z.array(resultSchema.openapi(`${name}PushResult`)) });
}

/**
 * Documents the route with its strict item schema, and serves a copy that accepts any item.
 * pushBatch then validates the items one by one, so that an invalid item never fails its batch.
 */
export function registerBatchRoute<Type extends RecordType>(
  router: Router,
  { pool, clock }: AppDependencies,
  type: Type,
): void {
  const resource = RESOURCES[type];
  const { name, path, schema } = resource;
  const pushedSchema = schema.and(pushFieldsSchema).openapi(`Pushed${name}`);
  const resultsSchema = createResultsSchema(name, createStoredSchema(resource));
  const documentedRoute = createRoute({
    method: 'put',
    path,
    summary: `Push ${name} records`,
    request: { body: defineJsonBody(createBatchSchema(pushedSchema)) },
    responses: {
      200: defineJsonResponse(resultsSchema, 'One result per item, in order, with its stored row.'),
      409: defineErrorResponse('household_changed'),
    },
  });
  const servedRoute = createRoute({
    ...documentedRoute,
    hide: true,
    request: { body: defineJsonBody(createBatchSchema(z.unknown())) },
  });
  const compiledResource = { ...resource, schema: z.compile(schema) };

  router.openAPIRegistry.registerPath(documentedRoute);
  router.openapi(servedRoute, async (c) => {
    const { user, syncState } = c.var;
    const { householdId, sentAt, items } = c.req.valid('json');
    if (await hasTransferredHousehold(pool, user, householdId)) {
      const batch = { formerHouseholdId: householdId, items };
      const results = await pushTransferredBatch(pool, user, compiledResource, batch);
      return c.json({ results }, 200);
    }
    if (sentAt) {
      const delivery = { householdId, sentAt, items };
      const results = await deliverBatch(pool, user, compiledResource, delivery, clock.now());
      return c.json({ results }, 200);
    }
    assertHousehold(user, householdId);
    if (type === 'babies' && isRelease1Phone(c)) {
      return c.json({ results: await pushRelease1Babies(pool, user, items) }, 200);
    }
    const results = await pushBatch(pool, user, compiledResource, items, syncState.revision);
    return c.json({ results }, 200);
  });
}
