import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { Brand } from './Brand.js';
import { Document } from './Document.js';
import { Picture } from './Picture.js';

interface PublicLayoutProps {
  title: string;
  introduction: string;
  pictureIds: string[];
  children: Child;
}

/** The frame of the pages that need no session. */
export function PublicLayout(props: PublicLayoutProps): JSX.Element {
  return (
    <Document title={props.title}>
      <main class="public-page">
        <Brand />
        <div class="card stack">
          <div class="public-page-pictures">
            {props.pictureIds.map((id) => (
              <Picture id={id} />
            ))}
          </div>
          <div class="public-page-heading">
            <h1>{props.title}</h1>
            <p class="muted">{props.introduction}</p>
          </div>
          {props.children}
        </div>
      </main>
    </Document>
  );
}
