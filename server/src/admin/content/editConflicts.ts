import type { ContentStatus, EditableItem } from '../../content/contentTypes.js';
import { findHistoryEntry } from '../../content/historyQueries.js';
import type { Queryable } from '../../db/pool.js';
import { listFieldChanges, type FieldChange } from '../forms/fieldChanges.js';
import type { Fields, FormValues } from '../forms/fields.js';
import { getText } from '../forms/formValues.js';
import { mergeEdits, type FieldConflict } from '../forms/mergeEdits.js';
import { getVersionValues } from '../history/versions.js';

export interface EditConflict {
  /** The submission, merged with `storedChanges`. */
  values: FormValues;
  /** What was saved since the form was opened. */
  storedChanges: FieldChange[];
  conflicts: FieldConflict[];
}

interface PendingEdit {
  stored: EditableItem;
  fields: Fields;
  values: FormValues;
  /** The status that the pressed button sets, if any. */
  requestedStatus: ContentStatus | undefined;
  /** A review action holds only for the version that the form was opened at. */
  requiresSameVersion: boolean;
}

/** Returns null if nothing that matters to the edit was saved since its form was opened. */
export async function findEditConflict(
  client: Queryable,
  { stored, fields, values, requestedStatus, requiresSameVersion }: PendingEdit,
): Promise<EditConflict | null> {
  const entry = await findHistoryEntry(client, stored, getText(values, 'version'));
  const baseline = entry ? getVersionValues(fields, entry) : new URLSearchParams();
  const storedValues = getVersionValues(fields, stored);
  const storedChanges = listFieldChanges(fields, baseline, storedValues);

  const hasOtherStatus = ![values.get('status'), requestedStatus].includes(stored.status);
  const hasOtherVersion = requiresSameVersion && entry?.version !== stored.version;
  if (storedChanges.length === 0 && !hasOtherStatus && !hasOtherVersion) return null;
  const merge = mergeEdits(fields, { baseline, stored: storedValues, submitted: values });
  return { ...merge, storedChanges };
}
