import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/display/Badge';
import { Button } from '@/components/ui/buttons/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import { RadioCard } from '@/components/ui/forms/RadioCard';
import { getMonthlyPrice, getSavingPercent } from '@/domain/subscription/offers';
import type { Query } from '@/hooks/session/useSessionQuery';
import type { Offer, PlanId } from '@/domain/subscription/plans';
import { PLAN_LABELS } from './planLabels';
import { usePriceFormatter } from './usePriceFormatter';

interface OfferPickerProps {
  query: Query<Offer[]>;
  selectedPlanId: PlanId | undefined;
  onSelect: (planId: PlanId) => void;
}

function OffersSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading prices" className="gap-2.5">
      <View className="h-[72px] rounded-card bg-gray-tint" />
      <View className="h-[72px] rounded-card bg-gray-tint" />
    </View>
  );
}

export function OfferPicker({ query, selectedPlanId, onSelect }: OfferPickerProps): ReactElement {
  const formatPrice = usePriceFormatter();
  const offers = query.data;

  function formatBilling(offer: Offer): string {
    if (offer.planId === 'monthly') return 'Billed monthly';
    return `${formatPrice(getMonthlyPrice(offer), offer.currencyCode)} a month, billed yearly`;
  }

  if (!offers && query.error) {
    return (
      <Notice
        tone="blue"
        icon="cloud-offline-outline"
        title="We can’t reach the store"
        message="Check your connection to see the prices."
      >
        <Button variant="link" label="Try again" className="self-start" onPress={query.reload} />
      </Notice>
    );
  }
  if (!offers) return <OffersSkeleton />;
  if (offers.length === 0) {
    return (
      <Notice
        tone="blue"
        icon="information-circle"
        title="Purchases aren’t available"
        message="Premium can’t be bought on this phone right now. Everything free keeps working."
      />
    );
  }
  return (
    <View role="radiogroup" aria-label="Plan" className="gap-2.5">
      {offers.map((offer) => {
        const savingPercent = getSavingPercent(offer, offers);
        return (
          <RadioCard
            key={offer.planId}
            title={PLAN_LABELS[offer.planId].name}
            subtitle={formatBilling(offer)}
            badge={savingPercent > 0 && <Badge tone="green" label={`Save ${savingPercent}%`} />}
            detail={formatPrice(offer.price, offer.currencyCode)}
            isSelected={offer.planId === selectedPlanId}
            onPress={() => onSelect(offer.planId)}
          />
        );
      })}
    </View>
  );
}
