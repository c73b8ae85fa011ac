import { useCallback, useState } from 'react';
import type { RecipeFilter } from '@/domain/recipes/recipeFilter';

/**
 * Holds the parent's filter until `defaultFilter` changes in value, so that a filter chosen
 * earlier never lets a new allergy or pause through.
 */
export function useRecipeFilter(
  defaultFilter: RecipeFilter,
): [filter: RecipeFilter, setFilter: (filter: RecipeFilter) => void] {
  const defaultKey = JSON.stringify(defaultFilter);
  const [selection, setSelection] = useState({ defaultKey, filter: defaultFilter });
  const setFilter = useCallback(
    (filter: RecipeFilter) => setSelection({ defaultKey, filter }),
    [defaultKey],
  );

  return [selection.defaultKey === defaultKey ? selection.filter : defaultFilter, setFilter];
}
