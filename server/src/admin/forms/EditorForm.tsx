import type { PropsWithChildren } from 'hono/jsx';
import { useRequestContext } from 'hono/jsx-renderer';
import type { JSX } from 'hono/jsx/jsx-runtime';

/**
 * A form that posts to its own page and that the page's script enhances. A save redirects, so a
 * form in the response to a POST holds unsaved text.
 */
export function EditorForm({ children }: PropsWithChildren): JSX.Element {
  const { path, method } = useRequestContext().req;
  const saveState = method === 'POST' ? 'unsaved' : 'saved';
  return (
    <form class="stack" method="post" action={path} data-editor={saveState}>
      {children}
    </form>
  );
}
