import type { JSX } from 'hono/jsx/jsx-runtime';
import type { ContentStatus } from '../../content/contentTypes.js';
import { STATUS_LABELS } from '../../content/labels.js';
import { Badge, type Tone } from '../components/Badge.js';

const STATUS_TONES: Record<ContentStatus, Tone> = {
  draft: 'blue',
  published: 'green',
  archived: 'gray',
};

interface StatusBadgeProps {
  status: ContentStatus;
}

export function StatusBadge({ status }: StatusBadgeProps): JSX.Element {
  return <Badge tone={STATUS_TONES[status]}>{STATUS_LABELS[status]}</Badge>;
}
