import type { ContentType } from '../contentTypes.js';
import { STAGE_AGE_RANGES } from '../stages.js';
import { findAllergenIssues, findArticleIssues, findHealthInfoIssues } from './adviceRules.js';
import { findFoodIssues } from './foodRules.js';
import { findHoneyIssues } from './honeyRules.js';
import type { FieldIssue } from './issues.js';
import { findRecipeIssues } from './recipeRules.js';
import type { RuleContext, RuleItem } from './ruleContext.js';
import { findTermIssues } from './termRules.js';

/** Any stored recipe has computed fields, which need its foods. */
function findMissingFoodIssues(context: RuleContext, { data }: RuleItem<'recipes'>): FieldIssue[] {
  return data.ingredients.flatMap(({ foodId }, index) => {
    if (foodId === null || context.foods.has(foodId)) return [];
    return { path: `ingredients.${index}.foodId`, message: 'Choose a food from the list.' };
  });
}

const RULES: {
  [Type in ContentType]: (context: RuleContext, item: RuleItem<Type>) => FieldIssue[];
} = {
  tips: (context, { data: { stage, body }, status }) =>
    status === 'published'
      ? findHoneyIssues(context, STAGE_AGE_RANGES[stage].firstMonth, { body })
      : [],
  articles: (context, { data, status }) => {
    if (status !== 'published') return [];
    const { stage, title, summary, body } = data;
    return [
      ...findArticleIssues(data),
      ...findHoneyIssues(context, STAGE_AGE_RANGES[stage].firstMonth, { title, summary, body }),
    ];
  },
  recipes: (context, item) =>
    item.status === 'published'
      ? findRecipeIssues(context, item.data)
      : findMissingFoodIssues(context, item),
  foods: findFoodIssues,
  allergens: findAllergenIssues,
  health: findHealthInfoIssues,
  terms: findTermIssues,
};

/** Returns what prevents storing the item with its status, at most one issue per field. */
export function findItemIssues<Type extends ContentType>(
  context: RuleContext,
  item: RuleItem<Type> & { type: Type },
): FieldIssue[] {
  return RULES[item.type](context, item).filter(
    (issue, index, issues) => issues.findIndex(({ path }) => path === issue.path) === index,
  );
}
