import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DishIllustration } from '@/components/illustrations/DishIllustration';
import { FoodIllustration } from '@/components/illustrations/FoodIllustration';
import type { RecipeListing } from '@/domain/recipes/recipeListing';

const ASPECT_RATIO = 16 / 10;
const DISH_WIDTH_RATIO = 0.74;
const FOOD_WIDTH_RATIO = 0.21;

interface RecipePictureProps {
  listing: RecipeListing;
  width: number;
}

/** The dish, with a featured food on each side. */
export function RecipePicture({ listing, width }: RecipePictureProps): ReactElement {
  const { recipe, foods, featuredFoods } = listing;
  const foodSize = Math.round(width * FOOD_WIDTH_RATIO);

  return (
    <View className="items-center" style={{ width, height: width / ASPECT_RATIO }}>
      <DishIllustration recipe={recipe} foods={foods} width={width * DISH_WIDTH_RATIO} />
      <View className="absolute bottom-0 left-0 right-0 flex-row justify-between">
        {featuredFoods.map((food) => (
          <FoodIllustration key={food.id} food={food} size={foodSize} />
        ))}
      </View>
    </View>
  );
}
