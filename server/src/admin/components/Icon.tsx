import { icons as ionicons } from '@iconify-json/ion';
import { raw } from 'hono/html';
import type { JSX } from 'hono/jsx/jsx-runtime';

interface IconProps {
  /** An Ionicons name, such as `home-outline`. */
  name: string;
}

export function Icon({ name }: IconProps): JSX.Element {
  const icon = ionicons.icons[name];
  if (!icon) throw new Error(`name must be an Ionicons name, received "${name}"`);
  return (
    <svg class="icon" viewBox="0 0 512 512" aria-hidden="true">
      {raw(icon.body)}
    </svg>
  );
}
