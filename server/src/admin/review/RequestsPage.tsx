import type { JSX } from 'hono/jsx/jsx-runtime';
import type { EditableItem } from '../../content/contentTypes.js';
import { formatIdentifier } from '../../content/labels.js';
import { EmptyState } from '../components/EmptyState.js';
import { Layout } from '../components/Layout.js';
import { PageHeader } from '../components/PageHeader.js';
import { Pagination } from '../components/Pagination.js';
import { Timestamp } from '../components/Timestamp.js';
import { ContentRow } from '../content/ContentRow.js';
import { DEFINITIONS_BY_TYPE } from '../content/definitions/index.js';
import { StatusBadge } from '../content/StatusBadge.js';
import type { Page } from '../paging.js';

function RequestRow(item: EditableItem): JSX.Element | null {
  if (!item.changeRequest) return null;
  const { comment, requestedAt, requestedBy } = item.changeRequest;
  const caption = (
    <>
      {formatIdentifier(DEFINITIONS_BY_TYPE[item.type].noun)} · {requestedBy} ·{' '}
      <Timestamp instant={requestedAt} />
    </>
  );
  return (
    <ContentRow item={item} caption={caption}>
      <StatusBadge status={item.status} />
      <blockquote class="comment">{comment}</blockquote>
    </ContentRow>
  );
}

interface RequestsPageProps {
  page: Page<EditableItem>;
}

function Requests({ page }: RequestsPageProps): JSX.Element {
  if (page.rows.length === 0) {
    const message = 'When a reviewer chooses “Needs a change”, their comment waits here.';
    return <EmptyState pictureId="sparkles" title="No open requests" message={message} />;
  }
  return (
    <>
      <ul class="items">
        {page.rows.map((item) => (
          <RequestRow {...item} />
        ))}
      </ul>
      <Pagination page={page} />
    </>
  );
}

export function RequestsPage({ page }: RequestsPageProps): JSX.Element {
  return (
    <Layout title="Change requests">
      <PageHeader
        title="Change requests"
        description="What reviewers asked for, highest risk first. Open an item to fix it and send it back."
      />
      <div class="card stack">
        <Requests page={page} />
      </div>
    </Layout>
  );
}
