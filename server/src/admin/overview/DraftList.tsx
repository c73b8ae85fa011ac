import type { JSX } from 'hono/jsx/jsx-runtime';
import type { EditableItem } from '../../content/contentTypes.js';
import { formatIdentifier } from '../../content/labels.js';
import { EmptyState } from '../components/EmptyState.js';
import { Timestamp } from '../components/Timestamp.js';
import { ContentRow } from '../content/ContentRow.js';
import { DEFINITIONS_BY_TYPE } from '../content/definitions/index.js';

function DraftRow(draft: EditableItem): JSX.Element {
  const definition = DEFINITIONS_BY_TYPE[draft.type];
  const caption = (
    <>
      {formatIdentifier(definition.noun)} · Saved{' '}
      <Timestamp instant={draft.updatedAt.toISOString()} />
    </>
  );
  return <ContentRow item={draft} caption={caption} />;
}

interface DraftListProps {
  drafts: EditableItem[];
}

export function DraftList({ drafts }: DraftListProps): JSX.Element {
  if (drafts.length === 0) {
    const message = 'Anything you save without publishing will wait here.';
    return <EmptyState pictureId="seedling" title="No drafts" message={message} />;
  }
  return (
    <ul class="items">
      {drafts.map((draft) => (
        <DraftRow {...draft} />
      ))}
    </ul>
  );
}
