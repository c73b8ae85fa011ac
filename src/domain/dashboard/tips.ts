import type { Baby, Tip } from '@/lib/types';
import { rotateItems, sortByKeys } from '@/utils/collections';
import { getBabyAge, SOLIDS_START_MONTHS } from '@/domain/babies/age';
import { addCalendarMonths, countDaysBetween, toIsoDate, type IsoDate } from '@/utils/dates';
import { isContentLocked } from '@/domain/subscription/premium';

export type DailyTip = {
  date: IsoDate;
  /** The day's tip or, when that is locked, the nearest earlier free tip. */
  tip: Tip | null;
  /** The day's tip when it is locked. */
  lockedTip: Tip | null;
};

/** Both tips are null under 4 months, and for a stage that has no tips. */
export function getDailyTip(tips: Tip[], baby: Baby, date: IsoDate, isPremium: boolean): DailyTip {
  const { stage, phase } = getBabyAge(baby, date);
  const stageTips = sortByKeys(
    tips.filter((tip) => tip.stage === stage),
    (tip) => [tip.dayIndex],
  );
  const [dayTip, ...laterTips] = rotateItems(stageTips, getDayIndex(baby, date));
  if (!dayTip || phase === 'not_ready') return { date, tip: null, lockedTip: null };

  // The tips form a cycle, so the last of the later tips is the nearest earlier one.
  const readableTip = [dayTip, ...laterTips.reverse()].find(
    (tip) => !isContentLocked(tip, isPremium) && tip.body !== null,
  );
  return {
    date,
    tip: readableTip ?? null,
    lockedTip: isContentLocked(dayTip, isPremium) ? dayTip : null,
  };
}

/** Returns the days since the later of 6 months of age and the baby's setup. Negative before. */
function getDayIndex(baby: Baby, date: IsoDate): number {
  return Math.min(
    countDaysBetween(addCalendarMonths(baby.birthDate, SOLIDS_START_MONTHS), date),
    countDaysBetween(toIsoDate(new Date(baby.createdAt)), date),
  );
}
