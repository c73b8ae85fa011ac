import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { createDishForm, resolveDish, validateDish, type DishForm } from '@/domain/dishes/dishForm';
import { addCustomFoods, listCustomFoods } from '@/domain/foods/catalog';
import type { CustomFoodDraft } from '@/domain/foods/customFood';
import { useDishOptions } from '@/hooks/dishes/useDishes';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useDraftForm } from '@/hooks/ui/useDraftForm';
import type { CustomFood } from '@/lib/types';
import { DishFields } from './DishFields';

interface DishSheetProps {
  title: string;
  saveLabel: string;
  initialValues: Partial<DishForm>;
  editedFoodId?: string;
  /** The foods that the Log sheet has not stored yet. */
  newFoods?: CustomFood[];
  /** Resolves to false to keep the sheet open. */
  onSave: (draft: CustomFoodDraft, otherFoods: CustomFood[]) => Promise<boolean>;
}

export function DishSheet({
  title,
  saveLabel,
  initialValues,
  editedFoodId,
  newFoods = [],
  onSave,
}: DishSheetProps): ReactElement {
  const { close } = useCurrentOverlay();
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const query = useDishOptions();
  const options = query.data && {
    ...query.data,
    catalog: addCustomFoods(query.data.catalog, newFoods),
  };
  const otherFoods = (options ? listCustomFoods(options.catalog) : []).filter(
    ({ id }) => id !== editedFoodId,
  );
  const form = useDraftForm(createDishForm(initialValues), (values) =>
    options ? validateDish(resolveDish(options, values), otherFoods) : {},
  );

  async function saveValues(values: DishForm): Promise<void> {
    if (options && (await onSave(resolveDish(options, values).draft, otherFoods))) close();
  }

  const save = useAsyncAction(() =>
    form.submit(saveValues, () => scrollRef.current?.scrollTo({ y: 0 })),
  );

  return (
    <Sheet
      isFullHeight
      title={title}
      hasUnsavedChanges={form.hasChanges}
      scrollRef={scrollRef}
      footer={
        <Button
          label={saveLabel}
          isDisabled={!options}
          isLoading={save.isRunning}
          onPress={save.run}
        />
      }
    >
      <QueryView query={{ ...query, data: options }}>
        {(loadedOptions) => <DishFields form={form} options={loadedOptions} />}
      </QueryView>
    </Sheet>
  );
}
