import type { ContentItem, ContentStatus, ItemData } from '../../content/contentTypes.js';
import { findEditableItem } from '../../content/queries.js';
import {
  canBeIncomplete,
  REVIEW_ACTIONS,
  saveIncompleteItem,
  saveItem,
  type SaveResult,
} from '../../content/saveItem.js';
import type { Queryable } from '../../db/pool.js';
import type { FormValues } from '../forms/fields.js';
import type { Validation } from '../forms/validation.js';
import { findEditConflict, type EditConflict } from './editConflicts.js';
import { readItemData, readNewItemId, validateItemData, type ItemForm } from './itemForm.js';

/** The values of the buttons that save the form. */
export const SAVE_INTENTS = ['save', 'publish', 'unpublish', 'archive', ...REVIEW_ACTIONS] as const;
export type SaveIntent = (typeof SAVE_INTENTS)[number];

export interface Submission {
  values: FormValues;
  intent: SaveIntent;
  /** For the item's history. */
  note?: string;
}

interface AttributedSubmission extends Submission {
  confirmedDigest: string | undefined;
  updatedBy: string;
  updatedAt: Date;
}

type SubmitResult = SaveResult | { outcome: 'conflict'; conflict: EditConflict };

const STATUSES_BY_INTENT: Partial<Record<SaveIntent, ContentStatus>> = {
  publish: 'published',
  unpublish: 'draft',
  archive: 'archived',
};

const DUPLICATE_ID_ISSUE = { path: 'id', message: 'Another item already has this code.' };

async function validateSubmittedData(
  client: Queryable,
  itemForm: ItemForm,
  data: ItemData,
): Promise<Validation<ContentItem['data']>> {
  const input = validateItemData(itemForm, data);
  if (!input.isValid || input.data.id === itemForm.stored?.id) return input;
  const key = { type: itemForm.definition.type, id: input.data.id };
  const isDuplicate = (await findEditableItem(client, key)) !== null;
  return isDuplicate ? { isValid: false, issues: [DUPLICATE_ID_ISSUE] } : input;
}

/** `client` must come from withContentRevision, and `itemForm` must be loaded through it. */
export async function submitItem(
  client: Queryable,
  itemForm: ItemForm,
  { values, intent, ...attribution }: AttributedSubmission,
): Promise<SubmitResult> {
  const { definition, stored, fields } = itemForm;
  const requestedStatus = STATUSES_BY_INTENT[intent];
  const reviewAction = REVIEW_ACTIONS.find((action) => action === intent);
  const edit = { fields, values, requestedStatus, requiresSameVersion: reviewAction !== undefined };
  const conflict = stored && (await findEditConflict(client, { ...edit, stored }));
  if (conflict) return { outcome: 'conflict', conflict };

  const status = requestedStatus ?? stored?.status ?? 'draft';
  const change = { ...attribution, type: definition.type, status, stored, reviewAction };
  const id = stored?.id ?? readNewItemId(values);
  const data = await readItemData(client, itemForm, { id, values });
  const input = await validateSubmittedData(client, itemForm, data);
  const result: SaveResult = input.isValid
    ? await saveItem(client, { ...change, data: input.data })
    : { outcome: 'invalid', issues: input.issues };
  if (result.outcome !== 'invalid' || !canBeIncomplete(change)) return result;
  // After Back, a new form repeats the code under which it was already saved.
  if (result.issues.includes(DUPLICATE_ID_ISSUE)) return result;
  return saveIncompleteItem(client, { ...change, id, data });
}
