import { selectIsFoodUsed } from '@/db/customFoodQueries';
import type { Queryable } from '@/db/database';
import { selectCustomFoods } from '@/db/recordQueries';
import { writeLocalChanges } from '@/db/recordWrites';
import { selectHasHistory } from '@/db/triedReportQueries';
import { listNewFoodsToStore } from '@/domain/dishes/newFoods';
import { addCustomFoods } from '@/domain/foods/catalog';
import { isCustomFoodListed } from '@/domain/foods/customFood';
import type { FeedingHistory } from '@/domain/foods/feedingHistory';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { getSiblingReport } from '@/domain/triedFoods/siblingReport';
import { isEntryReportable } from '@/domain/triedFoods/toleranceOptions';
import { createTriedDraft, type TriedDraft } from '@/domain/triedFoods/triedDraft';
import {
  buildReportRecords,
  buildRestoringChange,
  EMPTY_REPORT,
  getTriedReport,
  listReportChanges,
  removeReportedAllergen,
  removeReportedFoods,
  REPORT_FIELDS,
  subtractIds,
  type ReportChange,
  type ReportEntry,
} from '@/domain/triedFoods/triedReport';
import { loadCatalog } from '@/services/catalogService';
import { listContent } from '@/services/contentService';
import {
  loadFeedingHistory,
  loadFeedingProfile,
  loadHouseholdProfiles,
  selectFeedingHistory,
  selectFeedingProfile,
} from '@/services/feedingProfileService';
import { getPreference, setPreference } from '@/services/preferenceService';
import { runRecordTransaction } from '@/services/recordService';
import type { Session } from '@/services/session';
import { toIsoDate, type IsoDate } from '@/utils/dates';

/** With logs of this many foods, Today no longer prompts for a report. */
const MIN_HISTORY_FOOD_COUNT = 10;

export type TriedReportOptions = {
  profile: FeedingProfile;
  /** The other babies that are old enough for solid food. */
  siblings: FeedingProfile[];
};

/** What reverts one save. */
export type TriedReportUndo = {
  changesByBabyId: Map<string, ReportChange[]>;
  createdFoodIds: string[];
};

/** Returns null until the food catalog has been downloaded once. */
export async function getTriedReportOptions(
  session: Session,
  babyId: string,
  today: IsoDate,
): Promise<TriedReportOptions | null> {
  if (!(await listContent(session, 'foods'))) return null;
  const profiles = await loadHouseholdProfiles(session, today);
  return {
    profile: await loadFeedingProfile(session, babyId, today),
    siblings: profiles.filter(({ baby, age }) => baby.id !== babyId && age.phase !== 'not_ready'),
  };
}

export async function saveTriedReport(
  session: Session,
  babyId: string,
  draft: TriedDraft,
  now: Date,
): Promise<TriedReportUndo> {
  const { baseReport, report, siblingIds } = draft;
  const loadedCatalog = await loadCatalog(session);
  const undo: TriedReportUndo = { changesByBabyId: new Map(), createdFoodIds: [] };

  await runRecordTransaction(session, async (transaction) => {
    undo.createdFoodIds = await writeNewFoods(transaction, draft, now);
    const catalog = addCustomFoods(loadedCatalog, await selectCustomFoods(transaction));
    for (const targetId of [babyId, ...siblingIds]) {
      const profile = await selectFeedingProfile(transaction, catalog, targetId, toIsoDate(now));
      const requestedChanges =
        targetId === babyId
          ? listReportChanges(baseReport, report, now)
          : listReportChanges(EMPTY_REPORT, getSiblingReport(profile, report), now);
      const changes = requestedChanges.filter((change) => isChangeApplicable(profile, change));
      await writeReportChanges(transaction, profile, changes, now);
      undo.changesByBabyId.set(
        targetId,
        changes.map((change) => buildRestoringChange(profile, change)),
      );
    }
  });
  return undo;
}

export async function withdrawReportEntry(
  session: Session,
  babyId: string,
  { type, id }: ReportEntry,
  now: Date,
): Promise<TriedReportUndo> {
  const history = await loadFeedingHistory(session, babyId);
  const draft = createTriedDraft(getTriedReport(history));
  const report =
    type === 'allergen'
      ? removeReportedAllergen(draft.report, id, history.catalog)
      : removeReportedFoods(draft.report, [id]);
  return saveTriedReport(session, babyId, { ...draft, report }, now);
}

/** Also deletes the foods that the save created, unless they have been used since. */
export async function undoTriedReport(
  session: Session,
  { changesByBabyId, createdFoodIds }: TriedReportUndo,
  now: Date,
): Promise<void> {
  const catalog = await loadCatalog(session);
  await runRecordTransaction(session, async (transaction) => {
    for (const [babyId, changes] of changesByBabyId) {
      await writeReportChanges(
        transaction,
        await selectFeedingHistory(transaction, catalog, babyId),
        changes,
        now,
      );
    }
    for (const food of await selectCustomFoods(transaction)) {
      if (!createdFoodIds.includes(food.id) || (await selectIsFoodUsed(transaction, food.id)))
        continue;
      await writeLocalChanges(transaction, {
        customFoods: [{ ...food, status: 'deleted', updatedAt: now.toISOString() }],
      });
    }
  });
}

export async function isTriedPromptDue(session: Session, babyId: string): Promise<boolean> {
  const dismissedIds = await getPreference(session, 'triedPromptDismissedBabyIds');
  return (
    !dismissedIds.includes(babyId) &&
    !(await selectHasHistory(session.database, babyId, MIN_HISTORY_FOOD_COUNT))
  );
}

export async function dismissTriedPrompt(session: Session, babyId: string): Promise<void> {
  const dismissedIds = await getPreference(session, 'triedPromptDismissedBabyIds');
  await setPreference(session, 'triedPromptDismissedBabyIds', [...dismissedIds, babyId]);
}

/** While the form was open, a sync may have brought the same change, an allergy or a reaction. */
function isChangeApplicable(profile: FeedingProfile, change: ReportChange): boolean {
  const isStored = buildRestoringChange(profile, change).reportedAt !== null;
  return change.reportedAt === null ? isStored : !isStored && isEntryReportable(profile, change);
}

/** Stores the new foods that are still selected, and returns the ids that did not exist before. */
async function writeNewFoods(
  transaction: Queryable,
  { newFoods, report }: TriedDraft,
  now: Date,
): Promise<string[]> {
  const storedFoods = await selectCustomFoods(transaction);
  const customFoods = listNewFoodsToStore({ newFoods, foodIds: report.foodIds }, storedFoods, now);
  await writeLocalChanges(transaction, { customFoods });
  return subtractIds(
    customFoods.map(({ id }) => id),
    storedFoods.filter(isCustomFoodListed).map(({ id }) => id),
  );
}

function writeReportChanges(
  transaction: Queryable,
  history: FeedingHistory,
  changes: ReportChange[],
  now: Date,
): Promise<void> {
  return writeLocalChanges(
    transaction,
    buildReportRecords(history, changes, now),
    Object.values(REPORT_FIELDS),
  );
}
