import { getOnlyRow, type Queryable } from '../db/pool.js';
import type { ContentInputs, ContentType } from './contentTypes.js';
import { listItems } from './queries.js';
import { buildRuleContext, type RuleContext } from './rules/ruleContext.js';

let cached: { digest: string; context: RuleContext } | undefined;

/** Changes with any write to these rows by any process, since xmin is a row's last transaction. */
async function getSourceDigest(client: Queryable): Promise<string> {
  const result = await client.query<{ digest: string }>(
    `SELECT coalesce(md5(string_agg(concat_ws(' ', id, version, xmin), ',' ORDER BY type, id)), '')
       AS digest
     FROM content_items
     WHERE type IN ('foods', 'terms', 'allergens', 'health')`,
  );
  return getOnlyRow(result).digest;
}

async function listPublishedData<Type extends ContentType>(
  client: Queryable,
  type: Type,
): Promise<ContentInputs[Type][]> {
  const items = await listItems(client, type);
  return items.filter(({ status }) => status === 'published').map(({ data }) => data);
}

/**
 * Reuses the last context while its rows are unchanged, because building one blocks the event loop.
 * `client` must come from withContentRevision, whose lock keeps the digest and the rows consistent.
 */
export async function loadRuleContext(client: Queryable): Promise<RuleContext> {
  const digest = await getSourceDigest(client);
  if (cached?.digest === digest) return cached.context;

  const foods = await listItems(client, 'foods');
  const context = buildRuleContext({
    foods: new Map(foods.map(({ data, status }) => [data.id, { ...data, status }])),
    terms: await listPublishedData(client, 'terms'),
    allergens: await listPublishedData(client, 'allergens'),
    publishedConditionCodes: (await listPublishedData(client, 'health')).map(({ id }) => id),
  });
  cached = { digest, context };
  return context;
}
