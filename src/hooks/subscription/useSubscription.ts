import { useCallback, useEffect } from 'react';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useOnForeground } from '@/hooks/ui/useOnForeground';
import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import { useHasPassed, useToday } from '@/hooks/ui/useToday';
import {
  getSubscription,
  submitRenewalReceipt,
  type Subscription,
} from '@/services/entitlementService';

export function useSubscription(): Query<Subscription> {
  const today = useToday();
  return useSessionQuery(['subscription', today], (session) =>
    getSubscription(session, new Date()),
  );
}

/** Reloads the screens when the subscription ends while the app is open. */
export function useExpiryCheck(): void {
  const { changes } = useSession();
  const { data: subscription } = useSubscription();
  const hasExpired = useHasPassed(subscription?.expiresAt ?? null);

  useEffect(() => {
    if (hasExpired) changes.emit('account');
  }, [hasExpired, changes]);
}

/** Sends the store's current receipt on start and on each return to the foreground. */
export function useRenewalCheck(): void {
  const session = useSession();
  const { billing } = usePlatformServices();

  const checkRenewal = useCallback(() => {
    const submission = billing
      .getEntitlement()
      .then((purchase) => purchase && submitRenewalReceipt(session, purchase.receipt));
    // The store is unreachable whenever the phone is offline. The next foreground checks again.
    void Promise.allSettled([submission]);
  }, [billing, session]);

  useEffect(checkRenewal, [checkRenewal]);
  useOnForeground(checkRenewal);
}
