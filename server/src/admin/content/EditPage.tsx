import type { JSX } from 'hono/jsx/jsx-runtime';
import type { FieldIssue } from '../../content/rules/issues.js';
import type { SaveEffect } from '../../content/saveEffects.js';
import { Layout } from '../components/Layout.js';
import { PageHeader } from '../components/PageHeader.js';
import { EditorForm } from '../forms/EditorForm.js';
import { ErrorSummary } from '../forms/ErrorSummary.js';
import type { FormValues } from '../forms/fields.js';
import { HiddenValues } from '../forms/HiddenValues.js';
import { ChangeRequestBanner } from './ChangeRequestBanner.js';
import { ConflictBanner } from './ConflictBanner.js';
import type { EditConflict } from './editConflicts.js';
import { EffectsBanner } from './EffectsBanner.js';
import { FormSections } from './FormSections.js';
import { listBaselineEntries, type ItemForm } from './itemForm.js';
import { PreviewPanel } from './PreviewPanel.js';
import { SaveButtons } from './SaveButtons.js';
import { StatusCard } from './StatusCard.js';
import type { SaveIntent } from './submitItem.js';

export interface EditState {
  itemForm: ItemForm;
  values: FormValues;
  /** The intent of the submission that was not saved. */
  intent?: SaveIntent;
  issues?: FieldIssue[];
  conflict?: EditConflict;
  effects?: SaveEffect[];
}

interface EditPageProps extends EditState {
  preview: JSX.Element;
}

function getPageTitle({ definition, stored }: ItemForm): string {
  if (!stored) return `New ${definition.noun}`;
  return stored.type === 'tips' ? 'Edit tip' : stored.title;
}

export function EditPage(props: EditPageProps): JSX.Element {
  const { itemForm, values, intent, issues = [], conflict, effects, preview } = props;
  const { definition, stored, fields } = itemForm;
  const form = { values, issues };
  const title = getPageTitle(itemForm);
  const parent = { label: definition.label, href: `/admin/${definition.type}` };
  return (
    <Layout title={title}>
      <EditorForm>
        <HiddenValues entries={listBaselineEntries(values)} />
        <PageHeader title={title} parent={parent}>
          <SaveButtons status={stored?.status ?? 'draft'} />
        </PageHeader>
        <ErrorSummary fields={fields} form={form} />
        {stored && conflict && (
          <ConflictBanner stored={stored} fields={fields} conflict={conflict} />
        )}
        {intent && effects && <EffectsBanner effects={effects} intent={intent} />}
        {stored?.changeRequest && (
          <ChangeRequestBanner request={stored.changeRequest}>
            <button class="button" name="intent" value="resolve">
              Save and send back to review
            </button>
          </ChangeRequestBanner>
        )}
        <div class="with-aside">
          <FormSections fields={fields} form={form} />
          <div>
            {stored && <StatusCard itemForm={itemForm} item={stored} />}
            <PreviewPanel>{preview}</PreviewPanel>
          </div>
        </div>
      </EditorForm>
    </Layout>
  );
}
