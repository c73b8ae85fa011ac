import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SearchableList } from '@/components/content/SearchableList';
import type { RecipeListing } from '@/domain/recipes/recipeListing';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';
import { splitIntoChunks } from '@/utils/collections';
import { RecipeTile } from './RecipeTile';

const GUTTER = 16;
const COLUMN_GAP = 12;

interface RecipeGridProps {
  listings: RecipeListing[];
  header?: ReactElement;
  emptyState: ReactElement;
}

export function RecipeGrid({ listings, header, emptyState }: RecipeGridProps): ReactElement {
  const { width } = useWindowDimensions();
  const columnCount = useIsCompactLayout() ? 1 : 2;
  const cardWidth = (width - 2 * GUTTER - (columnCount - 1) * COLUMN_GAP) / columnCount;

  function renderRow(row: RecipeListing[]): ReactElement {
    return (
      <View className="flex-row justify-between p-1.5">
        {row.map((listing, columnIndex) => (
          <RecipeTile key={columnIndex} listing={listing} width={cardWidth} />
        ))}
      </View>
    );
  }

  // With `numColumns`, FlashList 2.0 keeps stale row heights after a search, and cards overlap.
  return (
    <SearchableList
      rows={splitIntoChunks(listings, columnCount)}
      renderRow={renderRow}
      getRowKey={(row) => row.map(({ recipe }) => recipe.id).join()}
      header={header}
      emptyState={emptyState}
    />
  );
}
