import type { JSX } from 'hono/jsx/jsx-runtime';
import { formatNounCount, ROLE_LABELS } from '../../content/labels.js';
import type { ReviewerRole } from '../../content/vocabulary.js';
import { EmptyState } from '../components/EmptyState.js';
import { Layout } from '../components/Layout.js';
import { PageHeader } from '../components/PageHeader.js';
import { getQueuePath, QUEUES_LINK } from './paths.js';
import { Progress, sumCounts } from './Progress.js';
import type { RiskGroup } from './queries.js';

interface QueueEndPageProps {
  role: ReviewerRole;
  groups: RiskGroup[];
}

function QueueEnd({ role, groups }: QueueEndPageProps): JSX.Element {
  const pendingCount = sumCounts(groups, 'pendingCount');
  if (pendingCount === 0) {
    const message = 'An item comes back here when its advice changes.';
    return (
      <EmptyState pictureId="rainbow" title="Nothing left to read" message={message}>
        <a class="button" href={QUEUES_LINK.href}>
          See all queues
        </a>
      </EmptyState>
    );
  }
  const message = `Earlier in the queue: ${formatNounCount(pendingCount, 'item')} that you skipped or that changed.`;
  return (
    <EmptyState pictureId="books" title="You’ve reached the end" message={message}>
      <a class="button primary" href={getQueuePath(role)}>
        Start from the top
      </a>
    </EmptyState>
  );
}

export function QueueEndPage({ role, groups }: QueueEndPageProps): JSX.Element {
  const title = `${ROLE_LABELS[role]} review`;
  return (
    <Layout title={title}>
      <PageHeader title={title} parent={QUEUES_LINK} />
      <div class="card stack reading-column">
        <Progress groups={groups} />
        <QueueEnd role={role} groups={groups} />
      </div>
    </Layout>
  );
}
