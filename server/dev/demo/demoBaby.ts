import { randomUUID } from 'node:crypto';
import type { Baby } from '../../src/babies/schemas.js';
import type { AllergenId } from '../../src/content/vocabulary.js';
import type { AllergenProgress } from '../../src/progress/schemas.js';
import { getDemoInstant } from './calendar.js';

/** Six months before the first solid food. */
const BIRTH_DAY_INDEX = -190;
const INTRODUCTION_DAY_COUNT = 6;

/** Tree nuts are stored as in progress. The app shows them as paused, because of a reaction. */
const ALLERGEN_STARTS: { allergenId: AllergenId; dayIndex: number; isIntroduced: boolean }[] = [
  { allergenId: 'egg', dayIndex: 14, isIntroduced: true },
  { allergenId: 'peanut', dayIndex: 22, isIntroduced: true },
  { allergenId: 'milk', dayIndex: 34, isIntroduced: true },
  { allergenId: 'wheat', dayIndex: 46, isIntroduced: true },
  { allergenId: 'treenut', dayIndex: 80, isIntroduced: false },
  { allergenId: 'fish', dayIndex: 91, isIntroduced: false },
];

export function buildDemoBaby(now: Date): Baby {
  const createdAt = getDemoInstant(now, 0, 7).toISOString();
  return {
    id: randomUUID(),
    name: 'Léa',
    birthDate: getDemoInstant(now, BIRTH_DAY_INDEX, 12).toISOString().slice(0, 'YYYY-MM-DD'.length),
    dueDate: null,
    feedingStyle: 'mix',
    foodSource: 'mix',
    knownAllergenIds: ['sesame'],
    eczemaSeverity: 'mild',
    diet: 'omnivore',
    createdByUserId: null,
    createdAt,
    updatedAt: createdAt,
    deleted: false,
  };
}

export function buildDemoProgress(babyId: string, now: Date): AllergenProgress[] {
  return ALLERGEN_STARTS.map(({ allergenId, dayIndex, isIntroduced }) => {
    const startedAt = getDemoInstant(now, dayIndex, 7).toISOString();
    const introducedAt = isIntroduced
      ? getDemoInstant(now, dayIndex + INTRODUCTION_DAY_COUNT, 19).toISOString()
      : null;
    return {
      babyId,
      allergenId,
      state: isIntroduced ? 'introduced' : 'in_progress',
      startedAt,
      introducedAt,
      acknowledgedReactions: [],
      toleranceReportedAt: null,
      updatedAt: introducedAt ?? startedAt,
    };
  });
}
