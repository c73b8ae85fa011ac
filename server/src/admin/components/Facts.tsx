import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';

interface FactsProps {
  /** Empty values are left out. */
  valuesByLabel: Record<string, Child>;
}

export function Facts({ valuesByLabel }: FactsProps): JSX.Element {
  const entries = Object.entries(valuesByLabel).filter(([, value]) => Boolean(value));
  return (
    <dl class="facts">
      {entries.map(([label, value]) => (
        <>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </>
      ))}
    </dl>
  );
}
