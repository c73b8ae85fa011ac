import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { EditableItem } from '../../content/contentTypes.js';
import { ROLE_LABELS } from '../../content/labels.js';
import type { Tone } from '../components/Badge.js';
import { Icon } from '../components/Icon.js';
import { Timestamp } from '../components/Timestamp.js';
import { isWithinPath, listFieldNodes } from '../forms/fields.js';
import { validateItemData, type ItemForm } from './itemForm.js';

interface PanelProps {
  tone: Tone;
  icon: string;
  title: string;
  children: Child;
}

function Panel({ tone, icon, title, children }: PanelProps): JSX.Element {
  return (
    <div class="review-panel" data-tone={tone}>
      <strong>
        <Icon name={icon} />
        {title}
      </strong>
      <p>{children}</p>
    </div>
  );
}

interface ReviewPanelProps {
  itemForm: ItemForm;
  item: EditableItem;
}

function IncompletePanel({ itemForm, item }: ReviewPanelProps): JSX.Element {
  const input = validateItemData(itemForm, item.data);
  const issues = input.isValid ? [] : input.issues;
  const labels = listFieldNodes(itemForm.fields)
    .filter((node) => issues.some(({ path }) => isWithinPath(path, node.path)))
    .map(({ field }) => field.label);
  return (
    <Panel tone="yellow" icon="create-outline" title="Not ready for review">
      {labels.length > 0
        ? `Still to do: ${labels.join(', ')}.`
        : 'Choose Publish to see if anything is left to do.'}
    </Panel>
  );
}

export function ReviewPanel({ itemForm, item }: ReviewPanelProps): JSX.Element {
  if (!item.isComplete) return <IncompletePanel itemForm={itemForm} item={item} />;
  const role = ROLE_LABELS[item.data.reviewerRole];
  if (!item.review) {
    return (
      <Panel tone="gray" icon="time-outline" title={`${role} review pending`}>
        Marking it reviewed also saves this page.
      </Panel>
    );
  }
  return (
    <Panel tone="green" icon="shield-checkmark" title={`${role} review done`}>
      By {item.review.reviewedBy} on <Timestamp instant={item.review.reviewedAt} />. Changing the
      text will clear this.
    </Panel>
  );
}
