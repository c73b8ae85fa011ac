import { HTTPException } from 'hono/http-exception';
import type { EditableItem } from '../../content/contentTypes.js';
import { findHistoryEntry, type HistoryEntry } from '../../content/historyQueries.js';
import { fillFromStarter } from '../../content/missingFields.js';
import type { Queryable } from '../../db/pool.js';
import type { Fields, FormValues } from '../forms/fields.js';
import { getText } from '../forms/formValues.js';
import { getVersionValues, listBaselineEntries, type ItemForm } from './itemForm.js';
import type { Submission } from './submitItem.js';

/** A field that did not exist at `entry` keeps its current value. */
export function getRestoredValues(
  fields: Fields,
  entry: HistoryEntry,
  current: EditableItem,
): FormValues {
  return getVersionValues(fields, { ...entry, data: fillFromStarter(entry.data, current.data) });
}

/** Turns a press of Restore into the save of a form that holds the earlier version. */
export async function loadRestoreSubmission(
  client: Queryable,
  { stored, fields }: ItemForm,
  request: FormValues,
): Promise<Submission> {
  const entry = stored && (await findHistoryEntry(client, stored, getText(request, 'restore')));
  if (!entry) throw new HTTPException(404);
  const values = getRestoredValues(fields, entry, stored);
  return {
    values: new URLSearchParams([...values, ...listBaselineEntries(request)]),
    intent: 'save',
    note: `Restored version ${entry.version}.`,
  };
}
