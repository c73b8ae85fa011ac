import type { JSX } from 'hono/jsx/jsx-runtime';
import type { EditableItem } from '../../content/contentTypes.js';
import { listLaterNotes, type HistoryEntry } from '../../content/historyQueries.js';
import type { Queryable } from '../../db/pool.js';
import { Card } from '../components/Card.js';
import { Timestamp } from '../components/Timestamp.js';
import type { FieldChange } from '../forms/fieldChanges.js';
import type { Fields } from '../forms/fields.js';
import { ChangeList } from '../history/ChangeList.js';
import { listVersionChanges } from '../history/versions.js';

/** What happened to an item after `entry`. */
export interface LaterChanges {
  entry: HistoryEntry;
  changes: FieldChange[];
  notes: string[];
}

export async function loadLaterChanges(
  client: Queryable,
  entry: HistoryEntry,
  { item, fields }: { item: EditableItem; fields: Fields },
): Promise<LaterChanges> {
  const changes = listVersionChanges(fields, entry, item);
  return { entry, changes, notes: await listLaterNotes(client, entry) };
}

export function LaterChangeList({ changes, notes }: LaterChanges): JSX.Element {
  return (
    <>
      {notes.map((note) => (
        <p class="plain-text">{note}</p>
      ))}
      <ChangeList changes={changes} />
      {changes.length === 0 && <p>Its own text is the same.</p>}
    </>
  );
}

/** `entry` is the item's latest approval or change request. */
export function ChangesCard(props: LaterChanges): JSX.Element {
  const { review, changeRequest } = props.entry;
  return (
    <Card id="changes" title={review ? 'Since the last approval' : 'Since the change request'}>
      {review && (
        <p class="caption">
          Approved by {review.reviewedBy}, <Timestamp instant={review.reviewedAt} />
        </p>
      )}
      {changeRequest && (
        <blockquote class="comment">
          {changeRequest.comment}
          <p class="caption">
            {changeRequest.requestedBy}, <Timestamp instant={changeRequest.requestedAt} />
          </p>
        </blockquote>
      )}
      <LaterChangeList {...props} />
    </Card>
  );
}
