import type { ReactElement } from 'react';
import type { DishShape } from '@/lib/types';
import { Drawing } from './Drawing';
import { DISH_DRAWINGS } from './drawings';
import { DISH_CANVAS } from '@shared/drawing/svgDocument';
import { SIDE_VIEW_PLATE } from './drawings/tableware';

interface DishIllustrationProps {
  shape: DishShape;
  color: string;
  width: number;
}

/** A dish in perspective. A shape that is newer than this app version shows an empty plate. */
export function DishIllustration({ shape, color, width }: DishIllustrationProps): ReactElement {
  const markup = DISH_DRAWINGS[shape] ?? SIDE_VIEW_PLATE;
  return <Drawing markup={markup} canvas={DISH_CANVAS} tint={color} width={width} />;
}
