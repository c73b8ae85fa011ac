import { randomUUID } from 'node:crypto';
import type { Pool } from 'pg';
import { createUser, findUserByEmail, updateUser } from '../../src/account/queries.js';
import { babyResource } from '../../src/babies/resource.js';
import { customFoodResource } from '../../src/customFoods/resource.js';
import { addFavorite } from '../../src/favorites/queries.js';
import { foodLogResource } from '../../src/foodLogs/resource.js';
import { plannedMealResource } from '../../src/plannedMeals/resource.js';
import { progressResource } from '../../src/progress/resource.js';
import type { SyncedRecord } from '../../src/records/record.js';
import type { SyncedResource } from '../../src/records/resource.js';
import { shoppingRecordResource } from '../../src/shoppingItems/resource.js';
import { pushBatch } from '../../src/sync/pushBatch.js';
import type { User } from '../../src/user.js';
import { getDemoInstant, TODAY_INDEX } from './calendar.js';
import { buildDemoBaby, buildDemoProgress } from './demoBaby.js';
import { buildDemoDish } from './demoDish.js';
import { buildDemoLogs } from './demoLogs.js';
import { buildDemoPlan } from './demoPlan.js';
import { buildDemoShoppingRecords } from './demoShopping.js';

const FAVORITE_RECIPE_ID = 'little-banana-pancakes';
const QUESTION = 'She turns away from spinach every time. Should I keep offering it?';
const ANSWER =
  'Yes, and without any pressure. Many babies need eight to ten tastes before a new vegetable ' +
  'feels familiar. Offer a little every few days beside something she enjoys, and let her ' +
  'decide how much to eat.';

async function pushNewRecords<Item extends SyncedRecord>(
  pool: Pool,
  user: User,
  resource: SyncedResource<Item>,
  records: Item[],
): Promise<void> {
  const items = records.map((record) => ({ ...record, baseRevision: null }));
  const results = await pushBatch(pool, user, resource, items);
  const error = results.find((result) => result.status === 'rejected')?.error;
  if (error) throw new Error(`A demo ${resource.name} was rejected: ${error.message}`);
}

async function insertAnsweredQuestion(
  pool: Pool,
  userId: string,
  babyId: string,
  now: Date,
): Promise<void> {
  const askedAt = getDemoInstant(now, TODAY_INDEX - 12, 20);
  const answeredAt = getDemoInstant(now, TODAY_INDEX - 11, 10);
  await pool.query(
    `INSERT INTO questions (
       id, user_id, baby_id, text, created_at, answer, answered_by_role, answered_at
     )
     VALUES ($1, $2, $3, $4, $5, $6, 'dietitian', $7)`,
    [randomUUID(), userId, babyId, QUESTION, askedAt, ANSWER, answeredAt],
  );
}

/** Creates an account with a 9-month-old, three months of history that ends at `now`, and a plan. */
export async function createDemoAccountIfMissing(
  pool: Pool,
  email: string,
  now: Date,
): Promise<User> {
  const existingUser = await findUserByEmail(pool, email);
  if (existingUser) return existingUser;

  const baby = buildDemoBaby(now);
  const user = await createUser(pool, email, new Date(baby.createdAt));
  await pushNewRecords(pool, user, babyResource, [baby]);
  await pushNewRecords(pool, user, customFoodResource, [buildDemoDish(now)]);
  await pushNewRecords(pool, user, foodLogResource, buildDemoLogs(baby.id, now));
  await pushNewRecords(pool, user, progressResource, buildDemoProgress(baby.id, now));
  await pushNewRecords(pool, user, plannedMealResource, buildDemoPlan(baby.id, now));
  await pushNewRecords(pool, user, shoppingRecordResource, buildDemoShoppingRecords(now));
  await addFavorite(pool, user.id, FAVORITE_RECIPE_ID, now);
  await insertAnsweredQuestion(pool, user.id, baby.id, now);
  return updateUser(pool, user.id, { displayName: 'Camille' });
}
