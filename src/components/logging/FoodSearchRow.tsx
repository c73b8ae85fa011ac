import type { ReactElement } from 'react';
import { FoodRow } from '@/components/foods/FoodRow';
import { VerdictBadge } from '@/components/foods/VerdictBadge';
import { Icon } from '@/components/ui/display/Icon';
import { memoByValue } from '@/components/ui/memoByValue';
import type { FoodSummary } from '@/domain/foods/catalog';
import { needsAttention, type Verdict } from '@/domain/foods/verdict';

interface FoodSearchRowProps {
  food: FoodSummary;
  /** Undefined while the meal has no baby. */
  verdict: Verdict | undefined;
  onSelect: (foodId: string) => void;
}

export const FoodSearchRow = memoByValue(function FoodSearchRow({
  food,
  verdict,
  onSelect,
}: FoodSearchRowProps): ReactElement {
  return (
    <FoodRow
      food={food}
      badge={verdict && needsAttention(verdict) && <VerdictBadge verdict={verdict} />}
      trailing={<Icon name="add-circle-outline" size={24} color="link" />}
      onPress={() => onSelect(food.id)}
    />
  );
});
