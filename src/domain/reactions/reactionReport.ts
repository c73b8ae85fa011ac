import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { FoodLog } from '@/lib/types';
import { sanitizeText } from '@/utils/text';
import { validateNote } from '@/domain/logging/mealDraft';
import type { Meal } from '@/domain/logging/meals';
import { combineReactions, hasReaction, type ReactionValues } from './reactions';
import { collectFieldErrors, type FieldErrors } from '@/utils/validation';

/** The values of the "Report a reaction" form, for one meal of one baby. */
export type ReactionReport = ReactionValues & {
  /** The logs of the selected foods. */
  logIds: string[];
  onsetAt: Date;
  note: string;
};

/** Starts from the meal's recorded reaction, so that a second body system selects Severe at once. */
export function createReactionReport(meal: Meal, now: Date): ReactionReport {
  const logs = meal.entries.map((entry) => entry.log);
  const values = logs.reduce<ReactionValues>(combineReactions, { reaction: 'mild', symptoms: [] });
  return { ...values, logIds: meal.logIds, onsetAt: now, note: '' };
}

/** `logs` are the stored logs of `report.logIds`. */
export function validateReactionReport(
  report: ReactionReport,
  logs: FoodLog[],
  now: Date,
): FieldErrors<ReactionReport> {
  return collectFieldErrors<ReactionReport>({
    logIds: logs.length > 0 ? undefined : 'Choose at least one food.',
    reaction: hasReaction(report)
      ? undefined
      : 'Choose what you noticed, or how strong the reaction was.',
    onsetAt: validateOnset(report.onsetAt, logs, now),
    note: logs.map((log) => validateNote(appendNote(log, report))).find(Boolean),
  });
}

/**
 * Adds to what the log records: it never lowers a severity or drops a symptom. It also restores a
 * log that another device deleted while the form was open.
 */
export function applyReactionReport(log: FoodLog, report: ReactionReport, now: Date): FoodLog {
  // The time control has no seconds, so an onset in the meal's minute can precede `eatenAt`.
  const onsetAt = max([report.onsetAt, log.eatenAt]);
  return {
    ...log,
    ...combineReactions(log, report),
    reactionOnsetAt: min([onsetAt, log.reactionOnsetAt ?? onsetAt]).toISOString(),
    note: appendNote(log, report) || null,
    updatedAt: now.toISOString(),
    deleted: false,
  };
}

function appendNote(log: FoodLog, report: ReactionReport): string {
  const savedNote = log.note ?? '';
  const newNote = sanitizeText(report.note);
  return savedNote.endsWith(newNote) ? savedNote : `${savedNote}\n${newNote}`.trim();
}

/** A meal dated after `now` by another device's clock sets no minimum, or no onset would be valid. */
function validateOnset(onsetAt: Date, logs: FoodLog[], now: Date): string | undefined {
  if (onsetAt > now) return 'The start time can’t be in the future.';
  const pastLogs = logs.filter((log) => log.eatenAt <= now.toISOString());
  if (pastLogs.some((log) => onsetAt < startOfMinute(log.eatenAt))) {
    return 'The start time can’t be before the meal.';
  }
  return undefined;
}
