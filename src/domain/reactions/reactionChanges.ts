import { mergeNoteEdit } from '@/domain/logging/notes';
import type { FoodLog, Reaction } from '@/lib/types';
import { hasSameJson } from '@/utils/collections';
import { mergeListEdit } from '@/utils/listEdits';
import { serializeOnset } from './onset';
import { createReactionDraft, getSeverity, type ReactionDraft } from './reactionDraft';
import { readReaction, type ReactionRecord } from './reactionRecord';
import { getSeverityFloor, getWorstReaction } from './reactions';

/** Returns the fields that the parent changed, each merged with what was pulled meanwhile. */
export function getReactionChanges(
  draft: ReactionDraft,
  originalLogs: FoodLog[],
  storedLogs: FoodLog[],
  eatenAt: string,
): Partial<ReactionRecord> {
  const baseDraft = createReactionDraft(originalLogs);
  const stored = readReaction(storedLogs);
  const isEdited = (field: keyof ReactionDraft): boolean =>
    !hasSameJson(draft[field], baseDraft[field]);

  const changes: Partial<ReactionRecord> = {};
  const symptoms = mergeListEdit(baseDraft.symptoms, stored.symptoms, draft.symptoms);
  if (isEdited('symptoms')) changes.symptoms = symptoms;
  if (isEdited('symptoms') || isEdited('reaction')) {
    const severity = mergeSeverityEdit(getSeverity(baseDraft), stored.reaction, getSeverity(draft));
    changes.reaction = getWorstReaction([severity, getSeverityFloor(symptoms)]);
  }
  if (isEdited('onset')) {
    changes.reactionOnsetAt = draft.onset && serializeOnset(draft.onset, eatenAt);
  }
  if (isEdited('durationMinutes')) changes.reactionDurationMinutes = draft.durationMinutes;
  if (isEdited('treatments')) {
    changes.treatments = mergeListEdit(baseDraft.treatments, stored.treatments, draft.treatments);
  }
  if (isEdited('reactionNote')) {
    changes.reactionNote = mergeNoteEdit(
      originalLogs.map((log) => log.reactionNote),
      storedLogs.map((log) => log.reactionNote),
      draft.reactionNote,
    );
  }
  return changes;
}

function mergeSeverityEdit(base: Reaction, stored: Reaction, edited: Reaction): Reaction {
  if (edited === base) return stored;
  return stored === base ? edited : getWorstReaction([stored, edited]);
}
