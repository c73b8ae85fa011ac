import { createTriedDraft, type TriedDraft } from '@/domain/triedFoods/triedDraft';
import { getTriedReport, type TriedReport } from '@/domain/triedFoods/triedReport';
import { loadFeedingHistory } from '@/services/feedingProfileService';
import type { Session } from '@/services/session';
import { saveTriedReport } from '@/services/triedReportService';
import { BABY_ID, NOW } from '@tests/support/factories';

export async function openTriedDraft(session: Session, babyId = BABY_ID): Promise<TriedDraft> {
  return createTriedDraft(getTriedReport(await loadFeedingHistory(session, babyId)));
}

/** Opens the baby's report, replaces the lists in `changes` and saves it. */
export async function editTriedReport(
  session: Session,
  changes: Partial<TriedReport>,
  { babyId = BABY_ID, ...draftChanges }: Partial<TriedDraft> & { babyId?: string } = {},
) {
  const draft = { ...(await openTriedDraft(session, babyId)), ...draftChanges };
  return saveTriedReport(
    session,
    babyId,
    { ...draft, report: { ...draft.report, ...changes } },
    NOW,
  );
}
