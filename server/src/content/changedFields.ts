import { isDeepStrictEqual } from 'node:util';
import type { ItemData } from './contentTypes.js';

/** These fields hold no advice, so a change to them keeps an item's review. */
const UNREVIEWED_FIELDS = new Set([
  'premium',
  'dayIndex',
  'order',
  'illustrationId',
  'color',
  'servingColor',
  'dishShape',
  'featuredFoodIds',
  'isCommon',
  'flavor',
  'aisle',
  'shoppingName',
]);

/** The case of their hex digits means nothing. */
const COLOR_FIELDS = new Set(['color', 'servingColor']);

/** A browser submits these in the order of their checkboxes. */
const UNORDERED_FIELDS = new Set(['allergenIds', 'possibleAllergenIds', 'textures', 'mealTypes']);

function getComparableValue(data: ItemData, name: string): unknown {
  const value = data[name];
  if (COLOR_FIELDS.has(name) && typeof value === 'string') return value.toLowerCase();
  return UNORDERED_FIELDS.has(name) && Array.isArray(value) ? new Set(value) : value;
}

export function listChangedFields(before: ItemData, after: ItemData): string[] {
  return Object.keys(after).filter(
    (name) => !isDeepStrictEqual(getComparableValue(before, name), getComparableValue(after, name)),
  );
}

export function hasChangedAdvice(before: ItemData, after: ItemData): boolean {
  return listChangedFields(before, after).some((name) => !UNREVIEWED_FIELDS.has(name));
}
