import type { JSX } from 'hono/jsx/jsx-runtime';
import type { StoredItem } from '../../content/contentTypes.js';
import type { FieldIssue } from '../../content/publishingRules.js';
import { Card } from '../components/Card.js';
import { Layout } from '../components/Layout.js';
import { PageHeader } from '../components/PageHeader.js';
import { FieldGrid } from '../forms/controls/FieldGrid.js';
import { EditorForm } from '../forms/EditorForm.js';
import { ErrorSummary } from '../forms/ErrorSummary.js';
import type { FormValues } from '../forms/fields.js';
import { getText } from '../forms/formValues.js';
import type { FieldConflict } from '../forms/mergeEdits.js';
import { ConflictBanner } from './ConflictBanner.js';
import type { ItemForm } from './itemForm.js';
import { PreviewPanel } from './PreviewPanel.js';
import { SaveButtons } from './SaveButtons.js';
import { StatusCard } from './StatusCard.js';
import { UnpublishBanner } from './UnpublishBanner.js';

export interface EditState {
  itemForm: ItemForm;
  values: FormValues;
  issues?: FieldIssue[];
  /** Present when another editor saved first, even if no field conflicts. */
  conflicts?: FieldConflict[];
  invalidatedRecipes?: StoredItem<'recipes'>[];
}

interface EditPageProps extends EditState {
  preview: JSX.Element;
}

function getPageTitle({ definition, stored }: ItemForm): string {
  if (!stored) return `New ${definition.noun}`;
  return stored.type === 'tips' ? 'Edit tip' : stored.title;
}

export function EditPage(props: EditPageProps): JSX.Element {
  const { itemForm, values, issues = [], conflicts, invalidatedRecipes, preview } = props;
  const { definition, stored, sections, fields } = itemForm;
  const form = { values, issues };
  const title = getPageTitle(itemForm);
  const parent = { label: definition.label, href: `/admin/${definition.type}` };
  return (
    <Layout title={title}>
      <EditorForm>
        <input type="hidden" name="version" value={getText(values, 'version')} />
        <input type="hidden" name="baseline" value={getText(values, 'baseline')} />
        <PageHeader title={title} parent={parent}>
          <SaveButtons status={stored?.status ?? 'draft'} />
        </PageHeader>
        <ErrorSummary fields={fields} form={form} />
        {stored && conflicts && <ConflictBanner stored={stored} conflicts={conflicts} />}
        {invalidatedRecipes && (
          <UnpublishBanner recipes={invalidatedRecipes} intent={getText(values, 'intent')} />
        )}
        <div class="with-aside">
          <div class="stack">
            {sections.map((section) => (
              <Card title={section.title} description={section.description}>
                <FieldGrid fields={section.fields} form={form} />
              </Card>
            ))}
          </div>
          <div>
            {stored && <StatusCard definition={definition} item={stored} />}
            <PreviewPanel>{preview}</PreviewPanel>
          </div>
        </div>
      </EditorForm>
    </Layout>
  );
}
