import { randomUUID } from 'node:crypto';
import type { Baby, BabyRecord } from '../../src/babies/schemas.js';
import type { Contact } from '../../src/contacts/schemas.js';
import type { CustomFood } from '../../src/customFoods/schemas.js';
import type { DoctorVisit, VisitOutcome } from '../../src/doctorVisits/schemas.js';
import type { FoodLog } from '../../src/foodLogs/schemas.js';
import type { FoodState } from '../../src/foodStates/schemas.js';
import type { AllergenProgress } from '../../src/progress/schemas.js';
import type { QuestionRequest } from '../../src/questions/schemas.js';

/** Ids are scoped to a household, so every test household can use this one. */
export const BABY_ID = '0b5e1c2a-7d3f-4e6a-9b8c-1d2e3f4a5b6c';

export const EARLIER_INSTANT = '2027-01-04T11:00:00.000Z';
export const DEFAULT_INSTANT = '2027-01-04T12:00:00.000Z';
export const LATER_INSTANT = '2027-01-04T13:00:00.000Z';

export function buildBaby(overrides: Partial<Baby> = {}): Baby {
  return {
    id: BABY_ID,
    name: 'Léa',
    birthDate: '2026-06-20',
    dueDate: null,
    feedingStyle: 'mix',
    foodSource: 'homemade',
    knownAllergenIds: [],
    eczemaSeverity: 'none',
    diet: 'omnivore',
    createdByUserId: null,
    createdAt: DEFAULT_INSTANT,
    updatedAt: DEFAULT_INSTANT,
    deleted: false,
    ...overrides,
  };
}

export function buildBabyTombstone(): BabyRecord {
  return { id: BABY_ID, updatedAt: DEFAULT_INSTANT, deleted: true };
}

export function buildCustomFood(overrides: Partial<CustomFood> = {}): CustomFood {
  return {
    id: 'custom:injera',
    name: 'Injera',
    group: 'grain',
    allergenIds: [],
    manualAllergenIds: [],
    ingredients: [],
    isProduct: false,
    status: 'active',
    mergedIntoFoodId: null,
    updatedAt: DEFAULT_INSTANT,
    ...overrides,
  };
}

export function buildContact(overrides: Partial<Contact> = {}): Contact {
  return {
    id: randomUUID(),
    name: 'Mom',
    phoneNumber: '555-0142',
    createdAt: DEFAULT_INSTANT,
    updatedAt: DEFAULT_INSTANT,
    deleted: false,
    ...overrides,
  };
}

/** Returns the outcomes for egg and for banana, which one meal paused. */
export function buildVisitOutcomes(
  eggAnswer: VisitOutcome['answer'],
  bananaAnswer: VisitOutcome['answer'],
): VisitOutcome[] {
  const reaction = { date: '2027-01-02', reaction: 'moderate' } as const;
  return [
    {
      type: 'allergen',
      allergenId: 'egg',
      answer: eggAnswer,
      reactions: [
        { ...reaction, logId: randomUUID(), foodId: 'egg', symptoms: ['single_vomiting'] },
      ],
      isAlreadyEaten: false,
    },
    {
      type: 'food',
      foodId: 'banana',
      answer: bananaAnswer,
      reactions: [
        { ...reaction, logId: randomUUID(), foodId: 'banana', symptoms: ['single_vomiting'] },
      ],
      previousAvoidance: { isAvoided: false, avoidReason: null },
    },
  ];
}

export function buildDoctorVisit(overrides: Partial<DoctorVisit> = {}): DoctorVisit {
  return {
    id: randomUUID(),
    babyId: BABY_ID,
    date: '2027-01-04',
    outcomes: buildVisitOutcomes('waiting', 'waiting'),
    note: null,
    createdAt: DEFAULT_INSTANT,
    updatedAt: DEFAULT_INSTANT,
    deleted: false,
    ...overrides,
  };
}

export function buildFoodLog(overrides: Partial<FoodLog> = {}): FoodLog {
  return {
    id: randomUUID(),
    babyId: BABY_ID,
    foodId: 'banana',
    mealId: randomUUID(),
    eatenAt: DEFAULT_INSTANT,
    utcOffsetMinutes: -300,
    form: 'mashed',
    amount: 'some',
    liking: 'liked',
    reaction: 'none',
    symptoms: [],
    reactionOnsetAt: null,
    reactionDurationMinutes: null,
    treatments: [],
    reactionNote: null,
    isRuledOut: false,
    note: null,
    recipeId: null,
    dishId: null,
    unrecordedFields: [],
    importMetadata: null,
    reportedByUserId: null,
    createdByUserId: null,
    updatedAt: DEFAULT_INSTANT,
    deleted: false,
    ...overrides,
  };
}

export function buildFoodLogs(logCount: number, overrides: Partial<FoodLog> = {}): FoodLog[] {
  return Array.from({ length: logCount }, () => buildFoodLog(overrides));
}

export function buildFoodState(overrides: Partial<FoodState> = {}): FoodState {
  return {
    babyId: BABY_ID,
    foodId: 'banana',
    retryOverride: null,
    retryOverrideAt: null,
    isAvoided: false,
    avoidReason: null,
    acknowledgedReactions: [],
    triedReportedAt: null,
    toleranceReportedAt: null,
    updatedAt: DEFAULT_INSTANT,
    ...overrides,
  };
}

export function buildProgress(overrides: Partial<AllergenProgress> = {}): AllergenProgress {
  return {
    babyId: BABY_ID,
    allergenId: 'egg',
    state: 'in_progress',
    startedAt: DEFAULT_INSTANT,
    introducedAt: null,
    acknowledgedReactions: [],
    toleranceReportedAt: null,
    updatedAt: DEFAULT_INSTANT,
    ...overrides,
  };
}

export function buildQuestionRequest(overrides: Partial<QuestionRequest> = {}): QuestionRequest {
  return { id: randomUUID(), babyId: BABY_ID, text: 'How often should I offer egg?', ...overrides };
}
