import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DetailScreen } from '@/components/content/DetailScreen';
import { DownloadRetry } from '@/components/content/DownloadRetry';
import { FoodDetailContent } from '@/components/foodDetail/FoodDetailContent';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useFoodDetail } from '@/hooks/foodDetail/useFoodDetail';

export default function FoodDetailScreen(): ReactElement {
  const { foodId } = useLocalSearchParams<{ foodId: string }>();
  const detailQuery = useFoodDetail(useActiveBaby().id, foodId);

  return (
    <DetailScreen
      query={detailQuery}
      missingState={<DownloadRetry title="This food isn’t on this phone" />}
    >
      {(detail) => <FoodDetailContent key={foodId} detail={detail} />}
    </DetailScreen>
  );
}
