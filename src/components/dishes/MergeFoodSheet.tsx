import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/display/AppText';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { SearchField } from '@/components/ui/forms/SearchField';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useConfirm } from '@/components/ui/overlays/useConfirm';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import type { FoodSummary } from '@/domain/foods/catalog';
import { useDishActions, useDishOptions } from '@/hooks/dishes/useDishes';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { showSuccessToast } from '@/lib/toast';
import type { CustomFood } from '@/lib/types';
import { LibraryFoodResults } from './LibraryFoodResults';
import { useConfirmFoodChange } from './useConfirmFoodChange';

interface MergeFoodSheetProps {
  food: CustomFood;
}

export function MergeFoodSheet({ food }: MergeFoodSheetProps): ReactElement {
  const { close } = useCurrentOverlay();
  const { mergeCustomFood } = useDishActions();
  const optionsQuery = useDishOptions();
  const requestConfirmation = useConfirm();
  const confirmPauseEnd = useConfirmFoodChange('Merge and end the pause');
  const [query, setQuery] = useState(food.name);

  const mergeInto = useAsyncAction(async (target: FoodSummary) => {
    const isConfirmed = await requestConfirmation({
      title: `Merge into ${target.name}?`,
      message: `Every log and reaction of “${food.name}” moves to ${target.name}. If it is avoided or paused, ${target.name} will be too. This can’t be undone.`,
      confirmLabel: 'Merge',
    });
    if (!isConfirmed) return;
    if (!(await mergeCustomFood({ sourceId: food.id, targetId: target.id }, confirmPauseEnd)))
      return;
    close();
    router.setParams({ foodId: target.id });
    showSuccessToast(`Merged into ${target.name}`);
  });

  return (
    <Sheet isFullHeight title={`Merge “${food.name}”`}>
      <AppText color="muted">Which food in our guide is it?</AppText>
      <SearchField label="Search the food guide" value={query} onChangeText={setQuery} />
      <QueryView query={optionsQuery}>
        {({ catalog }) => (
          <LibraryFoodResults catalog={catalog} query={query} onSelect={mergeInto.run} />
        )}
      </QueryView>
    </Sheet>
  );
}
