import type { JSX } from 'hono/jsx/jsx-runtime';
import { formatCount, ROLE_LABELS } from '../../content/labels.js';
import type { ReviewerRole } from '../../content/vocabulary.js';
import { Badge, type Tone } from '../components/Badge.js';
import { Layout } from '../components/Layout.js';
import { PageHeader } from '../components/PageHeader.js';
import { Picture } from '../components/Picture.js';
import { getQueuePath } from './paths.js';
import { Progress, sumCounts } from './Progress.js';
import { RISK_LABELS, type RiskGroup } from './queries.js';

const ROLE_TILES: Record<ReviewerRole, { pictureId: string; tone: Tone }> = {
  pediatrician: { pictureId: 'stethoscope', tone: 'blue' },
  dietitian: { pictureId: 'broccoli', tone: 'green' },
  allergist: { pictureId: 'peanut', tone: 'purple' },
  feeding_therapist: { pictureId: 'bowl_with_spoon', tone: 'coral' },
};

interface Queue {
  role: ReviewerRole;
  groups: RiskGroup[];
}

function RiskGroupRow({ riskRank, pendingCount }: RiskGroup): JSX.Element {
  return (
    <li>
      {RISK_LABELS[riskRank]}
      {pendingCount > 0 ? (
        <span class="muted">{formatCount(pendingCount)} to read</span>
      ) : (
        <Badge tone="green" icon="checkmark">
          All read
        </Badge>
      )}
    </li>
  );
}

function QueueCard({ role, groups }: Queue): JSX.Element {
  const { pictureId, tone } = ROLE_TILES[role];
  return (
    <section class="card queue-card">
      <h2>
        <span class="tile" data-tone={tone}>
          <Picture id={pictureId} />
        </span>
        {ROLE_LABELS[role]}
      </h2>
      {groups.length > 0 ? (
        <Progress groups={groups} />
      ) : (
        <p class="muted">No item has this role.</p>
      )}
      <ul class="risk-groups">
        {groups.map((group) => (
          <RiskGroupRow {...group} />
        ))}
      </ul>
      {sumCounts(groups, 'pendingCount') > 0 && (
        <a class="button primary" href={getQueuePath(role)}>
          Review as {ROLE_LABELS[role].toLowerCase()}
        </a>
      )}
    </section>
  );
}

interface QueuesPageProps {
  queues: Queue[];
}

export function QueuesPage({ queues }: QueuesPageProps): JSX.Element {
  return (
    <Layout title="Review">
      <PageHeader
        title="Review"
        description="Choose your role and read one item at a time. The highest risks come first."
      />
      <div class="halves">
        {queues.map((queue) => (
          <QueueCard {...queue} />
        ))}
      </div>
    </Layout>
  );
}
