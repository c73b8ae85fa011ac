import type { ReactElement } from 'react';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import type { AvoidanceChange, AvoidedFood } from '@/domain/foods/avoidance';
import { useHasJustChanged } from '@/hooks/ui/useHasJustChanged';
import { AvoidedFoodRow } from './AvoidedFoodRow';

interface AvoidedFoodListProps {
  avoidedFoods: AvoidedFood[];
  onChange: (change: AvoidanceChange) => void;
}

export function AvoidedFoodList({ avoidedFoods, onChange }: AvoidedFoodListProps): ReactElement {
  // After a removal, the next row's button moves under the finger.
  const hasCountJustChanged = useHasJustChanged(avoidedFoods.length);

  return (
    <RowGroup>
      {avoidedFoods.map((avoided) => (
        <AvoidedFoodRow
          key={avoided.food.id}
          {...avoided}
          canRemove={!hasCountJustChanged}
          onChange={(avoidance) => onChange({ food: avoided.food, avoidance })}
        />
      ))}
    </RowGroup>
  );
}
