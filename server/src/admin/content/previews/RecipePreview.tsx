import type { JSX } from 'hono/jsx/jsx-runtime';
import {
  computeRecipeFields,
  listFoodIds,
  type RecipeOutline,
} from '../../../content/computedFields.js';
import type { FoodInput } from '../../../content/schemas.js';
import { AllergenBadges } from '../../components/AllergenBadges.js';
import { Facts } from '../../components/Facts.js';
import { Picture } from '../../components/Picture.js';
import type { FormValues } from '../../forms/fields.js';
import { getText } from '../../forms/formValues.js';
import { DIET_LABELS } from '../../labels.js';

interface RecipePreviewProps {
  values: FormValues;
  recipe: RecipeOutline & { featuredFoodIds: string[] };
  foodsById: Map<string, FoodInput>;
}

function ComputedFacts({ recipe, foodsById }: Omit<RecipePreviewProps, 'values'>): JSX.Element {
  const foodIds = listFoodIds(recipe);
  if (foodIds.length === 0 || !foodIds.every((foodId) => foodsById.has(foodId))) {
    return <p class="muted">Link the ingredients to foods to see the allergens and minimum age.</p>;
  }
  const { allergenIds, minAgeMonths, diet } = computeRecipeFields(recipe, foodsById);
  const valuesByLabel = {
    Allergens: <AllergenBadges allergenIds={allergenIds} />,
    'Minimum age': `${minAgeMonths} months`,
    Diet: DIET_LABELS[diet],
  };
  return (
    <>
      <Facts valuesByLabel={valuesByLabel} />
      <p class="caption">Worked out from the stage and the linked foods.</p>
    </>
  );
}

export function RecipePreview({ values, recipe, foodsById }: RecipePreviewProps): JSX.Element {
  const featuredFoods = recipe.featuredFoodIds.flatMap((foodId) => foodsById.get(foodId) ?? []);
  return (
    <>
      <div class="preview-hero" data-tone="coral">
        <div class="preview-dish">
          <Picture
            set="dishes"
            id={getText(values, 'dishShape')}
            color={getText(values, 'color')}
          />
          {featuredFoods.map((food) => (
            <Picture id={food.illustrationId} color={food.color} />
          ))}
        </div>
      </div>
      <h3>{values.get('title') || 'Untitled recipe'}</h3>
      <ComputedFacts recipe={recipe} foodsById={foodsById} />
    </>
  );
}
