import type { ReactElement } from 'react';
import { useDishSheets } from '@/components/dishes/useDishSheets';
import { Button } from '@/components/ui/buttons/Button';
import { createIngredient } from '@/domain/foods/dishIngredients';
import type { Meal } from '@/domain/logging/meals';
import { useDishActions } from '@/hooks/dishes/useDishes';

interface SaveAsDishButtonProps {
  meal: Meal;
}

export function SaveAsDishButton({ meal }: SaveAsDishButtonProps): ReactElement {
  const { openNewDish } = useDishSheets();
  const { saveMealAsDish } = useDishActions();

  function openSheet(): void {
    openNewDish({
      title: 'Save as a dish',
      initialValues: { ingredients: meal.entries.map(({ food }) => createIngredient(food)) },
      onCreate: (dish) => saveMealAsDish(meal.logIds, dish),
    });
  }

  return <Button variant="link" label="Save as a dish" onPress={openSheet} />;
}
