import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AllergenIllustration } from '@/components/illustrations/AllergenIllustration';
import { Badge } from '@/components/ui/display/Badge';
import { Chip } from '@/components/ui/forms/Chip';
import { openAllergenStep } from '@/lib/navigation';
import type { FoodDetail } from '@/services/foodService';
import { formatMinimumAge } from '@/domain/babies/formatAgeSpan';
import { formatAllergenList } from '@/utils/formatText';
import { ALLERGEN_STATE_LABELS } from '@/utils/labels';

interface FoodTagsProps {
  detail: FoodDetail;
}

export function FoodTags({ detail }: FoodTagsProps): ReactElement {
  const { food, content, allergenStatuses } = detail;

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap gap-1.5">
        {content && content.minAgeMonths > 0 && (
          <Badge tone="coral" label={`From ${formatMinimumAge(content.minAgeMonths)}`} />
        )}
        {food.isIronRich && <Badge tone="purple" icon="barbell" label="Rich in iron" />}
        {detail.isLiked && detail.verdict.level !== 'dont_give' && (
          <Badge tone="green" icon="heart" label="Liked" />
        )}
      </View>
      {allergenStatuses.length > 0 && (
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
      )}
    </View>
  );
}
