import type { JSX } from 'hono/jsx/jsx-runtime';
import type { FormEntry } from './fields.js';

interface HiddenValuesProps {
  entries: FormEntry[];
}

export function HiddenValues({ entries }: HiddenValuesProps): JSX.Element {
  return (
    <>
      {entries.map(([name, value]) => (
        <input type="hidden" name={name} value={value} />
      ))}
    </>
  );
}
