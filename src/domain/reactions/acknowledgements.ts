import type { AcknowledgedReaction, FoodLog } from '@/lib/types';
import { exceedsReaction, isPausingReaction, type ReactionValues } from './reactions';

/** One log's reaction, as a doctor heard of it. */
export type AcknowledgeableReaction = ReactionValues & { logId: string };

/**
 * Returns the logs behind a pause. A log that has gained severity or a symptom since its
 * acknowledgement pauses again.
 */
export function getPausingLogs(logs: FoodLog[], acknowledged: AcknowledgedReaction[]): FoodLog[] {
  return logs.filter(
    ({ id, reaction, symptoms }) =>
      isPausingReaction(reaction) &&
      !isAcknowledged({ logId: id, reaction, symptoms }, acknowledged),
  );
}

export function isAcknowledged(
  reported: AcknowledgeableReaction,
  acknowledged: AcknowledgedReaction[],
): boolean {
  return acknowledged.some(
    ({ logId, reaction, symptoms = [] }) =>
      logId === reported.logId && !exceedsReaction(reported, { reaction, symptoms }),
  );
}

export function acknowledgeReactions(
  acknowledged: AcknowledgedReaction[],
  reactions: AcknowledgeableReaction[],
): AcknowledgedReaction[] {
  const newEntries = reactions
    .filter((reported) => !isAcknowledged(reported, acknowledged))
    .map(({ logId, reaction, symptoms }) => ({ logId, reaction, symptoms }));
  return [...acknowledged, ...newEntries];
}
