import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/display/Icon';
import type { RecipeListing } from '@/domain/recipes/recipeListing';
import { useToggleFavorite } from '@/hooks/recipes/useRecipes';
import { useHasJustChanged } from '@/hooks/ui/useHasJustChanged';

const sizes = {
  small: { classes: 'h-8 w-8', iconSize: 18 },
  large: { classes: 'h-11 w-11 shadow-card', iconSize: 22 },
};

interface FavoriteButtonProps {
  listing: RecipeListing;
  /** The size of the visible circle. The touch target is always 44 points. */
  size: keyof typeof sizes;
}

export function FavoriteButton({ listing, size }: FavoriteButtonProps): ReactElement {
  const { recipe, isFavorite } = listing;
  const { classes, iconSize } = sizes[size];
  const toggleFavorite = useToggleFavorite(listing);
  // A list reuses this button for other recipes, which is no change of theirs.
  const [toggledRecipeId, setToggledRecipeId] = useState<string | null>(null);
  const hasJustChanged = useHasJustChanged(isFavorite) && toggledRecipeId === recipe.id;

  function handlePress(): void {
    setToggledRecipeId(recipe.id);
    void toggleFavorite.run();
  }

  return (
    <Pressable
      role="checkbox"
      aria-label={`Favorite: ${recipe.title}`}
      aria-checked={isFavorite}
      disabled={hasJustChanged}
      onPress={handlePress}
      className="h-11 w-11 items-center justify-center active:opacity-60"
    >
      <View className={`items-center justify-center rounded-full bg-surface ${classes}`}>
        <Icon
          name={isFavorite ? 'heart' : 'heart-outline'}
          size={iconSize}
          color={isFavorite ? 'link' : 'text'}
        />
      </View>
    </Pressable>
  );
}
