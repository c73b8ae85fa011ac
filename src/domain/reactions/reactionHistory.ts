import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { Allergen, AllergenId, FoodLog, SymptomId } from '@/lib/types';
import { groupBy, removeDuplicates } from '@/utils/collections';
import type { FoodSummary } from '@/domain/foods/catalog';
import {
  buildMeal,
  getMealKey,
  listMealNotes,
  type LogEntry,
  type Meal,
} from '@/domain/logging/meals';
import { hasReaction } from './reactions';

const OTHER_FOOD_CONDITION_CODE = 'Z91.018';
const FPIES_CONDITION_CODE = 'K52.21';

/** A link to Health Info. `conditionCode` is an internal key that is never shown. */
export type HealthTopic = {
  conditionCode: string;
  type: 'allergy' | 'fpies';
  /** Empty for FPIES, and for a food with none of the nine allergens. */
  allergenIds: AllergenId[];
};

/** One reaction. Its `entries` are the logs that it applies to. */
export type ReactionEvent = Meal & {
  symptoms: SymptomId[];
  reactionOnsetAt: string | null;
  /** From the meal to the onset, or null when no onset is recorded. */
  delayMinutes: number | null;
  notes: string[];
  allergenIds: AllergenId[];
  /** The rest of the meal. */
  otherFoods: FoodSummary[];
  healthTopics: HealthTopic[];
};

/** `mealEntries` holds whole meals. Logs of a meal with different reactions are separate events. */
export function buildReactionEvents(
  mealEntries: LogEntry[],
  allergens: Allergen[],
): ReactionEvent[] {
  const meals = groupBy(mealEntries, ({ log }) => getMealKey(log));
  return [...meals.values()].flatMap((entries) => {
    const reactionEntries = entries.filter(({ log }) => hasReaction(log));
    const reactions = groupBy(reactionEntries, ({ log }) => getReactionKey(log));
    return [...reactions.values()].map((group) => buildEvent(buildMeal(group), entries, allergens));
  });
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

export function getReactionDelayMinutes({
  eatenAt,
  reactionOnsetAt,
}: Pick<FoodLog, 'eatenAt' | 'reactionOnsetAt'>): number | null {
  if (reactionOnsetAt === null || reactionOnsetAt < eatenAt) return null;
  return differenceInMinutes(reactionOnsetAt, eatenAt, { roundingMethod: 'round' });
}

function getReactionKey({ reaction, symptoms, reactionOnsetAt }: FoodLog): string {
  return JSON.stringify([reaction, symptoms, reactionOnsetAt]);
}

function buildEvent(meal: Meal, mealEntries: LogEntry[], allergens: Allergen[]): ReactionEvent {
  const [{ log }] = meal.entries;
  const foods = meal.entries.map((entry) => entry.food);
  const otherEntries = mealEntries.filter((entry) => !meal.entries.includes(entry));
  return {
    ...meal,
    symptoms: log.symptoms,
    reactionOnsetAt: log.reactionOnsetAt,
    delayMinutes: getReactionDelayMinutes(log),
    notes: listMealNotes(meal),
    allergenIds: removeDuplicates(foods.flatMap((food) => food.allergenIds)),
    otherFoods: otherEntries.map((entry) => entry.food),
    healthTopics: getHealthTopics(foods, log.symptoms, allergens),
  };
}
