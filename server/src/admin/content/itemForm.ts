import { randomUUID } from 'node:crypto';
import { HTTPException } from 'hono/http-exception';
import {
  INPUT_SCHEMAS,
  type ContentItem,
  type ContentType,
  type EditableItem,
  type ItemData,
} from '../../content/contentTypes.js';
import { findEditableItem } from '../../content/queries.js';
import type { Queryable } from '../../db/pool.js';
import { textSchema, uuidSchema } from '../../http/schemas.js';
import { listFieldNodes, type Fields, type FormEntry, type FormValues } from '../forms/fields.js';
import { parseFields, toFormValues } from '../forms/formValues.js';
import { findLinkIssues } from '../forms/linkTargets.js';
import { validateInput, type Validation } from '../forms/validation.js';
import { readIdParameter, type AdminContext } from '../router.js';
import type { ContentDefinition, ItemDrafts } from './definition.js';

/** The form of one item, new or stored. */
export interface ItemForm {
  definition: ContentDefinition;
  stored: EditableItem | null;
  fields: Fields;
}

/** The hidden values that tell a save which item, and which state of it, the editor started from. */
const BASELINE_NAMES = ['itemId', 'version', 'status'];

export async function loadRequestedItem(
  c: AdminContext,
  client: Queryable,
  type: ContentType,
): Promise<EditableItem> {
  const item = await findEditableItem(client, { type, id: readIdParameter(c, textSchema) });
  if (!item) throw new HTTPException(404);
  return item;
}

export async function loadItemForm(
  client: Queryable,
  definition: ContentDefinition,
  stored: EditableItem | null,
): Promise<ItemForm> {
  return { definition, stored, fields: await definition.loadFields({ client, stored }) };
}

export function listBaselineEntries(values: FormValues): FormEntry[] {
  return [...values].filter(([name]) => BASELINE_NAMES.includes(name));
}

export function setBaseline(
  values: FormValues,
  { id, version, status }: Pick<EditableItem, 'id' | 'version' | 'status'>,
): FormValues {
  const entries = [...values].filter(([name]) => !BASELINE_NAMES.includes(name));
  const baseline = { itemId: id, version: String(version), status };
  return new URLSearchParams([...entries, ...Object.entries(baseline)]);
}

export function readNewItemId(values: FormValues): string {
  return uuidSchema.safeParse(values.get('itemId')).data ?? randomUUID();
}

/** A new item's form holds the id and version of its first save, so a second save edits that item. */
export function getInitialValues({ definition, stored, fields }: ItemForm): FormValues {
  const values = toFormValues(fields, stored?.data ?? definition.initialValues ?? {});
  return setBaseline(values, stored ?? { id: randomUUID(), version: 1, status: 'draft' });
}

export function parseDraft({ fields }: ItemForm, values: FormValues): ItemDrafts[ContentType] {
  // The fields are the type's ItemFields, which parse to its ItemDrafts.
  return parseFields(fields, values) as ItemDrafts[ContentType];
}

/** Returns all authored fields, unvalidated. `id` applies unless the form has a field for it. */
export async function readItemData(
  client: Queryable,
  itemForm: ItemForm,
  { id, values }: { id: string; values: FormValues },
): Promise<ItemData> {
  const { definition, stored } = itemForm;
  const draft = parseDraft(itemForm, values);
  const derivedFields = await definition.deriveFields?.(draft, { client, stored });
  return { ...stored?.data, id, ...draft, ...derivedFields };
}

export function validateItemData(
  { definition, fields }: ItemForm,
  data: ItemData,
): Validation<ContentItem['data']> {
  const input = validateInput<ContentItem['data']>(INPUT_SCHEMAS[definition.type], data);
  const values = toFormValues(fields, data);
  const linkIssues = listFieldNodes(fields).flatMap((node) => findLinkIssues(node, values));
  if (linkIssues.length === 0) return input;
  const otherIssues = (input.isValid ? [] : input.issues).filter(
    (issue) => !linkIssues.some(({ path }) => path === issue.path),
  );
  return { isValid: false, issues: [...linkIssues, ...otherIssues] };
}
