import type { ReactElement } from 'react';
import { FoodIllustration } from '@/components/illustrations/FoodIllustration';
import { Chip } from '@/components/ui/forms/Chip';
import type { FoodSummary } from '@/domain/foods/catalog';
import { openFoodDetail } from '@/lib/navigation';

interface FoodChipProps {
  food: FoodSummary;
}

export function FoodChip({ food }: FoodChipProps): ReactElement {
  return (
    <Chip
      label={food.name}
      leading={<FoodIllustration food={food} size={22} />}
      onPress={() => openFoodDetail(food.id)}
    />
  );
}
