import { useMemo, type ReactNode } from 'react';
import { FoodRow } from '@/components/foods/FoodRow';
import { AppText } from '@/components/ui/display/AppText';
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
        <FoodRow
          key={food.id}
          food={food}

          onPress={() => onSelect(food)}
        />
      ))}
    </RowGroup>
  );
}
