import { useOpenOverlay } from '@/contexts/OverlayContext';
import type { DishForm } from '@/domain/dishes/dishForm';
import { createCustomFood, createCustomFoodDraft } from '@/domain/foods/customFood';
import { useDishActions } from '@/hooks/dishes/useDishes';
import type { CustomFood } from '@/lib/types';
import { DishSheet } from './DishSheet';
import { useConfirmFoodChange } from './useConfirmFoodChange';

interface NewDishRequest {
  title?: string;
  saveLabel?: string;
  initialValues?: Partial<DishForm>;
  newFoods?: CustomFood[];
  /** Receives the food, which is not stored yet. */
  onCreate: (food: CustomFood) => void | Promise<void>;
}

interface DishSheets {
  openNewDish: (request: NewDishRequest) => void;
  openDishEditor: (food: CustomFood) => void;
}

export function useDishSheets(): DishSheets {
  const openOverlay = useOpenOverlay();
  const { updateCustomFood } = useDishActions();
  const confirmPauseEnd = useConfirmFoodChange('Save and end the pause');

  return {
    openNewDish: ({
      title = 'New dish or product',
      saveLabel = 'Save',
      initialValues = {},
      newFoods,
      onCreate,
    }) =>
      openOverlay(
        <DishSheet
          title={title}
          saveLabel={saveLabel}
          initialValues={initialValues}
          newFoods={newFoods}
          onSave={async (draft, otherFoods) => {
            await onCreate(createCustomFood(draft, otherFoods, new Date()));
            return true;
          }}
        />,
      ),
    openDishEditor: (food) =>
      openOverlay(
        <DishSheet
          title="Edit your food"
          saveLabel="Save"
          initialValues={{ ...createCustomFoodDraft(food), savedName: food.name }}
          editedFoodId={food.id}
          onSave={(draft) => updateCustomFood(food, draft, confirmPauseEnd)}
        />,
      ),
  };
}
