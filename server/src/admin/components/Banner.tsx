import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { Icon } from './Icon.js';

const VARIANTS = {
  success: { tone: 'green', icon: 'checkmark-circle', role: 'status' },
  note: { tone: 'blue', icon: 'information-circle', role: 'note' },
  warning: { tone: 'yellow', icon: 'warning', role: 'alert' },
  error: { tone: 'red', icon: 'alert-circle', role: 'alert' },
};

interface BannerProps {
  variant: keyof typeof VARIANTS;
  title: string;
  children?: Child;
}

/** A warning or error takes the focus, so that it is read first when the page loads. */
export function Banner({ variant, title, children }: BannerProps): JSX.Element {
  const { tone, icon, role } = VARIANTS[variant];
  return (
    <div class="banner" data-tone={tone} role={role} tabindex={-1} autofocus={role === 'alert'}>
      <Icon name={icon} />
      <div class="banner-body">
        <strong>{title}</strong>
        {children}
      </div>
    </div>
  );
}
