/** Returns the allergens of a dish's ingredients, without those that it only may contain. */
export function listContainedAllergenIds<AllergenId>(
  ingredients: { role: string; allergenIds: AllergenId[] }[],
): AllergenId[] {
  const contained = ingredients.filter(({ role }) => role !== 'precautionary');
  return [...new Set(contained.flatMap(({ allergenIds }) => allergenIds))];
}
