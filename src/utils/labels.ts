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
  ReviewerRole,
  Stage,
  Texture,
} from '@/lib/types';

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

/** An id from a later release, such as `mustard`, is its own label, so no allergy goes unnamed. */
export function getAllergenLabel(allergenId: AllergenId): string {
  return (
    ALLERGEN_LABELS[allergenId] ??
    allergenId.charAt(0).toUpperCase() + allergenId.slice(1).replace(/_/g, ' ')
  );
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

export const REVIEWER_ROLE_LABELS: Record<ReviewerRole, { title: string; withArticle: string }> = {
  pediatrician: { title: 'Pediatrician', withArticle: 'a pediatrician' },
  dietitian: { title: 'Dietitian', withArticle: 'a dietitian' },
  allergist: { title: 'Allergist', withArticle: 'an allergist' },
  feeding_therapist: { title: 'Feeding therapist', withArticle: 'a feeding therapist' },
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

export const TEXTURE_LABELS: Record<Texture, string> = {
  puree: 'Purée',
  mashed: 'Mashed',
  finger: 'Finger food',
  mixed: 'Mixed',
};
