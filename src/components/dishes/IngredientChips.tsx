import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AllergenIllustration } from '@/components/illustrations/AllergenIllustration';
import { FoodIllustration } from '@/components/illustrations/FoodIllustration';
import { Chip } from '@/components/ui/forms/Chip';
import { getFood, type Catalog } from '@/domain/foods/catalog';
import { getIngredientKey } from '@/domain/foods/dishIngredients';
import type { DishIngredient } from '@/lib/types';
import { formatIngredient } from './dishText';

function renderPicture(catalog: Catalog, { foodId, allergenIds }: DishIngredient): ReactNode {
  if (foodId !== null) return <FoodIllustration food={getFood(catalog, foodId)} size={24} />;
  const [allergenId, ...otherIds] = allergenIds;
  if (allergenId === undefined || otherIds.length > 0) return null;
  return <AllergenIllustration allergenId={allergenId} size={24} />;
}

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
          leading={renderPicture(catalog, ingredient)}
          trailingIcon="close"
          onPress={() => onRemove(ingredient)}
        />
      ))}
    </View>
  );
}
