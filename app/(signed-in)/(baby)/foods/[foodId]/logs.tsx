import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LogList } from '@/components/logging/LogList';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useFoodDetail } from '@/hooks/foodDetail/useFoodDetail';

export default function FoodLogsScreen(): ReactElement {
  const { foodId } = useLocalSearchParams<{ foodId: string }>();
  const detailQuery = useFoodDetail(useActiveBaby().id, foodId);

  return (
    <Screen>
      <ScreenHeader title={detailQuery.data?.food.name} />
      <QueryView query={detailQuery}>
        {(detail) => <LogList entries={detail?.entries ?? []} />}
      </QueryView>
    </Screen>
  );
}
