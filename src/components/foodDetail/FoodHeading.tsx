import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AllergenIllustration } from '@/components/illustrations/AllergenIllustration';
import { AppText } from '@/components/ui/display/AppText';
import { Badge } from '@/components/ui/display/Badge';
import { Chip } from '@/components/ui/forms/Chip';
import { hasExclusion } from '@/domain/foods/warnings';
import { openAllergenStep } from '@/lib/navigation';
import type { FoodDetail } from '@/services/foodService';
import { formatMinimumAge } from '@/domain/babies/formatAgeSpan';
import { formatAllergenList } from '@/utils/formatText';
import { ALLERGEN_STATE_LABELS } from '@/utils/labels';

interface FoodHeadingProps {
  detail: FoodDetail;
}

export function FoodHeading({ detail }: FoodHeadingProps): ReactElement {
  const { food, content, allergenStatuses } = detail;

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5">
        <AppText role="heading" variant="title" color="heading" className="shrink">
          {food.name}
        </AppText>
        <View className="max-w-full flex-row flex-wrap gap-1.5">
          {content && (
            <Badge tone="coral" label={`From ${formatMinimumAge(content.minAgeMonths)}`} />
          )}
          {food.isIronRich && <Badge tone="purple" icon="barbell" label="Rich in iron" />}
          {detail.isLiked && !hasExclusion(detail.warnings) && (
            <Badge tone="green" icon="heart" label="Liked" />
          )}
        </View>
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
