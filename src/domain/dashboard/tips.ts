import type { Baby, Stage, Tip } from '@/lib/types';
import { rotateItems, sortByKeys } from '@/utils/collections';
import { getBabyAge, SOLIDS_START_MONTHS } from '@/domain/babies/age';
import { addCalendarMonths, countDaysBetween, toIsoDate, type IsoDate } from '@/utils/dates';
import { isContentLocked } from '@/domain/subscription/premium';
import { memoizeByIdentity } from '@/utils/memoize';

export type DailyTip = {
  date: IsoDate;
  /** The day's tip or, when that is locked, a free tip from far away in the cycle. */
  tip: Tip | null;
  /** The day's tip when it is locked. */
  lockedTip: Tip | null;
};

type TipCycle = Omit<DailyTip, 'date'>[];

/** The notification schedule reads one cycle for each of 30 days. */
const getTipCycle = memoizeByIdentity(buildTipCycle);

/** Both tips are null under 4 months, and for a stage that has no tips. */
export function getDailyTip(tips: Tip[], baby: Baby, date: IsoDate, isPremium: boolean): DailyTip {
  const { stage, phase } = getBabyAge(baby, date);
  const [day] = rotateItems(getTipCycle(tips, stage, isPremium), getDayIndex(baby, date));
  if (!day || phase === 'not_ready') return { date, tip: null, lockedTip: null };
  return { date, ...day };
}

function buildTipCycle(tips: Tip[], stage: Stage, isPremium: boolean): TipCycle {
  const stageTips = sortByKeys(
    tips.filter((tip) => tip.stage === stage),
    (tip) => [tip.dayIndex],
  );
  const readableTips = fillEmptyDays(
    stageTips.map((tip) => (isContentLocked(tip, isPremium) || tip.body === null ? null : tip)),
  );
  return stageTips.map((dayTip, index) => ({
    tip: readableTips[index] ?? null,
    lockedTip: isContentLocked(dayTip, isPremium) ? dayTip : null,
  }));
}

/** Gives each null day of the cycle the tip whose nearest other day is the farthest away. */
function fillEmptyDays(cycle: (Tip | null)[]): (Tip | null)[] {
  const filledCycle = [...cycle];
  for (let index = 0; index < cycle.length; index += 1) {
    filledCycle[index] ??= findFarthestTip(filledCycle, index);
  }
  return filledCycle;
}

function findFarthestTip(cycle: (Tip | null)[], index: number): Tip | null {
  const tipsByDistance = new Set<Tip>();
  for (let distance = 1; distance <= cycle.length / 2; distance += 1) {
    const earlierTip = cycle.at(index - distance);
    const laterTip = cycle[(index + distance) % cycle.length];
    if (earlierTip) tipsByDistance.add(earlierTip);
    if (laterTip) tipsByDistance.add(laterTip);
  }
  return [...tipsByDistance].at(-1) ?? null;
}

/** Returns the days since the later of 6 months of age and the baby's setup. Negative before. */
function getDayIndex(baby: Baby, date: IsoDate): number {
  return Math.min(
    countDaysBetween(addCalendarMonths(baby.birthDate, SOLIDS_START_MONTHS), date),
    countDaysBetween(toIsoDate(new Date(baby.createdAt)), date),
  );
}
