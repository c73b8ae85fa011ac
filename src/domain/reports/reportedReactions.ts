import type { AttachedPhoto } from '@/domain/photos/photos';
import type { ReactionEvent } from '@/domain/reactions/reactionHistory';
import type { Member } from '@/lib/types';

/** Bounds the memory that printing takes, and keeps the PDF small enough to email. */
export const MAX_REPORT_PHOTO_COUNT = 30;

/** `uri` is null for a photo that this phone lacks, or that is past MAX_REPORT_PHOTO_COUNT. */
export type ReportPhoto = Pick<AttachedPhoto, 'mealId' | 'createdAt'> & { uri: string | null };

export type ReportedReaction = ReactionEvent & {
  /** Undefined when none is recorded, or when that user has left the household. */
  reporter: Member | undefined;
  photos: ReportPhoto[];
};

export function buildReportedReactions(
  events: ReactionEvent[],
  members: Member[],
  photos: ReportPhoto[],
): ReportedReaction[] {
  return events.map((event) => ({
    ...event,
    reporter: members.find(({ userId }) => userId === event.reportedByUserId),
    photos: photos.filter(({ mealId }) => mealId === event.mealId),
  }));
}
