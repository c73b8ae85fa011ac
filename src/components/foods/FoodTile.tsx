import { memo, type ReactElement } from 'react';
import { FoodIllustration } from '@/components/illustrations/FoodIllustration';
import { Tile } from '@/components/ui/display/Tile';
import type { FoodSummary } from '@/domain/foods/catalog';
import type { Tone } from '@/lib/theme';
import type { FoodGroup } from '@/lib/types';

const FOOD_GROUP_TONES: Record<FoodGroup, Tone> = {
  fruit: 'coral',
  vegetable: 'green',
  grain: 'yellow',
  protein: 'blue',
  dairy: 'purple',
  fat: 'yellow',
  other: 'gray',
};

const PICTURE_SIZES = { small: 30, medium: 40 };

interface FoodTileProps {
  food: Pick<FoodSummary, 'illustrationId' | 'color' | 'group'>;
  size?: keyof typeof PICTURE_SIZES;
}

export const FoodTile = memo(function FoodTile({
  food,
  size = 'medium',
}: FoodTileProps): ReactElement {
  return (
    <Tile tone={FOOD_GROUP_TONES[food.group]} size={size}>
      <FoodIllustration food={food} size={PICTURE_SIZES[size]} />
    </Tile>
  );
});
