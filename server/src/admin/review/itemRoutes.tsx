import { Hono } from 'hono';
import type { EditableItem, StoredItem } from '../../content/contentTypes.js';
import { withContentRevision } from '../../content/counter.js';
import { findHistoryEntry, findLatestDecision } from '../../content/historyQueries.js';
import { findEditableItem } from '../../content/queries.js';
import type { Queryable } from '../../db/pool.js';
import type { AppDependencies } from '../../dependencies.js';
import { redirectWithNotice } from '../components/Notice.js';
import { getItemPath, type ContentDefinition } from '../content/definition.js';
import { CONTENT_DEFINITIONS } from '../content/definitions/index.js';
import { getInitialValues, loadItemForm, loadRequestedItem } from '../content/itemForm.js';
import { renderPreview } from '../content/PreviewPanel.js';
import { createFormState, type FormState } from '../forms/controls/controlProps.js';
import { getText, readFormValues, readQueryValues } from '../forms/formValues.js';
import type { AdminContext, AdminEnv, AdminRouter } from '../router.js';
import { loadLaterChanges } from './ChangesCard.js';
import { hasDecision, submitDecision } from './decisions.js';
import { getQueuePath, getReviewPath } from './paths.js';
import { findNextItem, getRiskRank, listRiskGroups } from './queries.js';
import { ReviewPage } from './ReviewPage.js';

async function findPreviousItem(c: AdminContext, client: Queryable): Promise<EditableItem | null> {
  const [type, id] = getText(readQueryValues(c.req), 'previous').split('/');
  const definition = CONTENT_DEFINITIONS.find((candidate) => candidate.type === type);
  return definition && id ? findEditableItem(client, { type: definition.type, id }) : null;
}

async function getNextPath(client: Queryable, item: StoredItem): Promise<string> {
  const role = item.data.reviewerRole;
  const nextItem = await findNextItem(client, role, item);
  if (!nextItem) return `${getQueuePath(role)}/end`;
  return `${getReviewPath(nextItem)}?previous=${item.type}/${item.id}`;
}

/** An incomplete item has nothing to review, so each route leads to its form instead. */
export function createItemReviewRoutes(
  { pool, clock }: AppDependencies,
  definition: ContentDefinition,
): AdminRouter {
  const router = new Hono<AdminEnv>();

  async function renderItem(c: AdminContext, item: StoredItem, form: FormState): Promise<Response> {
    const [itemForm, groups, riskRank, previousItem, decidedEntry, readEntry] = await Promise.all([
      loadItemForm(pool, definition, item),
      listRiskGroups(pool, item.data.reviewerRole),
      getRiskRank(pool, item),
      findPreviousItem(c, pool),
      hasDecision(item) ? undefined : findLatestDecision(pool, item),
      findHistoryEntry(pool, item, getText(form.values, 'version')),
    ]);
    const outdatedEntry = readEntry?.version === item.version ? undefined : readEntry;
    const current = { item, fields: itemForm.fields };
    const [preview, sinceDecision, sinceReading] = await Promise.all([
      renderPreview(pool, itemForm, getInitialValues(itemForm)),
      decidedEntry && loadLaterChanges(pool, decidedEntry, current),
      outdatedEntry && loadLaterChanges(pool, outdatedEntry, current),
    ]);
    const queue = { groups, riskRank, previousItem };
    const content = { item, itemForm, preview, sinceDecision, sinceReading };
    return c.render(<ReviewPage {...queue} {...content} form={form} />);
  }

  router.get('/:id', async (c) => {
    const item = await loadRequestedItem(c, pool, definition.type);
    if (!item.isComplete) return c.redirect(getItemPath(item));
    const values = new URLSearchParams({ comment: item.changeRequest?.comment ?? '' });
    return renderItem(c, item, createFormState(values));
  });

  router.get('/:id/next', async (c) => {
    const item = await loadRequestedItem(c, pool, definition.type);
    return c.redirect(item.isComplete ? await getNextPath(pool, item) : getItemPath(item));
  });

  router.post('/:id', async (c) => {
    const values = await readFormValues(c.req);
    const submission = { values, reviewerEmail: c.var.staffMember.email, now: clock.now() };
    const { item, result } = await withContentRevision(pool, async (client) => {
      const item = await loadRequestedItem(c, client, definition.type);
      return { item, result: await submitDecision(client, item, submission) };
    });
    if (!item.isComplete) return c.redirect(getItemPath(item), 303);
    if (result.outcome !== 'saved') {
      c.status(result.outcome === 'invalid' ? 422 : 409);
      return renderItem(c, item, { values, issues: [], ...result });
    }
    if (result.decision === 'undo') return redirectWithNotice(c, getReviewPath(item), 'unreviewed');
    const noticeId = result.decision === 'approve' ? 'approved' : 'changeRequested';
    return redirectWithNotice(c, await getNextPath(pool, item), noticeId);
  });

  return router;
}
