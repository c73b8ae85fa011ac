import { selectFirstJson, selectJson, type Queryable } from '@/db/database';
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
  return selectJson(
    database,
    `SELECT data
     FROM babies
     WHERE NOT deleted
     ORDER BY created_at, record_key`,
  );
}

export function selectBabyTombstones(database: Queryable): Promise<BabyTombstone[]> {
  return selectJson(
    database,
    `SELECT data
     FROM babies
     WHERE deleted`,
  );
}

/** Returns null for a deleted baby. */
export function selectBaby(database: Queryable, babyId: string): Promise<Baby | null> {
  return selectFirstJson(
    database,
    `SELECT data
     FROM babies
     WHERE record_key = ? AND NOT deleted`,
    [babyId],
  );
}

export function selectCustomFoods(database: Queryable): Promise<CustomFood[]> {
  return selectJson(
    database,
    `SELECT data
     FROM custom_foods
     ORDER BY record_key`,
  );
}

export function selectFoodStates(database: Queryable, babyId: string): Promise<FoodState[]> {
  return selectJson(
    database,
    `SELECT data
     FROM food_states
     WHERE baby_id = ?
     ORDER BY record_key`,
    [babyId],
  );
}

export function selectProgress(database: Queryable, babyId: string): Promise<AllergenProgress[]> {
  return selectJson(
    database,
    `SELECT data
     FROM allergen_progress
     WHERE baby_id = ?
     ORDER BY record_key`,
    [babyId],
  );
}

/** Returns the visits that are not deleted, newest first. */
export function selectDoctorVisits(database: Queryable, babyId: string): Promise<DoctorVisit[]> {
  return selectJson(
    database,
    `SELECT data
     FROM doctor_visits
     WHERE baby_id = ? AND NOT deleted
     ORDER BY data ->> 'date' DESC, data ->> 'createdAt' DESC, record_key`,
    [babyId],
  );
}

/** Returns the contacts that are not deleted, in order of creation. */
export function selectContacts(database: Queryable): Promise<Contact[]> {
  return selectJson(
    database,
    `SELECT data
     FROM contacts
     WHERE NOT deleted
     ORDER BY data ->> 'createdAt', record_key`,
  );
}
