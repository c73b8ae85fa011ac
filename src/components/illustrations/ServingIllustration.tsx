import { useMemo, type ReactElement } from 'react';
import { buildCutDish, PLATE_CANVAS } from '@shared/cuts/cutPicture';
import type { CutShape } from '@/lib/types';
import { Drawing } from './Drawing';

interface ServingIllustrationProps {
  foodId: string;
  cut: CutShape;
  color: string;
  size: number;
}

/** A decorative plate or bowl, seen from above. */
export function ServingIllustration({
  foodId,
  cut,
  color,
  size,
}: ServingIllustrationProps): ReactElement {
  const { markup } = useMemo(
    () => buildCutDish({ foodId, cut, color, texture: 'finger', foodIds: [] }),
    [foodId, cut, color],
  );
  return <Drawing markup={markup} canvas={PLATE_CANVAS} tint={color} width={size} />;
}
