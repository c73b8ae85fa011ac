import type { JSX } from 'hono/jsx/jsx-runtime';
import { Picture } from '../../components/Picture.js';
import type { FormValues } from '../../forms/fields.js';

interface TipPreviewProps {
  values: FormValues;
}

export function TipPreview({ values }: TipPreviewProps): JSX.Element {
  return (
    <div class="preview-tip">
      <span class="tile" data-tone="yellow">
        <Picture id="light_bulb" />
      </span>
      <div>
        <p class="eyebrow">Today’s tip</p>
        <p class="plain-text">{values.get('body') || 'Your tip will appear here.'}</p>
      </div>
    </div>
  );
}
