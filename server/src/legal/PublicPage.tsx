import { raw } from 'hono/html';
import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { STYLES } from './styles.js';

interface PublicPageProps {
  title: string;
  children: Child;
}

export function PublicPage({ title, children }: PublicPageProps): JSX.Element {
  return (
    <>
      {raw('<!doctype html>')}
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="color-scheme" content="light dark" />
          <title>{`${title} · Spoonlet`}</title>
          <style>{raw(STYLES)}</style>
        </head>
        <body>
          <header>
            <span class="brand">Spoonlet</span>
            <nav>
              <a href="/terms">Terms</a>
              <a href="/privacy">Privacy</a>
            </nav>
          </header>
          <main>
            <h1>{title}</h1>
            {children}
          </main>
        </body>
      </html>
    </>
  );
}
