import type { JSX } from 'hono/jsx/jsx-runtime';
import { formatCount } from '../../content/labels.js';
import type { ReviewCounts, RiskGroup } from './queries.js';

export function sumCounts(groups: RiskGroup[], name: keyof ReviewCounts): number {
  return groups.reduce((total, group) => total + group[name], 0);
}

interface ProgressProps {
  groups: RiskGroup[];
}

export function Progress({ groups }: ProgressProps): JSX.Element {
  const pendingCount = sumCounts(groups, 'pendingCount');
  const requestedCount = sumCounts(groups, 'requestedCount');
  const reviewedCount = sumCounts(groups, 'reviewedCount');
  const itemCount = pendingCount + requestedCount + reviewedCount;
  return (
    <div class="progress">
      <strong>
        {formatCount(reviewedCount)} of {formatCount(itemCount)} approved
      </strong>
      <progress value={reviewedCount} max={itemCount} aria-label="Approved items" />
      <p class="caption">
        {formatCount(pendingCount)} to read
        {requestedCount > 0 && ` · ${formatCount(requestedCount)} with the editors`}
      </p>
    </div>
  );
}
