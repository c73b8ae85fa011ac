import type { ApiPath } from '@/lib/apiTypes';
import type { Changes } from '@/lib/types';

/** The names of the record lists in the response of GET /changes. */
export type RecordType = Exclude<keyof Changes, 'members' | 'invitationIds' | 'cursor' | 'hasMore'>;

type WithoutRevision<Row> = Row extends unknown ? Omit<Row, 'revision'> : never;
type FieldOf<Item> = Item extends unknown ? keyof Item & string : never;

export type RecordByType = { [Type in RecordType]: WithoutRevision<Changes[Type][number]> };
export type SyncedRecord = RecordByType[RecordType];
export type ServerRow = SyncedRecord & { revision: number };
export type RecordChanges = { [Type in RecordType]?: RecordByType[Type][] };

interface RecordDescriptor<Item> {
  table: string;
  path: ApiPath<'put'>;
  getKey: (record: Item) => string;
  /** True if the table has a `baby_id`, and a baby's deletion removes its records. */
  isBabyScoped: boolean;
  /**
   * The server merges conflicts. Until it has, a queued record follows the server in these fields,
   * unless its edits touch one of them. So a push that keeps failing hides no partner's entry.
   */
  safetyFields: FieldOf<Item>[];
}

type RecordDescriptors = { [Type in RecordType]: RecordDescriptor<RecordByType[Type]> };

/** In push order: a type precedes the types that refer to it. */
export const RECORD_DESCRIPTORS = {
  babies: {
    table: 'babies',
    path: '/babies',
    getKey: (baby) => baby.id,
    isBabyScoped: false,
    safetyFields: ['knownAllergenIds', 'eczemaSeverity', 'deleted'],
  },
  contacts: {
    table: 'contacts',
    path: '/contacts',
    getKey: (contact) => contact.id,
    isBabyScoped: false,
    safetyFields: [],
  },
  customFoods: {
    table: 'custom_foods',
    path: '/customfoods',
    getKey: (food) => food.id,
    isBabyScoped: false,
    safetyFields: ['allergenIds', 'manualAllergenIds', 'ingredients'],
  },
  foodLogs: {
    table: 'food_logs',
    path: '/foodlogs',
    getKey: (log) => log.id,
    isBabyScoped: true,
    safetyFields: [
      'reaction',
      'symptoms',
      'reactionOnsetAt',
      'reactionDurationMinutes',
      'treatments',
      'reactionNote',
      'reportedByUserId',
      'isRuledOut',
      'babyId',
      'deleted',
    ],
  },
  doctorVisits: {
    table: 'doctor_visits',
    path: '/doctorvisits',
    getKey: (visit) => visit.id,
    isBabyScoped: true,
    safetyFields: [],
  },
  foodStates: {
    table: 'food_states',
    path: '/foodstates',
    getKey: (state) => `${state.babyId}/${state.foodId}`,
    isBabyScoped: true,
    safetyFields: ['isAvoided', 'avoidReason'],
  },
  progress: {
    table: 'allergen_progress',
    path: '/progress',
    getKey: (progress) => `${progress.babyId}/${progress.allergenId}`,
    isBabyScoped: true,
    safetyFields: ['state', 'startedAt', 'introducedAt'],
  },
  plannedMeals: {
    table: 'planned_meals',
    path: '/plannedmeals',
    getKey: (meal) => `${meal.babyId}/${meal.date}/${meal.slot}`,
    isBabyScoped: true,
    safetyFields: [],
  },
  planSettings: {
    table: 'plan_settings',
    path: '/plansettings',
    getKey: (settings) => settings.babyId,
    isBabyScoped: true,
    safetyFields: [],
  },
  reactionPhotos: {
    table: 'reaction_photos',
    path: '/photos',
    getKey: (photo) => photo.id,
    isBabyScoped: false,
    safetyFields: [],
  },
  shoppingItems: {
    table: 'shopping_items',
    path: '/shoppingitems',
    getKey: (item) => item.id,
    isBabyScoped: false,
    safetyFields: [],
  },
} satisfies RecordDescriptors;

export const RECORD_TYPES = Object.keys(RECORD_DESCRIPTORS) as RecordType[];

export const BABY_SCOPED_TYPES = RECORD_TYPES.filter(
  (type) => RECORD_DESCRIPTORS[type].isBabyScoped,
);

export function getRecordTable(type: RecordType): string {
  return RECORD_DESCRIPTORS[type].table;
}

export function getRecordKey<Type extends RecordType>(
  type: Type,
  record: RecordByType[Type],
): string {
  const descriptors: RecordDescriptors = RECORD_DESCRIPTORS;
  return descriptors[type].getKey(record);
}

/** Returns a JSON object for `json_each`, so that one statement handles any number of records. */
export function serializeByKey(type: RecordType, records: SyncedRecord[]): string {
  const entries = records.map((record) => [getRecordKey(type, record), record]);
  return JSON.stringify(Object.fromEntries(entries));
}
