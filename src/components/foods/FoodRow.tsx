import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '@/components/ui/layout/ListRow';
import type { FoodSummary } from '@/domain/foods/catalog';
import { formatFoodCaption } from './foodText';
import { FoodTile } from './FoodTile';

interface FoodRowProps extends Pick<ListRowProps, 'subtitle' | 'badge' | 'trailing' | 'onPress'> {
  food: FoodSummary;
}

/** A food among the results of a search. */
export function FoodRow({
  food,
  subtitle = formatFoodCaption(food),
  ...rowProps
}: FoodRowProps): ReactElement {
  return (
    <ListRow
      title={food.name}
      titleVariant="item"
      subtitle={subtitle}
      leading={<FoodTile food={food} size="small" />}
      {...rowProps}
    />
  );
}
