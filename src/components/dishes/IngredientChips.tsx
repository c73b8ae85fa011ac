import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FoodIllustration } from '@/components/illustrations/FoodIllustration';
import { Chip } from '@/components/ui/forms/Chip';
import { getFood, type Catalog } from '@/domain/foods/catalog';
import { getIngredientKey } from '@/domain/foods/dishIngredients';
import type { DishIngredient } from '@/lib/types';
import { formatIngredient } from './dishText';

interface IngredientChipsProps {
  catalog: Catalog;
  ingredients: DishIngredient[];
  onRemove: (ingredient: DishIngredient) => void;
}

export function IngredientChips({
  catalog,
  ingredients,
  onRemove,
}: IngredientChipsProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {ingredients.map((ingredient) => (
        <Chip
          key={getIngredientKey(ingredient)}
          label={formatIngredient(ingredient)}
          accessibilityLabel={`Remove ${formatIngredient(ingredient)}`}
          leading={
            ingredient.foodId !== null && (
              <FoodIllustration food={getFood(catalog, ingredient.foodId)} size={24} />
            )
          }
          trailingIcon="close"
          onPress={() => onRemove(ingredient)}
        />
      ))}
    </View>
  );
}
