import { useMemo, type ReactNode } from 'react';
import { formatFoodCaption } from '@/components/foods/foodText';
import { FoodTile } from '@/components/foods/FoodTile';
import { AppText } from '@/components/ui/display/AppText';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import type { Catalog, FoodSummary } from '@/domain/foods/catalog';
import { useFoodSearch } from '@/hooks/foods/useFoodSearch';

interface LibraryFoodResultsProps {
  catalog: Catalog;
  query: string;
  onSelect: (food: FoodSummary) => void;
}

export function LibraryFoodResults({
  catalog,
  query,
  onSelect,
}: LibraryFoodResultsProps): ReactNode {
  const library = useMemo(
    () => new Map([...catalog].filter(([, food]) => !food.custom)),
    [catalog],
  );
  const { foods } = useFoodSearch(library, query);

  if (query.trim() === '') return null;
  if (foods.length === 0)
    return <AppText color="muted">No library food matches. Try another name.</AppText>;
  return (
    <RowGroup>
      {foods.map((food) => (
        <ListRow
          key={food.id}
          title={food.name}
          titleVariant="item"
          subtitle={formatFoodCaption(food)}
          leading={<FoodTile food={food} size="small" />}
          onPress={() => onSelect(food)}
        />
      ))}
    </RowGroup>
  );
}
