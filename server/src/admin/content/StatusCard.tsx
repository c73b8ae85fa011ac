import type { JSX } from 'hono/jsx/jsx-runtime';
import type { StoredItem } from '../../content/contentTypes.js';
import { ConfirmButton } from '../components/ConfirmButton.js';
import { Facts } from '../components/Facts.js';
import { Icon } from '../components/Icon.js';
import { Timestamp } from '../components/Timestamp.js';
import { ROLE_LABELS } from '../labels.js';
import type { ContentDefinition } from './definition.js';
import { StatusBadge } from './StatusBadge.js';

function ReviewPanel({ review, data }: StoredItem): JSX.Element {
  const role = ROLE_LABELS[data.reviewerRole];
  if (!review) {
    return (
      <div class="review-panel" data-tone="gray">
        <strong>
          <Icon name="time-outline" />
          {role} review pending
        </strong>
        Marking it reviewed also saves this page.
      </div>
    );
  }
  return (
    <div class="review-panel" data-tone="green">
      <strong>
        <Icon name="shield-checkmark" />
        {role} review done
      </strong>
      <p>
        By {review.reviewedBy} on <Timestamp instant={review.reviewedAt} />. Changing the text will
        clear this.
      </p>
    </div>
  );
}

interface StatusCardProps {
  definition: ContentDefinition;
  item: StoredItem;
}

export function StatusCard({ definition, item }: StatusCardProps): JSX.Element {
  const { noun, archiveWarning } = definition;
  const valuesByLabel = {
    Status: <StatusBadge status={item.status} />,
    Saved: <Timestamp instant={item.updatedAt.toISOString()} />,
    By: item.updatedBy ?? 'Starter library',
  };
  return (
    <section class="card stack status-card" aria-label="Status">
      <Facts valuesByLabel={valuesByLabel} />
      <ReviewPanel {...item} />
      <div class="cluster">
        {!item.review && (
          <button class="button" name="intent" value="review">
            Mark reviewed
          </button>
        )}
        {archiveWarning && item.status !== 'archived' && (
          <ConfirmButton
            id="archive"
            label="Archive"
            question={`Archive this ${noun}?`}
            body={item.status === 'published' ? archiveWarning : 'You can still publish it later.'}
          >
            <button class="button primary" name="intent" value="archive">
              Archive {noun}
            </button>
          </ConfirmButton>
        )}
      </div>
    </section>
  );
}
