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
      variant="link"
      label={`Review ${formatFoodName(food)}`}
      className="max-w-full self-start"
      onPress={() => openFoodDetail(food.id)}
    />
  ));
}
