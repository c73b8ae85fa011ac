import { joinNotes } from '@/domain/logging/notes';
import type { FoodLog } from '@/lib/types';
import { removeDuplicates } from '@/utils/collections';
import { combineReactions, hasReaction, type ReactionValues } from './reactions';

/** What each suspected log of a meal stores about its reaction. */
export type ReactionRecord = Pick<
  FoodLog,
  | 'reaction'
  | 'symptoms'
  | 'reactionOnsetAt'
  | 'reactionDurationMinutes'
  | 'treatments'
  | 'reactionNote'
  | 'reportedByUserId'
>;

export const NO_REACTION: ReactionRecord = {
  reaction: 'none',
  symptoms: [],
  reactionOnsetAt: null,
  reactionDurationMinutes: null,
  treatments: [],
  reactionNote: null,
  reportedByUserId: null,
};

/**
 * Returns the one reaction of a baby's meal: the union over its logs, which can differ after a
 * merge, with the earliest onset and the longest duration.
 */
export function readReaction(mealLogs: ReactionRecord[]): ReactionRecord {
  const logs = mealLogs.filter(hasReaction);
  if (logs.length === 0) return NO_REACTION;

  const durations = logs.flatMap((log) => log.reactionDurationMinutes ?? []);
  return {
    ...logs.reduce<ReactionValues>(combineReactions, NO_REACTION),
    reactionOnsetAt: logs.flatMap((log) => log.reactionOnsetAt ?? []).sort()[0] ?? null,
    reactionDurationMinutes: durations.length > 0 ? Math.max(...durations) : null,
    treatments: removeDuplicates(logs.flatMap((log) => log.treatments)),
    reactionNote: joinNotes(logs.map((log) => log.reactionNote)),
    reportedByUserId: logs.flatMap((log) => log.reportedByUserId ?? [])[0] ?? null,
  };
}
