import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RecipeThumbnail } from '@/components/foods/RecipeThumbnail';
import { VerdictBadge } from '@/components/foods/VerdictBadge';
import { Icon } from '@/components/ui/display/Icon';
import { ListRow } from '@/components/ui/layout/ListRow';
import { memoByValue } from '@/components/ui/memoByValue';
import type { RecipeListing } from '@/domain/recipes/recipeListing';
import { openRecipe } from '@/lib/recipeNavigation';
import { formatMinutes } from '@/utils/formatMinutes';
import { AUDIENCE_LABELS } from './recipeLabels';
import { VariantBadge } from './VariantBadge';
import { needsAttention } from '@/domain/foods/verdict';

interface RecipeRowProps {
  listing: RecipeListing;
}

export const RecipeRow = memoByValue(function RecipeRow({ listing }: RecipeRowProps): ReactElement {
  const { recipe, verdict, isLocked } = listing;
  const details = [
    formatMinutes(recipe.prepMinutes),
    AUDIENCE_LABELS[recipe.audience],
    isLocked && 'Premium',
  ];

  return (
    <ListRow
      title={recipe.title}
      subtitle={details.filter(Boolean).join(' · ')}
      badge={
        (needsAttention(verdict) || listing.replacedFoods.length > 0) && (
          <View className="shrink flex-row flex-wrap gap-1">
            <VariantBadge listing={listing} />
            {needsAttention(verdict) && <VerdictBadge verdict={verdict} showsCause />}
          </View>
        )
      }
      leading={<RecipeThumbnail recipe={recipe} foods={listing.foods} />}
      trailing={isLocked ? <Icon name="lock-closed" size={16} color="muted" /> : undefined}
      onPress={() =>
        openRecipe(recipe.id, { substitutions: recipe.appliedSubstitutions, isLocked })
      }
    />
  );
});
