import type { PropsWithChildren } from 'hono/jsx';
import { useRequestContext } from 'hono/jsx-renderer';
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { FormValues } from './fields.js';
import { hasFormBody, readFormValues, type FormRequest } from './formValues.js';

const MARKER_NAME = 'editorForm';

/**
 * A form that posts to its own page and that the page's script enhances. A save redirects, so a
 * form in the response to a POST holds unsaved text. Without autocomplete="off", Back would fill
 * a freshly loaded version with the controls of an older one.
 */
export function EditorForm({ children }: PropsWithChildren): JSX.Element {
  const { path, method } = useRequestContext().req;
  const saveState = method === 'POST' ? 'unsaved' : 'saved';
  return (
    <form class="stack" method="post" action={path} autocomplete="off" data-editor={saveState}>
      <input type="hidden" name={MARKER_NAME} />
      {children}
    </form>
  );
}

/** Returns the values that an `EditorForm` submitted, and null for any other request. */
export async function readEditorFormValues(request: FormRequest): Promise<FormValues | null> {
  const values = hasFormBody(request) ? await readFormValues(request) : null;
  if (!values?.has(MARKER_NAME)) return null;
  values.delete(MARKER_NAME);
  return values;
}
