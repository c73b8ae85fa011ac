import { memoizeByIdentity } from '@/utils/memoize';
import { buildSearchIndex, type SearchIndex } from '@/utils/search';
import { getFoodSearchTerms, listSelectableFoods, type Catalog, type FoodSummary } from './catalog';

export const buildFoodIndex = memoizeByIdentity((catalog: Catalog): SearchIndex<FoodSummary> =>
  buildSearchIndex(listSelectableFoods(catalog), getFoodSearchTerms),
);
