import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import { useBabies } from '@/contexts/BabiesContext';
import { replaceMeals } from '@/domain/planning/replaceMeals';
import { usePlanEditor } from '@/hooks/planning/usePlanEditor';
import { useManualSync } from '@/hooks/session/useManualSync';
import type { LoadedList } from '@/services/shoppingService';
import { formatCount } from '@/utils/formatText';

interface ListNoticesProps {
  list: LoadedList;
}

export function ListNotices({
  list: { affectedMealCount, isContentMissing },
}: ListNoticesProps): ReactElement {
  const babyIds = useBabies().babies.map(({ id }) => id);
  const planEditor = usePlanEditor();
  const manualSync = useManualSync();
  const isSingle = affectedMealCount === 1;

  return (
    <View className="px-1.5">
      {affectedMealCount > 0 && (
        <Notice
          tone="yellow"
          icon="alert-circle"
          title={`${formatCount(affectedMealCount, 'planned meal needs', 'planned meals need')} a change`}
          message="Sort this out before you shop, and the list will follow."
        >
          <Button
            variant="link"
            label={isSingle ? 'Replace it' : 'Replace them'}
            className="-mb-2 self-start"
            isLoading={planEditor.isRunning}
            onPress={() =>
              planEditor.run(
                (context, options) => replaceMeals(context, babyIds, options),
                isSingle ? 'Meal replaced' : 'Meals replaced',
              )
            }
          />
        </Notice>
      )}
      {isContentMissing && (
        <Notice
          tone="blue"
          icon="cloud-offline-outline"
          message="Connect once to download the recipes, and the plan’s ingredients will appear here."
        >
          <Button
            variant="link"
            label="Try again"
            className="-mb-2 self-start"
            isLoading={manualSync.isRunning}
            onPress={manualSync.run}
          />
        </Notice>
      )}
    </View>
  );
}
