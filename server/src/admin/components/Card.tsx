import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';

interface CardProps {
  id?: string;
  title: string;
  description?: string;
  /** Shown beside the title. */
  accessory?: Child;
  children: Child;
}

export function Card({ id, title, description, accessory, children }: CardProps): JSX.Element {
  return (
    <section id={id} class="card stack">
      <div class="card-heading">
        <div>
          <h2>{title}</h2>
          {description && <p class="caption">{description}</p>}
        </div>
        {accessory}
      </div>
      {children}
    </section>
  );
}
