import type { PropsWithChildren } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { Queryable } from '../../db/pool.js';
import { Banner } from '../components/Banner.js';
import type { FormValues } from '../forms/fields.js';
import { parseDraft, type ItemForm } from './itemForm.js';

/** Renders what a parent reads. `values` may be incomplete or invalid. */
export async function renderPreview(
  client: Queryable,
  itemForm: ItemForm,
  values: FormValues,
): Promise<JSX.Element> {
  const { definition, stored } = itemForm;
  return (
    <div id="preview" class="preview">
      {await definition.renderPreview(parseDraft(itemForm, values), { client, stored })}
    </div>
  );
}

export function PreviewPanel({ children }: PropsWithChildren): JSX.Element {
  return (
    <section class="card stack preview-panel" aria-labelledby="preview-title" tabindex={0}>
      <h2 id="preview-title">Preview</h2>
      <div id="connection-warning" hidden>
        <Banner variant="warning" title="Spoonlet isn’t responding">
          Your text is still here. Before you save, check your connection and that you’re signed in,
          in another tab.
        </Banner>
      </div>
      {children}
      <button class="button" name="intent" value="preview">
        Update preview
      </button>
    </section>
  );
}
