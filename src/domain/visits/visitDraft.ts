import { listAvoidedFoods, getAvoidance, mayEndAllergy } from '@/domain/foods/avoidance';
import type { FoodSummary } from '@/domain/foods/catalog';
import { buildFeedingProfile, type FeedingProfile } from '@/domain/foods/feedingProfile';
import { mergeNoteEdit, validateNote } from '@/domain/logging/notes';
import type { DoctorVisit, VisitOutcome } from '@/lib/types';
import { getChangedFields } from '@/utils/collections';
import type { IsoDate } from '@/utils/dates';
import { sanitizeText } from '@/utils/text';
import { collectFieldErrors, type FieldErrors } from '@/utils/validation';
import type { OutcomeChange } from './visitAcknowledgements';
import { applyVisitEffects, getVisitEffects } from './visitEffects';
import { listPausedOutcomes } from './visitOutcomes';

/** What the form opened with. `visit` is not among `storedVisits` until it has been saved. */
export type VisitSnapshot = {
  profile: FeedingProfile;
  visit: DoctorVisit;
  storedVisits: DoctorVisit[];
};

export type VisitDraft = { date: IsoDate; outcomes: VisitOutcome[]; note: string };

export function buildNewVisit(id: string, profile: FeedingProfile, now: Date): DoctorVisit {
  const createdAt = now.toISOString();
  return {
    id,
    babyId: profile.baby.id,
    date: profile.today,
    outcomes: listPausedOutcomes(profile),
    note: null,
    createdAt,
    updatedAt: createdAt,
    deleted: false,
  };
}

export function createVisitDraft({ date, outcomes, note }: DoctorVisit): VisitDraft {
  return { date, outcomes, note: note ?? '' };
}

export function findStoredVisit({ visit, storedVisits }: VisitSnapshot): DoctorVisit | undefined {
  return storedVisits.find(({ id }) => id === visit.id);
}

export function validateVisitDraft(
  draft: VisitDraft,
  { profile, visit }: VisitSnapshot,
): FieldErrors<VisitDraft> {
  const isEmpty = !draft.outcomes.some(isDiscussed) && sanitizeText(draft.note) === '';
  return collectFieldErrors<VisitDraft>({
    date: validateDate(draft, profile),
    note: isEmpty ? 'Write down what the doctor said.' : validateNote(draft.note, visit.note ?? ''),
  });
}

/** Applies what the form changed from `original` to the visit as it is stored now, if it is. */
export function applyVisitDraft(
  stored: DoctorVisit | undefined,
  original: DoctorVisit,
  draft: VisitDraft,
  now: Date,
): DoctorVisit {
  const current = stored ?? original;
  const outcomes = current.outcomes.map((outcome, index) => ({
    ...outcome,
    ...getChangedFields<object>(original.outcomes[index] ?? {}, draft.outcomes[index] ?? {}),
  }));
  const isNoteEdited = draft.note !== (original.note ?? '');
  return {
    ...current,
    date: draft.date === original.date ? current.date : draft.date,
    outcomes: stored ? outcomes : outcomes.filter(isDiscussed),
    note: isNoteEdited ? mergeNoteEdit([original.note], [current.note], draft.note) : current.note,
    updatedAt: now.toISOString(),
  };
}

export function getOutcomeChange(snapshot: VisitSnapshot, after: VisitOutcome[]): OutcomeChange {
  const otherVisits = snapshot.storedVisits.filter(({ id }) => id !== snapshot.visit.id);
  return {
    before: findStoredVisit(snapshot)?.outcomes ?? [],
    after,
    others: otherVisits.map(({ outcomes }) => outcomes),
  };
}

/** Returns the profile as it would be if the visit had `outcomes`. None stands for its deletion. */
export function previewOutcomes(
  snapshot: VisitSnapshot,
  outcomes: VisitOutcome[],
  now: Date,
): FeedingProfile {
  const { profile } = snapshot;
  const effects = getVisitEffects(profile, getOutcomeChange(snapshot, outcomes), now);
  return buildFeedingProfile(applyVisitEffects(profile, effects), profile.today);
}

/** Returns the outcomes for which the parent must confirm that a doctor was consulted. */
export function listNewlyCleared(original: DoctorVisit, draft: VisitDraft): VisitOutcome[] {
  return draft.outcomes.filter(
    ({ answer }, index) => answer === 'cleared' && original.outcomes[index]?.answer !== 'cleared',
  );
}

export function listWithdrawnAllergies(
  { catalog, foodStates }: FeedingProfile,
  preview: FeedingProfile,
): FoodSummary[] {
  return listAvoidedFoods(catalog, [...foodStates.values()])
    .filter((avoided) =>
      mayEndAllergy(avoided, getAvoidance(preview.foodStates.get(avoided.food.id))),
    )
    .map(({ food }) => food);
}

/** An allergen that was paused by hand and got no answer is not part of the visit's record. */
function isDiscussed({ answer, reactions }: VisitOutcome): boolean {
  return answer !== 'waiting' || reactions.length > 0;
}

function validateDate(
  { date, outcomes }: VisitDraft,
  { baby, today }: FeedingProfile,
): string | undefined {
  if (date > today) return 'The visit can’t be in the future.';
  if (date < baby.birthDate) return `The visit can’t be before ${baby.name} was born.`;

  const reactions = outcomes.flatMap((outcome) =>
    outcome.answer === 'cleared' ? outcome.reactions : [],
  );
  // After westward travel, a log's date can be later than `today`.
  const isBeforeReaction = date < today && reactions.some((reaction) => date < reaction.date);
  return isBeforeReaction ? 'A doctor can only clear a reaction after it happened.' : undefined;
}
