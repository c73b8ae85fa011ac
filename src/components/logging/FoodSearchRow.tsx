import type { ReactElement } from 'react';
import { formatFoodCaption } from '@/components/foods/foodText';
import { FoodTile } from '@/components/foods/FoodTile';
import { VerdictBadge } from '@/components/foods/VerdictBadge';
import { Icon } from '@/components/ui/display/Icon';
import { ListRow } from '@/components/ui/layout/ListRow';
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
    <ListRow
      title={food.name}
      titleVariant="item"
      subtitle={formatFoodCaption(food)}
      badge={verdict && needsAttention(verdict) && <VerdictBadge verdict={verdict} />}
      leading={<FoodTile food={food} size="small" />}
      trailing={<Icon name="add-circle-outline" size={24} color="link" />}
      onPress={() => onSelect(food.id)}
    />
  );
});
