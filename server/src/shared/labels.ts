export const ALLERGEN_LABELS = {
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

export const TEXTURE_LABELS = {
  puree: 'Purée',
  mashed: 'Mashed',
  finger: 'Finger food',
  mixed: 'Mixed',
};

export const ROLE_LABELS = {
  pediatrician: 'Pediatrician',
  dietitian: 'Dietitian',
  allergist: 'Allergist',
  feeding_therapist: 'Feeding therapist',
};

/** Formats `sweet_potato` as "Sweet potato". */
export function formatIdentifier(identifier: string): string {
  return identifier.charAt(0).toUpperCase() + identifier.slice(1).replaceAll('_', ' ');
}
