import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseStore } from '@/db/database';

export const sqliteDatabaseStore: DatabaseStore = {
  open: (name) => openDatabaseAsync(name),
  // Deletes the main file only. SQLite removes the -wal and -shm files when the connection closes.
  delete: (name) => deleteDatabaseAsync(name),
};
