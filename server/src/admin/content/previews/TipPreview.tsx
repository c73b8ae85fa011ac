import type { JSX } from 'hono/jsx/jsx-runtime';
import { STAGE_LABELS } from '../../../content/labels.js';
import { Picture } from '../../components/Picture.js';
import type { ItemDrafts } from '../definition.js';

interface TipPreviewProps {
  tip: ItemDrafts['tips'];
}

export function TipPreview({ tip }: TipPreviewProps): JSX.Element {
  return (
    <div class="preview-tip">
      <span class="tile" data-tone="yellow">
        <Picture id="light_bulb" />
      </span>
      <div class="preview-section">
        <p class="eyebrow">Today’s tip</p>
        <p class="plain-text">{tip.body || 'Your tip will appear here.'}</p>
        {tip.stage && <p class="caption">{STAGE_LABELS[tip.stage]}</p>}
      </div>
    </div>
  );
}
