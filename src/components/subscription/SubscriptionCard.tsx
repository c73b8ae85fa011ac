import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/layout/ListRow';
import { PictureTile } from '@/components/ui/display/PictureTile';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { toIsoDate } from '@/utils/dates';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import type { Subscription } from '@/services/entitlementService';
import type { DateFormatter } from '@/utils/formatDate';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';

interface SubscriptionCardProps {
  subscription: Subscription;
}

function formatSubscription(
  { isPremium, isPurchaser, expiresAt, latestReceipt }: Subscription,
  { formatDate }: DateFormatter,
): { title: string; subtitle: string } {
  const expiryDate = expiresAt && formatDate(toIsoDate(new Date(expiresAt)));

  if (isPremium) {
    const status = isPurchaser ? 'Active' : 'Shared by your family';
    return {
      title: 'Spoonlet Premium',
      subtitle: expiryDate ? `${status} until ${expiryDate}` : status,
    };
  }
  if (latestReceipt?.status === 'pending') {
    return {
      title: 'Confirming your purchase',
      subtitle: 'Premium opens as soon as Spoonlet can connect.',
    };
  }
  if (expiryDate) {
    return {
      title: 'Premium has ended',
      subtitle: `It ended on ${expiryDate}. Your history and reports are all still here.`,
    };
  }
  return { title: 'Free plan', subtitle: 'See what Premium adds' };
}

export function SubscriptionCard({ subscription }: SubscriptionCardProps): ReactElement {
  const dateFormatter = useDateFormatter();
  const { isPremium, isPurchaser, latestReceipt } = subscription;
  // The store keeps billing whether or not the server has accepted the receipt.
  const isManageable = isPurchaser || latestReceipt !== null;

  return (
    <RowGroup>
      <ListRow
        {...formatSubscription(subscription, dateFormatter)}
        leading={
          <PictureTile pictureId={isPremium ? 'crown' : 'sparkles'} tone="yellow" size="small" />
        }
        onPress={isPremium ? undefined : () => router.navigate('/paywall')}
      />
      {isManageable && <ManageSubscriptionButton />}
    </RowGroup>
  );
}
