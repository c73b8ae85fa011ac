import { isDeepStrictEqual } from 'node:util';
import type { ContentStatus } from '../../content/contentTypes.js';
import type { HistoryEntry } from '../../content/historyQueries.js';
import type { Tone } from '../components/Badge.js';

interface HistoryEvent {
  label: string;
  tone: Tone;
  /** A reviewer's words. */
  comment?: string;
}

const STATUS_EVENTS: Record<ContentStatus, HistoryEvent> = {
  draft: { label: 'Unpublished', tone: 'blue' },
  published: { label: 'Published', tone: 'green' },
  archived: { label: 'Archived', tone: 'gray' },
};

function listFirstEvents({ version, status }: HistoryEntry): HistoryEvent[] {
  if (version > 1) return [{ label: 'Earliest version on record', tone: 'gray' }];
  const created: HistoryEvent = { label: 'Created', tone: 'purple' };
  return status === 'draft' ? [created] : [created, STATUS_EVENTS[status]];
}

function getReviewEvent({ review }: HistoryEntry): HistoryEvent {
  return review
    ? { label: 'Approved', tone: 'green' }
    : { label: 'Review cleared', tone: 'yellow' };
}

function getRequestEvent({ changeRequest }: HistoryEntry): HistoryEvent {
  if (!changeRequest) return { label: 'Request closed', tone: 'blue' };
  return { label: 'Change requested', tone: 'coral', comment: changeRequest.comment };
}

/** Returns what happened to the item's status and review between two consecutive entries. */
export function listHistoryEvents(
  entry: HistoryEntry,
  previous: HistoryEntry | undefined,
): HistoryEvent[] {
  if (!previous) return listFirstEvents(entry);
  const eventsByProperty = [
    ['status', STATUS_EVENTS[entry.status]],
    ['review', getReviewEvent(entry)],
    ['changeRequest', getRequestEvent(entry)],
  ] as const;
  return eventsByProperty
    .filter(([property]) => !isDeepStrictEqual(entry[property], previous[property]))
    .map(([, event]) => event);
}
