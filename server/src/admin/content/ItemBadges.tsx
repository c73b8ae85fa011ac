import type { JSX } from 'hono/jsx/jsx-runtime';
import type { EditableItem } from '../../content/contentTypes.js';
import { REVIEW_STATE_LABELS } from '../../content/labels.js';
import { Badge } from '../components/Badge.js';
import { StatusBadge } from './StatusBadge.js';

interface ItemBadgesProps {
  item: EditableItem;
}

function ReviewBadge({ item }: ItemBadgesProps): JSX.Element | null {
  if (item.review) {
    return (
      <Badge tone="green" icon="shield-checkmark">
        {REVIEW_STATE_LABELS.reviewed}
      </Badge>
    );
  }
  if (item.status === 'archived') return null;
  if (item.changeRequest) return <Badge tone="coral">{REVIEW_STATE_LABELS.requested}</Badge>;
  if (!item.isComplete) return <Badge tone="yellow">Unfinished</Badge>;
  return <Badge tone="gray">{REVIEW_STATE_LABELS.pending}</Badge>;
}

export function ItemBadges({ item }: ItemBadgesProps): JSX.Element {
  return (
    <div class="cluster">
      {'premium' in item.data && item.data.premium === true && (
        <Badge tone="purple" icon="lock-closed">
          Premium
        </Badge>
      )}
      <ReviewBadge item={item} />
      <StatusBadge status={item.status} />
    </div>
  );
}
