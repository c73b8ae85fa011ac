import { starterLibrary } from '../../content/index.js';
import type { ContentInputs, ContentType } from '../../src/content/contentTypes.js';
import type { FieldIssue } from '../../src/content/rules/issues.js';
import { findItemIssues } from '../../src/content/rules/itemRules.js';
import { buildRuleContext } from '../../src/content/rules/ruleContext.js';

export const starterContext = buildRuleContext({
  foods: new Map(starterLibrary.foods.map((food) => [food.id, { ...food, status: 'published' }])),
  terms: [...starterLibrary.terms],
  allergens: [...starterLibrary.allergens],
  publishedConditionCodes: starterLibrary.health.map(({ id }) => id),
});

/** Returns what prevents publishing `data` into the starter library. */
export function findPublishingIssues<Type extends ContentType>(
  type: Type,
  data: ContentInputs[Type],
): FieldIssue[] {
  return findItemIssues(starterContext, { type, data, status: 'published' });
}
