import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import {
  createFoodContent,
  createVariantContent,
  listMealChoices,
} from '@/domain/planning/mealChoices';
import type { PlanContext } from '@/domain/planning/planContext';
import type { MealContent } from '@/domain/planning/plannedMeals';
import type { SlotTarget } from '@/domain/planning/slotRecords';
import { searchRecipes } from '@/domain/recipes/recipeSearch';
import { useFoodSearch } from '@/hooks/foods/useFoodSearch';
import { useSearchableRecipes } from '@/hooks/tracker/useSearchableRecipes';
import { sortByKeys } from '@/utils/collections';
import { MealChoiceList } from './MealChoiceList';

const MAX_FOOD_COUNT = 4;
const MAX_RECIPE_COUNT = 12;

interface MealSearchResultsProps {
  context: PlanContext;
  babyId: string;
  target: SlotTarget;
  query: string;
  includesRecipes: boolean;
  onSelect: (content: MealContent) => void;
}

export function MealSearchResults({
  context,
  babyId,
  target,
  query,
  includesRecipes,
  onSelect,
}: MealSearchResultsProps): ReactElement {
  const foodSearch = useFoodSearch(context.catalog, query);
  const recipeCatalog = useSearchableRecipes(babyId, includesRecipes).data;
  const areRecipesPending = includesRecipes && recipeCatalog === undefined;
  const recipeSearch = recipeCatalog && searchRecipes(recipeCatalog.index, query);
  const foodContents = foodSearch.foods
    .slice(0, includesRecipes ? MAX_FOOD_COUNT : undefined)
    .map(({ id }) => createFoodContent(context, id, target.date));
  const recipeContents = sortByKeys(recipeSearch?.listings ?? [], ({ isLocked }) => [
    Number(isLocked),
  ])
    .slice(0, MAX_RECIPE_COUNT)
    .flatMap(({ recipe }) => context.recipesById.get(recipe.id) ?? [])
    .map((recipe) => createVariantContent(context, target, recipe));

  if (!areRecipesPending && foodContents.length + recipeContents.length === 0) {
    return (
      <EmptyState
        pictureId="magnifying_glass"
        tone="blue"
        title="Nothing by that name"
        message="Try another word. To plan a dish of your own, first add it in Foods."
      />
    );
  }
  return (
    <>
      <MealChoiceList
        title={foodSearch.isNearMatch ? 'Did you mean' : 'Foods and dishes'}
        choices={listMealChoices(context, target, foodContents)}
        onSelect={onSelect}
      />
      <MealChoiceList
        title={recipeSearch?.isNearMatch ? 'Similar recipes' : 'Recipes'}
        choices={listMealChoices(context, target, recipeContents)}
        onSelect={onSelect}
      />
    </>
  );
}
