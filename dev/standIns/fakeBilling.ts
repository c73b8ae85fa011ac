import { addMonths } from 'date-fns/addMonths';
import { randomUUID } from 'expo-crypto';
import { getNetworkStateAsync } from 'expo-network';
import type { Offer, PlanId } from '@/domain/subscription/plans';
import type { Billing, StorePurchase } from '@/platform/types';
import { requestChoice } from './StandInDialogHost';

const STORE_NAME = 'Sandbox store';
const PERIOD_MONTHS: Record<PlanId, number> = { monthly: 1, yearly: 12 };
const OFFERS: Offer[] = [
  { planId: 'yearly', price: 39.99, currencyCode: 'USD' },
  { planId: 'monthly', price: 5.99, currencyCode: 'USD' },
];

/** The receipt format that the dev server's verifier accepts. */
interface FakeSubscription {
  store: 'fake';
  transactionId: string;
  planId: PlanId;
  expiresAt: Date;
}

let subscription: FakeSubscription | null = null;
let offersResponse = Promise.resolve(OFFERS);

async function assertStoreReachable(): Promise<void> {
  const { isConnected } = await getNetworkStateAsync();
  if (!isConnected) {
    throw new Error('The sandbox store is unreachable: isConnected is false');
  }
}

async function getStorePurchase(): Promise<StorePurchase | null> {
  await assertStoreReachable();
  return subscription && { receipt: JSON.stringify(subscription) };
}

/** Asks for the outcome of each purchase, and is unreachable while the device is offline. */
export const fakeBilling: Billing = {
  async getOffers() {
    await assertStoreReachable();
    return offersResponse;
  },

  async purchase(planId) {
    await assertStoreReachable();
    const outcome = await requestChoice(
      STORE_NAME,
      `Choose the outcome of the ${planId} purchase.`,
      ['Succeed', 'Cancel', 'Fail'],
    );
    if (outcome !== 'Succeed') {
      return { status: outcome === 'Cancel' ? 'canceled' : 'failed' };
    }
    const expiresAt = addMonths(new Date(), PERIOD_MONTHS[planId]);
    subscription = { store: 'fake', transactionId: randomUUID(), planId, expiresAt };
    return { status: 'purchased', receipt: JSON.stringify(subscription) };
  },

  restore: getStorePurchase,
  getEntitlement: getStorePurchase,

  async openManagement() {
    const action = await requestChoice(
      STORE_NAME,
      'The app sends a renewal when it next enters the foreground. Offers return when the app restarts.',
      ['Renew', 'Remove offers', 'Block offers', 'Done'],
    );
    if (action === 'Remove offers') offersResponse = Promise.resolve([]);
    if (action === 'Block offers') offersResponse = new Promise(() => {});
    if (action === 'Renew' && subscription) {
      subscription.expiresAt = addMonths(
        subscription.expiresAt,
        PERIOD_MONTHS[subscription.planId],
      );
    }
  },
};
