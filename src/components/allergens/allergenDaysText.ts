import type { AllergenDays } from '@/domain/planning/allergenDays';
import { formatCount } from '@/utils/formatText';

export function formatAllergenDays({ eatenDates, plannedDates }: AllergenDays): string {
  const eatenText = `eaten on ${formatCount(eatenDates.length, 'day')} this week`;
  return plannedDates.length > 0 ? `${eatenText}, planned on ${plannedDates.length}` : eatenText;
}
