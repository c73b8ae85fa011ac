import { isReactionAtLeast } from '@shared/severity';
import type { FoodLog, Reaction } from '@/lib/types';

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

/** Returns the screen that follows reporting a reaction of this severity, if any. */
export function getReactionNotice(reaction: Reaction): ReactionNotice | null {
  if (reaction === 'severe') return 'urgent';
  return reaction === 'moderate' ? 'moderate' : null;
}

export function isPausingReaction(reaction: Reaction): boolean {
  return isReactionAtLeast(reaction, 'moderate');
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
