import type { ContentStatus } from '../content/contentTypes.js';
import type {
  AllergenId,
  ArticleTopic,
  Diet,
  FoodGroup,
  ReviewerRole,
  Stage,
  Texture,
} from '../content/vocabulary.js';

export const STATUS_LABELS: Record<ContentStatus, string> = {
  draft: 'Draft',
  published: 'Published',
  archived: 'Archived',
};

export const STAGE_LABELS: Record<Stage, string> = {
  1: 'Stage 1 · under 7 mo',
  2: 'Stage 2 · 7–8 mo',
  3: 'Stage 3 · 9–11 mo',
  4: 'Stage 4 · 12–36 mo',
};

export const ALLERGEN_LABELS: Record<AllergenId, string> = {
  egg: 'Egg',
  peanut: 'Peanut',
  milk: 'Milk',
  wheat: 'Wheat',
  sesame: 'Sesame',
  treenut: 'Tree nuts',
  soy: 'Soy',
  fish: 'Fish',
  shellfish: 'Shellfish',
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

export const TEXTURE_LABELS: Record<Texture, string> = {
  puree: 'Purée',
  mashed: 'Mashed',
  finger: 'Finger food',
  mixed: 'Mixed',
};

export const ROLE_LABELS: Record<ReviewerRole, string> = {
  pediatrician: 'Pediatrician',
  dietitian: 'Dietitian',
  allergist: 'Allergist',
  feeding_therapist: 'Feeding therapist',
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

const countFormat = new Intl.NumberFormat('en-US');

export function formatCount(count: number | bigint): string {
  return countFormat.format(count);
}

/** Formats "1 recipe" or "2 recipes". The noun's plural must be regular. */
export function formatNounCount(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats `sweet_potato` as "Sweet potato". */
export function formatIdentifier(identifier: string): string {
  return identifier.charAt(0).toUpperCase() + identifier.slice(1).replaceAll('_', ' ');
}

export function formatAllergens(allergenIds: AllergenId[]): string {
  return allergenIds.map((allergenId) => ALLERGEN_LABELS[allergenId]).join(', ');
}

export function formatPictureName(pictureId: string): string {
  return formatIdentifier(pictureId.replace('puree', 'purée'));
}
