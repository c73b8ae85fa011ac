import { randomUUID } from 'node:crypto';
import type {
  AllergenInput,
  ArticleInput,
  FoodInput,
  HealthInfoInput,
  RecipeInput,
  TipInput,
} from '../../src/content/schemas.js';
import type { TermInput } from '../../src/content/termSchema.js';

export const SERVINGS: FoodInput['servingByStage'][1] = [
  { texture: 'mashed', cut: 'mash', text: 'Mash with a fork.', foodIds: [] },
];

export function buildFood(overrides: Partial<FoodInput> = {}): FoodInput {
  const id = randomUUID();
  return {
    id,
    name: `Food ${id}`,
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
    illustrationId: 'pear',
    color: '#AACC55',
    servingColor: '#EEDDAA',
    servingByStage: { 1: SERVINGS, 2: SERVINGS, 3: SERVINGS, 4: SERVINGS },
    chokingNote: 'Serve it soft.',
    generalNote: null,
    reviewerRole: 'dietitian',
    ...overrides,
  };
}

export function buildHoney(overrides: Partial<FoodInput> = {}): FoodInput {
  return buildFood({
    name: 'Honey',
    minAgeMonths: 12,
    minAgeReason: 'Infant botulism.',
    servingByStage: { 1: [], 2: [], 3: [], 4: SERVINGS },
    ...overrides,
  });
}

/** Builds a stage 2 recipe with one ingredient per food. */
export function buildRecipe(foods: FoodInput[], overrides: Partial<RecipeInput> = {}): RecipeInput {
  return {
    id: randomUUID(),
    title: 'Porridge',
    stage: 2,
    textures: ['mashed'],
    audience: 'baby',
    baseServings: 2,
    prepMinutes: 10,
    mealTypes: [],
    needsCooking: true,
    substitutions: [],
    refrigeratorDays: 0,
    ingredients: foods.map(({ id, name }) => ({
      name,
      qty: 100,
      unit: 'g',
      gramsPerCup: null,
      foodId: id,
    })),
    steps: ['Simmer until soft.'],
    servingNoteByStage: { 1: null, 2: 'Serve it thick.', 3: 'Leave lumps.', 4: 'Offer a spoon.' },
    storageNote: 'Refrigerate for 2 days.',
    isFreezable: false,
    dishShape: 'porridge',
    color: '#EEDDAA',
    featuredFoodIds: foods.slice(0, 1).map(({ id }) => id),
    reviewerRole: 'dietitian',
    premium: false,
    ...overrides,
  };
}

export function buildTip(overrides: Partial<TipInput> = {}): TipInput {
  return {
    id: randomUUID(),
    stage: 1,
    dayIndex: 0,
    body: 'Offer it again.',
    reviewerRole: 'dietitian',
    premium: false,
    ...overrides,
  };
}

export function buildArticle(overrides: Partial<ArticleInput> = {}): ArticleInput {
  return {
    id: randomUUID(),
    stage: 1,
    topic: 'nutrition',
    title: 'Iron',
    summary: 'Why it matters.',
    body: '## Sources\n\nLentils and beef.',
    foodIds: [],
    recipeIds: [],
    illustrationId: 'baby',
    reviewerRole: 'dietitian',
    premium: false,
    ...overrides,
  };
}

export function buildHealthInfo(id: string): HealthInfoInput {
  return {
    id,
    title: 'Food allergy',
    summary: 'An immune reaction to a food.',
    sourceName: 'Example',
    url: 'https://example.com/allergy',
    reviewerRole: 'allergist',
  };
}

export function buildAllergen(fields: Pick<AllergenInput, 'id' | 'conditionCode'>): AllergenInput {
  return {
    name: 'Egg',
    order: 1,
    minAgeMonths: 6,
    diet: 'vegetarian',
    howTo: 'Cook it through.',
    startAmount: '¼ teaspoon',
    stepFoodIds: [],
    stepAmounts: '¼ tsp',
    maintenanceInstructions: 'Twice a week.',
    reviewerRole: 'allergist',
    ...fields,
  };
}

export function buildTerm(overrides: Partial<TermInput> = {}): TermInput {
  return {
    id: randomUUID(),
    name: 'Whey',
    aliases: [],
    group: 'ingredient',
    foodId: null,
    allergenIds: ['milk'],
    possibleAllergenIds: [],
    isSpecies: false,
    isLowInAllergenProtein: false,
    diet: 'vegetarian',
    reviewerRole: 'allergist',
    ...overrides,
  };
}
