import type { JSX } from 'hono/jsx/jsx-runtime';
import type { ContentStatus } from '../../content/contentTypes.js';

interface SaveButtonsProps {
  status: ContentStatus;
}

/** Enter in a field presses the form's first button, so that one never changes the status. */
export function SaveButtons({ status }: SaveButtonsProps): JSX.Element {
  if (status === 'published') {
    return (
      <>
        <p class="caption">Parents will see the change when you save.</p>
        <button class="button primary" name="intent" value="save">
          Save changes
        </button>
      </>
    );
  }
  return (
    <>
      <button class="button" name="intent" value="save">
        {status === 'draft' ? 'Save draft' : 'Save changes'}
      </button>
      <button class="button primary" name="intent" value="publish">
        Publish
      </button>
    </>
  );
}
