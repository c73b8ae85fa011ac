import { Hono } from 'hono';
import type { EditableItem } from '../../content/contentTypes.js';
import { withContentRevision } from '../../content/counter.js';
import { findEditableItem } from '../../content/queries.js';
import type { Queryable } from '../../db/pool.js';
import type { AppDependencies } from '../../dependencies.js';
import { redirectWithNotice, type NoticeId } from '../components/Notice.js';
import type { FormValues } from '../forms/fields.js';
import { readFormValues } from '../forms/formValues.js';
import { applyRowCommand } from '../forms/rowCommands.js';
import type { AdminContext, AdminEnv, AdminRouter } from '../router.js';
import { getItemPath, type ContentDefinition } from './definition.js';
import { EditPage, type EditState } from './EditPage.js';
import {
  getInitialValues,
  loadItemForm,
  loadRequestedItem,
  readNewItemId,
  setBaseline,
  type ItemForm,
} from './itemForm.js';
import { renderPreview } from './PreviewPanel.js';
import { loadRestoreSubmission } from './restoreVersion.js';
import { SAVE_INTENTS, submitItem, type SaveIntent } from './submitItem.js';

const NOTICE_IDS: Record<Exclude<SaveIntent, 'save'>, NoticeId> = {
  publish: 'published',
  unpublish: 'unpublished',
  archive: 'archived',
  review: 'reviewed',
  unreview: 'unreviewed',
  resolve: 'resolved',
};

function getNoticeId(intent: SaveIntent, { stored }: ItemForm): NoticeId {
  return intent === 'save' ? `${stored?.status ?? 'draft'}Saved` : NOTICE_IDS[intent];
}

export function createEditRoutes(
  { pool, clock }: AppDependencies,
  definition: ContentDefinition,
): AdminRouter {
  const { type } = definition;
  const router = new Hono<AdminEnv>();

  /** Returns null for the id `new`. */
  async function loadStoredItem(c: AdminContext, client: Queryable): Promise<EditableItem | null> {
    const isNew = c.req.param('id') === 'new' && definition.initialValues !== null;
    return isNew ? null : loadRequestedItem(c, client, type);
  }

  async function loadRequestedForm(c: AdminContext): Promise<ItemForm> {
    return loadItemForm(pool, definition, await loadStoredItem(c, pool));
  }

  async function renderForm(c: AdminContext, state: EditState): Promise<Response> {
    const preview = await renderPreview(pool, state.itemForm, state.values);
    return c.render(<EditPage {...state} preview={preview} />);
  }

  async function saveForm(
    c: AdminContext,
    request: FormValues,
    intent: SaveIntent,
  ): Promise<Response> {
    const attribution = {
      confirmedDigest: c.req.query('confirmedEffects'),
      updatedBy: c.var.staffMember.email,
      updatedAt: clock.now(),
    };
    const { itemForm, submission, result } = await withContentRevision(pool, async (client) => {
      const stored =
        (await loadStoredItem(c, client)) ??
        (await findEditableItem(client, { type, id: readNewItemId(request) }));
      const itemForm = await loadItemForm(client, definition, stored);
      const submission = request.has('restore')
        ? await loadRestoreSubmission(client, itemForm, request)
        : { values: request, intent };
      const result = await submitItem(client, itemForm, { ...submission, ...attribution });
      return { itemForm, submission, result };
    });
    if (result.outcome === 'saved') {
      const itemPath = getItemPath({ type, id: result.id });
      return redirectWithNotice(c, itemPath, getNoticeId(intent, itemForm));
    }

    const { values } = result.outcome === 'conflict' ? result.conflict : submission;
    const rebasedValues = itemForm.stored ? setBaseline(values, itemForm.stored) : values;
    c.status(result.outcome === 'invalid' ? 422 : 409);
    return renderForm(c, { itemForm, values: rebasedValues, intent, ...result });
  }

  router.get('/:id', async (c) => {
    const itemForm = await loadRequestedForm(c);
    return renderForm(c, { itemForm, values: getInitialValues(itemForm) });
  });

  // Without a save intent, the form comes back unsaved with its rows and preview updated.
  router.post('/:id', async (c) => {
    const submitted = await readFormValues(c.req);
    const intent = SAVE_INTENTS.find((candidate) => submitted.has('intent', candidate));
    if (intent) return saveForm(c, submitted, intent);

    const itemForm = await loadRequestedForm(c);
    const rowCommand = submitted.get('rowCommand');
    const values = rowCommand ? applyRowCommand(itemForm.fields, submitted, rowCommand) : submitted;
    return renderForm(c, { itemForm, values });
  });

  router.post('/:id/preview', async (c) => {
    const values = await readFormValues(c.req);
    return c.html(await renderPreview(pool, await loadRequestedForm(c), values));
  });

  return router;
}
