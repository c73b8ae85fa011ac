import { createOptions } from '@/components/ui/forms/option';
import type { TrackerTab } from '@/domain/tracker/tracker';

export const TRACKER_TAB_LABELS: Record<TrackerTab, string> = {
  all: 'All',
  tried: 'Tried',
  liked: 'Liked',
  toRetry: 'To Retry',
  notYet: 'Not Yet',
};

export const TRACKER_TAB_OPTIONS = createOptions(TRACKER_TAB_LABELS);

/** A missing or unknown route parameter selects Tried. */
export function parseTrackerTab(parameter: string | undefined): TrackerTab {
  return TRACKER_TAB_OPTIONS.find(({ value }) => value === parameter)?.value ?? 'tried';
}
