import type { Stage } from './vocabulary.js';

/** The inclusive age range of each stage, in completed months. */
export const STAGE_AGE_RANGES: Record<Stage, { firstMonth: number; lastMonth: number }> = {
  1: { firstMonth: 4, lastMonth: 6 },
  2: { firstMonth: 7, lastMonth: 8 },
  3: { firstMonth: 9, lastMonth: 11 },
  4: { firstMonth: 12, lastMonth: 36 },
};

/** Returns whether every child in `stage` is younger than `ageMonths`. */
export function isStageBeforeAge(stage: Stage, ageMonths: number): boolean {
  return STAGE_AGE_RANGES[stage].lastMonth < ageMonths;
}
