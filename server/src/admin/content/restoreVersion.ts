import { HTTPException } from 'hono/http-exception';
import { findHistoryEntry } from '../../content/historyQueries.js';
import type { Queryable } from '../../db/pool.js';
import type { FormValues } from '../forms/fields.js';
import { getText } from '../forms/formValues.js';
import { getRestoredVersion, getVersionValues } from '../history/versions.js';
import { listBaselineEntries, type ItemForm } from './itemForm.js';
import type { Submission } from './submitItem.js';

/** Turns a press of Restore into the save of a form that holds the earlier version. */
export async function loadRestoreSubmission(
  client: Queryable,
  { stored, fields }: ItemForm,
  request: FormValues,
): Promise<Submission> {
  const entry = stored && (await findHistoryEntry(client, stored, getText(request, 'restore')));
  if (!entry) throw new HTTPException(404);
  const values = getVersionValues(fields, getRestoredVersion(entry, stored));
  return {
    values: new URLSearchParams([...values, ...listBaselineEntries(request)]),
    intent: 'save',
    note: `Restored version ${entry.version}.`,
  };
}
