import { defineKeyValueTable } from '@/db/keyValueTable';
import type { TimeOfDay } from '@/domain/dashboard/tipSchedule';
import type { MeasurementSystem } from '@/domain/measures/amounts';
import type { Session } from '@/services/session';

/** One user's settings on this phone. They are never synced. */
interface Preferences {
  activeBabyId: string | null;
  tipTime: TimeOfDay;
  /** Null follows the locale. */
  measurementSystem: MeasurementSystem | null;
  /** The foods skipped with "Show another" on `date`, by baby id. */
  skippedSuggestions: Record<string, { date: string; foodIds: string[] }>;
  triedPromptDismissedBabyIds: string[];
}

const DEFAULT_PREFERENCES: Preferences = {
  activeBabyId: null,
  tipTime: { hour: 9, minute: 0 },
  measurementSystem: null,
  skippedSuggestions: {},
  triedPromptDismissedBabyIds: [],
};

const preferencesTable = defineKeyValueTable<Preferences>('preferences');

export async function getPreference<Key extends keyof Preferences>(
  session: Session,
  key: Key,
): Promise<Preferences[Key]> {
  return (await preferencesTable.get(session.database, key)) ?? DEFAULT_PREFERENCES[key];
}

export async function setPreference<Key extends keyof Preferences>(
  session: Session,
  key: Key,
  value: Preferences[Key],
): Promise<void> {
  await preferencesTable.set(session.database, key, value);
  session.changes.emit('personal');
}
