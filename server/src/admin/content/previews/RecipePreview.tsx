import type { JSX } from 'hono/jsx/jsx-runtime';
import {
  computeRecipeFields,
  listFoodIds,
  replaceIngredients,
} from '../../../content/computedFields.js';
import { DIET_LABELS, TEXTURE_LABELS } from '../../../content/labels.js';
import type { FoodInput } from '../../../content/schemas.js';
import { formatFraction } from '../../../shared/fractions.js';
import { AllergenBadges } from '../../components/AllergenBadges.js';
import { Facts } from '../../components/Facts.js';
import { Picture } from '../../components/Picture.js';
import { DishPicture } from './DishPicture.js';
import { PreviewCaption, PreviewList, PreviewText } from './PreviewParts.js';
import {
  listServingNotes,
  listVariantLines,
  type RecipeDraft,
  type SubstitutionDraft,
} from './recipeText.js';

interface RecipeProps {
  recipe: RecipeDraft;
  foodsById: Map<string, FoodInput>;
}

interface RecipePreviewProps extends RecipeProps {
  /** Empty for a new recipe. */
  recipeId: string;
}

function DishScene({ recipeId, recipe, foodsById }: RecipePreviewProps): JSX.Element {
  const featuredFoods = recipe.featuredFoodIds.flatMap((foodId) => foodsById.get(foodId) ?? []);
  return (
    <div class="preview-dish">
      <DishPicture recipeId={recipeId} recipe={recipe} />
      {featuredFoods.map((food) => (
        <Picture id={food.illustrationId} color={food.color} />
      ))}
    </div>
  );
}

interface ComputedFactsProps extends RecipeProps {
  substitutions?: SubstitutionDraft[];
}

function ComputedFacts({ recipe, foodsById, substitutions = [] }: ComputedFactsProps): JSX.Element {
  const ingredients = replaceIngredients(recipe.ingredients, substitutions);
  const foodIds = listFoodIds({ ingredients });
  if (foodIds.length === 0 || !foodIds.every((foodId) => foodsById.has(foodId))) {
    return <p class="muted">Link the ingredients to foods to see the allergens and minimum age.</p>;
  }
  const outline = { stage: recipe.stage ?? 1, ingredients };
  const { allergenIds, minAgeMonths, diet } = computeRecipeFields(outline, foodsById);
  const valuesByLabel = {
    Allergens: <AllergenBadges allergenIds={allergenIds} />,
    'Minimum age': `${minAgeMonths} months`,
    Diet: DIET_LABELS[diet],
  };
  return <Facts valuesByLabel={valuesByLabel} />;
}

function Ingredient({ qty, unit, name }: RecipeDraft['ingredients'][number]): JSX.Element {
  const quantityText = typeof qty === 'number' ? formatFraction(qty) : qty;
  return (
    <>
      <strong>{`${quantityText} ${unit}`.trim()}</strong> {name}
    </>
  );
}

interface VariantProps extends RecipeProps {
  substitution: SubstitutionDraft;
}

function Variant({ recipe, foodsById, substitution }: VariantProps): JSX.Element {
  return (
    <div class="preview-variant">
      <div class="preview-section">
        <h4>Instead of {substitution.replacedTerm || 'an ingredient'}</h4>
        <p>
          <Ingredient {...substitution} />
        </p>
      </div>
      <ComputedFacts recipe={recipe} substitutions={[substitution]} foodsById={foodsById} />
      <PreviewList title="The text then reads" lines={listVariantLines(recipe, substitution)} />
    </div>
  );
}

function CombinedVariant({ recipe, foodsById }: RecipeProps): JSX.Element | null {
  const { substitutions } = recipe;
  if (new Set(substitutions.map(({ replacedFoodId }) => replacedFoodId)).size < 2) return null;
  return (
    <div class="preview-variant">
      <h4>With the substitutes together</h4>
      <ComputedFacts recipe={recipe} substitutions={substitutions} foodsById={foodsById} />
    </div>
  );
}

export function RecipePreview(props: RecipePreviewProps): JSX.Element {
  const { recipe } = props;
  const namedIngredients = recipe.ingredients.filter(({ name }) => name !== '');
  const captionParts = [
    recipe.prepMinutes !== '' && `${recipe.prepMinutes} min`,
    recipe.baseServings !== '' && `Serves ${recipe.baseServings}`,
    ...recipe.textures.map((texture) => TEXTURE_LABELS[texture]),
    recipe.isFreezable && 'Freezes well',
  ];
  return (
    <>
      <div class="preview-hero" data-tone="coral">
        <DishScene {...props} />
      </div>
      <h3>{recipe.title || 'Untitled recipe'}</h3>
      <PreviewCaption parts={captionParts} />
      <ComputedFacts {...props} />
      <PreviewList
        title="Ingredients"
        lines={namedIngredients.map((row) => (
          <Ingredient {...row} />
        ))}
      />
      <PreviewList title="Steps" lines={recipe.steps} isNumbered />
      <PreviewList title="How to serve it" lines={listServingNotes(recipe)} />
      <PreviewText title="Storage" text={recipe.storageNote} />
      {recipe.substitutions.map((substitution) => (
        <Variant {...props} substitution={substitution} />
      ))}
      <CombinedVariant {...props} />
    </>
  );
}
