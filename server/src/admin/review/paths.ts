import type { ItemKey } from '../../content/contentTypes.js';
import type { ReviewerRole } from '../../content/vocabulary.js';

export const QUEUES_LINK = { label: 'Review', href: '/admin/review' };

/** Leads to the first item that awaits the role's review. */
export function getQueuePath(role: ReviewerRole): string {
  return `${QUEUES_LINK.href}/${role}`;
}

export function getReviewPath({ type, id }: ItemKey): string {
  return `${QUEUES_LINK.href}/${type}/${id}`;
}
