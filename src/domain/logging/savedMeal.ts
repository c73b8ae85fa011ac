import { getSeverity } from '@/domain/reactions/reactionDraft';
import { isReactionExtended } from '@/domain/reactions/reactionLogs';
import {
  getReactionNotice,
  getWorstReaction,
  hasReaction,
  type ReactionNotice,
} from '@/domain/reactions/reactions';
import type { FoodLog } from '@/lib/types';
import { getBaseDraft, type MealDraft } from './mealDraft';
import { hasPulledReaction } from './mealLogs';

export type SavedMeal = {
  /** The meal that has the reaction, if there is one. */
  mealId: string;
  /** Set only when the parent reported a reaction, a symptom or a higher severity. */
  notice: ReactionNotice | null;
  /** True when a reaction was pulled while the sheet was open. No change of the save hides it. */
  hasPulledReaction: boolean;
};

export function summarizeSave(
  draft: MealDraft,
  storedLogs: FoodLog[],
  changedLogs: FoodLog[],
): SavedMeal {
  const suspectLogs = changedLogs.filter(
    (log) => !log.deleted && hasReaction(log) && draft.babyIds.includes(log.babyId),
  );
  const severity = getWorstReaction([
    getSeverity(draft),
    ...suspectLogs.map((log) => log.reaction),
  ]);
  return {
    mealId: suspectLogs[0]?.mealId ?? draft.mealId,
    notice: isReactionExtended(draft, getBaseDraft(draft)) ? getReactionNotice(severity) : null,
    hasPulledReaction: hasPulledReaction(draft, storedLogs),
  };
}
