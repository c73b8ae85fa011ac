import { minutesInDay, minutesInHour } from 'date-fns/constants';
import type { Meal } from '@/domain/meals';
import type { Pauses } from '@/domain/pauses';
import { SYMPTOMS } from '@/domain/symptoms';
import type { SymptomId } from '@/lib/types';
import { removeDuplicates } from '@/utils/collections';
import { formatCount, formatList } from '@/utils/formatText';
import { ALLERGEN_LABELS } from '@/utils/labels';

export function formatMealFoods({ entries }: Meal): string {
  return formatList(entries.map(({ food }) => food.name));
}

/** Labels contain commas, so a dot separates them. */
export function formatSymptoms(symptomIds: SymptomId[]): string {
  return symptomIds.map((symptomId) => SYMPTOMS[symptomId].label).join(' · ');
}

/** A food that has the name of its allergen appears once. */
export function formatPauses({ allergenIds, foods }: Pauses): string {
  const allergenNames = allergenIds.map((allergenId) => ALLERGEN_LABELS[allergenId]);
  return formatList(removeDuplicates([...allergenNames, ...foods.map((food) => food.name)]));
}

export function describeDelay(delayMinutes: number): string {
  if (delayMinutes === 0) return 'Started during the meal';
  const units = [
    { name: 'day', count: Math.floor(delayMinutes / minutesInDay) },
    { name: 'hour', count: Math.floor((delayMinutes % minutesInDay) / minutesInHour) },
    { name: 'minute', count: delayMinutes < minutesInDay ? delayMinutes % minutesInHour : 0 },
  ];
  const duration = units
    .filter(({ count }) => count > 0)
    .map(({ count, name }) => formatCount(count, name))
    .join(' ');
  return `Started ${duration} after the meal`;
}
