interface StoredFood {
  id: string;
  diet: string;
  allergenIds: readonly string[];
}

/** How long a dish keeps if one of its foods, or a food that one is made from, is perishable. */
export const PERISHABLE_REFRIGERATOR_DAYS = 1;

/** True for meat, fish, egg and rice. */
export function isPerishable({ id, diet, allergenIds }: StoredFood): boolean {
  return (
    diet === 'omnivore' || diet === 'pescatarian' || allergenIds.includes('egg') || id === 'rice'
  );
}
