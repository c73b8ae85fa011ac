import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';

interface CardProps {
  title: string;
  description?: string;
  children: Child;
}

export function Card({ title, description, children }: CardProps): JSX.Element {
  return (
    <section class="card stack">
      <div>
        <h2>{title}</h2>
        {description && <p class="caption">{description}</p>}
      </div>
      {children}
    </section>
  );
}
