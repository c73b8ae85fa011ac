import type { ReactElement } from 'react';
import { DISH_CANVAS } from '@shared/drawing/svgDocument';
import { Drawing } from './Drawing';
import { PUREE_BOWL } from './drawings/tableware';

interface BowlIllustrationProps {
  color: string;
  width: number;
}

/** The brand's bowl of purée. */
export function BowlIllustration({ color, width }: BowlIllustrationProps): ReactElement {
  return <Drawing markup={PUREE_BOWL} canvas={DISH_CANVAS} tint={color} width={width} />;
}
