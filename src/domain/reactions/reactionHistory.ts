import { FPIES_CONDITION_CODE, OTHER_FOOD_CONDITION_CODE } from '@shared/conditionCodes';
import type { Allergen, AllergenId, SymptomId } from '@/lib/types';
import { groupBy, removeDuplicates } from '@/utils/collections';
import type { FoodSummary } from '@/domain/foods/catalog';
import {
  buildMeal,
  getMealKey,
  listMealNotes,
  type LogEntry,
  type Meal,
} from '@/domain/logging/meals';
import { getReactionDelayMinutes } from './onset';
import { readReaction, type ReactionRecord } from './reactionRecord';
import { hasReaction } from './reactions';

/** A link to Health Info. `conditionCode` is an internal key that is never shown. */
export type HealthTopic = {
  conditionCode: string;
  type: 'allergy' | 'fpies';
  /** Empty for FPIES, and for a food with none of the nine allergens. */
  allergenIds: AllergenId[];
};

/** The reaction of one baby to one meal. Its `entries` are the suspected logs. */
export type ReactionEvent = Meal &
  ReactionRecord & {
    /** From the meal to the onset, or null when no onset is recorded. */
    delayMinutes: number | null;
    /** The reaction's note, then the suspected logs' notes, where release 1.0 stored it. */
    notes: string[];
    allergenIds: AllergenId[];
    /** The rest of the meal. Release 1.0 did not mark these logs as ruled out. */
    otherEntries: LogEntry[];
    healthTopics: HealthTopic[];
  };

/** `mealEntries` holds whole meals. */
export function buildReactionEvents(
  mealEntries: LogEntry[],
  allergens: Allergen[],
): ReactionEvent[] {
  const meals = groupBy(mealEntries, ({ log }) => getMealKey(log));
  return [...meals.values()].flatMap((entries) => buildEvent(entries, allergens) ?? []);
}

/** Returns the Health Info links for a reaction. Repeated vomiting adds the FPIES summary. */
function getHealthTopics(
  foods: FoodSummary[],
  symptoms: SymptomId[],
  allergens: Allergen[],
): HealthTopic[] {
  const foodAllergens = allergens.filter(({ id }) =>
    foods.some((food) => food.allergenIds.includes(id)),
  );
  const conditionCodes = foodAllergens.map((allergen) => allergen.conditionCode);
  if (foods.some((food) => food.allergenIds.length === 0)) {
    conditionCodes.push(OTHER_FOOD_CONDITION_CODE);
  }
  const topics = removeDuplicates(conditionCodes).map((conditionCode): HealthTopic => ({
    conditionCode,
    type: 'allergy',
    allergenIds: foodAllergens
      .filter((allergen) => allergen.conditionCode === conditionCode)
      .map((allergen) => allergen.id),
  }));
  if (symptoms.includes('repeated_vomiting')) {
    topics.push({ conditionCode: FPIES_CONDITION_CODE, type: 'fpies', allergenIds: [] });
  }
  return topics;
}

function buildEvent(mealEntries: LogEntry[], allergens: Allergen[]): ReactionEvent | null {
  const [firstSuspect, ...otherSuspects] = mealEntries.filter(({ log }) => hasReaction(log));
  if (!firstSuspect) return null;

  const meal = buildMeal([firstSuspect, ...otherSuspects]);
  const record = readReaction(meal.entries.map((entry) => entry.log));
  const foods = meal.entries.map((entry) => entry.food);
  const reactionNotes = record.reactionNote === null ? [] : [record.reactionNote];
  return {
    ...meal,
    ...record,
    delayMinutes: getReactionDelayMinutes({ ...meal, ...record }),
    notes: removeDuplicates([...reactionNotes, ...listMealNotes(meal)]),
    allergenIds: removeDuplicates(foods.flatMap((food) => food.allergenIds)),
    otherEntries: mealEntries.filter(({ log }) => !hasReaction(log)),
    healthTopics: getHealthTopics(foods, record.symptoms, allergens),
  };
}
