import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AllergenIllustration } from '@/components/illustrations/AllergenIllustration';
import { AppText } from '@/components/ui/display/AppText';
import { Chip } from '@/components/ui/forms/Chip';
import { Section } from '@/components/ui/layout/Section';
import type { FeedingSummary } from '@/domain/feedingSummary/feedingSummary';
import { openAllergenStep } from '@/lib/navigation';
import { FoodChip } from './FoodChip';

const PREVIEW_HAZARD_COUNT = 4;

interface NotYetSectionProps {
  summary: FeedingSummary;
}

export function NotYetSection({ summary }: NotYetSectionProps): ReactElement {
  const { unintroducedAllergens, ageHazards } = summary;
  const [isExpanded, setIsExpanded] = useState(false);
  const shownHazards = isExpanded ? ageHazards : ageHazards.slice(0, PREVIEW_HAZARD_COUNT);
  const omittedCount = ageHazards.length - shownHazards.length;
  const isMilkListed = unintroducedAllergens.some(({ allergenId }) => allergenId === 'milk');

  return (
    <Section title="Not yet">
      <AppText variant="caption" color="muted" className="-mt-1">
        Allergens that the family hasn’t introduced, and hazards at this age.
        {isMilkListed && ' The usual breast milk or formula goes on.'}
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        {unintroducedAllergens.map(({ allergenId, name }) => (
          <Chip
            key={allergenId}
            label={name}
            leading={<AllergenIllustration allergenId={allergenId} size={22} />}
            onPress={() => openAllergenStep(allergenId)}
          />
        ))}
        {shownHazards.map((food) => (
          <FoodChip key={food.id} food={food} />
        ))}
        {omittedCount > 0 && (
          <Chip
            label={`${omittedCount} more`}
            trailingIcon="chevron-down"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </Section>
  );
}
