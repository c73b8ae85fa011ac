import { router, useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { MessageScreen } from '@/components/ui/feedback/MessageScreen';
import { useCheckout } from '@/hooks/subscription/useCheckout';
import { useSyncStatus } from '@/hooks/session/useSyncStatus';
import { isInAppPath, navigateBack } from '@/lib/navigation';
import { showSuccessToast } from '@/lib/toast';
import type { Subscription } from '@/services/entitlementService';
import { PaywallOffers } from './PaywallOffers';
import { PurchaseConfirmation } from './PurchaseConfirmation';

interface PaywallProps {
  subscription: Subscription;
  /** The locked item that the user tapped. */
  nextPath: string | undefined;
}

function leavePaywall(nextPath: string | undefined): void {
  if (nextPath && isInAppPath(nextPath)) router.replace(nextPath);
  else navigateBack();
}

export function Paywall({ subscription, nextPath }: PaywallProps): ReactElement {
  const { isPremium, latestReceipt } = subscription;
  const [wasPremiumOnOpen] = useState(isPremium);
  const checkout = useCheckout(subscription);
  const { data: syncStatus } = useSyncStatus();
  const isFocused = useIsFocused();
  // The sync that confirms a purchase also downloads the premium bodies.
  const isUnlocked = isPremium && !wasPremiumOnOpen && !syncStatus?.isSyncing;

  useEffect(() => {
    if (!isUnlocked || !isFocused) return;
    showSuccessToast('Welcome to Premium');
    leavePaywall(nextPath);
  }, [isUnlocked, isFocused, nextPath]);

  if (isPremium && wasPremiumOnOpen) {
    return (
      <MessageScreen
        pictureId="crown"
        tone="yellow"
        title="You already have Premium"
        message="Every recipe, tip and article is open to your whole family."
      >
        <Button label="Continue" onPress={() => leavePaywall(nextPath)} />
      </MessageScreen>
    );
  }
  if (isPremium || latestReceipt?.status === 'pending') {
    return <PurchaseConfirmation isDelayed={!isPremium && Boolean(syncStatus?.lastFailure)} />;
  }
  return <PaywallOffers checkout={checkout} />;
}
