import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DishShape } from '@/lib/types';
import { DishIllustration } from './DishIllustration';
import { FoodIllustration } from './FoodIllustration';
import type { FoodPicture } from './foodPictures';

const ASPECT_RATIO = 16 / 10;
const DISH_WIDTH_RATIO = 0.68;
const FOOD_WIDTH_RATIO = 0.26;

interface RecipeIllustrationProps {
  dishShape: DishShape;
  color: string;
  /** The main ingredients. Only the first two are shown. */
  foods: readonly FoodPicture[];
  width: number;
}

export function RecipeIllustration({
  dishShape,
  color,
  foods,
  width,
}: RecipeIllustrationProps): ReactElement {
  const [leftFood, rightFood] = foods;
  const foodSize = Math.round(width * FOOD_WIDTH_RATIO);

  return (
    <View className="items-center justify-center" style={{ width, height: width / ASPECT_RATIO }}>
      <DishIllustration shape={dishShape} color={color} width={width * DISH_WIDTH_RATIO} />
      <View className="absolute bottom-[5%] left-0 right-0 flex-row justify-between">
        {leftFood && <FoodIllustration food={leftFood} size={foodSize} />}
        {rightFood && <FoodIllustration food={rightFood} size={foodSize} />}
      </View>
    </View>
  );
}
