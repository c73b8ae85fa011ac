import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';

interface FactsProps {
  valuesByLabel: Record<string, Child>;
}

export function Facts({ valuesByLabel }: FactsProps): JSX.Element {
  return (
    <dl class="facts">
      {Object.entries(valuesByLabel).map(([label, value]) => (
        <>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </>
      ))}
    </dl>
  );
}
