import { z } from '@hono/zod-openapi';
import type { ChangeRequest, EditableItem, ReviewState } from '../../content/contentTypes.js';
import type { FieldIssue } from '../../content/rules/issues.js';
import { storeReviewState } from '../../content/writes.js';
import type { Queryable } from '../../db/pool.js';
import type { FormValues, TextField } from '../forms/fields.js';
import { validateInput } from '../forms/validation.js';

const MAX_COMMENT_LENGTH = 2000;

export const COMMENT_FIELD: TextField = {
  kind: 'text',
  label: 'What should change?',
  lineCount: 4,
  maxLength: MAX_COMMENT_LENGTH,
};

const decisionFormSchema = z
  .object({
    decision: z.enum(['approve', 'request', 'undo']),
    comment: z.string().trim().max(MAX_COMMENT_LENGTH),
  })
  .refine(({ decision, comment }) => decision !== 'request' || comment !== '', {
    path: ['comment'],
    error: 'Tell the editors what to change.',
  });

type Decision = z.infer<typeof decisionFormSchema>['decision'];

type DecisionResult =
  | { outcome: 'saved'; decision: Decision }
  | { outcome: 'invalid'; issues: FieldIssue[] }
  | { outcome: 'outdated' };

interface DecisionSubmission {
  values: FormValues;
  reviewerEmail: string;
  now: Date;
}

export function hasDecision({ review, changeRequest }: ReviewState): boolean {
  return review !== null || changeRequest !== null;
}

/** Reviewers can reword their own open request, but only add to another's. */
function mergeRequests(openRequest: ChangeRequest | null, request: ChangeRequest): ChangeRequest {
  if (!openRequest || openRequest.requestedBy === request.requestedBy) return request;
  if (request.comment.includes(openRequest.comment)) return request;
  return { ...request, comment: `${openRequest.comment}\n\n${request.comment}` };
}

/**
 * Stores a reviewer's decision, unless the item has a later version than the one that they read.
 * `client` must come from withContentRevision, and `item` must be loaded through it.
 */
export async function submitDecision(
  client: Queryable,
  item: EditableItem,
  { values, reviewerEmail, now }: DecisionSubmission,
): Promise<DecisionResult> {
  if (!item.isComplete || values.get('version') !== String(item.version)) {
    return { outcome: 'outdated' };
  }
  const input = validateInput(decisionFormSchema, Object.fromEntries(values));
  if (!input.isValid) return { outcome: 'invalid', issues: input.issues };

  const { decision, comment } = input.data;
  const review = { reviewedAt: now.toISOString(), reviewedBy: reviewerEmail };
  const request = { comment, requestedAt: now.toISOString(), requestedBy: reviewerEmail };
  const hasRemark = decision !== 'request' && !['', item.changeRequest?.comment].includes(comment);
  await storeReviewState(client, item, {
    review: decision === 'approve' ? review : null,
    changeRequest: decision === 'request' ? mergeRequests(item.changeRequest, request) : null,
    note: hasRemark ? comment : undefined,
    updatedAt: now,
    updatedBy: reviewerEmail,
  });
  return { outcome: 'saved', decision };
}
