import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AllergenIllustration } from '@/components/illustrations/AllergenIllustration';
import { Chip } from '@/components/ui/forms/Chip';
import { openAllergenStep } from '@/lib/navigation';
import type { FoodDetail } from '@/services/foodService';
import { formatAllergenList } from '@/utils/formatText';
import { ALLERGEN_STATE_LABELS } from '@/utils/labels';

interface FoodAllergenChipsProps {
  detail: FoodDetail;
}

export function FoodAllergenChips({
  detail: { allergenStatuses },
}: FoodAllergenChipsProps): ReactNode {
  if (allergenStatuses.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {allergenStatuses.map(({ allergenId, state }) => (
        <Chip
          key={allergenId}
          label={`Contains ${formatAllergenList([allergenId])} · ${ALLERGEN_STATE_LABELS[state]}`}
          leading={<AllergenIllustration allergenId={allergenId} size={24} />}
          trailingIcon="chevron-forward"
          onPress={() => openAllergenStep(allergenId)}
        />
      ))}
    </View>
  );
}
