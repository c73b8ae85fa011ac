import type { JSX } from 'hono/jsx/jsx-runtime';
import type { ItemDrafts } from '../definition.js';
import { PreviewCaption } from './PreviewParts.js';

interface HealthInfoPreviewProps {
  healthInfo: ItemDrafts['health'];
}

export function HealthInfoPreview({ healthInfo }: HealthInfoPreviewProps): JSX.Element {
  const { title, summary, sourceName, url } = healthInfo;
  return (
    <>
      <h3>{title || 'Untitled summary'}</h3>
      <p class="plain-text">{summary || 'Your summary will appear here.'}</p>
      <PreviewCaption parts={[sourceName && `Source: ${sourceName}`, url]} />
    </>
  );
}
