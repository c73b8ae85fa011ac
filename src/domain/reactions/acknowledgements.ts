import type { AcknowledgedReaction, FoodLog } from '@/lib/types';
import { isPausingReaction, isReactionAtLeast } from './reactions';

/** Returns the logs behind a pause. A log raised above its acknowledged severity pauses again. */
export function getPausingLogs(logs: FoodLog[], acknowledged: AcknowledgedReaction[]): FoodLog[] {
  return logs.filter(
    (log) => isPausingReaction(log.reaction) && !isAcknowledged(log, acknowledged),
  );
}

function isAcknowledged(log: FoodLog, acknowledged: AcknowledgedReaction[]): boolean {
  return acknowledged.some(
    (entry) => entry.logId === log.id && isReactionAtLeast(entry.reaction, log.reaction),
  );
}

export function acknowledgeReactions(
  acknowledged: AcknowledgedReaction[],
  logs: FoodLog[],
): AcknowledgedReaction[] {
  const otherEntries = acknowledged.filter(({ logId }) => logs.every((log) => log.id !== logId));
  return [...otherEntries, ...logs.map((log) => ({ logId: log.id, reaction: log.reaction }))];
}
