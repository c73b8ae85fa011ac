import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/display/AppText';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Section } from '@/components/ui/layout/Section';
import type { LinkedIngredient } from '@/domain/recipes/recipeDetail';
import { formatScaledQuantity } from '@/domain/recipes/recipeScaling';
import { useMeasurementSystem } from '@/hooks/recipes/useMeasurementSystem';
import { parseServingsParameter } from '@/lib/recipeNavigation';
import type { Audience, Recipe } from '@/lib/types';
import { IngredientRow } from './IngredientRow';
import { MeasurementSwitch } from './MeasurementSwitch';
import { ServingsScaler } from './ServingsScaler';

const SERVING_SIZE_NOTES: Record<Audience, string> = {
  baby: 'Servings are child-size.',
  family: 'Servings are adult-size, so your baby needs only a little.',
};

interface RecipeIngredientsProps {
  recipe: Recipe;
  ingredients: LinkedIngredient[];
}

export function RecipeIngredients({ recipe, ingredients }: RecipeIngredientsProps): ReactElement {
  const parameters = useLocalSearchParams<{ servings?: string }>();
  const [servings, setServings] = useState(
    parseServingsParameter(parameters.servings) ?? recipe.baseServings,
  );
  const [system] = useMeasurementSystem();

  return (
    <Section
      title="Ingredients"
      action={<ServingsScaler servings={servings} onChange={setServings} />}
    >
      <MeasurementSwitch />
      <RowGroup>
        {ingredients.map((ingredient, index) => (
          <IngredientRow
            key={`${index}:${ingredient.name}`}
            ingredient={ingredient}
            quantity={formatScaledQuantity(ingredient, recipe.baseServings, servings, system)}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="muted">
        {SERVING_SIZE_NOTES[recipe.audience]} Check the labels of packaged foods for allergens.
      </AppText>
    </Section>
  );
}
