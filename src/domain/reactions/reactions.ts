import type { AcknowledgedReaction, FoodLog, Reaction, SymptomId } from '@/lib/types';
import { removeDuplicates } from '@/utils/collections';
import { SYMPTOMS } from './symptoms';

const SEVERITY_RANKS: Record<Reaction, number> = { none: 0, mild: 1, moderate: 2, severe: 3 };

export type ReactionValues = Pick<FoodLog, 'reaction' | 'symptoms'>;

export type ReactionNotice = 'urgent' | 'moderate';

/** Contact redness alone has no severity, but is still part of the reaction history. */
export function hasReaction({ reaction, symptoms }: ReactionValues): boolean {
  return reaction !== 'none' || symptoms.length > 0;
}

export function isReactionAtLeast(reaction: Reaction, minimum: Reaction): boolean {
  return SEVERITY_RANKS[reaction] >= SEVERITY_RANKS[minimum];
}

export function getWorstReaction(reactions: Reaction[]): Reaction {
  return reactions.reduce(
    (worst, reaction) => (isReactionAtLeast(worst, reaction) ? worst : reaction),
    'none',
  );
}

/** Returns the lowest severity that the symptoms allow. Two body systems always mean severe. */
export function getSeverityFloor(symptomIds: SymptomId[]): Reaction {
  const symptoms = symptomIds.map((id) => SYMPTOMS[id]);
  const systems = new Set(symptoms.flatMap((symptom) => symptom.system ?? []));
  if (systems.size >= 2) return 'severe';
  return getWorstReaction(symptoms.map((symptom) => symptom.floor));
}

/** Raises `reaction` to the floor of `symptoms`. Forms call it after a change to either field. */
export function applySeverityFloor<Values extends ReactionValues>(values: Values): Values {
  const reaction = getWorstReaction([values.reaction, getSeverityFloor(values.symptoms)]);
  return { ...values, reaction };
}

/** Returns the worse severity with the symptoms of both. */
export function combineReactions(first: ReactionValues, second: ReactionValues): ReactionValues {
  return applySeverityFloor({
    reaction: getWorstReaction([first.reaction, second.reaction]),
    symptoms: removeDuplicates([...first.symptoms, ...second.symptoms]),
  });
}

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
