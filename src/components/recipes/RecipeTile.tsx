import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { VerdictBadge } from '@/components/foods/VerdictBadge';
import { Card } from '@/components/ui/layout/Card';
import { Icon } from '@/components/ui/display/Icon';
import { memoByValue } from '@/components/ui/memoByValue';
import type { RecipeListing } from '@/domain/recipes/recipeListing';
import { formatVariantLabel } from '@/domain/recipes/variantText';
import { openRecipe } from '@/lib/recipeNavigation';
import { formatMinutes } from '@/utils/formatMinutes';
import { FavoriteButton } from './FavoriteButton';
import { RecipeTileCover } from './RecipeTileCover';
import { AUDIENCE_LABELS } from './recipeLabels';
import { VariantBadge } from './VariantBadge';
import { needsAttention } from '@/domain/foods/verdict';
import { formatVerdictSummary } from '@/domain/foods/verdictText';

interface RecipeTileProps {
  listing: RecipeListing;
  width: number;
}

export const RecipeTile = memoByValue(function RecipeTile({
  listing,
  width,
}: RecipeTileProps): ReactElement {
  const { recipe, verdict, isLocked, isFavorite } = listing;
  const summary = `${formatMinutes(recipe.prepMinutes)} · ${AUDIENCE_LABELS[recipe.audience]}`;
  const labelParts = [
    recipe.title,
    formatVariantLabel(listing),
    needsAttention(verdict) && formatVerdictSummary(verdict),
    `from ${listing.minAgeMonths} months`,
    summary,
    isLocked && 'Premium',
  ];

  return (
    <View style={{ width }}>
      <Card
        padding="none"
        accessibilityLabel={labelParts.filter(Boolean).join(', ')}
        onPress={() =>
          openRecipe(recipe.id, { substitutions: recipe.appliedSubstitutions, isLocked })
        }
        className="grow"
      >
        <RecipeTileCover listing={listing} width={width} />
        <View className="grow items-start gap-1.5 p-3 pt-2.5">
          <AppText variant="cardTitle" className="max-w-full grow">
            {recipe.title}
          </AppText>
          <VariantBadge listing={listing} />
          {needsAttention(verdict) && <VerdictBadge verdict={verdict} showsCause />}
          <View className="max-w-full flex-row items-center gap-1">
            <Icon name="time-outline" size={15} color="muted" />
            <AppText variant="caption" color="muted" className="shrink">
              {summary}
            </AppText>
          </View>
        </View>
      </Card>
      {(!isLocked || isFavorite) && (
        <View className="absolute right-0 top-0">
          <FavoriteButton listing={listing} size="small" />
        </View>
      )}
    </View>
  );
});
