import { keepRestoredRevision, setFieldRevisions } from './changeHistory.js';
import { listDifferingFields, type SyncedRecord } from './record.js';
import type { Row } from './resource.js';

/** Returns `storedRow` with a new record. `touchedFields` count as changed, whatever their values. */
export function updateRow<Item extends SyncedRecord>(
  storedRow: Row<Item>,
  record: Item,
  revision: number,
  touchedFields: string[] = [],
): Row<Item> {
  const history = keepRestoredRevision(storedRow.history, storedRow.revision, revision);
  const knownFields = touchedFields.filter((field) => Object.hasOwn(record, field));
  const fields = [...knownFields, ...listDifferingFields(record, storedRow.record)];
  return { record, revision, history: setFieldRevisions(history, fields, revision) };
}
