import { ALLERGEN_LABELS, formatIdentifier } from '../shared/labels.js';
import type { ContentStatus } from './contentTypes.js';
import type { TermGroup } from './termSchema.js';
import type {
  Aisle,
  AllergenId,
  ArticleTopic,
  Diet,
  Flavor,
  FoodGroup,
  MealOccasion,
  Stage,
} from './vocabulary.js';

export {
  ALLERGEN_LABELS,
  formatIdentifier,
  ROLE_LABELS,
  TEXTURE_LABELS,
} from '../shared/labels.js';

export const STATUS_LABELS: Record<ContentStatus, string> = {
  draft: 'Draft',
  published: 'Published',
  archived: 'Archived',
};

/** By the column review_state. */
export const REVIEW_STATE_LABELS = {
  pending: 'Awaiting review',
  requested: 'Needs a change',
  reviewed: 'Reviewed',
};

export const STAGE_LABELS: Record<Stage, string> = {
  1: 'Stage 1 · under 7 mo',
  2: 'Stage 2 · 7–8 mo',
  3: 'Stage 3 · 9–11 mo',
  4: 'Stage 4 · 12–36 mo',
};

export const FOOD_GROUP_LABELS: Record<FoodGroup, string> = {
  fruit: 'Fruit',
  vegetable: 'Vegetable',
  grain: 'Grain',
  protein: 'Protein',
  dairy: 'Dairy',
  fat: 'Fat',
  other: 'Other',
};

export const DIET_LABELS: Record<Diet, string> = {
  vegan: 'Vegan',
  vegetarian: 'Vegetarian',
  pescatarian: 'Pescatarian',
  omnivore: 'Omnivore',
};

export const MEAL_TYPE_LABELS: Record<MealOccasion, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snack',
};

export const FLAVOR_LABELS: Record<Flavor, string> = {
  sweet: 'Sweet',
  savory: 'Savory',
  neutral: 'Neutral',
};

export const AISLE_LABELS: Record<Aisle, string> = {
  produce: 'Fruit and vegetables',
  meat_fish: 'Meat and fish',
  dairy_eggs: 'Dairy and eggs',
  bakery: 'Bakery',
  pantry: 'Pantry',
  frozen: 'Frozen',
  baby: 'Baby',
  other: 'Other',
};

export const TOPIC_LABELS: Record<ArticleTopic, string> = {
  starting_solids: 'Starting solids',
  gagging_choking: 'Gagging vs choking',
  allergens: 'Allergens and reactions',
  picky_eating: 'Picky eating',
  french_american: 'French-American approach',
  nutrition: 'Nutrition',
  everyday_feeding: 'Everyday feeding',
};

export const TERM_GROUP_LABELS: Record<TermGroup, string> = {
  ingredient: 'Ingredient',
  compound: 'Prepared food',
  additive: 'Additive',
  descriptor: 'Harmless word',
  salt: 'Salt',
  sugar: 'Sugar',
  honey: 'Honey',
};

const countFormat = new Intl.NumberFormat('en-US');

export function formatCount(count: number | bigint): string {
  return countFormat.format(count);
}

/** Formats "1 recipe" or "2 recipes". The noun's plural must be regular. */
export function formatNounCount(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatAllergens(allergenIds: AllergenId[]): string {
  return allergenIds.map((allergenId) => ALLERGEN_LABELS[allergenId]).join(', ');
}

export function formatPictureName(pictureId: string): string {
  return formatIdentifier(pictureId.replace('puree', 'purée'));
}

export function formatAuthor(updatedBy: string | null): string {
  return updatedBy ?? 'Starter library';
}
