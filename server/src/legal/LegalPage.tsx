import { raw } from 'hono/html';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { darkColors, lightColors } from '../colors.js';

export interface LegalDocument {
  title: string;
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
}

function formatColorVariables(colors: Record<string, string>): string {
  const declarations = Object.entries(colors).map(([name, color]) => `--${name}: ${color};`);
  return `:root { ${declarations.join(' ')} }`;
}

/** Uses a font file of the editor site, whose assets need no session. */
function formatFontFace(family: string, weight: number): string {
  const url = `/admin/assets/fonts/${family.toLowerCase()}-latin-${weight}-normal.woff2`;
  return `@font-face {
    font-family: ${family}; font-weight: ${weight}; font-display: swap; src: url(${url});
  }`;
}

const STYLES = `
  ${formatFontFace('Inter', 400)}
  ${formatFontFace('Inter', 600)}
  ${formatFontFace('Quicksand', 700)}
  ${formatColorVariables(lightColors)}
  @media (prefers-color-scheme: dark) { ${formatColorVariables(darkColors)} }
  body {
    max-width: 42rem; margin: 0 auto; padding: 24px 16px 48px;
    background: var(--background); color: var(--text); font: 1rem/1.6 Inter, system-ui, sans-serif;
  }
  .brand, h1, h2 { font-family: Quicksand, ui-rounded, system-ui, sans-serif; font-weight: 700; }
  header { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; }
  .brand { color: var(--link); font-size: 1.5rem; }
  nav a { display: inline-block; padding: 10px; color: var(--link); font-weight: 600; }
  h1 { margin: 24px 0 12px; color: var(--heading); font-size: 1.75rem; line-height: 1.2; }
  h2 { margin: 0; color: var(--heading); font-size: 1.2rem; }
  .summary { padding: 16px 20px; border-radius: 20px; background: var(--tint); color: var(--tintText); }
  section {
    margin-top: 12px; padding: 20px; border: 1px solid var(--border); border-radius: 20px;
    background: var(--surface);
  }
  section p { margin: 8px 0 0; }`;

export function LegalPage({ title, summary, sections }: LegalDocument): JSX.Element {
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
            <p class="summary">{summary}</p>
            {sections.map(({ heading, paragraphs }) => (
              <section>
                <h2>{heading}</h2>
                {paragraphs.map((paragraph) => (
                  <p>{paragraph}</p>
                ))}
              </section>
            ))}
          </main>
        </body>
      </html>
    </>
  );
}
