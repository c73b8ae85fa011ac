import { HTTPException } from 'hono/http-exception';
import type { ContentType, StoredItem } from '../../content/contentTypes.js';
import { findItem } from '../../content/queries.js';
import type { Queryable } from '../../db/pool.js';
import { textSchema } from '../../http/schemas.js';
import type { Fields, FormSection, FormValues } from '../forms/fields.js';
import { decodeFormValues, getText, toFormValues } from '../forms/formValues.js';
import { mergeEdits, type FieldConflict } from '../forms/mergeEdits.js';
import { readIdParameter, type AdminContext } from '../router.js';
import type { ContentDefinition } from './definition.js';

/** The form of one item, new or stored. */
export interface ItemForm {
  definition: ContentDefinition;
  stored: StoredItem | null;
  sections: FormSection[];
  /** The fields of all sections. */
  fields: Fields;
}

export async function loadRequestedItem(
  c: AdminContext,
  client: Queryable,
  type: ContentType,
): Promise<StoredItem> {
  const item = await findItem(client, type, readIdParameter(c, textSchema));
  if (!item) throw new HTTPException(404);
  return item;
}

/** Loads the form of the item that the path's `:id` names, or a new item's for the id `new`. */
export async function loadItemForm(
  c: AdminContext,
  client: Queryable,
  definition: ContentDefinition,
): Promise<ItemForm> {
  const isNew = c.req.param('id') === 'new' && definition.initialValues !== null;
  const stored = isNew ? null : await loadRequestedItem(c, client, definition.type);
  const sections = await definition.loadSections({ client, stored });
  const fields = Object.fromEntries(sections.flatMap((section) => Object.entries(section.fields)));
  return { definition, stored, sections, fields };
}

/** Adds the hidden values that tell a later save which stored item the editor started from. */
function addBaseline(values: FormValues, fields: Fields, stored: StoredItem): FormValues {
  return new URLSearchParams([
    ...values,
    ['version', String(stored.version)],
    ['baseline', toFormValues(fields, stored.data).toString()],
  ]);
}

export function getInitialValues({ definition, stored, fields }: ItemForm): FormValues {
  if (!stored) return toFormValues(fields, definition.initialValues ?? {});
  return addBaseline(toFormValues(fields, stored.data), fields, stored);
}

/** Merges a submission into the item that another editor has saved since the form was opened. */
export function rebaseValues(
  submitted: FormValues,
  fields: Fields,
  stored: StoredItem,
): { values: FormValues; conflicts: FieldConflict[] } {
  const { values, conflicts } = mergeEdits(fields, {
    baseline: decodeFormValues(getText(submitted, 'baseline')),
    stored: toFormValues(fields, stored.data),
    submitted,
  });
  return { values: addBaseline(values, fields, stored), conflicts };
}
