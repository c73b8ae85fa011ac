import type { ReactElement } from 'react';
import type { PicturedFood, PicturedRecipe } from '@shared/dishes/composition';
import { buildDishPicture, getDishPictureKey } from '@shared/dishes/dishPicture';
import { DISH_CANVAS } from '@shared/drawing/svgDocument';
import { memoizeByKey } from '@/utils/memoize';
import { SvgPicture } from './SvgPicture';

interface DishIllustrationProps {
  recipe: PicturedRecipe;
  foods: readonly PicturedFood[];
  width: number;
}

/** Lists rebuild their rows' objects and remount the rows, so pictures are cached by value. */
const getPicture = memoizeByKey(
  ({ recipe, foods }: DishIllustrationProps) => buildDishPicture(recipe, foods),
  ({ recipe, foods }) => getDishPictureKey(recipe, foods),
);

export function DishIllustration(props: DishIllustrationProps): ReactElement {
  const height = (props.width * DISH_CANVAS.height) / DISH_CANVAS.width;
  return <SvgPicture xml={getPicture(props)} width={props.width} height={height} />;
}
