import { buildSearchIndex, type SearchIndex } from '@/utils/search';
import {
  getFoodSearchTerms,
  isSelectableFood,
  sortFoodsByName,
  type Catalog,
  type FoodSummary,
} from './catalog';

export function buildFoodIndex(catalog: Catalog): SearchIndex<FoodSummary> {
  const foods = sortFoodsByName([...catalog.values()].filter(isSelectableFood));
  return buildSearchIndex(foods, getFoodSearchTerms);
}
