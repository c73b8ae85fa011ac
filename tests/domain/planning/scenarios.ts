import * as fc from 'fast-check';
import type { RecordChanges } from '@/db/recordTypes';
import type { AllergenId, AllergenState, Baby, Food, FoodLog, PlanSettings } from '@/lib/types';
import {
  buildBaby,
  buildCustomFood,
  buildFoodLog,
  buildFoodState,
  buildProgress,
  TODAY,
} from '@tests/support/factories';
import { STARTER_ALLERGENS, STARTER_FOODS_BY_ID } from '@tests/support/starterPlans';

/** The facts about a baby, from which both its records and the oracle's answers follow. */
export type BabyScenario = {
  baby: Baby;
  settings: PlanSettings;
  allergenStates: Record<string, AllergenState>;
  loggedIds: string[];
  reportedIds: string[];
  /** Offered, but none was eaten. */
  refusedIds: string[];
  /** Days from the first log to TODAY. */
  historyDayCount: number;
  avoidedIds: string[];
  /** The last log, on the day before TODAY. */
  reaction: { foodId: string; severity: 'mild' | 'moderate' } | null;
};

export type Scenario = { babies: BabyScenario[]; hasDishes: boolean; isPremium: boolean };

export const FAMILY_DISHES: Record<string, string[]> = {
  'custom:dal': ['red-lentils', 'onion', 'tomato', 'ghee', 'cumin'],
  'custom:chicken rice': ['chicken', 'rice', 'carrot'],
  'custom:soup': ['potato', 'zucchini', 'white-beans'],
  'custom:satay': ['tofu', 'peanut-butter', 'honey', 'broccoli'],
  'custom:muesli': ['oats', 'banana', 'cashew'],
};

const FOODS = [...STARTER_FOODS_BY_ID.values()].filter(
  (food) => food.minAgeMonths <= 12 && !food.isStapleDrink,
);
const COMMON_FOODS = FOODS.filter((food) => food.isCommon);
const BASIC_IDS = COMMON_FOODS.filter((food) => food.sourceFoodIds.length === 0).map(
  ({ id }) => id,
);
const ALLERGEN_IDS = STARTER_ALLERGENS.map(({ id }) => id);

export function getStarterFood(foodId: string): Food {
  const food = STARTER_FOODS_BY_ID.get(foodId);
  if (!food) throw new Error(`foodId must be a starter food, received ${foodId}`);
  return food;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * 86_400_000).toISOString().slice(0, 10);
}

function mostly<Value>(usual: Value, ...others: Value[]): fc.Arbitrary<Value> {
  return fc.constantFrom(...others.flatMap((other) => [usual, usual, other]));
}

const babyChoices = fc.record({
  fields: fc.record({
    feedingStyle: fc.constantFrom('puree', 'blw', 'mix'),
    diet: mostly<Baby['diet']>('omnivore', 'pescatarian', 'vegetarian', 'vegan'),
    knownAllergenIds: fc.oneof(
      fc.constant<AllergenId[]>([]),
      fc.subarray(ALLERGEN_IDS, { maxLength: 4 }),
    ),
    eczemaSeverity: mostly<Baby['eczemaSeverity']>('none', 'severe'),
  }),
  settings: fc.record({
    mealCount: mostly<number | null>(null, 1, 2, 3, 4, 5),
    daycareWeekdays: mostly<number[]>([], [1, 2, 3, 4, 5], [2, 4]),
    cookingDayCount: fc.constantFrom(2, 4, 7),
    adultCount: mostly(0, 2),
    isReadinessConfirmed: mostly(true, false),
    isNewToSolids: mostly(true, false),
  }),
  history: fc.constantFrom('none', 'reported', 'short', 'short', 'long', 'long', 'long', 'long'),
  historyDayCount: fc.integer({ min: 2, max: 30 }),
  states: fc.array(
    fc.constantFrom('introduced', 'introduced', 'introduced', 'not_started', 'paused'),
    { minLength: ALLERGEN_IDS.length, maxLength: ALLERGEN_IDS.length },
  ),
  inProgressId: fc.option(fc.constantFrom(...ALLERGEN_IDS), { freq: 2 }),
  commonFoods: fc.shuffledSubarray(COMMON_FOODS),
  otherFoods: fc.shuffledSubarray(FOODS, { maxLength: 30 }),
  avoidedIds: fc.shuffledSubarray(BASIC_IDS, { maxLength: 4 }),
  reaction: fc.option(
    fc.record({
      foodId: fc.constantFrom(...BASIC_IDS),
      severity: fc.constantFrom('mild', 'moderate'),
    }),
    { freq: 2 },
  ),
});

type BabyChoices = typeof babyChoices extends fc.Arbitrary<infer Choices> ? Choices : never;

/** From 4 to 36 months, and mostly in the first year, where the rules change. */
const ageInDays = fc.oneof(
  fc.integer({ min: 123, max: 280 }),
  fc.integer({ min: 180, max: 375 }),
  fc.integer({ min: 360, max: 1095 }),
);

const householdChoices = fc.record({
  first: babyChoices,
  second: babyChoices,
  sibling: fc.constantFrom(null, null, null, null, null, null, 'twin', 'twin', 'other'),
  ages: fc.tuple(ageInDays, ageInDays),
  hasDishes: fc.boolean(),
  isPremium: fc.boolean(),
});

function createBabyScenario(choices: BabyChoices, index: number, dayCount: number): BabyScenario {
  const { history, states, inProgressId } = choices;
  const id = `00000000-0000-4000-8000-0000000000c${index + 1}`;
  const baby = buildBaby({ ...choices.fields, id, birthDate: addDays(TODAY, -dayCount) });
  const allergenStates: BabyScenario['allergenStates'] = {};
  ALLERGEN_IDS.forEach((allergenId, stateIndex) => {
    const state = allergenId === inProgressId ? 'in_progress' : states[stateIndex];
    allergenStates[allergenId] = (history !== 'none' && state) || 'not_started';
  });

  const foodCount = { none: 0, short: 5, reported: Infinity, long: Infinity }[history];
  const foods = [...new Set([...choices.commonFoods, ...choices.otherFoods])]
    .filter((food) =>
      food.allergenIds.every(
        (allergenId) => history !== 'reported' && allergenStates[allergenId] !== 'not_started',
      ),
    )
    .slice(0, foodCount);
  const refusedIds = foods.filter((_, foodIndex) => foodIndex % 9 === 4).map((food) => food.id);
  const eatenIds = foods.map((food) => food.id).filter((foodId) => !refusedIds.includes(foodId));
  const hasLogs = history !== 'reported' && foods.length > 0;
  return {
    baby,
    settings: { ...choices.settings, babyId: id, updatedAt: baby.updatedAt },
    allergenStates,
    loggedIds: hasLogs ? eatenIds : [],
    reportedIds: hasLogs ? [] : eatenIds,
    refusedIds: hasLogs ? refusedIds : [],
    historyDayCount: choices.historyDayCount,
    avoidedIds: choices.avoidedIds,
    reaction: hasLogs ? choices.reaction : null,
  };
}

/** Returns households with `babyCount` babies in all. */
export function generateScenarios(seed: number, babyCount: number): Scenario[] {
  const scenarios: Scenario[] = [];
  let remainingCount = babyCount;
  for (const choices of fc.sample(fc.noBias(householdChoices), { seed, numRuns: babyCount })) {
    const { first, second, sibling, ages, hasDishes, isPremium } = choices;
    const babies = [
      createBabyScenario(first, 0, ages[0]),
      ...(sibling ? [createBabyScenario(second, 1, ages[sibling === 'twin' ? 0 : 1])] : []),
    ].slice(0, remainingCount);
    if (babies.length > 0) scenarios.push({ babies, hasDishes, isPremium });
    remainingCount -= babies.length;
  }
  return scenarios;
}

function buildLogs(scenario: BabyScenario): FoodLog[] {
  const { baby, loggedIds, refusedIds, historyDayCount, reaction } = scenario;

  function buildLog(foodId: string, daysAgo: number, fields: Partial<FoodLog> = {}): FoodLog {
    const eatenAt = `${addDays(TODAY, -daysAgo)}T12:00:00.000Z`;
    return buildFoodLog({ babyId: baby.id, foodId, eatenAt, ...fields });
  }

  return [
    ...loggedIds.map((foodId, index) => buildLog(foodId, Math.max(2, historyDayCount - index))),
    ...refusedIds.map((foodId) => buildLog(foodId, 2, { liking: 'refused', amount: 'none' })),
    ...(reaction ? [buildLog(reaction.foodId, 1, { reaction: reaction.severity })] : []),
  ];
}

export function buildScenarioRecords({ babies, hasDishes }: Scenario): RecordChanges {
  return {
    babies: babies.map(({ baby }) => baby),
    planSettings: babies.map(({ settings }) => settings),
    foodLogs: babies.flatMap(buildLogs),
    foodStates: babies.flatMap(({ baby: { id: babyId, updatedAt }, avoidedIds, reportedIds }) =>
      [...new Set([...avoidedIds, ...reportedIds])].map((foodId) =>
        buildFoodState({
          babyId,
          foodId,
          isAvoided: avoidedIds.includes(foodId),
          triedReportedAt: reportedIds.includes(foodId) ? updatedAt : null,
        }),
      ),
    ),
    progress: babies.flatMap(({ baby, allergenStates }) =>
      ALLERGEN_IDS.map((allergenId) =>
        buildProgress({ babyId: baby.id, allergenId, state: allergenStates[allergenId] }),
      ),
    ),
    customFoods: hasDishes ? Object.keys(FAMILY_DISHES).map(buildFamilyDish) : [],
  };
}

export function buildFamilyDish(id: string) {
  const foods = (FAMILY_DISHES[id] ?? []).map(getStarterFood);
  return buildCustomFood({
    id,
    name: `Our ${id.slice('custom:'.length)}`,
    allergenIds: [...new Set(foods.flatMap((food) => food.allergenIds))],
    ingredients: foods.map(({ id: foodId, name, allergenIds, diet }) => ({
      name,
      foodId,
      role: 'main',
      allergenIds,
      diet,
      addedAt: null,
    })),
  });
}
