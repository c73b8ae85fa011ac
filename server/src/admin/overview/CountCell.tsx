import type { JSX } from 'hono/jsx/jsx-runtime';
import { formatCount } from '../../content/labels.js';

interface CountCellProps {
  count: number;
  /** The list of the counted items. */
  href: string;
}

export function CountCell({ count, href }: CountCellProps): JSX.Element {
  return <td class="muted">{count === 0 ? '0' : <a href={href}>{formatCount(count)}</a>}</td>;
}
