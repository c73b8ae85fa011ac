import type { ReactElement } from 'react';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import { useDishActions, useDishOptions, useIsFoodUsed } from '@/hooks/dishes/useDishes';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { navigateBack } from '@/lib/navigation';
import { showSuccessToast } from '@/lib/toast';
import type { CustomFood } from '@/lib/types';
import { getKnownGroup } from '@/domain/foods/catalog';
import { findLibraryDuplicate } from '@/domain/foods/customDuplicates';
import { FOOD_GROUP_LABELS } from '@/utils/labels';
import { MergeFoodSheet } from './MergeFoodSheet';
import { useDishSheets } from './useDishSheets';

interface CustomFoodActionsProps {
  food: CustomFood;
}

export function CustomFoodActions({ food }: CustomFoodActionsProps): ReactElement {
  const openOverlay = useOpenOverlay();
  const { openDishEditor } = useDishSheets();
  const { setCustomFoodStatus } = useDishActions();
  const { data: isUsed = true } = useIsFoodUsed(food.id);
  const catalog = useDishOptions().data?.catalog;
  const libraryFood = catalog && findLibraryDuplicate(catalog, food.id);
  const isActive = food.status === 'active';

  const restoreFood = useAsyncAction(() => setCustomFoodStatus(food.id, 'active'));
  const archiveFood = useAsyncAction(() => setCustomFoodStatus(food.id, 'archived'));
  const deleteFood = useAsyncAction(async () => {
    await setCustomFoodStatus(food.id, 'deleted');
    navigateBack();
    showSuccessToast('Food deleted', { label: 'Undo', onPress: restoreFood.run });
  });

  return (
    <RowGroup>
      <ListRow
        title={`Your own food · ${FOOD_GROUP_LABELS[getKnownGroup(food)]}`}
        subtitle="Change its name, ingredients or allergens"
        leading={<IconTile icon="create" tone="coral" />}
        onPress={() => openDishEditor(food)}
      />
      <ListRow
        title="Merge with a food in our guide"
        subtitle={
          libraryFood
            ? `We have ${libraryFood.name} too. Merge if yours is the same.`
            : 'For a typo or a duplicate'
        }
        leading={<IconTile icon="git-merge" tone="blue" />}
        onPress={() => openOverlay(<MergeFoodSheet food={food} />)}
      />
      {!isActive && (
        <ListRow
          title="Restore"
          subtitle="It’s hidden from search and the Log sheet"
          leading={<IconTile icon="arrow-undo" tone="green" />}
          trailing={null}
          onPress={restoreFood.run}
        />
      )}
      {isActive && isUsed && (
        <ListRow
          title="Archive"
          subtitle="Hides it from search. Its logs stay."
          leading={<IconTile icon="archive" tone="yellow" />}
          trailing={null}
          onPress={archiveFood.run}
        />
      )}
      {isActive && !isUsed && (
        <ListRow
          title="Delete this food"
          titleColor="red"
          leading={<IconTile icon="trash" tone="red" />}
          trailing={null}
          onPress={deleteFood.run}
        />
      )}
    </RowGroup>
  );
}
