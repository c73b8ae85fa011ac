import { useId, useState } from 'react';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useAsyncAction, type AsyncAction } from '@/hooks/ui/useAsyncAction';
import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import type { Offer, PlanId } from '@/domain/subscription/plans';
import type { Billing, StorePurchase } from '@/platform/types';
import {
  fetchHouseholdPremium,
  getSubscription,
  submitReceipt,
  type Subscription,
} from '@/services/entitlementService';

export type CheckoutFailure =
  | 'canceled'
  | 'failed'
  | 'storeUnreachable'
  | 'serverUnreachable'
  | 'nothingToRestore'
  | 'receiptAlreadyUsed'
  | 'receiptInvalid';

export interface Checkout {
  purchase: AsyncAction<[planId: PlanId]>;
  restore: AsyncAction;
  /** Why the latest attempt left the user without premium. */
  failure: CheckoutFailure | null;
}

async function requestPurchase(
  billing: Billing,
  planId: PlanId,
): Promise<StorePurchase | CheckoutFailure> {
  const result = await billing.purchase(planId);
  return result.status === 'purchased' ? result : result.status;
}

async function requestRestore(billing: Billing): Promise<StorePurchase | CheckoutFailure> {
  return (await billing.restore()) ?? 'nothingToRestore';
}

function getReceiptFailure({ latestReceipt }: Subscription): CheckoutFailure | null {
  if (latestReceipt?.status !== 'refused') return null;
  return latestReceipt.error.code === 'receipt_already_used'
    ? 'receiptAlreadyUsed'
    : 'receiptInvalid';
}

/** Each mount asks the store anew, so it shows no cached price and waits for no earlier request. */
export function useOffers(): Query<Offer[]> {
  const { billing } = usePlatformServices();
  const mountId = useId();
  return useSessionQuery(['offers', mountId], () => billing.getOffers());
}

export function useCheckout(subscription: Subscription): Checkout {
  const session = useSession();
  const { billing } = usePlatformServices();
  const [attemptFailure, setAttemptFailure] = useState<CheckoutFailure | null>(null);

  async function completeCheckout(
    sendStoreRequest: () => Promise<StorePurchase | CheckoutFailure>,
  ): Promise<void> {
    setAttemptFailure(null);
    try {
      if (await fetchHouseholdPremium(session)) return;
    } catch {
      setAttemptFailure('serverUnreachable');
      return;
    }

    const outcome = await sendStoreRequest().catch((): CheckoutFailure => 'storeUnreachable');
    if (typeof outcome === 'string') {
      setAttemptFailure(outcome);
      return;
    }

    const { status } = await submitReceipt(session, outcome.receipt);
    const { isPremium } = await getSubscription(session, new Date());
    // The server also accepts the receipt of a subscription that has ended.
    if (status === 'accepted' && !isPremium) setAttemptFailure('nothingToRestore');
  }

  const purchase = useAsyncAction((planId: PlanId) =>
    completeCheckout(() => requestPurchase(billing, planId)),
  );
  const restore = useAsyncAction(() => completeCheckout(() => requestRestore(billing)));
  return { purchase, restore, failure: attemptFailure ?? getReceiptFailure(subscription) };
}
