import type { FoodSummary } from '@/domain/foods/catalog';
import { formatFoodName } from '@/domain/foods/verdictText';
import type { Audience } from '@/lib/types';

export const AUDIENCE_LABELS: Record<Audience, string> = { baby: 'Baby', family: 'Family' };

export function formatAgeBadge(months: number): string {
  return `${months} mo+`;
}

export function formatFoodRecipesTitle(food: FoodSummary): string {
  return `Make it with ${formatFoodName(food)}`;
}
