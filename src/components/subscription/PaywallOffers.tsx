import { useRef, useState, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { CheckList } from '@/components/ui/display/CheckList';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { useOffers, type Checkout } from '@/hooks/subscription/useCheckout';
import type { PlanId } from '@/domain/subscription/plans';
import { CheckoutActions } from './CheckoutActions';
import { OfferPicker } from './OfferPicker';
import { PaywallHero } from './PaywallHero';

const BENEFITS = [
  'Every recipe, from purées to family dinners',
  'A new tip each day through toddlerhood',
  'The full advice library',
];

interface PaywallOffersProps {
  checkout: Checkout;
}

export function PaywallOffers({ checkout }: PaywallOffersProps): ReactElement {
  const offersQuery = useOffers();
  const [planId, setPlanId] = useState<PlanId>('yearly');
  const scrollRef = useRef<ScrollView>(null);
  const offers = offersQuery.data ?? [];
  const selectedOffer = offers.find((offer) => offer.planId === planId) ?? offers[0];

  function scrollToFailure(): void {
    if (checkout.failure) scrollRef.current?.scrollToEnd();
  }

  return (
    <ScreenContent ref={scrollRef} hero={<PaywallHero />} className="gap-3 pb-2">
      <AppText role="heading" variant="title" color="heading">
        Spoonlet Premium
      </AppText>
      <CheckList items={BENEFITS} />
      <AppText variant="caption" color="muted">
        One subscription covers your whole family. The tracker, allergen timeline and safety
        guidance are always free.
      </AppText>
      <OfferPicker
        query={offersQuery}
        selectedPlanId={selectedOffer?.planId}
        onSelect={setPlanId}
      />
      <View className="mt-auto" onLayout={scrollToFailure}>
        <CheckoutActions checkout={checkout} offer={selectedOffer} />
      </View>
    </ScreenContent>
  );
}
