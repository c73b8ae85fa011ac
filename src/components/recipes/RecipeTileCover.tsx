import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getRecipeTone } from '@/components/foods/recipeTone';
import { AppText } from '@/components/ui/display/AppText';
import { Icon } from '@/components/ui/display/Icon';
import type { RecipeListing } from '@/domain/recipes/recipeListing';
import { tintClasses } from '@/lib/theme';
import { formatAgeBadge } from './recipeLabels';
import { RecipePicture } from './RecipePicture';

const PICTURE_WIDTH_RATIO = 0.9;
const MAX_PICTURE_WIDTH = 200;

interface RecipeTileCoverProps {
  listing: RecipeListing;
  width: number;
}

export function RecipeTileCover({ listing, width }: RecipeTileCoverProps): ReactElement {
  const tone = getRecipeTone(listing.recipe.id);
  const pictureWidth = Math.min(width * PICTURE_WIDTH_RATIO, MAX_PICTURE_WIDTH);
  const lockOffsetClass = listing.isFavorite ? 'right-11' : 'right-1.5';

  return (
    <View className={`items-center rounded-t-card pb-1 pt-7 ${tintClasses[tone]}`}>
      <RecipePicture listing={listing} width={pictureWidth} />
      <View className="absolute left-2 top-2 rounded-bl-[4px] rounded-br-[12px] rounded-tl-[12px] rounded-tr-[4px] bg-surface px-2 py-1">
        <AppText variant="captionStrong">{formatAgeBadge(listing.minAgeMonths)}</AppText>
      </View>
      {listing.isLocked && (
        <View
          className={`absolute top-1.5 h-8 w-8 items-center justify-center rounded-full bg-surface ${lockOffsetClass}`}
        >
          <Icon name="lock-closed" size={15} color="muted" />
        </View>
      )}
    </View>
  );
}
