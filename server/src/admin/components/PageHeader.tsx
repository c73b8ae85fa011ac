import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { Icon } from './Icon.js';
import { Notice } from './Notice.js';

interface PageHeaderProps {
  title: string;
  description?: string;
  parent?: { label: string; href: string };
  /** The page's main actions. */
  children?: Child;
}

export function PageHeader({ title, description, parent, children }: PageHeaderProps): JSX.Element {
  return (
    <>
      <div class="page-header">
        {parent && (
          <a
            class="icon-button back-link"
            href={parent.href}
            aria-label={`Back to ${parent.label}`}
          >
            <Icon name="chevron-back" />
          </a>
        )}
        <div class="page-title">
          <h1>{title}</h1>
          {description && <p class="muted">{description}</p>}
        </div>
        <div class="cluster">{children}</div>
      </div>
      <Notice />
    </>
  );
}
