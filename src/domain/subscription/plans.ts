export type PlanId = 'monthly' | 'yearly';

export interface Offer {
  planId: PlanId;
  /** The price of one period, in the currency's major unit. */
  price: number;
  currencyCode: string;
}
