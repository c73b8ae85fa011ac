import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/display/Badge';
import { formatMinimumAge } from '@/domain/babies/formatAgeSpan';
import type { FoodDetail } from '@/services/foodService';

interface FoodTagsProps {
  detail: FoodDetail;
}

export function FoodTags({ detail }: FoodTagsProps): ReactElement {
  const { food, content } = detail;

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {content && content.minAgeMonths > 0 && (
        <Badge tone="coral" label={`From ${formatMinimumAge(content.minAgeMonths)}`} />
      )}
      {food.isIronRich && <Badge tone="purple" icon="barbell" label="Rich in iron" />}
      {detail.isLiked && detail.verdict.level !== 'dont_give' && (
        <Badge tone="green" icon="heart" label="Liked" />
      )}
    </View>
  );
}
