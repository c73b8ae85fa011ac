import { AMOUNT_LABELS, LIKING_LABELS, TEXTURE_LABELS } from '@/utils/labels';
import { normalizeCell } from './layout';

const FILLER_WORDS = /^((s?he|really|absolutely) )+| (it|them)$/g;

/** Returns a function that finds the value with a label, or with one of its comma-separated synonyms. */
export function createValueParser<Value extends string>(
  labels: Record<Value, string>,
  synonyms?: Record<Value, string>,
): (cell: string) => Value | null {
  const valuesByWord = new Map<string, Value>();
  for (const value in labels) {
    const words = [labels[value], ...(synonyms?.[value].split(',') ?? [])];
    for (const word of words) valuesByWord.set(normalizeCell(word), value);
  }
  return (cell) => valuesByWord.get(normalizeCell(cell).replace(FILLER_WORDS, '')) ?? null;
}

export const parseLiking = createValueParser(LIKING_LABELS, {
  loved: 'love, loves, yum, yummy, great, favorite, favourite, adored, 😍, ❤️, ❤',
  liked: 'like, likes, enjoyed, good, happy, 🙂, 😊, 😋, 👍',
  neutral: 'meh, ok, okay, so so, indifferent, 😐',
  refused: `refuse, rejected, hate, hated, hates, dislike, disliked, dislikes, didn’t like,
    did not like, not a fan, yuck, 👎`,
});

export const parseAmount = createValueParser(AMOUNT_LABELS, {
  none: 'none, nothing, 0',
  taste: 'taste, little, a little, a bit, a bite',
  some: 'half',
  lots: 'a lot, most, all',
});

export const parseTexture = createValueParser(TEXTURE_LABELS, {
  puree: 'pureed',
  mashed: 'mash',
  finger: 'finger, finger foods, blw',
  mixed: 'mix',
});
