import { Hono } from 'hono';
import { withContentRevision } from '../../content/counter.js';
import type { AppDependencies } from '../../dependencies.js';
import { redirectWithNotice, type NoticeId } from '../components/Notice.js';
import type { FormValues } from '../forms/fields.js';
import { readFormValues } from '../forms/formValues.js';
import { applyRowCommand } from '../forms/rowCommands.js';
import type { AdminContext, AdminEnv, AdminRouter } from '../router.js';
import { getItemPath, type ContentDefinition } from './definition.js';
import { EditPage, type EditState } from './EditPage.js';
import { getInitialValues, loadItemForm, type ItemForm } from './itemForm.js';
import { SAVE_INTENTS, submitItem, type SaveIntent } from './submitItem.js';

function getNoticeId(intent: SaveIntent, { stored }: ItemForm): NoticeId {
  if (intent === 'publish') return 'published';
  if (intent === 'archive') return 'archived';
  if (intent === 'review') return 'reviewed';
  return `${stored?.status ?? 'draft'}Saved`;
}

export function createEditRoutes(
  { pool, clock }: AppDependencies,
  definition: ContentDefinition,
): AdminRouter {
  const router = new Hono<AdminEnv>();

  async function renderForm(c: AdminContext, state: EditState): Promise<Response> {
    const { stored } = state.itemForm;
    const preview = await definition.renderPreview(state.values, { client: pool, stored });
    return c.render(<EditPage {...state} preview={preview} />);
  }

  async function saveForm(
    c: AdminContext,
    values: FormValues,
    intent: SaveIntent,
  ): Promise<Response> {
    const submission = {
      values,
      intent,
      allowsUnpublishing: c.req.query('unpublishRecipes') === 'true',
      editorEmail: c.var.staffMember.email,
      now: clock.now(),
    };
    const { itemForm, result } = await withContentRevision(pool, async (client) => {
      const itemForm = await loadItemForm(c, client, definition);
      return { itemForm, result: await submitItem(client, itemForm, submission) };
    });
    if (result.outcome === 'saved') {
      const itemPath = getItemPath(definition.type, result.id);
      return redirectWithNotice(c, itemPath, getNoticeId(intent, itemForm));
    }
    c.status(result.outcome === 'invalid' ? 422 : 409);
    return renderForm(c, { itemForm, values, ...result });
  }

  router.get('/:id', async (c) => {
    const itemForm = await loadItemForm(c, pool, definition);
    return renderForm(c, { itemForm, values: getInitialValues(itemForm) });
  });

  // Without a save intent, the form comes back unsaved with its rows and preview updated.
  router.post('/:id', async (c) => {
    const submitted = await readFormValues(c.req);
    const intent = SAVE_INTENTS.find((candidate) => submitted.has('intent', candidate));
    if (intent) return saveForm(c, submitted, intent);

    const itemForm = await loadItemForm(c, pool, definition);
    const rowCommand = submitted.get('rowCommand');
    const values = rowCommand ? applyRowCommand(itemForm.fields, submitted, rowCommand) : submitted;
    return renderForm(c, { itemForm, values });
  });

  return router;
}
