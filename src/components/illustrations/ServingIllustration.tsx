import type { ReactElement } from 'react';
import type { CutShape } from '@/lib/types';
import { Drawing } from './Drawing';
import { CUT_DRAWINGS } from './drawings';
import { CUT_CANVAS } from '@shared/drawing/svgDocument';
import { TOP_VIEW_PLATE } from './drawings/tableware';

interface ServingIllustrationProps {
  cut: CutShape;
  color: string;
  size: number;
}

/** The cut on a plate, seen from above. A cut that is newer than this app version shows no food. */
export function ServingIllustration({ cut, color, size }: ServingIllustrationProps): ReactElement {
  const markup = CUT_DRAWINGS[cut] ?? TOP_VIEW_PLATE;
  return <Drawing markup={markup} canvas={CUT_CANVAS} tint={color} width={size} />;
}
