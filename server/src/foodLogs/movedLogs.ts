import { getFieldRevision } from '../records/changeHistory.js';
import type { Row } from '../records/resource.js';
import { foodLogSchema, type FoodLog } from './schemas.js';

const UNIX_EPOCH = new Date(0).toISOString();

const EMPTY_VALUES = {
  foodId: 'deleted',
  eatenAt: UNIX_EPOCH,
  utcOffsetMinutes: 0,
  form: 'mixed',
  amount: 'none',
  liking: 'neutral',
  reaction: 'none',
  symptoms: [],
  reactionOnsetAt: null,
  note: null,
  recipeId: null,
  createdByUserId: null,
  updatedAt: UNIX_EPOCH,
  deleted: true,
} satisfies Partial<FoodLog>;

/** Reports whether a phone may hold the log under another baby. */
export function mayHaveChangedBaby({ history }: Row<FoodLog>): boolean {
  const wasMoved = getFieldRevision(history, 'babyId') > history.createdRevision;
  return wasMoved || history.checkpoints.some((entry) => entry.storedRevision > entry.revision);
}

/** Returns a deleted log that keeps nothing but its ids. */
export function buildEmptyTombstone({ id, babyId, mealId }: FoodLog): FoodLog {
  return foodLogSchema.parse({ ...EMPTY_VALUES, id, babyId, mealId });
}
