import { isReactionAtLeast } from '@shared/severity';
import type { AcknowledgedReaction, FoodLog, Reaction } from '@/lib/types';

export {
  applySeverityFloor,
  combineReactions,
  exceedsReaction,
  getSeverityFloor,
  getWorstReaction,
  hasReaction,
  isReactionAtLeast,
  type ReactionValues,
} from '@shared/severity';

export type ReactionNotice = 'urgent' | 'moderate';

/** Returns the screen that follows saving these reactions, if any. */
export function getReactionNotice(reactions: Reaction[]): ReactionNotice | null {
  if (reactions.includes('severe')) return 'urgent';
  return reactions.includes('moderate') ? 'moderate' : null;
}

export function isPausingReaction(reaction: Reaction): boolean {
  return isReactionAtLeast(reaction, 'moderate');
}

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

/** Returns the recorded onset, or `eatenAt` when there is none or the meal was moved past it. */
export function getReactionTime({ eatenAt, reactionOnsetAt }: FoodLog): string {
  return reactionOnsetAt !== null && reactionOnsetAt > eatenAt ? reactionOnsetAt : eatenAt;
}

/**
 * Reports whether prompts to offer again must become "check with your doctor first".
 * `lastToleratedAt` is the latest `eatenAt` of a log with something eaten and no reaction.
 */
export function hasUnresolvedMildReaction(
  logs: FoodLog[],
  lastToleratedAt: string | null,
): boolean {
  return logs
    .filter((log) => log.reaction === 'mild' && !isContactIrritation(log))
    .some((log) => lastToleratedAt === null || getReactionTime(log) >= lastToleratedAt);
}

function isContactIrritation({ symptoms }: FoodLog): boolean {
  return symptoms.length === 1 && symptoms[0] === 'contact_erythema';
}
