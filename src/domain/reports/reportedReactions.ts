import type { AttachedPhoto } from '@/domain/photos/photos';
import type { ReactionEvent } from '@/domain/reactions/reactionHistory';
import type { DoctorVisit, Member, SymptomId, VisitReaction } from '@/lib/types';

/** Bounds the memory that printing takes, and keeps the PDF small enough to email. */
export const MAX_REPORT_PHOTO_COUNT = 30;

/** `uri` is null for a photo that this phone lacks, or that is past MAX_REPORT_PHOTO_COUNT. */
export type ReportPhoto = Pick<AttachedPhoto, 'mealId' | 'createdAt'> & { uri: string | null };

export type ReportedReaction = ReactionEvent & {
  /** Undefined when none is recorded, or when that user has left the household. */
  reporter: Member | undefined;
  photos: ReportPhoto[];
  /** The symptoms that no visit about this reaction showed. Empty when it had no visit. */
  laterSymptoms: SymptomId[];
};

export function buildReportedReactions(
  events: ReactionEvent[],
  members: Member[],
  photos: ReportPhoto[],
  visits: DoctorVisit[],
): ReportedReaction[] {
  const visitReactions = visits
    .flatMap(({ outcomes }) => outcomes)
    .flatMap(({ reactions }) => reactions);
  return events.map((event) => ({
    ...event,
    reporter: members.find(({ userId }) => userId === event.reportedByUserId),
    photos: photos.filter(({ mealId }) => mealId === event.mealId),
    laterSymptoms: listLaterSymptoms(event, visitReactions),
  }));
}

function listLaterSymptoms(event: ReactionEvent, visitReactions: VisitReaction[]): SymptomId[] {
  const shownReactions = visitReactions.filter(({ logId }) => event.logIds.includes(logId));
  if (shownReactions.length === 0) return [];
  const shownSymptoms = shownReactions.flatMap(({ symptoms }) => symptoms);
  return event.symptoms.filter((symptomId) => !shownSymptoms.includes(symptomId));
}
