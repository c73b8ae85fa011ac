import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { Document } from './Document.js';
import { Sidebar } from './Sidebar.js';

interface LayoutProps {
  title: string;
  children: Child;
}

/** The frame of the pages that require a staff session. */
export function Layout({ title, children }: LayoutProps): JSX.Element {
  return (
    <Document title={title}>
      <a class="skip-link button" href="#main">
        Skip to content
      </a>
      <div class="shell">
        <Sidebar />
        <main id="main" class="page stack" tabindex={-1}>
          {children}
        </main>
      </div>
    </Document>
  );
}
