import type { JSX } from 'hono/jsx/jsx-runtime';
import type { StoredItem } from '../../content/contentTypes.js';
import { EmptyState } from '../components/EmptyState.js';
import { ItemRow } from '../components/ItemRow.js';
import { Timestamp } from '../components/Timestamp.js';
import { getItemPath } from '../content/definition.js';
import { DEFINITIONS_BY_TYPE } from '../content/definitions/index.js';
import { formatIdentifier } from '../labels.js';

function DraftRow(draft: StoredItem): JSX.Element {
  const definition = DEFINITIONS_BY_TYPE[draft.type];
  const caption = (
    <>
      {formatIdentifier(definition.noun)} · Saved{' '}
      <Timestamp instant={draft.updatedAt.toISOString()} />
    </>
  );
  return (
    <ItemRow
      tile={definition.summarizeItem(draft).tile}
      tone={definition.tone}
      title={draft.title}
      href={getItemPath(draft.type, draft.data.id)}
      caption={caption}
    />
  );
}

interface DraftListProps {
  drafts: StoredItem[];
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
