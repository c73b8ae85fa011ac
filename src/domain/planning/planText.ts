import type { PlanSlot } from '@/lib/types';
import type { IsoDate } from '@/utils/dates';
import { formatAllergenList, formatCount, formatList } from '@/utils/formatText';
import type { MealProblem } from './mealProblems';
import type { Shortfall } from './shortfalls';
import type { StorageNote } from './storageNotes';

type FormatWeekday = (date: IsoDate) => string;

export const MEAL_SLOT_NAMES: Record<PlanSlot, string> = {
  breakfast: 'Breakfast',
  morning_snack: 'Morning snack',
  lunch: 'Lunch',
  afternoon_snack: 'Afternoon snack',
  dinner: 'Dinner',
};

/** The problem `verdict` is worded by the verdict itself. */
export const MEAL_PROBLEM_TEXTS: Record<Exclude<MealProblem, 'verdict'>, string> = {
  recipe_withdrawn: 'This recipe is no longer available.',
  recipe_locked: 'This recipe needs Premium.',
  recipe_changed: 'This recipe’s ingredients have changed since it was planned.',
  dish_changed: 'This dish’s ingredients have changed since it was planned.',
  food_withdrawn: 'One of these foods is no longer in your lists.',
  texture: 'No way of serving this suits your baby now.',
  leftover_not_cooked: 'This was a leftover, and the meal it came from has changed.',
  leftover_expired: 'This leftover won’t keep until then.',
  new_food_limit:
    'Too many foods would be new on this day. Log any already tasted, or swap this meal.',
  step_ended: 'This allergen step no longer applies.',
  step_ahead: 'The taste before this one isn’t logged, so this amount may be too much.',
  step_conflict: 'Something else is new on this day, so a reaction would be hard to trace.',
};

export const NEW_FOOD_LIMIT_NOTE =
  'Several foods are new on this day, so a reaction would be hard to trace.';

export function formatShortfall(shortfall: Shortfall, formatWeekday: FormatWeekday): string {
  switch (shortfall.type) {
    case 'empty_slots':
      return `Nothing is planned yet for ${formatCount(shortfall.slots.length, 'meal')}.`;
    case 'iron':
      return `No iron-rich food is planned for ${formatList(shortfall.dates.map(formatWeekday))}.`;
    case 'allergen': {
      const { allergenId, dayCount, targetDayCount } = shortfall;
      const name = formatAllergenList([allergenId]);
      const amount = dayCount === 0 ? `no ${name}` : `${name} on ${formatCount(dayCount, 'day')}`;
      return `This week has ${amount}. Aim for ${formatCount(targetDayCount, 'day')}.`;
    }
  }
}

export function formatStorageNote(note: StorageNote, formatWeekday: FormatWeekday): string {
  const portions = note.portionCount === 1 ? 'a portion' : `${note.portionCount} portions`;
  const weekdays = formatList(note.dates.map(formatWeekday));
  return note.type === 'freeze'
    ? `Freeze ${portions} of “${note.title}” for ${weekdays}.`
    : `Move ${portions} of “${note.title}” to the fridge to thaw for ${weekdays}.`;
}
