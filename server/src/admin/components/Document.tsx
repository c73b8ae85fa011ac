import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { getPictureUrl } from '../pictures.js';
import { LOGO } from './Brand.js';

const STYLESHEETS = [
  'theme',
  'base',
  'layout',
  'components',
  'lists',
  'forms',
  'rows',
  'previews',
  'review',
];

interface DocumentProps {
  title: string;
  children: Child;
}

export function Document({ title, children }: DocumentProps): JSX.Element {
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} · Spoonlet editors`}</title>
        <link rel="icon" href={getPictureUrl(LOGO)} />
        {STYLESHEETS.map((name) => (
          <link rel="stylesheet" href={`/admin/assets/styles/${name}.css`} />
        ))}
        <script type="module" src="/admin/assets/scripts/main.js" />
      </head>
      <body>{children}</body>
    </html>
  );
}
