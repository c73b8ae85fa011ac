import { formatAllergens } from '../labels.js';
import type { FoodInput, RecipeInput } from '../schemas.js';
import { isStageBeforeAge } from '../stages.js';
import type { Stage } from '../vocabulary.js';
import { listIssues, type FieldIssue } from './issues.js';
import {
  createLinkScope,
  isLinked,
  isShortName,
  listMissingAllergenIds,
  listStems,
} from './linkedFoods.js';
import { listMentions, type Mention } from './mentions.js';
import type { RuleContext } from './ruleContext.js';

type IngredientLink = Pick<RecipeInput['ingredients'][number], 'name' | 'foodId'>;

/** Matches "Warm water, to thin", but not "Coconut water", "Water chestnut" or "Water or milk". */
const WATER_PATTERN =
  /^((cold|cool|cooled|lukewarm|warm|hot|boiled|boiling|filtered|tap),? )*water(,? (for|to|as|plus more) [a-z ]+)?$/i;

export function checkIngredientLink(
  context: RuleContext,
  { name, foodId }: IngredientLink,
  stage: Stage,
): string | null {
  if (foodId === null) {
    if (WATER_PATTERN.test(name)) return null;
    return `Link “${name}” to a food, so that its allergens are counted. Only water needs no link.`;
  }
  const food = context.foods.get(foodId);
  if (food?.status !== 'published') {
    return `The food linked to “${name}” isn’t published. Publish it or choose another.`;
  }
  if (isStageBeforeAge(stage, food.minAgeMonths)) {
    return `${food.name} must wait until ${food.minAgeMonths} months, so it can’t be in a stage ${stage} recipe.`;
  }
  return null;
}

function joinStems(text: string): string {
  return ` ${listStems(text).join(' ')} `;
}

/** Omits a part of one of the food's own names, such as the "butter" of "sun butter". */
function listOtherMentions(context: RuleContext, name: string, food?: FoodInput): Mention[] {
  const nameStems = joinStems(name);
  const ownNames = (food ? [food.name, ...food.aliases] : [])
    .map(joinStems)
    .filter((ownName) => nameStems.includes(ownName));
  return listMentions(context, name).filter(
    ({ text }) =>
      !ownNames.some((ownName) => ownName !== joinStems(text) && ownName.includes(joinStems(text))),
  );
}

/** Refuses a name with an allergen that its link lacks, or with a food that is too early. */
export function checkIngredientHazards(
  context: RuleContext,
  { name, foodId }: IngredientLink,
  stage: Stage,
): string | null {
  const food = context.foods.get(foodId ?? '');
  for (const mention of listOtherMentions(context, name, food)) {
    const missingIds = listMissingAllergenIds(mention, food ? [food] : []);
    if (missingIds.length > 0) {
      return `“${mention.text}” means ${formatAllergens(missingIds)}, which ${food?.name ?? 'water'} doesn’t have. Link the food that this names, or change the name.`;
    }
    if (isStageBeforeAge(stage, mention.minAgeMonths) && mention.foodId !== foodId) {
      return `“${mention.text}” must wait until ${mention.minAgeMonths} months, so it can’t be in a stage ${stage} recipe. Take it out, or choose a later stage.`;
    }
  }
  return null;
}

/** Refuses a name that is not its linked food, or that adds another. */
function checkIngredientName(
  context: RuleContext,
  { name, foodId }: IngredientLink,
): string | null {
  const food = context.foods.get(foodId ?? '');
  if (!food) return null;
  const scope = createLinkScope(context, [food]);
  const mentions = listOtherMentions(context, name, food);
  const otherFood = mentions.find(
    (mention) => !isLinked(scope, mention) && !isShortName(scope, mention),
  );
  if (otherFood) {
    return `This names “${otherFood.text}”, but is linked to ${food.name}. Change the link or the name, and give each food its own row.`;
  }
  const namesFood =
    mentions.some((mention) => mention.foodId === food.id) ||
    listStems(name).some((stem) => scope.nameStems.has(stem));
  return namesFood
    ? null
    : `This doesn’t name its linked food, ${food.name}. Change the link or the name.`;
}

/** The paths are relative to the row. */
export function findIngredientIssues(
  context: RuleContext,
  row: IngredientLink & { unit: string },
  stage: Stage,
): FieldIssue[] {
  const linkMessage = checkIngredientLink(context, row, stage);
  if (linkMessage !== null) return listIssues('foodId', linkMessage);
  return [
    ...listIssues('unit', checkIngredientHazards(context, { ...row, name: row.unit }, stage)),
    ...listIssues(
      'name',
      checkIngredientHazards(context, row, stage),
      checkIngredientName(context, row),
    ),
  ];
}
