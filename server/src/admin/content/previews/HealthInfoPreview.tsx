import type { JSX } from 'hono/jsx/jsx-runtime';
import type { FormValues } from '../../forms/fields.js';

interface HealthInfoPreviewProps {
  values: FormValues;
}

export function HealthInfoPreview({ values }: HealthInfoPreviewProps): JSX.Element {
  const sourceName = values.get('sourceName');
  return (
    <>
      <h3>{values.get('title') || 'Untitled summary'}</h3>
      <p class="plain-text">{values.get('summary') || 'Your summary will appear here.'}</p>
      {sourceName && <p class="caption">Source: {sourceName}</p>}
    </>
  );
}
