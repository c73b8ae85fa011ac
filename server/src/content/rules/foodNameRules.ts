import { getPhraseKey, removeNameQualifier } from '../../shared/phraseIndex.js';
import { DIET_LABELS, formatAllergens } from '../labels.js';
import type { FoodInput } from '../schemas.js';
import { isDietWithin } from '../vocabulary.js';
import { AGE_FLOORS_BY_FOOD_ID } from './fixedTerms.js';
import { listIssues, type FieldIssue } from './issues.js';
import { isGeneralDish, listMissingAllergenIds } from './linkedFoods.js';
import { listMentions, type Mention } from './mentions.js';
import type { RuleContext } from './ruleContext.js';

type NameMention = Mention & { name: string };

const MISLEADING_NAME_ADVICE =
  'If the name misleads, as “butter beans” does, first add it under Label terms.';

/** Every check of one context compares with the same stored foods. */
const nameKeyCache = new WeakMap<FoodInput, string[]>();

/** Returns the keys of the name, then of the aliases. */
function listNameKeys(food: FoodInput): string[] {
  const keys =
    nameKeyCache.get(food) ?? [removeNameQualifier(food.name), ...food.aliases].map(getPhraseKey);
  nameKeyCache.set(food, keys);
  return keys;
}

function checkDuplicateName(food: FoodInput, otherFoods: FoodInput[]): string | null {
  const key = getPhraseKey(food.name);
  const duplicate = otherFoods.find(
    (other) => listNameKeys(other).includes(key) || other.name === food.name,
  );
  if (!duplicate) return null;
  return `${duplicate.name} is already in the catalog under this name. Edit that food, or choose another name.`;
}

function checkSharedAlias(food: FoodInput, alias: string, otherFoods: FoodInput[]): string | null {
  const key = getPhraseKey(alias);
  const joinAllergens = ({ allergenIds }: FoodInput): string => allergenIds.toSorted().join();
  const conflictingFood = otherFoods.find(
    (other) => listNameKeys(other).includes(key) && joinAllergens(other) !== joinAllergens(food),
  );
  if (!conflictingFood) return null;
  return `“${alias}” also finds ${conflictingFood.name}, which has different allergens. Remove it from one of the two.`;
}

export function findDuplicateIssues(context: RuleContext, food: FoodInput): FieldIssue[] {
  const otherFoods = [...context.foods.values()].filter(
    ({ id, status }) => id !== food.id && status === 'published',
  );
  return [
    ...listIssues('name', checkDuplicateName(food, otherFoods)),
    ...listIssues(
      'aliases',
      ...food.aliases.map((alias) => checkSharedAlias(food, alias, otherFoods)),
    ),
  ];
}

function listNameMentions(context: RuleContext, food: FoodInput): NameMention[] {
  const isOtherFoodName = ({ foodId, text }: Mention): boolean => {
    const other = context.foods.get(foodId ?? '');
    return (
      other !== undefined && other.id !== food.id && listNameKeys(other)[0] === getPhraseKey(text)
    );
  };
  return [food.name, ...food.aliases, food.shoppingName ?? '']
    .flatMap((name) =>
      [
        ...listMentions(context, name, context.termIndex),
        ...listMentions(context, name).filter(isOtherFoodName),
      ].map((mention) => ({ ...mention, name })),
    )
    .filter((mention) => food.sourceFoodIds.length === 0 || !isGeneralDish(mention));
}

function checkAllergens(food: FoodInput, mentions: NameMention[]): string | null {
  const name = mentions.find((mention) => listMissingAllergenIds(mention, [food]).length > 0)?.name;
  if (name === undefined) return null;
  const missingIds = mentions
    .filter((mention) => mention.name === name)
    .flatMap((mention) => listMissingAllergenIds(mention, [food]));
  return `Tick ${formatAllergens([...new Set(missingIds)])}, as the name “${name}” says, or change that name. ${MISLEADING_NAME_ADVICE}`;
}

function checkDiet(food: FoodInput, { name, diet }: NameMention): string | null {
  if (isDietWithin(diet, food.diet)) return null;
  return `Choose ${DIET_LABELS[diet]}, as the name “${name}” says, or change that name. ${MISLEADING_NAME_ADVICE}`;
}

/** Only a hazard sets a floor: olive oil need not wait for olives. */
function checkAgeFloor(food: FoodInput, mention: NameMention): string | null {
  const { foodId, text, name } = mention;
  const minAgeMonths =
    foodId === null ? mention.minAgeMonths : (AGE_FLOORS_BY_FOOD_ID.get(foodId) ?? 0);
  if (food.minAgeMonths >= minAgeMonths) return null;
  return `Enter at least ${minAgeMonths}. The name “${name}” says ${text}, which must wait until then.`;
}

/** Checks the food's allergens, diet and minimum age against its name and aliases. */
export function findNameIssues(context: RuleContext, food: FoodInput): FieldIssue[] {
  const mentions = listNameMentions(context, food);
  return [
    ...listIssues('allergenIds', checkAllergens(food, mentions)),
    ...listIssues('diet', ...mentions.map((mention) => checkDiet(food, mention))),
    ...listIssues('minAgeMonths', ...mentions.map((mention) => checkAgeFloor(food, mention))),
  ];
}
