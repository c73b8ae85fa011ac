import type { PropsWithChildren } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { Banner } from '../components/Banner.js';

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
      <div id="preview" class="preview">
        {children}
      </div>
      <button class="button" name="intent" value="preview">
        Update preview
      </button>
    </section>
  );
}
