import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseStore } from '@/db/database';

export const sqliteDatabaseStore: DatabaseStore = {
  open: (name) => openDatabaseAsync(name),
  delete: (name) => deleteDatabaseAsync(name),
};
