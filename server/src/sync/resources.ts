import { babyResource } from '../babies/resource.js';
import type { BabyRecord } from '../babies/schemas.js';
import { contactResource } from '../contacts/resource.js';
import type { Contact } from '../contacts/schemas.js';
import { customFoodResource } from '../customFoods/resource.js';
import type { CustomFood } from '../customFoods/schemas.js';
import { doctorVisitResource } from '../doctorVisits/resource.js';
import type { DoctorVisit } from '../doctorVisits/schemas.js';
import { foodLogResource } from '../foodLogs/resource.js';
import type { FoodLog } from '../foodLogs/schemas.js';
import { foodStateResource } from '../foodStates/resource.js';
import type { FoodState } from '../foodStates/schemas.js';
import { reactionPhotoResource } from '../photos/resource.js';
import type { ReactionPhoto } from '../photos/schemas.js';
import { plannedMealResource } from '../plannedMeals/resource.js';
import type { PlannedMeal } from '../plannedMeals/schemas.js';
import { planSettingsResource } from '../planSettings/resource.js';
import type { PlanSettings } from '../planSettings/schemas.js';
import { progressResource } from '../progress/resource.js';
import type { AllergenProgress } from '../progress/schemas.js';
import type { SyncedResource } from '../records/resource.js';
import { shoppingRecordResource } from '../shoppingItems/resource.js';
import type { ShoppingRecord } from '../shoppingItems/schemas.js';

/** Keyed by the name of the type's list in the response of GET /changes. */
export interface RecordByType {
  babies: BabyRecord;
  contacts: Contact;
  customFoods: CustomFood;
  doctorVisits: DoctorVisit;
  foodLogs: FoodLog;
  foodStates: FoodState;
  plannedMeals: PlannedMeal;
  planSettings: PlanSettings;
  progress: AllergenProgress;
  reactionPhotos: ReactionPhoto;
  shoppingItems: ShoppingRecord;
}

export type RecordType = keyof RecordByType;

/** The push routes, the pull, transfers and a baby's deletion or merge derive from this table. */
export const RESOURCES: { [Type in RecordType]: SyncedResource<RecordByType[Type]> } = {
  babies: babyResource,
  contacts: contactResource,
  customFoods: customFoodResource,
  doctorVisits: doctorVisitResource,
  foodLogs: foodLogResource,
  foodStates: foodStateResource,
  plannedMeals: plannedMealResource,
  planSettings: planSettingsResource,
  progress: progressResource,
  reactionPhotos: reactionPhotoResource,
  shoppingItems: shoppingRecordResource,
};

export const RECORD_TYPES = Object.keys(RESOURCES) as RecordType[];
