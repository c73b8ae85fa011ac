import type { ReactNode } from 'react';
import { formatFoodList } from '@/components/foods/foodText';
import { Button } from '@/components/ui/buttons/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import type { FoodStatus } from '@/domain/foods/foodStatus';
import { hasExclusion } from '@/domain/foods/warnings';
import { openFoodDetail } from '@/lib/navigation';

interface ExcludedFoodsNoticeProps {
  foods: FoodStatus[];
}

/** Resuming an allergen does not end the pause of the food that caused the reaction. */
export function ExcludedFoodsNotice({ foods }: ExcludedFoodsNoticeProps): ReactNode {
  const excludedFoods = foods
    .filter(({ warnings }) => hasExclusion(warnings.filter(({ type }) => type === 'food')))
    .map(({ food }) => food);

  if (excludedFoods.length === 0) return null;
  return (
    <Notice
      tone="yellow"
      icon="pause-circle"
      title={`On hold in Foods: ${formatFoodList(excludedFoods)}`}
      message="A paused or avoided food stays that way until you change it on its own page."
    >
      {excludedFoods.map((food) => (
        <Button
          key={food.id}
          variant="link"
          label={`Review ${food.name.toLowerCase()}`}
          className="self-start"
          onPress={() => openFoodDetail(food.id)}
        />
      ))}
    </Notice>
  );
}
