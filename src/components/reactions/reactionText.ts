import { listMealItems, type Meal } from '@/domain/logging/meals';
import { getOnsetTime, getReactionDelayMinutes, type Onset } from '@/domain/reactions/onset';
import type { Pauses } from '@/domain/reactions/pauses';
import { getSymptomLabel } from '@/domain/reactions/symptoms';
import { getTreatmentLabel } from '@/domain/reactions/treatments';
import type { Baby, SymptomId, TreatmentId } from '@/lib/types';
import { removeDuplicates } from '@/utils/collections';
import type { RecordedTime } from '@/utils/dates';
import { formatMinutes } from '@/utils/formatMinutes';
import { formatList } from '@/utils/formatText';
import { getAllergenLabel } from '@/utils/labels';
import { capitalizeText } from '@/utils/text';

/** Matches "Oats" and "Tree nuts", but not "Hummus" or "Watercress". */
const PLURAL_NAME_PATTERN = /[^su]s$/;

export function formatMealFoods(meal: Meal): string {
  return formatList(listMealItems(meal).map(({ name }) => name));
}

/** Labels contain commas, so a dot separates them. */
export function formatSymptoms(symptomIds: SymptomId[]): string {
  return symptomIds.map(getSymptomLabel).join(' · ');
}

/** A food that has the name of its allergen appears once. */
function listPausedNames({ allergenIds, foods }: Pauses): string[] {
  const allergenNames = allergenIds.map(getAllergenLabel);
  return removeDuplicates([...allergenNames, ...foods.map((food) => food.name)]);
}

/** Returns the names for use inside a sentence. */
export function formatPauses(pauses: Pauses): string {
  return formatList(listPausedNames(pauses)).toLowerCase();
}

export function formatPauseSummary(pauses: Pauses): string {
  const subject = capitalizeText(formatPauses(pauses));
  const isPlural = listPausedNames(pauses).length > 1 || PLURAL_NAME_PATTERN.test(subject);
  return `${subject} ${isPlural ? 'are' : 'is'} paused`;
}

/** Names the baby only when exactly one can be meant. */
export function formatDoctor([baby, ...otherBabies]: Baby[]): string {
  return baby && otherBabies.length === 0 ? `${baby.name}’s doctor` : 'your child’s doctor';
}

export function formatOnsetDelay(delayMinutes: number): string {
  if (delayMinutes === 0) return 'Started during the meal';
  return `Started ${formatMinutes(delayMinutes)} after the meal`;
}

export function formatOnset(onset: Onset, mealTime: RecordedTime): string {
  const reactionOnsetAt = getOnsetTime(onset, mealTime.eatenAt).toISOString();
  if (reactionOnsetAt < mealTime.eatenAt) return 'This is before the meal';
  const delayMinutes = getReactionDelayMinutes({ ...mealTime, reactionOnsetAt });
  return delayMinutes === null ? 'The meal’s time is not recorded' : formatOnsetDelay(delayMinutes);
}

export function formatReactionDuration(durationMinutes: number): string {
  return `Lasted about ${formatMinutes(durationMinutes)}`;
}

export function formatTreatments(treatmentIds: TreatmentId[]): string {
  return treatmentIds.map(getTreatmentLabel).join(' · ');
}
