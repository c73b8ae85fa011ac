import type { Catalog, FoodSummary } from '@/domain/foods/catalog';
import { buildFoodIndex } from '@/domain/foods/foodIndex';
import { searchFoodIndex } from '@/domain/foods/foodSearch';
import { listExactMatches } from '@/utils/search';

const MAX_RESULT_COUNT = 12;

interface FoodSearch {
  foods: FoodSummary[];
  /** True when `foods` are only what `query` may mean. */
  isNearMatch: boolean;
  hasExactMatch: boolean;
}

export function useFoodSearch(catalog: Catalog, query: string): FoodSearch {
  const index = buildFoodIndex(catalog);
  const { matches, nearMatches } = searchFoodIndex(index, query, (food) => food.allergenIds);

  return {
    foods: [...matches, ...nearMatches].slice(0, MAX_RESULT_COUNT),
    isNearMatch: nearMatches.length > 0,
    hasExactMatch: listExactMatches(index, query).length > 0,
  };
}
