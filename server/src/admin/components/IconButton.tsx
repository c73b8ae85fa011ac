import type { JSX } from 'hono/jsx/jsx-runtime';
import { Icon } from './Icon.js';

interface IconButtonProps {
  icon: string;
  label: string;
  name: string;
  value: string;
  disabled?: boolean;
  autofocus?: boolean;
}

export function IconButton({ icon, label, ...attributes }: IconButtonProps): JSX.Element {
  return (
    <button class="icon-button" aria-label={label} title={label} {...attributes}>
      <Icon name={icon} />
    </button>
  );
}
