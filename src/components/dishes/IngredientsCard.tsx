import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import type { DishIngredient } from '@/lib/types';
import { removeDuplicates } from '@/utils/collections';
import { formatIngredient } from './dishText';

function formatIngredients(ingredients: DishIngredient[]): string {
  return removeDuplicates(ingredients.map(formatIngredient)).join(', ');
}

interface IngredientsCardProps {
  ingredients: DishIngredient[];
}

export function IngredientsCard({ ingredients }: IngredientsCardProps): ReactNode {
  const contained = ingredients.filter(({ role }) => role !== 'precautionary');
  const precautionary = ingredients.filter(({ role }) => role === 'precautionary');

  if (ingredients.length === 0) return null;
  return (
    <RowGroup>
      {contained.length > 0 && (
        <ListRow title="What’s in it" subtitle={formatIngredients(contained)} />
      )}
      {precautionary.length > 0 && (
        <ListRow title="May contain" subtitle={formatIngredients(precautionary)} />
      )}
    </RowGroup>
  );
}
