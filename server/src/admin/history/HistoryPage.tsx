import type { JSX } from 'hono/jsx/jsx-runtime';
import type { EditableItem } from '../../content/contentTypes.js';
import type { HistoryEntry } from '../../content/historyQueries.js';
import { formatAuthor } from '../../content/labels.js';
import { Badge } from '../components/Badge.js';
import { ConfirmButton } from '../components/ConfirmButton.js';
import { Layout } from '../components/Layout.js';
import { PageHeader } from '../components/PageHeader.js';
import { Pagination } from '../components/Pagination.js';
import { Timestamp } from '../components/Timestamp.js';
import { getItemPath } from '../content/definition.js';
import { setBaseline } from '../content/itemForm.js';
import type { Fields } from '../forms/fields.js';
import { HiddenValues } from '../forms/HiddenValues.js';
import type { Page } from '../paging.js';
import { ChangeList } from './ChangeList.js';
import { listHistoryEvents } from './historyEvents.js';
import { getRestoredVersion, listVersionChanges } from './versions.js';

interface HistoryRow {
  entry: HistoryEntry;
  previous: HistoryEntry | undefined;
}

interface ItemProps {
  item: EditableItem;
  fields: Fields;
}

function RestoreForm({ item, fields, entry }: ItemProps & HistoryRow): JSX.Element | null {
  const changes = listVersionChanges(fields, item, getRestoredVersion(entry, item));
  if (changes.length === 0) return null;
  const request = new URLSearchParams({ intent: 'save', restore: String(entry.version) });
  const body = (
    <>
      This changes: {changes.map(({ label }) => label).join(', ')}. The current version stays in the
      history.{item.status === 'published' && ' Parents will see the change.'}
    </>
  );
  return (
    <form method="post" action={getItemPath(item)}>
      <HiddenValues entries={[...setBaseline(request, item)]} />
      <ConfirmButton
        id={`restore-${entry.version}`}
        label="Restore"
        question={`Restore version ${entry.version}?`}
        body={body}
      >
        <button class="button primary">Restore version {entry.version}</button>
      </ConfirmButton>
    </form>
  );
}

function Entry(props: ItemProps & HistoryRow): JSX.Element {
  const { item, fields, entry, previous } = props;
  const events = listHistoryEvents(entry, previous);
  const changes = previous ? listVersionChanges(fields, previous, entry) : [];
  const isUnchanged = changes.length === 0 && events.length === 0 && !entry.note;
  return (
    <li class="card history-entry">
      <div class="card-heading">
        <div>
          <h2>
            Version {entry.version}
            {entry.version === item.version && ' (current)'}
          </h2>
          <p class="caption">
            {formatAuthor(entry.updatedBy)} · <Timestamp instant={entry.updatedAt.toISOString()} />
          </p>
        </div>
        <RestoreForm {...props} />
      </div>
      <div class="cluster">
        {changes.length > 0 && <Badge tone="purple">Edited</Badge>}
        {events.map(({ label, tone }) => (
          <Badge tone={tone}>{label}</Badge>
        ))}
        {isUnchanged && <Badge tone="gray">Saved without a change</Badge>}
      </div>
      {events.map(({ comment }) => comment && <blockquote class="comment">{comment}</blockquote>)}
      {entry.note && <p class="plain-text">{entry.note}</p>}
      <ChangeList changes={changes} />
    </li>
  );
}

interface HistoryPageProps extends ItemProps {
  page: Page<HistoryRow>;
}

export function HistoryPage({ item, fields, page }: HistoryPageProps): JSX.Element {
  const parent = { label: item.title, href: getItemPath(item) };
  return (
    <Layout title={`History of ${item.title}`}>
      <PageHeader title="History" description={item.title} parent={parent} />
      <div class="stack reading-column">
        <ol class="stack">
          {page.rows.map((row) => (
            <Entry item={item} fields={fields} {...row} />
          ))}
        </ol>
        <Pagination page={page} />
      </div>
    </Layout>
  );
}
