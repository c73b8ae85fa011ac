import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { Icon } from './Icon.js';

export type Tone = 'coral' | 'green' | 'blue' | 'yellow' | 'purple' | 'red' | 'gray';

interface BadgeProps {
  tone: Tone;
  icon?: string;
  children: Child;
}

export function Badge({ tone, icon, children }: BadgeProps): JSX.Element {
  return (
    <span class="badge" data-tone={tone}>
      {icon && <Icon name={icon} />}
      {children}
    </span>
  );
}
