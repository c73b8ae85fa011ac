import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { Picture } from './Picture.js';

interface EmptyStateProps {
  pictureId: string;
  title: string;
  message: string;
  children?: Child;
}

export function EmptyState({ pictureId, title, message, children }: EmptyStateProps): JSX.Element {
  return (
    <div class="empty-state">
      <Picture id={pictureId} />
      <p class="empty-state-title">{title}</p>
      <p class="muted">{message}</p>
      {children}
    </div>
  );
}
