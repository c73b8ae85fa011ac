import type { FoodInput } from '../schemas.js';
import { isStageBeforeAge } from '../stages.js';
import { STAGES, type Stage } from '../vocabulary.js';
import { listIssues, prefixPaths, type FieldIssue } from './issues.js';
import {
  checkText,
  createLinkScope,
  isDish,
  isMixture,
  listMissingAllergenIds,
  listStems,
  type LinkScope,
} from './linkedFoods.js';
import type { Mention } from './mentions.js';
import { listFoods, type RuleContext } from './ruleContext.js';

type Serving = FoodInput['servingByStage'][Stage][number];

const HOMEMADE_PATTERN = /\b(make an?|as an?|homemade)\b/i;

function checkServings(food: FoodInput, stage: Stage): string | null {
  const textures = food.servingByStage[stage].map((serving) => serving.texture);
  if (isStageBeforeAge(stage, food.minAgeMonths)) {
    return textures.length === 0
      ? null
      : `Remove these: the stage ends before the minimum age of ${food.minAgeMonths} months.`;
  }
  if (textures.length === 0) return 'Add at least one way to serve it at this stage.';
  if (new Set(textures).size < textures.length) return 'Use each texture only once in a stage.';
  return null;
}

/** Phones have no draft, so they could not warn of it. */
export function checkFoodLink(
  context: RuleContext,
  food: FoodInput,
  targetId: string,
): string | null {
  const target = context.foods.get(targetId);
  if (!target || target.id === food.id) return 'Choose another food from the list.';
  return target.status === 'draft' ? `Publish ${target.name} first, or choose another food.` : null;
}

function checkLinkAge(context: RuleContext, targetId: string, stage: Stage): string | null {
  const target = context.foods.get(targetId);
  if (!target || !isStageBeforeAge(stage, target.minAgeMonths)) return null;
  return `${target.name} must wait until ${target.minAgeMonths} months. Take it out of this stage ${stage} serving.`;
}

/** "Teff pancakes" need only teff, but "mix into pancakes" must link what they are made from. */
function isMadeFromLinks(scope: LinkScope, mention: Mention, text: string): boolean {
  const baseFoods = scope.foods.filter(({ group }) => group === 'grain' || group === 'protein');
  const addsAllergen = listMissingAllergenIds(mention, scope.foods).length > 0;
  if (isMixture(mention)) return !addsAllergen || baseFoods.length > 0;
  if (!isDish(scope, mention)) return false;
  const previousStems = listStems(mention.previousTexts.join(' '));
  return (
    !addsAllergen ||
    (baseFoods.length > 0 && HOMEMADE_PATTERN.test(text)) ||
    baseFoods.some(({ name }) => listStems(name).some((stem) => previousStems.includes(stem)))
  );
}

function findRowIssues(
  context: RuleContext,
  { food, stage, serving }: { food: FoodInput; stage: Stage; serving: Serving },
): FieldIssue[] {
  const scope = createLinkScope(context, [food, ...listFoods(context, serving.foodIds)]);
  const isOwnDish = (mention: Mention): boolean => isMadeFromLinks(scope, mention, serving.text);
  const linkAdvice = 'Add it under “Other foods it names”, or take it out.';
  return [
    ...listIssues('text', checkText(scope, serving.text, { stage, isOwnDish, linkAdvice })),
    ...serving.foodIds.flatMap((targetId, index) =>
      listIssues(
        `foodIds.${index}`,
        checkFoodLink(context, food, targetId),
        checkLinkAge(context, targetId, stage),
      ),
    ),
  ];
}

export function findServingIssues(context: RuleContext, food: FoodInput): FieldIssue[] {
  return STAGES.flatMap((stage) => {
    const stagePath = `servingByStage.${stage}`;
    const message = checkServings(food, stage);
    if (message !== null) return listIssues(stagePath, message);
    return food.servingByStage[stage].flatMap((serving, index) =>
      prefixPaths(`${stagePath}.${index}`, findRowIssues(context, { food, stage, serving })),
    );
  });
}
