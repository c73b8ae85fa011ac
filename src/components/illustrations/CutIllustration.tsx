import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { buildCutPicture, CUT_CANVAS } from '@shared/cuts/cutPicture';
import { getCutHeading } from '@shared/cuts/cutShapes';
import type { Food, Serving } from '@/lib/types';

interface CutIllustrationProps {
  food: Pick<Food, 'id' | 'name' | 'servingColor'>;
  serving: Serving;
}

/** The serving beside an adult's finger. Fills its parent's width. */
export function CutIllustration({
  food: { id, name, servingColor },
  serving,
}: CutIllustrationProps): ReactElement {
  const xml = useMemo(
    () => buildCutPicture({ ...serving, foodId: id, color: servingColor }),
    [serving, id, servingColor],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`${name}, beside an adult’s finger for size. ${getCutHeading(serving.cut)}.`}
      className="w-full overflow-hidden rounded-t-card border-b border-border bg-green-tint"
      style={{ aspectRatio: CUT_CANVAS.width / CUT_CANVAS.height }}
    >
      <SvgXml xml={xml} width="100%" height="100%" />
    </View>
  );
}
