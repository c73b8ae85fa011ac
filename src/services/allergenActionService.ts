import { selectProgress } from '@/db/recordQueries';
import {
  checkAllergenAction,
  type AllergenAction,
  type AllergenConfirmation,
  type AllergenRejection,
} from '@/domain/allergens/allergenActions';
import { applyAllergenAction, buildInitialProgress } from '@/domain/allergens/allergenProgress';
import { toIsoDate } from '@/utils/dates';
import type { AllergenId } from '@/lib/types';
import { loadExposure } from '@/services/allergenService';
import { findContentItem } from '@/services/contentService';
import { loadFeedingProfile } from '@/services/feedingProfileService';
import { updateRecords } from '@/services/recordService';
import type { Session } from '@/services/session';

export type AllergenActionRequest = {
  babyId: string;
  allergenId: AllergenId;
  action: AllergenAction;
};

export type AllergenActionResult =
  { status: 'done' | 'declined' } | { status: 'refused'; rejection: AllergenRejection };

export type ConfirmAllergenAction = (confirmation: AllergenConfirmation) => Promise<boolean>;

/** Calls `confirmAction` once for each confirmation that the action needs. */
export async function performAllergenAction(
  session: Session,
  request: AllergenActionRequest,
  confirmAction: ConfirmAllergenAction,
  now: Date,
): Promise<AllergenActionResult> {
  const { babyId, allergenId, action } = request;
  const allergen = await findContentItem(session, 'allergens', allergenId);
  if (!allergen) {
    throw new Error(`allergenId must be a downloaded allergen, received ${allergenId}`);
  }

  const profile = await loadFeedingProfile(session, babyId, toIsoDate(now));
  const exposure = await loadExposure(session, profile, allergenId);
  const { rejection, confirmations } = checkAllergenAction(profile, allergen, exposure, action);
  if (rejection) return { status: 'refused', rejection };

  for (const confirmation of confirmations) {
    if (!(await confirmAction(confirmation))) return { status: 'declined' };
  }
  await saveProgress(session, request, now);
  return { status: 'done' };
}

function saveProgress(
  session: Session,
  { babyId, allergenId, action }: AllergenActionRequest,
  now: Date,
): Promise<void> {
  return updateRecords(session, async (transaction) => {
    const records = await selectProgress(transaction, babyId);
    const storedProgress = records.find((record) => record.allergenId === allergenId);
    const progress = storedProgress ?? buildInitialProgress(babyId, allergenId, now);
    // The action replaces a parent's report, so that resuming leads to in progress.
    return {
      progress: [{ ...applyAllergenAction(progress, action, now), toleranceReportedAt: null }],
    };
  });
}
