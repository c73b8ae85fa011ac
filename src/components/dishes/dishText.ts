import type { DishIngredient } from '@/lib/types';

export function formatIngredient({ name, role }: DishIngredient): string {
  if (role === 'unknown') return `“${name}”`;
  return role === 'trace' ? `${name} (trace)` : name;
}
