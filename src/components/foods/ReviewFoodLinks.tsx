import type { ReactNode } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import type { FoodSummary } from '@/domain/foods/catalog';
import { formatFoodName } from '@/domain/foods/verdictText';
import { openFoodDetail } from '@/lib/navigation';

interface ReviewFoodLinksProps {
  foods: FoodSummary[];
}

/** Links to the pages on which a food's pause or avoidance can be ended. */
export function ReviewFoodLinks({ foods }: ReviewFoodLinksProps): ReactNode {
  return foods.map((food) => (
    <Button
      key={food.id}
      variant="outline"
      label={`Review ${formatFoodName(food)}`}
      className="mt-2 bg-surface"
      onPress={() => openFoodDetail(food.id)}
    />
  ));
}
