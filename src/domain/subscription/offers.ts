import { monthsInYear } from 'date-fns/constants';
import type { Offer } from './plans';

export function getMonthlyPrice({ planId, price }: Offer): number {
  return planId === 'yearly' ? price / monthsInYear : price;
}

/** Compares `offer` with the monthly plan. Rounds down, so that a saving is never overstated. */
export function getSavingPercent(offer: Offer, offers: Offer[]): number {
  const monthlyOffer = offers.find(({ planId }) => planId === 'monthly');
  if (!monthlyOffer || getMonthlyPrice(offer) >= monthlyOffer.price) return 0;
  return Math.floor(100 - (100 * getMonthlyPrice(offer)) / monthlyOffer.price);
}
