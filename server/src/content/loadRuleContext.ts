import { isDeepStrictEqual } from 'node:util';
import type { Queryable } from '../db/pool.js';
import type { ContentStatus } from './contentTypes.js';
import { createItemCache } from './itemCache.js';
import { buildRuleContext, type RuleContext, type RuleSources } from './rules/ruleContext.js';

const listFoods = createItemCache('foods', ({ data, status }) => ({ ...data, status }));
const listTerms = createItemCache('terms', (item) => item);
const listAllergens = createItemCache('allergens', (item) => item);
const listHealthInfo = createItemCache('health', (item) => item);

let cached: { sources: RuleSources; context: RuleContext } | undefined;

function selectPublishedData<Data>(items: { data: Data; status: ContentStatus }[]): Data[] {
  return items.filter(({ status }) => status === 'published').map(({ data }) => data);
}

/**
 * Reuses the last context while its rows are unchanged, because building one blocks the event loop.
 * `client` must come from withContentRevision, whose lock keeps its statements consistent.
 */
export async function loadRuleContext(client: Queryable): Promise<RuleContext> {
  const foods = await listFoods(client);
  const sources = {
    foods: new Map(foods.map((food) => [food.id, food])),
    terms: selectPublishedData(await listTerms(client)),
    allergens: selectPublishedData(await listAllergens(client)),
    publishedConditionCodes: selectPublishedData(await listHealthInfo(client)).map(({ id }) => id),
  };
  if (!cached || !isDeepStrictEqual(sources, cached.sources)) {
    cached = { sources, context: buildRuleContext(sources) };
  }
  return cached.context;
}
