import { getSavingPercent } from '@/domain/subscription/offers';
import type { Offer, PlanId } from '@/domain/subscription/plans';

function buildOffer(planId: PlanId, price: number): Offer {
  return { planId, price, currencyCode: 'USD' };
}

describe('getSavingPercent', () => {
  it.each([
    { monthlyPrice: 5.99, yearlyPrice: 39.99, expected: 44 },
    { monthlyPrice: 10, yearlyPrice: 96, expected: 20 },
    { monthlyPrice: 10, yearlyPrice: 100, expected: 16 },
    { monthlyPrice: 5, yearlyPrice: 70, expected: 0 },
    { monthlyPrice: 0, yearlyPrice: 0, expected: 0 },
  ])(
    'is $expected for $yearlyPrice a year against $monthlyPrice a month',
    ({ monthlyPrice, yearlyPrice, expected }) => {
      const yearlyOffer = buildOffer('yearly', yearlyPrice);

      expect(
        getSavingPercent(yearlyOffer, [yearlyOffer, buildOffer('monthly', monthlyPrice)]),
      ).toBe(expected);
    },
  );

  it('is 0 without a monthly offer', () => {
    const yearlyOffer = buildOffer('yearly', 39.99);

    expect(getSavingPercent(yearlyOffer, [yearlyOffer])).toBe(0);
  });
});
