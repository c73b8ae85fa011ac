import { FOOD_RECORD_PREFIX } from '../../src/shared/shoppingRecords.js';
import type { ShoppingRecord } from '../../src/shoppingItems/schemas.js';
import { getDemoDate, TODAY_INDEX } from './calendar.js';

const STOCK_DAY_COUNT = 7;

/** Quantities by unit, which cover the demo plan. */
const PURCHASES: Record<string, Record<string, number>> = {
  banana: { '': 2, g: 120 },
  blueberry: { g: 125 },
  broccoli: { g: 150 },
  chicken: { g: 200 },
  egg: { '': 6 },
  oats: { g: 500 },
  pasta: { g: 500 },
  'peanut-butter': { tsp: 12 },
  plum: { '': 1 },
  potato: { '': 1 },
  quinoa: { g: 250 },
  'red-lentils': { g: 250 },
  'sweet-potato': { g: 400 },
  yogurt: { g: 250 },
  zucchini: { '': 1 },
};

export function buildDemoShoppingRecords(now: Date): ShoppingRecord[] {
  const fields = { text: null, status: 'open', stock: null, updatedAt: now.toISOString() } as const;
  const startDate = getDemoDate(now, TODAY_INDEX);
  const endDate = getDemoDate(now, TODAY_INDEX + STOCK_DAY_COUNT - 1);
  const ticks = Object.entries(PURCHASES).map(([foodId, quantities]) => {
    const lots = Object.entries(quantities).map(([unit, qty]) => ({
      tickNumber: 1,
      qty,
      unit,
      endDate,
    }));
    return { ...fields, id: FOOD_RECORD_PREFIX + foodId, stock: { startDate, lots } };
  });
  return [
    ...ticks,
    { ...fields, id: 'text:baby wipes', text: 'Baby wipes' },
    { ...fields, id: 'text:dish soap', text: 'Dish soap', status: 'checked' },
  ];
}
