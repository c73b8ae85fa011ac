import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DownloadRetry } from '@/components/content/DownloadRetry';
import { FoodDetailContent } from '@/components/foods/FoodDetailContent';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useFoodDetail } from '@/hooks/useFoodDetail';

export default function FoodDetailScreen(): ReactElement {
  const { foodId } = useLocalSearchParams<{ foodId: string }>();
  const detailQuery = useFoodDetail(useActiveBaby().id, foodId);

  if (detailQuery.data && !detailQuery.error) {
    return (
      <Screen>
        <FoodDetailContent key={foodId} detail={detailQuery.data} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader />
      <QueryView query={detailQuery}>
        {() => <DownloadRetry title="This food isn’t on this phone" />}
      </QueryView>
    </Screen>
  );
}
