import type {
  AllergenProgress,
  Baby,
  BabyTombstone,
  CustomFood,
  FoodLog,
  FoodState,
} from '@/lib/types';

/** The household's synced records, keyed as in the response of GET /changes. */
export interface RecordByType {
  babies: Baby | BabyTombstone;
  customFoods: CustomFood;
  foodLogs: FoodLog;
  foodStates: FoodState;
  progress: AllergenProgress;
}

export type RecordType = keyof RecordByType;
export type SyncedRecord = RecordByType[RecordType];
export type ServerRow = SyncedRecord & { revision: number };
export type RecordChanges = { [Type in RecordType]?: RecordByType[Type][] };

/** In push order: a type precedes the types that refer to it. */
export const RECORD_TYPES: readonly RecordType[] = [
  'babies',
  'customFoods',
  'foodLogs',
  'foodStates',
  'progress',
];

export const RECORD_TABLES: Record<RecordType, string> = {
  babies: 'babies',
  customFoods: 'custom_foods',
  foodLogs: 'food_logs',
  foodStates: 'food_states',
  progress: 'allergen_progress',
};

export function getRecordKey(record: SyncedRecord): string {
  if ('id' in record) return record.id;
  if ('foodId' in record) return `${record.babyId}/${record.foodId}`;
  return `${record.babyId}/${record.allergenId}`;
}
