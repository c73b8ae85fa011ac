import type { JSX } from 'hono/jsx/jsx-runtime';
import { computeRecipeFields, listFoodIds } from '../../../content/computedFields.js';
import { DIET_LABELS, TEXTURE_LABELS } from '../../../content/labels.js';
import type { FoodInput } from '../../../content/schemas.js';
import { AllergenBadges } from '../../components/AllergenBadges.js';
import { Facts } from '../../components/Facts.js';
import { Picture } from '../../components/Picture.js';
import { PreviewCaption, PreviewList, PreviewText } from './PreviewParts.js';
import {
  formatIngredient,
  listServingNotes,
  listVariantLines,
  type RecipeDraft,
  type SubstitutionDraft,
} from './recipeText.js';

interface RecipePreviewProps {
  recipe: RecipeDraft;
  foodsById: Map<string, FoodInput>;
}

function DishPicture({ recipe, foodsById }: RecipePreviewProps): JSX.Element {
  const featuredFoods = recipe.featuredFoodIds.flatMap((foodId) => foodsById.get(foodId) ?? []);
  return (
    <div class="preview-dish">
      <Picture set="dishes" id={recipe.dishShape} color={recipe.color} />
      {featuredFoods.map((food) => (
        <Picture id={food.illustrationId} color={food.color} />
      ))}
    </div>
  );
}

function ComputedFacts({ recipe, foodsById }: RecipePreviewProps): JSX.Element {
  const foodIds = listFoodIds(recipe);
  if (foodIds.length === 0 || !foodIds.every((foodId) => foodsById.has(foodId))) {
    return <p class="muted">Link the ingredients to foods to see the allergens and minimum age.</p>;
  }
  const outline = { stage: recipe.stage ?? 1, ingredients: recipe.ingredients };
  const { allergenIds, minAgeMonths, diet } = computeRecipeFields(outline, foodsById);
  const valuesByLabel = {
    Allergens: <AllergenBadges allergenIds={allergenIds} />,
    'Minimum age': `${minAgeMonths} months`,
    Diet: DIET_LABELS[diet],
  };
  return <Facts valuesByLabel={valuesByLabel} />;
}

interface VariantProps extends RecipePreviewProps {
  substitution: SubstitutionDraft;
}

function Variant({ recipe, foodsById, substitution }: VariantProps): JSX.Element {
  const ingredients = recipe.ingredients.map((row) =>
    row.foodId === substitution.replacedFoodId ? substitution : row,
  );
  const replacedName = foodsById.get(substitution.replacedFoodId)?.name ?? 'an ingredient';
  return (
    <div class="preview-variant">
      <PreviewText
        title={`Instead of ${replacedName.toLowerCase()}`}
        text={formatIngredient(substitution)}
      />
      <ComputedFacts recipe={{ ...recipe, ingredients }} foodsById={foodsById} />
      <PreviewList title="The text then reads" lines={listVariantLines(recipe, substitution)} />
    </div>
  );
}

export function RecipePreview(props: RecipePreviewProps): JSX.Element {
  const { recipe } = props;
  const captionParts = [
    recipe.prepMinutes !== '' && `${recipe.prepMinutes} min`,
    recipe.baseServings !== '' && `Serves ${recipe.baseServings}`,
    ...recipe.textures.map((texture) => TEXTURE_LABELS[texture]),
    recipe.isFreezable && 'Freezes well',
  ];
  return (
    <>
      <div class="preview-hero" data-tone="coral">
        <DishPicture {...props} />
      </div>
      <h3>{recipe.title || 'Untitled recipe'}</h3>
      <PreviewCaption parts={captionParts} />
      <ComputedFacts {...props} />
      <PreviewList title="Ingredients" lines={recipe.ingredients.map(formatIngredient)} />
      <PreviewList title="Steps" lines={recipe.steps} isNumbered />
      <PreviewList title="How to serve it" lines={listServingNotes(recipe)} />
      <PreviewText title="Storage" text={recipe.storageNote} />
      {recipe.substitutions.map((substitution) => (
        <Variant {...props} substitution={substitution} />
      ))}
    </>
  );
}
