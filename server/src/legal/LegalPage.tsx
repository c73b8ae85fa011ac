import type { JSX } from 'hono/jsx/jsx-runtime';
import { PublicPage } from './PublicPage.js';

export interface LegalDocument {
  title: string;
  summary: string;
  sections: { heading: string; paragraphs: string[]; link?: { label: string; path: string } }[];
}

export function LegalPage({ title, summary, sections }: LegalDocument): JSX.Element {
  return (
    <PublicPage title={title}>
      <p class="summary">{summary}</p>
      {sections.map(({ heading, paragraphs, link }) => (
        <section>
          <h2>{heading}</h2>
          {paragraphs.map((paragraph) => (
            <p>{paragraph}</p>
          ))}
          {link && (
            <p>
              <a href={link.path}>{link.label}</a>
            </p>
          )}
        </section>
      ))}
    </PublicPage>
  );
}
