import { ALLERGEN_LABELS, formatIdentifier } from '@shared/labels';
import type {
  AllergenId,
  AllergenState,
  Amount,
  Diet,
  EczemaSeverity,
  FeedingStyle,
  FoodGroup,
  FoodSource,
  Liking,
  Reaction,
  Stage,
} from '@/lib/types';

export { ALLERGEN_LABELS, TEXTURE_LABELS } from '@shared/labels';

/** An id from a later release, such as `mustard`, is its own label, so nothing goes unnamed. */
export function getLabel<Id extends string>(labels: Record<Id, string>, id: Id): string {
  return labels[id] ?? formatIdentifier(id);
}

export function getAllergenLabel(allergenId: AllergenId): string {
  return getLabel(ALLERGEN_LABELS, allergenId);
}

export const ALLERGEN_STATE_LABELS: Record<AllergenState, string> = {
  not_started: 'Not started',
  in_progress: 'In progress',
  introduced: 'Introduced',
  paused: 'Paused',
  avoid: 'Avoid',
};

export const AMOUNT_LABELS: Record<Amount, string> = {
  none: 'None eaten',
  taste: 'A taste',
  some: 'Some',
  lots: 'Lots',
};

export const DIET_LABELS: Record<Diet, string> = {
  omnivore: 'Everything',
  pescatarian: 'Pescatarian',
  vegetarian: 'Vegetarian',
  vegan: 'Vegan',
};

export const ECZEMA_LABELS: Record<EczemaSeverity, string> = {
  none: 'None',
  mild: 'Mild or moderate',
  severe: 'Severe',
};

export const FEEDING_STYLE_LABELS: Record<FeedingStyle, string> = {
  puree: 'Purées',
  blw: 'Baby-led',
  mix: 'A mix',
};

export const FOOD_GROUP_LABELS: Record<FoodGroup, string> = {
  fruit: 'Fruit',
  vegetable: 'Vegetables',
  grain: 'Grains',
  protein: 'Protein',
  dairy: 'Dairy',
  fat: 'Fats',
  other: 'Other',
};

export const FOOD_SOURCE_LABELS: Record<FoodSource, string> = {
  homemade: 'Homemade',
  storebought: 'Store-bought',
  mix: 'A mix',
};

export const LIKING_LABELS: Record<Liking, string> = {
  loved: 'Loved',
  liked: 'Liked',
  neutral: 'Neutral',
  refused: 'Refused',
};

export const REACTION_LABELS: Record<Reaction, string> = {
  none: 'None',
  mild: 'Mild',
  moderate: 'Moderate',
  severe: 'Severe',
};

export const STAGE_AGE_LABELS: Record<Stage, string> = {
  1: '6 mo',
  2: '7–8 mo',
  3: '9–11 mo',
  4: '12 mo+',
};

export const STAGE_NAMES: Record<Stage, string> = {
  1: 'First tastes',
  2: 'New textures',
  3: 'Little bites',
  4: 'Family table',
};
