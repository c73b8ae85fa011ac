import { randomUUID } from 'node:crypto';
import type {
  Allergen,
  AllergenProgress,
  Article,
  Baby,
  CustomFood,
  Food,
  FoodLog,
  FoodState,
  Recipe,
  Serving,
  Tip,
} from '@/lib/types';

export const BABY_ID = '00000000-0000-4000-8000-0000000000c1';

/** On this date the default baby is 7 months and 2 weeks old, in stage 2. */
export const TODAY = '2027-01-09';

/** Noon of TODAY in the device's time zone. */
export const NOW = new Date(2027, 0, 9, 12);

const UPDATED_AT = '2027-01-01T12:00:00.000Z';

const SERVINGS: Serving[] = [
  { texture: 'mashed', cut: 'mash', text: 'Mash with a fork.', foodIds: [] },
  { texture: 'finger', cut: 'spear', text: 'Cut into soft spears.', foodIds: [] },
];

export function buildBaby(overrides: Partial<Baby> = {}): Baby {
  return {
    id: BABY_ID,
    name: 'Léa',
    birthDate: '2026-05-25',
    dueDate: null,
    feedingStyle: 'mix',
    foodSource: 'homemade',
    knownAllergenIds: [],
    eczemaSeverity: 'none',
    diet: 'omnivore',
    createdByUserId: null,
    createdAt: UPDATED_AT,
    updatedAt: UPDATED_AT,
    deleted: false,
    ...overrides,
  };
}

export function buildFoodLog(overrides: Partial<FoodLog> = {}): FoodLog {
  return {
    id: randomUUID(),
    babyId: BABY_ID,
    foodId: 'banana',
    mealId: randomUUID(),
    eatenAt: '2027-01-08T12:00:00.000Z',
    utcOffsetMinutes: 0,
    form: 'mashed',
    amount: 'some',
    liking: 'liked',
    reaction: 'none',
    symptoms: [],
    reactionOnsetAt: null,
    reactionDurationMinutes: null,
    treatments: [],
    reactionNote: null,
    isRuledOut: false,
    note: null,
    recipeId: null,
    dishId: null,
    unrecordedFields: [],
    importMetadata: null,
    reportedByUserId: null,
    createdByUserId: null,
    updatedAt: UPDATED_AT,
    deleted: false,
    ...overrides,
  };
}

export function buildFoodState(overrides: Partial<FoodState> = {}): FoodState {
  return {
    babyId: BABY_ID,
    foodId: 'banana',
    retryOverride: null,
    retryOverrideAt: null,
    isAvoided: false,
    avoidReason: null,
    acknowledgedReactions: [],
    triedReportedAt: null,
    toleranceReportedAt: null,
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

export function buildProgress(overrides: Partial<AllergenProgress> = {}): AllergenProgress {
  return {
    babyId: BABY_ID,
    allergenId: 'egg',
    state: 'in_progress',
    startedAt: UPDATED_AT,
    introducedAt: null,
    acknowledgedReactions: [],
    toleranceReportedAt: null,
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

export function buildCustomFood(overrides: Partial<CustomFood> = {}): CustomFood {
  return {
    id: 'custom:injera',
    name: 'Injera',
    group: 'grain',
    allergenIds: [],
    manualAllergenIds: [],
    ingredients: [],
    isProduct: false,
    status: 'active',
    mergedIntoFoodId: null,
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

export function buildFood(overrides: Partial<Food> = {}): Food {
  return {
    id: 'banana',
    name: 'Banana',
    aliases: [],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isLowInAllergenProtein: false,
    isSpecies: false,
    sourceFoodIds: [],
    isSeasoning: false,
    isStapleDrink: false,
    isCommon: false,
    mealTypes: [],
    flavor: 'savory',
    isTopping: false,
    needsCooking: true,
    aisle: 'other',
    isPackaged: false,
    portion: null,
    shoppingName: null,
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'banana',
    color: '#F5D547',
    servingColor: '#F7EBC0',
    servingByStage: { 1: SERVINGS, 2: SERVINGS, 3: SERVINGS, 4: SERVINGS },
    chokingNote: 'It should squash between your finger and thumb.',
    generalNote: null,
    reviewerRole: 'dietitian',
    reviewedAt: null,
    status: 'published',
    ...overrides,
  };
}

export function buildAllergen(overrides: Partial<Allergen> = {}): Allergen {
  return {
    id: 'egg',
    name: 'Egg',
    order: 1,
    minAgeMonths: 6,
    diet: 'vegan',
    howTo: 'Offer it at home.\nWatch for two hours.',
    startAmount: 'A quarter teaspoon.',
    stepFoodIds: [],
    stepAmounts: '¼ tsp',
    maintenanceInstructions: 'Offer it twice a week.',
    conditionCode: 'Z91.018',
    reviewerRole: 'allergist',
    reviewedAt: null,
    ...overrides,
  };
}

export function buildRecipe(overrides: Partial<Recipe> = {}): Recipe {
  return {
    id: 'porridge',
    title: 'Porridge',
    stage: 2,
    textures: ['mashed'],
    audience: 'baby',
    baseServings: 2,
    prepMinutes: 20,
    mealTypes: ['breakfast'],
    needsCooking: true,
    substitutions: [],
    refrigeratorDays: 2,
    ingredients: [
      { name: 'Rolled oats', qty: 100, unit: 'g', gramsPerCup: null, foodId: 'oats' },
      { name: 'Water', qty: 200, unit: 'ml', gramsPerCup: null, foodId: null },
    ],
    steps: ['Simmer the oats in the water until soft.'],
    servingNoteByStage: { 1: null, 2: 'Serve it thick.', 3: 'Leave lumps.', 4: 'Offer a spoon.' },
    storageNote: 'Keeps for two days in the fridge.',
    isFreezable: false,
    dishShape: 'porridge',
    color: '#E6C27F',
    featuredFoodIds: ['oats'],
    foodIds: ['oats'],
    allergenIds: [],
    diet: 'vegan',
    minAgeMonths: 6,
    premium: false,
    reviewerRole: 'dietitian',
    reviewedAt: null,
    ...overrides,
  };
}

export function buildTip(overrides: Partial<Tip> = {}): Tip {
  return {
    id: 'funny-face',
    stage: 2,
    dayIndex: 0,
    body: 'A funny face isn’t a no.',
    premium: false,
    reviewerRole: 'feeding_therapist',
    reviewedAt: null,
    ...overrides,
  };
}

export function buildArticle(overrides: Partial<Article> = {}): Article {
  return {
    id: 'first-meals',
    stage: 2,
    topic: 'starting_solids',
    title: 'First meals',
    summary: 'What to expect at the table.',
    body: 'Start with one meal a day.',
    foodIds: [],
    recipeIds: [],
    readingMinutes: 1,
    illustrationId: 'spoon',
    premium: false,
    reviewerRole: 'pediatrician',
    reviewedAt: null,
    ...overrides,
  };
}
