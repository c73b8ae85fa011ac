import type { Queryable } from '@/db/database';
import type {
  AllergenProgress,
  Baby,
  BabyTombstone,
  Contact,
  CustomFood,
  DoctorVisit,
  FoodState,
} from '@/lib/types';

/** Returns the babies that are not deleted, in order of creation. */
export function selectBabies(database: Queryable): Promise<Baby[]> {
  return database.selectCachedJson(
    `SELECT data
     FROM babies
     WHERE NOT deleted
     ORDER BY created_at, record_key`,
    [],
  );
}

export function selectBabyTombstones(database: Queryable): Promise<BabyTombstone[]> {
  return database.selectCachedJson(
    `SELECT data
     FROM babies
     WHERE deleted`,
    [],
  );
}

/** Returns null for a deleted baby. */
export async function selectBaby(database: Queryable, babyId: string): Promise<Baby | null> {
  return (await selectBabies(database)).find(({ id }) => id === babyId) ?? null;
}

export function selectCustomFoods(database: Queryable): Promise<CustomFood[]> {
  return database.selectCachedJson(
    `SELECT data
     FROM custom_foods
     ORDER BY record_key`,
    [],
  );
}

export function selectFoodStates(database: Queryable, babyId: string): Promise<FoodState[]> {
  return database.selectCachedJson(
    `SELECT data
     FROM food_states
     WHERE baby_id = ?
     ORDER BY record_key`,
    [babyId],
  );
}

export function selectProgress(database: Queryable, babyId: string): Promise<AllergenProgress[]> {
  return database.selectCachedJson(
    `SELECT data
     FROM allergen_progress
     WHERE baby_id = ?
     ORDER BY record_key`,
    [babyId],
  );
}

/** Returns the visits that are not deleted, newest first. */
export function selectDoctorVisits(database: Queryable, babyId: string): Promise<DoctorVisit[]> {
  return database.selectCachedJson(
    `SELECT data
     FROM doctor_visits
     WHERE baby_id = ? AND NOT deleted
     ORDER BY data ->> 'date' DESC, data ->> 'createdAt' DESC, record_key`,
    [babyId],
  );
}

/** Returns the contacts that are not deleted, in order of creation. */
export function selectContacts(database: Queryable): Promise<Contact[]> {
  return database.selectCachedJson(
    `SELECT data
     FROM contacts
     WHERE NOT deleted
     ORDER BY data ->> 'createdAt', record_key`,
    [],
  );
}
