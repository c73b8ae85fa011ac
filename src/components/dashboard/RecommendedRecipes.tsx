import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RecipeTile } from '@/components/recipes/RecipeTile';
import { Button } from '@/components/ui/buttons/Button';
import { HorizontalList } from '@/components/ui/layout/HorizontalList';
import { Section } from '@/components/ui/layout/Section';
import { memoByValue } from '@/components/ui/memoByValue';
import { useActiveBaby } from '@/contexts/BabiesContext';
import type { RecipeListing } from '@/domain/recipes/recipeListing';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';

const CARD_WIDTH = 164;
const LARGE_TEXT_CARD_WIDTH = 270;

interface RecommendedRecipesProps {
  listings: RecipeListing[];
}

export const RecommendedRecipes = memoByValue(function RecommendedRecipes({
  listings,
}: RecommendedRecipesProps): ReactNode {
  const baby = useActiveBaby();
  const cardWidth = useIsCompactLayout() ? LARGE_TEXT_CARD_WIDTH : CARD_WIDTH;

  if (listings.length === 0) return null;
  return (
    <Section
      title={`Recipes for ${baby.name}`}
      action={
        <Button
          variant="link"
          label="See all"
          accessibilityLabel="See all recipes"
          onPress={() => router.navigate({ pathname: '/recipes', params: { tab: 'forBaby' } })}
        />
      }
    >
      <HorizontalList>
        {listings.map((listing) => (
          <RecipeTile key={listing.recipe.id} listing={listing} width={cardWidth} />
        ))}
      </HorizontalList>
    </Section>
  );
});
