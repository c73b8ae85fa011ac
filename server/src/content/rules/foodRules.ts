import { isDeepStrictEqual } from 'node:util';
import { removeNameQualifier } from '../../shared/phraseIndex.js';
import { DIET_LABELS } from '../labels.js';
import type { FoodInput } from '../schemas.js';
import { STAGE_AGE_RANGES } from '../stages.js';
import { isDietWithin } from '../vocabulary.js';
import { AGE_FLOORS_BY_FOOD_ID } from './fixedTerms.js';
import { findDuplicateIssues, findNameIssues } from './foodNameRules.js';
import { findHoneyIssues } from './honeyRules.js';
import { listIssues, type FieldIssue } from './issues.js';
import { listDerivedFoods, replaceFoods, type RuleContext, type RuleItem } from './ruleContext.js';
import { checkFoodLink, findServingIssues } from './servingRules.js';

const DEFAULT_MIN_AGE_MONTHS = 6;
const STAPLE_DRINK_PATTERN = /(^water|\bformula|\b(breast|formula|infant|follow-on) milk)$/i;

function checkMinAgeReason(food: FoodInput): string | null {
  if (food.minAgeMonths <= DEFAULT_MIN_AGE_MONTHS || food.minAgeReason !== null) return null;
  return `Tell parents why this food waits until ${food.minAgeMonths} months.`;
}

function checkMinAge({ minAgeMonths, isStapleDrink }: FoodInput): string | null {
  const { firstMonth } = STAGE_AGE_RANGES[1];
  if (minAgeMonths >= firstMonth || isStapleDrink) return null;
  return `Enter at least ${firstMonth}. Only breast milk and formula come earlier.`;
}

function checkAgeFloor({ id, minAgeMonths }: FoodInput): string | null {
  const floorMonths = AGE_FLOORS_BY_FOOD_ID.get(id) ?? 0;
  if (minAgeMonths >= floorMonths) return null;
  return `Enter at least ${floorMonths}. This food is a known hazard before that age.`;
}

function checkStapleDrink({ name, isStapleDrink }: FoodInput): string | null {
  if (!isStapleDrink || STAPLE_DRINK_PATTERN.test(removeNameQualifier(name))) return null;
  return 'Turn this off. A reaction must pause every food but breast milk, formula and water.';
}

function checkAllergenProtein(context: RuleContext, food: FoodInput): string | null {
  const allergen = context.allergens.find(({ stepFoodIds }) => stepFoodIds.includes(food.id));
  if (!allergen || !food.isLowInAllergenProtein) return null;
  return `Plans introduce ${allergen.name} with this food. Turn this off, or first take it out of that allergen’s guide.`;
}

function checkDerivedAges(context: RuleContext, food: FoodInput): string | null {
  const names = listDerivedFoods(context, food.id)
    .filter(
      ({ status, minAgeMonths }) => status === 'published' && minAgeMonths < food.minAgeMonths,
    )
    .map(({ name }) => name);
  if (names.length === 0) return null;
  return `First raise the minimum age of the foods that are made from this one: ${names.join(', ')}.`;
}

function checkSource(food: FoodInput, source: FoodInput | undefined): string | null {
  if (!source) return null;
  if (source.allergenIds.some((id) => !food.allergenIds.includes(id))) {
    return `${source.name} has an allergen that isn’t ticked for this food. Tick it under Safety.`;
  }
  if (source.minAgeMonths > food.minAgeMonths) {
    return `${source.name} must wait until ${source.minAgeMonths} months. Raise this food’s minimum age to match.`;
  }
  if (isDietWithin(source.diet, food.diet)) return null;
  return `${source.name} doesn’t fit this food’s diet. Choose ${DIET_LABELS[source.diet]}.`;
}

/** Checks the fields from which phones warn parents. */
function findSafetyIssues(context: RuleContext, food: FoodInput): FieldIssue[] {
  return [
    ...listIssues(
      'minAgeMonths',
      checkMinAge(food),
      checkAgeFloor(food),
      checkDerivedAges(context, food),
    ),
    ...findNameIssues(context, food),
    ...listIssues('isStapleDrink', checkStapleDrink(food)),
    ...listIssues('isLowInAllergenProtein', checkAllergenProtein(context, food)),
    ...food.sourceFoodIds.flatMap((sourceId, index) =>
      listIssues(
        `sourceFoodIds.${index}`,
        checkFoodLink(context, food, sourceId),
        checkSource(food, context.foods.get(sourceId)),
      ),
    ),
  ];
}

/** Phones keep an archived food. Its earlier issues are allowed, so that archiving always works. */
function findArchivedFoodIssues(context: RuleContext, food: FoodInput): FieldIssue[] {
  const storedFood = context.foods.get(food.id);
  const storedMessages = storedFood
    ? findSafetyIssues(context, storedFood).map(({ message }) => message)
    : [];
  return findSafetyIssues(context, food).filter(({ message }) => !storedMessages.includes(message));
}

/** A serving that names its own food means the food as edited, not as stored. */
function applyEditedLimits(
  context: RuleContext,
  { id, allergenIds, minAgeMonths }: FoodInput,
): RuleContext {
  const storedFood = context.foods.get(id);
  if (!storedFood) return context;
  const editedFood = { ...storedFood, allergenIds, minAgeMonths };
  return isDeepStrictEqual(editedFood, storedFood) ? context : replaceFoods(context, [editedFood]);
}

export function findFoodIssues(
  context: RuleContext,
  { data: food, status }: RuleItem<'foods'>,
): FieldIssue[] {
  if (status === 'draft') return [];
  if (status === 'archived') return findArchivedFoodIssues(context, food);
  const { minAgeMonths, chokingNote, generalNote } = food;
  return [
    ...findDuplicateIssues(context, food),
    ...findSafetyIssues(context, food),
    ...listIssues('minAgeReason', checkMinAgeReason(food)),
    ...findServingIssues(applyEditedLimits(context, food), food),
    ...findHoneyIssues(context, minAgeMonths, { chokingNote, generalNote }),
  ];
}
