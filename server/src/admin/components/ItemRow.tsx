import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { Tone } from './Badge.js';

interface ItemRowProps {
  tile: Child;
  tone: Tone;
  title: string;
  /** Makes the whole row a link. */
  href?: string;
  caption: Child;
  /** Badges and actions. */
  children?: Child;
}

export function ItemRow({ tile, tone, title, href, caption, children }: ItemRowProps): JSX.Element {
  return (
    <li class="item">
      <span class="tile" data-tone={tone} aria-hidden="true">
        {tile}
      </span>
      <div class="item-text">
        {href ? <a href={href}>{title}</a> : <strong>{title}</strong>}
        <p class="caption">{caption}</p>
      </div>
      {children}
    </li>
  );
}
