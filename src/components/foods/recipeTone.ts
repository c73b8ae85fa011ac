import type { Tone } from '@/lib/theme';

const RECIPE_TONES: Tone[] = ['coral', 'purple', 'green', 'yellow', 'blue'];

/** Derives a background from `recipeId`, so that a card and its detail screen always match. */
export function getRecipeTone(recipeId: string): Tone {
  const checksum = [...recipeId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return RECIPE_TONES[checksum % RECIPE_TONES.length] ?? 'coral';
}
