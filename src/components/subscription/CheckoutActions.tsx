import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LegalLinks } from '@/components/content/LegalLinks';
import { AppText } from '@/components/ui/display/AppText';
import { Button } from '@/components/ui/buttons/Button';
import type { Checkout } from '@/hooks/subscription/useCheckout';
import type { Offer } from '@/domain/subscription/plans';
import { CheckoutNotice } from './CheckoutNotice';
import { PLAN_LABELS } from './planLabels';
import { usePriceFormatter } from './usePriceFormatter';

interface CheckoutActionsProps {
  checkout: Checkout;
  /** Undefined while there is nothing to buy. */
  offer: Offer | undefined;
}

export function CheckoutActions({ checkout, offer }: CheckoutActionsProps): ReactElement {
  const { purchase, restore, failure } = checkout;
  const formatPrice = usePriceFormatter();

  return (
    <View>
      <View className="gap-2.5">
        {failure && <CheckoutNotice failure={failure} />}
        {offer && (
          <>
            <Button
              label={`Subscribe for ${formatPrice(offer.price, offer.currencyCode)} ${PLAN_LABELS[offer.planId].period}`}
              isLoading={purchase.isRunning}
              isDisabled={restore.isRunning}
              onPress={() => purchase.run(offer.planId)}
            />
            <AppText variant="caption" color="muted" className="text-center">
              Renews automatically. Cancel any time in Profile.
            </AppText>
          </>
        )}
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-5">
        <Button
          variant="link"
          label="Restore purchases"
          isLoading={restore.isRunning}
          isDisabled={purchase.isRunning}
          onPress={restore.run}
        />
        <LegalLinks />
      </View>
    </View>
  );
}
