import { getSurvivorId } from '@shared/babyMerges';
import type { Queryable } from '@/db/database';
import { selectBabyTombstones, selectDoctorVisits } from '@/db/recordQueries';
import type { Catalog } from '@/domain/foods/catalog';
import {
  applyVisitDraft,
  buildNewVisit,
  findStoredVisit,
  getOutcomeChange,
  validateVisitDraft,
  type VisitDraft,
  type VisitSnapshot,
} from '@/domain/visits/visitDraft';
import { getVisitEffects } from '@/domain/visits/visitEffects';
import { summarizeVisit, type VisitSummary } from '@/domain/visits/visitSummary';
import type { DoctorVisit } from '@/lib/types';
import { loadCatalog } from '@/services/catalogService';
import { selectFeedingProfile } from '@/services/feedingProfileService';
import { updateRecords } from '@/services/recordService';
import type { Session } from '@/services/session';
import { toIsoDate } from '@/utils/dates';
import { assertValid } from '@/utils/validation';

/** Without `visitId`, or after that visit's deletion, the form is for a new visit. */
export type VisitRequest = { babyId: string; visitId?: string };

/** Returns the baby's visits, newest first. */
export async function listVisits(session: Session, babyId: string): Promise<VisitSummary[]> {
  const catalog = await loadCatalog(session);
  const visits = await selectDoctorVisits(session.database, babyId);
  return visits.map((visit) => summarizeVisit(catalog, visit));
}

export async function openVisit(
  session: Session,
  { babyId, visitId }: VisitRequest,
  now: Date,
): Promise<VisitSnapshot> {
  const catalog = await loadCatalog(session);
  const { profile, storedVisits } = await session.database.readSnapshot((snapshot) =>
    selectVisitContext(snapshot, catalog, babyId, now),
  );
  const storedVisit = storedVisits.find(({ id }) => id === visitId);
  const visit = storedVisit ?? buildNewVisit(session.generateId(), profile, now);
  return { profile, visit, storedVisits };
}

/** Acknowledges only the reactions in `snapshot`, so one that arrived since then still pauses. */
export async function saveVisit(
  session: Session,
  snapshot: VisitSnapshot,
  draft: VisitDraft,
  now: Date,
): Promise<void> {
  assertValid(validateVisitDraft(draft, snapshot));
  await writeVisit(session, snapshot.visit, now, (stored) =>
    applyVisitDraft(stored, snapshot.visit, draft, now),
  );
}

/** Undoes the visit's effects, except for a known allergy, which only Baby edit removes. */
export function deleteVisit(session: Session, visit: DoctorVisit, now: Date): Promise<void> {
  return writeVisit(session, visit, now, (stored = visit) => ({
    ...stored,
    deleted: true,
    updatedAt: now.toISOString(),
  }));
}

/** Writes the visit and its effects in one transaction. */
async function writeVisit(
  session: Session,
  original: DoctorVisit,
  now: Date,
  buildVisit: (stored: DoctorVisit | undefined) => DoctorVisit,
): Promise<void> {
  const catalog = await loadCatalog(session);
  await updateRecords(session, async (transaction) => {
    // A sync can merge the baby while the form is open.
    const babyId = getSurvivorId(await selectBabyTombstones(transaction), original.babyId);
    const context = await selectVisitContext(transaction, catalog, babyId, now);
    const current = { ...context, visit: original };
    const visit = { ...buildVisit(findStoredVisit(current)), babyId };
    const change = getOutcomeChange(current, visit.deleted ? [] : visit.outcomes);
    const { baby, progress, foodStates } = getVisitEffects(current.profile, change, now);
    return { babies: [baby], doctorVisits: [visit], progress, foodStates };
  });
}

async function selectVisitContext(
  database: Queryable,
  catalog: Catalog,
  babyId: string,
  now: Date,
): Promise<Omit<VisitSnapshot, 'visit'>> {
  return {
    profile: await selectFeedingProfile(database, catalog, babyId, toIsoDate(now)),
    storedVisits: await selectDoctorVisits(database, babyId),
  };
}
