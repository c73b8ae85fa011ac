import { randomUUID } from 'node:crypto';
import { INPUT_SCHEMAS, type ContentStatus, type StoredItem } from '../../content/contentTypes.js';
import { findItem } from '../../content/queries.js';
import { saveItem, type SaveResult } from '../../content/saveItem.js';
import type { Queryable } from '../../db/pool.js';
import type { FormValues } from '../forms/fields.js';
import { parseFields } from '../forms/formValues.js';
import type { FieldConflict } from '../forms/mergeEdits.js';
import { validateInput } from '../forms/validation.js';
import { rebaseValues, type ItemForm } from './itemForm.js';

/** The values of the buttons that save the form. */
export const SAVE_INTENTS = ['save', 'publish', 'archive', 'review'] as const;
export type SaveIntent = (typeof SAVE_INTENTS)[number];

interface Submission {
  values: FormValues;
  intent: SaveIntent;
  allowsUnpublishing: boolean;
  editorEmail: string;
  now: Date;
}

type SubmitResult =
  SaveResult | { outcome: 'conflict'; values: FormValues; conflicts: FieldConflict[] };

const DUPLICATE_ID_ISSUE = { path: 'id', message: 'Another item already has this code.' };

function resolveStatus(intent: SaveIntent, currentStatus: ContentStatus = 'draft'): ContentStatus {
  if (intent === 'publish') return 'published';
  if (intent === 'archive') return 'archived';
  return currentStatus;
}

/** `client` must come from withContentRevision, and `itemForm` must be loaded through it. */
export async function submitItem(
  client: Queryable,
  { definition, stored, fields }: ItemForm,
  { values, intent, allowsUnpublishing, editorEmail, now }: Submission,
): Promise<SubmitResult> {
  if (stored && values.get('version') !== String(stored.version)) {
    return { outcome: 'conflict', ...rebaseValues(values, fields, stored) };
  }

  const { type } = definition;
  const input = validateInput<StoredItem['data']>(INPUT_SCHEMAS[type], {
    ...(stored?.data ?? { id: randomUUID() }),
    ...parseFields(fields, values),
    ...(await definition.deriveFields?.(values, { client, stored })),
  });
  if (!input.isValid) return { outcome: 'invalid', issues: input.issues };
  if (!stored && (await findItem(client, type, input.data.id))) {
    return { outcome: 'invalid', issues: [DUPLICATE_ID_ISSUE] };
  }

  return saveItem(client, {
    type,
    data: input.data,
    status: resolveStatus(intent, stored?.status),
    stored,
    marksReviewed: intent === 'review',
    allowsUnpublishing,
    updatedBy: editorEmail,
    updatedAt: now,
  });
}
