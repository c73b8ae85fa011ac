import type { JSX } from 'hono/jsx/jsx-runtime';
import type { EditableItem } from '../../content/contentTypes.js';
import { formatAuthor } from '../../content/labels.js';
import { canBeUnpublished } from '../../content/saveItem.js';
import { ConfirmButton } from '../components/ConfirmButton.js';
import { Facts } from '../components/Facts.js';
import { Timestamp } from '../components/Timestamp.js';
import { getItemPath } from './definition.js';
import type { ItemForm } from './itemForm.js';
import { ReviewPanel } from './ReviewPanel.js';
import { StatusBadge } from './StatusBadge.js';

interface StatusCardProps {
  itemForm: ItemForm;
  item: EditableItem;
}

function WithdrawalButtons({ itemForm, item }: StatusCardProps): JSX.Element | null {
  const { noun, withdrawalWarning } = itemForm.definition;
  if (!withdrawalWarning || item.status === 'archived') return null;
  const isPublished = item.status === 'published';
  return (
    <>
      {isPublished && canBeUnpublished(item.type) && (
        <ConfirmButton
          id="unpublish"
          label="Unpublish"
          question={`Unpublish this ${noun}?`}
          body={`${withdrawalWarning} You’ll find it in your drafts.`}
        >
          <button class="button primary" name="intent" value="unpublish">
            Unpublish {noun}
          </button>
        </ConfirmButton>
      )}
      <ConfirmButton
        id="archive"
        label="Archive"
        question={`Archive this ${noun}?`}
        body={isPublished ? withdrawalWarning : 'You can still publish it later.'}
      >
        <button class="button primary" name="intent" value="archive">
          Archive {noun}
        </button>
      </ConfirmButton>
    </>
  );
}

export function StatusCard({ itemForm, item }: StatusCardProps): JSX.Element {
  const valuesByLabel = {
    Status: <StatusBadge status={item.status} />,
    Saved: <Timestamp instant={item.updatedAt.toISOString()} />,
    By: formatAuthor(item.updatedBy),
  };
  return (
    <section class="card stack status-card" aria-label="Status">
      <Facts valuesByLabel={valuesByLabel} />
      <ReviewPanel itemForm={itemForm} item={item} />
      <div class="cluster">
        {item.isComplete && (
          <button class="button" name="intent" value={item.review ? 'unreview' : 'review'}>
            {item.review ? 'Undo review' : 'Mark reviewed'}
          </button>
        )}
        <a class="button" href={`${getItemPath(item)}/history`}>
          History
        </a>
        <WithdrawalButtons itemForm={itemForm} item={item} />
      </div>
    </section>
  );
}
