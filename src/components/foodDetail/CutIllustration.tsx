import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { buildCutPicture, CUT_CANVAS } from '@shared/cuts/cutPicture';
import { getCutHeading } from '@shared/cuts/cutShapes';
import { AppText } from '@/components/ui/display/AppText';
import type { CutShape, Food, Serving } from '@/lib/types';
import { FoodIllustration } from '@/components/illustrations/FoodIllustration';
import type { FoodPicture } from '@/components/illustrations/foodPictures';
import { SvgPicture } from '@/components/illustrations/SvgPicture';

/** These cuts show the food as it is bought, or not at all. */
const UNPREPARED_CUTS = new Set<CutShape>(['whole', 'left_out', 'cup', 'lidded_cup']);

/**
 * Identifies a food that has lost its shape. Its size ignores the font scale, so that it stays in
 * the corner above the finger and off the plate.
 */
function SourceFoodBadge({ food }: { food: FoodPicture }): ReactElement {
  return (
    <View
      aria-hidden
      className="absolute right-0 top-0 flex-row items-center gap-[2px] rounded-bl-control bg-surface py-[4px] pl-[6px] pr-[6px]"
    >
      <AppText
        variant="smallStrong"
        color="muted"
        allowFontScaling={false}
        style={{ fontSize: 11, lineHeight: 13 }}
      >
        {'Before\nprep'}
      </AppText>
      <FoodIllustration food={food} size={32} />
    </View>
  );
}

interface CutIllustrationProps {
  food: Pick<Food, 'id' | 'name' | 'servingColor'> & FoodPicture;
  serving: Serving;
}

/** The serving beside an adult's finger. Fills its parent's width. */
export function CutIllustration({ food, serving }: CutIllustrationProps): ReactElement {
  const { id, name, servingColor } = food;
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
      <SvgPicture xml={xml} width="100%" height="100%" />
      {!UNPREPARED_CUTS.has(serving.cut) && <SourceFoodBadge food={food} />}
    </View>
  );
}
