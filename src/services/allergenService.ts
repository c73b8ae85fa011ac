import {
  ACTIONS_BY_STATE,
  checkAllergenAction,
  getExposure,
  type AllergenActionCheck,
  type Exposure,
} from '@/domain/allergens/allergenActions';
import {
  getSpeciesProgress,
  listAllergenFoods,
  type SpeciesProgress,
} from '@/domain/allergens/allergenFoods';
import {
  buildTimeline,
  buildTimelineEntry,
  findNextStep,
  type TimelineEntry,
} from '@/domain/allergens/allergenTimeline';
import type { IsoDate } from '@/utils/dates';
import { findAllergenInProgress, type FeedingProfile } from '@/domain/foods/feedingProfile';
import type { FoodStatus } from '@/domain/foods/foodStatus';
import type { LogEntry } from '@/domain/logging/meals';
import type { ReactionEvent } from '@/domain/reactions/reactionHistory';
import type { Allergen, AllergenId } from '@/lib/types';
import { findContentItem, listContent } from '@/services/contentService';
import { loadFeedingProfile, selectAllergenLogs } from '@/services/feedingProfileService';
import { loadLogEntries } from '@/services/mealService';
import { listReactionsOfLogs } from '@/services/reactionService';
import type { Session } from '@/services/session';

export type AllergenTimeline = {
  entries: TimelineEntry[];
  introducedCount: number;
  nextStep: TimelineEntry | null;
};

export type AllergenStep = TimelineEntry & {
  /** The buttons for the current state, each with the reason why it would be refused. */
  actions: AllergenActionCheck[];
  foods: FoodStatus[];
  /** Null except for tree nuts, fish and shellfish. */
  species: SpeciesProgress | null;
  reactions: ReactionEvent[];
  /** Newest first. */
  entries: LogEntry[];
};

/** Returns null until the allergens have been downloaded once. */
export async function getAllergenTimeline(
  session: Session,
  babyId: string,
  today: IsoDate,
): Promise<AllergenTimeline | null> {
  const allergens = await listContent(session, 'allergens');
  if (!allergens) return null;
  return loadTimeline(session, await loadFeedingProfile(session, babyId, today), allergens);
}

/** Returns null for an id that is not among the downloaded allergens. */
export async function getAllergenStep(
  session: Session,
  babyId: string,
  allergenId: string,
  today: IsoDate,
): Promise<AllergenStep | null> {
  const allergen = await findContentItem(session, 'allergens', allergenId);
  if (!allergen) return null;

  const profile = await loadFeedingProfile(session, babyId, today);
  const logs = await selectAllergenLogs(session.database, profile, allergen.id);
  const exposure = getExposure(profile, allergen.id, logs);
  const entry = buildTimelineEntry(profile, allergen, exposure);
  return {
    ...entry,
    actions: ACTIONS_BY_STATE[entry.state].map((action) =>
      checkAllergenAction(profile, allergen, exposure, action),
    ),
    foods: listAllergenFoods(profile, allergen.id),
    species: getSpeciesProgress(profile, allergen.id),
    reactions: await listReactionsOfLogs(session, babyId, entry.reactionLogs),
    entries: await loadLogEntries(session, logs),
  };
}

export async function loadTimeline(
  session: Session,
  profile: FeedingProfile,
  allergens: Allergen[],
): Promise<AllergenTimeline> {
  const current = findAllergenInProgress(profile);
  const exposure = current ? await loadExposure(session, profile, current.allergenId) : null;
  const entries = buildTimeline(profile, allergens, exposure);
  return {
    entries,
    introducedCount: entries.filter((entry) => entry.state === 'introduced').length,
    nextStep: findNextStep(entries),
  };
}

export async function loadExposure(
  session: Session,
  profile: FeedingProfile,
  allergenId: AllergenId,
): Promise<Exposure> {
  return getExposure(
    profile,
    allergenId,
    await selectAllergenLogs(session.database, profile, allergenId),
  );
}
