import type { Queryable } from '../db/pool.js';
import type { ContentInputs, ContentItem, ContentType } from './contentTypes.js';
import { findFoodLinkIssues } from './foodLinks.js';
import {
  findAllergenIssues,
  findArticleIssues,
  findFoodIssues,
  findRecipeIssues,
  type FieldIssue,
} from './publishingRules.js';
import { listItems, listTitles } from './queries.js';
import { loadRecipeFoods } from './recipeFoods.js';
import { findTermIssues } from './termChecks.js';

interface Check<Type extends ContentType> {
  client: Queryable;
  data: ContentInputs[Type];
  isPublished: boolean;
}

async function checkFood({ client, data, isPublished }: Check<'foods'>): Promise<FieldIssue[]> {
  if (!isPublished) return [];
  const foods = await listTitles(client, 'foods');
  const nameIssues = foods
    .filter(({ id, status }) => id !== data.id && status === 'published')
    .filter(({ title }) => title.toLowerCase() === data.name.toLowerCase())
    .map(({ title }) => ({ path: 'name', message: `${title} is already in the catalog.` }));
  return [...nameIssues, ...findFoodIssues(data), ...(await findFoodLinkIssues(client, data))];
}

async function checkRecipe({ client, data, isPublished }: Check<'recipes'>): Promise<FieldIssue[]> {
  const foods = await loadRecipeFoods(client, [data]);
  if (isPublished) return findRecipeIssues(data, foods.published);
  return data.ingredients.flatMap(({ foodId }, index) => {
    if (foodId === null || foods.all.has(foodId)) return [];
    return { path: `ingredients.${index}.foodId`, message: 'Choose a food from the list.' };
  });
}

async function checkAllergen(check: Check<'allergens'>): Promise<FieldIssue[]> {
  if (!check.isPublished) {
    return [{ path: 'status', message: 'The nine allergens always stay in the app.' }];
  }
  const summaries = await listTitles(check.client, 'health');
  const publishedCodes = summaries
    .filter(({ status }) => status === 'published')
    .map(({ id }) => id);
  return findAllergenIssues(check.data, publishedCodes);
}

async function checkHealthInfo(check: Check<'health'>): Promise<FieldIssue[]> {
  if (check.isPublished) return [];
  const allergens = await listItems(check.client, 'allergens');
  return allergens
    .filter((allergen) => allergen.data.conditionCode === check.data.id)
    .map(({ title }) => ({
      path: 'status',
      message: `The allergen ${title} links to this summary. Choose another one there first.`,
    }));
}

const CHECKS: {
  [Type in ContentType]: (check: Check<Type>) => FieldIssue[] | Promise<FieldIssue[]>;
} = {
  tips: () => [],
  articles: ({ data, isPublished }) => (isPublished ? findArticleIssues(data) : []),
  recipes: checkRecipe,
  foods: checkFood,
  allergens: checkAllergen,
  health: checkHealthInfo,
  terms: ({ client, data, isPublished }) => (isPublished ? findTermIssues(client, data) : []),
};

/** Returns what prevents storing the item with its status, given the rest of the library. */
export async function findItemIssues<Type extends ContentType>(
  client: Queryable,
  { type, data, status }: Pick<ContentItem<Type>, 'type' | 'data' | 'status'>,
): Promise<FieldIssue[]> {
  return CHECKS[type]({ client, data, isPublished: status === 'published' });
}
