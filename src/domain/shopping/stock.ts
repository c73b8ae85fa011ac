import { MAX_LOT_COUNT } from '@shared/shoppingRecords';
import { sumAmounts, type Measure } from '@/domain/measures/amounts';
import { roundUpToStep } from '@shared/fractions';
import { PLAN_DAY_COUNT } from '@/domain/planning/plannedMeals';
import type { Stock, StockLot } from '@/lib/types';
import { addCalendarDays, countDaysBetween, type IsoDate } from '@/utils/dates';
import type { Demand } from './demands';
import { isCountUnit } from './purchaseAmounts';
import { getConversionFactor } from './unitConversion';

/** A plan context holds this many days of past meals, so no lot can be accounted for any longer. */
export const MAX_STOCK_AGE_DAYS = 2 * PLAN_DAY_COUNT - 1;

/** Smaller remainders are floating-point error. */
const MIN_QUANTITY = 1e-6;

/** The dates that a tick made today covers. */
export type TickPeriod = {
  today: IsoDate;
  /** What is left of a rounded-up count serves only the meals up to this day. */
  planEndDate: IsoDate;
  /** The ticked amount also serves a meal that moves up to this day. */
  endDate: IsoDate;
};

export type Coverage = {
  /** Empty when the stock covers every coming meal. */
  missingAmounts: Measure[];
  /** The stock covers some of the coming meals' demand. */
  hasStock: boolean;
  /** What to store for each state of the checkbox. */
  checkedStock: Stock;
  uncheckedStock: Stock;
};

export function getTickPeriod(today: IsoDate, planEndDate: IsoDate): TickPeriod {
  const dayCount = Math.max(countDaysBetween(today, planEndDate) + 1, PLAN_DAY_COUNT - 1);
  const endDate = addCalendarDays(today, Math.min(dayCount, MAX_STOCK_AGE_DAYS));
  return { today, planEndDate, endDate };
}

/**
 * A tick records an amount, which the meals from that day on use up. `demands` are one product's,
 * in date order, past ones included, and at least one is not used yet.
 */
export function getCoverage(stock: Stock | null, demands: Demand[], period: TickPeriod): Coverage {
  const { today } = period;
  const lots = stock ? listRemainingLots(stock, demands, today) : [];
  const currentDemands = [
    ...demands.filter(({ date, isUsed }) => date >= today && isUsed),
    ...demands.filter(({ isUsed }) => !isUsed),
  ];
  const { shortages, hasServedOpenDemand } = allocateLots(lots, currentDemands);
  const missingAmounts = sumOpenAmounts(shortages);
  const isCovered = missingAmounts.length === 0;
  return {
    missingAmounts,
    hasStock: hasServedOpenDemand,
    checkedStock: { startDate: today, lots: isCovered ? lots : addTick(lots, shortages, period) },
    uncheckedStock: {
      startDate: today,
      lots: isCovered ? removeTicks(lots, currentDemands) : lots,
    },
  };
}

/** Leaves out a stock that had expired before the other began, since its meals would use up the other. */
export function combineStocks(first: Stock, second: Stock): Stock {
  const [earlier, later] = first.startDate <= second.startDate ? [first, second] : [second, first];
  if (earlier.lots.every(({ endDate }) => endDate < later.startDate)) return later;
  return { ...earlier, lots: [...earlier.lots, ...later.lots].slice(-MAX_LOT_COUNT) };
}

function listRemainingLots(
  { startDate, lots }: Stock,
  demands: Demand[],
  today: IsoDate,
): StockLot[] {
  const pastDemands = demands.filter(({ date }) => date >= startDate && date < today);
  return allocateLots(lots, pastDemands).remainingLots.filter(({ endDate }) => endDate >= today);
}

/** Each shortage is a demand with the amount that `lots` do not cover. */
function allocateLots(
  lots: StockLot[],
  demands: Demand[],
): { remainingLots: StockLot[]; shortages: Demand[]; hasServedOpenDemand: boolean } {
  const balances = lots.map((lot) => ({ ...lot }));
  const openDemands = demands.map((demand) => ({ ...demand, amount: { ...demand.amount } }));
  let hasServedOpenDemand = false;

  // A conversion is only an estimate, so each lot serves its own unit first.
  for (const getFactor of [getSameUnitFactor, getOtherUnitFactor]) {
    for (const demand of openDemands) {
      for (const lot of balances) {
        const factor = lot.endDate >= demand.date && getFactor(lot, demand);
        if (!factor) continue;
        const usedQuantity = Math.min(lot.qty * factor, demand.amount.qty);
        lot.qty -= usedQuantity / factor;
        demand.amount.qty -= usedQuantity;
        if (usedQuantity > MIN_QUANTITY && !demand.isUsed) hasServedOpenDemand = true;
      }
    }
  }
  const shortages = openDemands.filter(({ amount }) => hasQuantity(amount));
  return { remainingLots: balances.filter(hasQuantity), shortages, hasServedOpenDemand };
}

function getSameUnitFactor({ unit }: StockLot, { amount }: Demand): number | null {
  return unit === amount.unit ? 1 : null;
}

function getOtherUnitFactor({ unit }: StockLot, { amount, product }: Demand): number | null {
  return product.food && getConversionFactor(product.food, unit, amount.unit);
}

/** Includes what today's earlier meals took, or they would use up the amount that was bought. */
function addTick(
  lots: StockLot[],
  shortages: Demand[],
  { planEndDate, endDate }: TickPeriod,
): StockLot[] {
  const tickNumber = (lots.at(-1)?.tickNumber ?? 0) + 1;
  const exactLots = sumAmounts(shortages.map(({ amount }) => amount)).map((amount) => ({
    tickNumber,
    ...amount,
    endDate,
  }));
  const surplusLots = sumOpenAmounts(shortages)
    .filter(isCountUnit)
    .map(({ qty, unit }) => ({
      tickNumber,
      qty: roundUpToStep(qty, 1) - qty,
      unit,
      endDate: planEndDate,
    }));
  return [...lots, ...exactLots, ...surplusLots.filter(hasQuantity)].slice(-MAX_LOT_COUNT);
}

/** Removes the latest ticks until something is missing. */
function removeTicks(lots: StockLot[], demands: Demand[]): StockLot[] {
  const earlierLots = lots.filter(({ tickNumber }) => tickNumber !== lots.at(-1)?.tickNumber);
  const isCovered = allocateLots(earlierLots, demands).shortages.every(({ isUsed }) => isUsed);
  return isCovered && earlierLots.length > 0 ? removeTicks(earlierLots, demands) : earlierLots;
}

function sumOpenAmounts(demands: Demand[]): Measure[] {
  return sumAmounts(demands.filter(({ isUsed }) => !isUsed).map(({ amount }) => amount));
}

function hasQuantity({ qty }: Measure): boolean {
  return qty > MIN_QUANTITY;
}
