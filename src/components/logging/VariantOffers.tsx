import type { ReactNode } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import type { MealDraft } from '@/domain/logging/mealDraft';
import type { MealOptions } from '@/domain/logging/mealOptions';
import { applyVariantOffer, listVariantOffers } from '@/domain/logging/variantOffers';
import { formatSubstitutions } from '@/domain/recipes/variantText';
import type { DraftForm } from '@/hooks/ui/useDraftForm';

interface VariantOffersProps {
  form: DraftForm<MealDraft>;
  options: MealOptions;
}

export function VariantOffers({ form: { draft, update }, options }: VariantOffersProps): ReactNode {
  const siblingHint =
    draft.babyIds.length > 1 ? ' If each baby had their own version, log them one at a time.' : '';

  return listVariantOffers(options, draft).map((offer) => (
    <Notice
      key={offer.item.key}
      tone="blue"
      icon="swap-horizontal"
      message={`Did you make it with ${formatSubstitutions(offer.variant.appliedSubstitutions)}?${siblingHint}`}
    >
      <Button
        variant="link"
        label="Log that version"
        onPress={() => update(applyVariantOffer(draft, offer))}
        className="-mb-2 self-start"
      />
    </Notice>
  ));
}
