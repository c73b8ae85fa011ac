import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import type { PicturedFood, PicturedRecipe } from '@shared/dishes/composition';
import { buildDishPicture, getDishPictureKey } from '@shared/dishes/dishPicture';
import { DISH_CANVAS } from '@shared/drawing/svgDocument';
import { memoizeByKey } from '@/utils/memoize';

interface DishIllustrationProps {
  recipe: PicturedRecipe;
  foods: readonly PicturedFood[];
  width: number;
}

/** Lists rebuild their rows' objects and remount the rows, so pictures are cached by value. */
const getPicture = memoizeByKey(
  ({ recipe, foods }: DishIllustrationProps) => ({ xml: buildDishPicture(recipe, foods) }),
  ({ recipe, foods }) => getDishPictureKey(recipe, foods),
);

export function DishIllustration(props: DishIllustrationProps): ReactElement {
  const height = (props.width * DISH_CANVAS.height) / DISH_CANVAS.width;
  return (
    <View aria-hidden className="pointer-events-none">
      <SvgXml xml={getPicture(props).xml} width={props.width} height={height} />
    </View>
  );
}
