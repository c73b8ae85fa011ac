import type { ReactElement } from 'react';
import type { FoodPicture } from './foodPictures';
import { Illustration } from './Illustration';

interface FoodIllustrationProps {
  food: FoodPicture;
  size: number;
}

export function FoodIllustration({ food, size }: FoodIllustrationProps): ReactElement {
  return <Illustration id={food.illustrationId} color={food.color} size={size} />;
}
