import { listFoodIds } from '../../../content/computedFields.js';
import { formatAllergens, STAGE_LABELS } from '../../../content/labels.js';
import { loadRecipeFoods } from '../../../content/recipeFoods.js';
import { RECIPE_LIST_LIMITS, slugSchema } from '../../../content/schemas.js';
import { DEFAULT_TINT } from '../../pictures.js';
import type { ContentDefinition, ItemDrafts } from '../definition.js';
import { DishPicture } from '../previews/DishPicture.js';
import { RecipePreview } from '../previews/RecipePreview.js';
import { createRecipeFields } from './recipeFields.js';
import { loadLinkTargets, STAGE_AND_ACCESS_FILTERS } from './sharedFields.js';

/** An ingredient takes the place of a pictured food that has left the recipe. */
function resolveFeaturedFoodIds(recipe: ItemDrafts['recipes']): string[] {
  // A link that names no food still holds its typed text.
  const ingredientIds = listFoodIds(recipe).filter((id) => slugSchema.safeParse(id).success);
  const chosenIds = recipe.featuredFoodIds.filter((foodId) => foodId !== '');
  if (chosenIds.length === 0) return ingredientIds.slice(0, RECIPE_LIST_LIMITS.featuredFoodIds);
  const unusedIds = ingredientIds.filter((foodId) => !chosenIds.includes(foodId));
  return chosenIds.flatMap((foodId) =>
    ingredientIds.includes(foodId) ? foodId : (unusedIds.shift() ?? []),
  );
}

export const recipeDefinition: ContentDefinition<'recipes'> = {
  type: 'recipes',
  label: 'Recipes',
  noun: 'recipe',
  description: 'From first purées to family meals.',
  icon: 'restaurant',
  tone: 'coral',
  emptyPictureId: 'pot_of_food',
  filters: STAGE_AND_ACCESS_FILTERS,
  initialValues: {
    audience: 'baby',
    needsCooking: true,
    ingredients: [{ qty: '', unit: '', name: '', gramsPerCup: null, foodId: null }],
    steps: [''],
    refrigeratorDays: 0,
    dishShape: 'puree_bowl',
    color: DEFAULT_TINT,
    reviewerRole: 'dietitian',
  },
  withdrawalWarning: 'It will leave every phone, and parents’ favorites too.',
  summarizeItem: ({ data, computedFields }) => ({
    tile: <DishPicture recipeId={data.id} recipe={data} />,
    details: [
      STAGE_LABELS[data.stage],
      `${data.prepMinutes} min`,
      formatAllergens(computedFields?.allergenIds ?? []),
    ],
  }),
  loadFields: async ({ client, stored }) =>
    createRecipeFields(await loadLinkTargets(client, 'foods', 'food'), stored?.id),
  deriveFields: (recipe) => ({ featuredFoodIds: resolveFeaturedFoodIds(recipe) }),
  async renderPreview(draft, { client, stored }) {
    const recipe = { ...draft, featuredFoodIds: resolveFeaturedFoodIds(draft) };
    const ingredients = [...recipe.ingredients, ...recipe.substitutions];
    const foods = await loadRecipeFoods(client, [{ ingredients }]);
    return <RecipePreview recipeId={stored?.id ?? ''} recipe={recipe} foodsById={foods} />;
  },
};
