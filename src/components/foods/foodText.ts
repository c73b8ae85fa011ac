import type { FoodSummary } from '@/domain/foods/catalog';
import { formatAllergenList, formatList } from '@/utils/formatText';
import { FOOD_GROUP_LABELS } from '@/utils/labels';

export function formatFoodList(foods: FoodSummary[]): string {
  return formatList(foods.map((food) => food.name));
}

export function formatFoodCaption({ group, allergenIds, isIronRich }: FoodSummary): string {
  const groupLabel = FOOD_GROUP_LABELS[group];
  if (allergenIds.length > 0) return `${groupLabel} · Contains ${formatAllergenList(allergenIds)}`;
  return isIronRich ? `${groupLabel} · Rich in iron` : groupLabel;
}

export function formatOfferCount(offerCount: number): string {
  if (offerCount === 1) return 'Offered once';
  return offerCount === 2 ? 'Offered twice' : `Offered ${offerCount} times`;
}
