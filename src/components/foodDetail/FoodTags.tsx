import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/display/Badge';
import { formatMinimumAge } from '@/domain/babies/formatAgeSpan';
import type { FoodDetail } from '@/services/foodService';

interface FoodTagsProps {
  detail: FoodDetail;
}

export function FoodTags({ detail }: FoodTagsProps): ReactNode {
  const { food, content } = detail;
  const minAgeMonths = content?.minAgeMonths ?? 0;
  const isLiked = detail.isLiked && detail.verdict.level !== 'dont_give';

  if (minAgeMonths === 0 && !food.isIronRich && !isLiked) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {minAgeMonths > 0 && <Badge tone="coral" label={`From ${formatMinimumAge(minAgeMonths)}`} />}
      {food.isIronRich && <Badge tone="purple" icon="barbell" label="Rich in iron" />}
      {isLiked && <Badge tone="green" icon="heart" label="Liked" />}
    </View>
  );
}
