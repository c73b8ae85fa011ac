import { ALLERGEN_AVOID_REASON_LABELS } from '@/domain/allergens/allergenAvoidance';
import { REQUIRED_EXPOSURE_DAYS, type Exposure } from '@/domain/allergens/allergenActions';
import type { TimelineEntry } from '@/domain/allergens/allergenTimeline';
import { getLogDate } from '@/utils/dates';
import type { DateFormatter } from '@/utils/formatDate';
import { formatAgeLimit, formatVerdictLabel } from '@/domain/foods/verdictText';

export function formatDayProgress({ dayCount }: Exposure): string {
  return `${dayCount} of ${REQUIRED_EXPOSURE_DAYS} days`;
}

export function formatLastOffer({ daysSinceOffered, isReported }: TimelineEntry): string {
  if (daysSinceOffered === null) return isReported ? 'Reported by you' : 'Not offered yet';
  if (daysSinceOffered === 0) return 'Offered today';
  return daysSinceOffered === 1 ? 'Offered yesterday' : `Offered ${daysSinceOffered} days ago`;
}

/** Returns the text that replaces any prompt to offer the allergen, or null if it may be prompted. */
export function formatCaution(entry: TimelineEntry): string | null {
  if (entry.verdict.level === 'ask_doctor') return formatVerdictLabel(entry.verdict);
  return entry.hasOnlyExcludedFoods ? 'A food with it is on hold' : null;
}

/** For an allergen that is not started or in progress. */
export function formatNextAction(entry: TimelineEntry): string {
  const { exposure } = entry;
  const caution = formatCaution(entry);
  if (caution) return caution;
  if (!exposure) return 'Start on a calm day at home';
  if (exposure.dayCount === REQUIRED_EXPOSURE_DAYS) return 'Ready to be marked introduced';
  if (exposure.isCountedToday) return 'Today counts. Offer it again on another day';
  if (exposure.dayCount === 0) return 'Offer a small taste, early in the day';
  return 'Offer it again today, early in the day';
}

/** Returns what a timeline row says beside its state, if anything. */
export function formatEntryStatus(
  entry: TimelineEntry,
  isNextStep: boolean,
  { formatDate }: DateFormatter,
): string | null {
  const [pausingLog] = entry.pausingLogs;
  const caution = formatCaution(entry);
  if (entry.avoidReason) return ALLERGEN_AVOID_REASON_LABELS[entry.avoidReason];
  if (pausingLog) return `Reaction on ${formatDate(getLogDate(pausingLog), 'monthDay')}`;
  if (caution) return caution;
  if (entry.exposure) return formatDayProgress(entry.exposure);
  if (entry.isReofferDue) return 'Time to offer again';
  if (entry.state !== 'not_started') return null;
  if (isNextStep) return 'Up next';
  if (entry.isOutsideDiet) return 'Not in your diet';
  return formatEarliestStart(entry);
}

/** Returns null once the baby has reached the allergen's minimum age. */
export function formatEarliestStart({ verdict }: TimelineEntry): string | null {
  const reason = verdict.reasons.find((candidate) => candidate.type === 'age');
  return reason ? `From ${formatAgeLimit(reason)}` : null;
}
