import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { createOptions } from '@/components/ui/forms/option';
import { SearchField } from '@/components/ui/forms/SearchField';
import { SegmentedControl } from '@/components/ui/forms/SegmentedControl';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import {
  filterFavorites,
  filterRecipes,
  hasDefaultExclusions,
  restoreExclusions,
} from '@/domain/recipes/recipeFilter';
import { useRecipeFilter } from '@/hooks/recipes/useRecipeFilter';
import type { RecipeCatalog } from '@/services/recipeService';
import { searchItems } from '@/utils/search';
import { ExclusionsOffNotice } from './ExclusionsOffNotice';
import { NoFavorites } from './NoFavorites';
import { NoRecipes } from './NoRecipes';
import { RecipeFilterChips } from './RecipeFilterChips';
import { RecipeFilterSheet } from './RecipeFilterSheet';
import { RecipeGrid } from './RecipeGrid';

interface RecipeBrowserProps {
  catalog: RecipeCatalog;
  babyName: string;
}

export function RecipeBrowser({ catalog, babyName }: RecipeBrowserProps): ReactElement {
  const { index, defaultFilter } = catalog;
  const openOverlay = useOpenOverlay();
  const [query, setQuery] = useState('');
  const [tab, setTab] = useState<'forBaby' | 'favorites'>('forBaby');
  const [filter, setFilter] = useRecipeFilter(defaultFilter);
  const isFiltered = tab === 'forBaby';
  const listings = isFiltered ? filterRecipes(index, filter, query) : filterFavorites(index, query);

  function openFilterSheet(): void {
    openOverlay(
      <RecipeFilterSheet
        initialFilter={filter}
        defaultFilter={defaultFilter}
        countMatches={(draftFilter) => filterRecipes(index, draftFilter, query).length}
        onApply={setFilter}
      />,
    );
  }

  const header = (
    <View className="gap-2.5 px-1.5 py-1">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SearchField label="Recipe or ingredient" value={query} onChangeText={setQuery} />
        </View>
        {isFiltered && (
          <IconButton icon="options-outline" label="Filters" onPress={openFilterSheet} />
        )}
      </View>
      <SegmentedControl
        label="Recipes to show"
        options={createOptions({ forBaby: `For ${babyName}`, favorites: 'Favorites' })}
        value={tab}
        onChange={setTab}
      />
      {isFiltered && (
        <RecipeFilterChips filter={filter} onChange={setFilter} onOpenSheet={openFilterSheet} />
      )}
      {isFiltered && !hasDefaultExclusions(filter, defaultFilter) && (
        <ExclusionsOffNotice
          babyName={babyName}
          onRestore={() => setFilter(restoreExclusions(filter, defaultFilter))}
        />
      )}
    </View>
  );
  const emptyState = isFiltered ? (
    <NoRecipes hiddenCount={searchItems(index, query).length} onOpenFilters={openFilterSheet} />
  ) : (
    <NoFavorites isSearching={query.trim() !== ''} onBrowse={() => setTab('forBaby')} />
  );

  return <RecipeGrid listings={listings} header={header} emptyState={emptyState} />;
}
