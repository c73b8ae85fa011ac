import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ContentList } from '@/components/content/ContentList';
import type { RecipeListing } from '@/domain/recipeListing';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { RecipeCard } from './RecipeCard';

const GUTTER = 16;
const COLUMN_GAP = 12;

interface RecipeGridProps {
  listings: RecipeListing[];
  header: ReactElement;
  emptyState: ReactElement;
}

export function RecipeGrid({ listings, header, emptyState }: RecipeGridProps): ReactElement {
  const { width } = useWindowDimensions();
  const columnCount = useIsCompactLayout() ? 1 : 2;
  const cardWidth = (width - 2 * GUTTER - (columnCount - 1) * COLUMN_GAP) / columnCount;

  const renderCard = useCallback(
    ({ item }: ListRenderItemInfo<RecipeListing>) => (
      <View className="grow p-1.5">
        <RecipeCard listing={item} width={cardWidth} />
      </View>
    ),
    [cardWidth],
  );

  return (
    <ContentList
      key={columnCount}
      data={listings}
      numColumns={columnCount}
      keyExtractor={({ recipe }) => recipe.id}
      renderItem={renderCard}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}
