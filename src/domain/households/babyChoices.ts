import type { BabyChoice, JoiningBaby } from '@/lib/types';

export function listSuggestedChoices(babies: JoiningBaby[]): BabyChoice[] {
  return babies.map(({ id, suggestedBabyId }) => ({
    babyId: id,
    mergeIntoBabyId: suggestedBabyId,
  }));
}

/** Two babies never merge into one, so another baby with that survivor becomes separate. */
export function applyBabyChoice(choices: BabyChoice[], choice: BabyChoice): BabyChoice[] {
  return choices.map((other) => {
    if (other.babyId === choice.babyId) return choice;
    const isConflict = other.mergeIntoBabyId === choice.mergeIntoBabyId;
    return isConflict ? { ...other, mergeIntoBabyId: null } : other;
  });
}
