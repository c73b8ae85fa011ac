import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { NearMatchHeading } from '@/components/foods/NearMatchHeading';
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
import { searchRecipes } from '@/domain/recipes/recipeSearch';
import { useRecipeFilter } from '@/hooks/recipes/useRecipeFilter';
import { useStableCallback } from '@/hooks/ui/useStableCallback';
import type { RecipeCatalog } from '@/domain/recipes/recipeCatalog';
import { ExclusionsOffNotice } from './ExclusionsOffNotice';
import { NoFavorites } from './NoFavorites';
import { NoRecipes } from './NoRecipes';
import { RecipeFilterChips } from './RecipeFilterChips';
import { RecipeFilterSheet } from './RecipeFilterSheet';
import { RecipeGrid } from './RecipeGrid';

type RecipeTab = 'forBaby' | 'favorites';

interface RecipeTabsProps {
  babyName: string;
  tab: RecipeTab;
  onChange: (tab: RecipeTab) => void;
}

const RecipeTabs = memo(function RecipeTabs({
  babyName,
  tab,
  onChange,
}: RecipeTabsProps): ReactElement {
  return (
    <SegmentedControl
      label="Recipes to show"
      options={createOptions({ forBaby: `For ${babyName}`, favorites: 'Favorites' })}
      value={tab}
      onChange={onChange}
    />
  );
});

interface RecipeBrowserProps {
  catalog: RecipeCatalog;
  babyName: string;
}

export function RecipeBrowser({ catalog, babyName }: RecipeBrowserProps): ReactElement {
  const { defaultFilter, getIndex } = catalog;
  const openOverlay = useOpenOverlay();
  const [query, setQuery] = useState('');
  const [tab, setTab] = useState<RecipeTab>('forBaby');
  const [filter, setFilter] = useRecipeFilter(defaultFilter);
  const isFiltered = tab === 'forBaby';
  const index = getIndex(isFiltered ? filter : defaultFilter);
  const search = searchRecipes(index, query);
  const listings = isFiltered ? filterRecipes(index, filter, query) : filterFavorites(index, query);

  const openFilterSheet = useStableCallback(() => {
    openOverlay(
      <RecipeFilterSheet
        initialFilter={filter}
        defaultFilter={defaultFilter}
        countMatches={(draftFilter) =>
          filterRecipes(getIndex(draftFilter), draftFilter, query).length
        }
        onApply={setFilter}
      />,
    );
  });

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
      <RecipeTabs babyName={babyName} tab={tab} onChange={setTab} />
      {isFiltered && (
        <RecipeFilterChips filter={filter} onChange={setFilter} onOpenSheet={openFilterSheet} />
      )}
      {isFiltered && !hasDefaultExclusions(filter, defaultFilter) && (
        <ExclusionsOffNotice
          babyName={babyName}
          onRestore={() => setFilter(restoreExclusions(filter, defaultFilter))}
        />
      )}
      {search.isNearMatch && listings.length > 0 && <NearMatchHeading />}
    </View>
  );
  const emptyState = isFiltered ? (
    <NoRecipes hiddenCount={search.listings.length} onOpenFilters={openFilterSheet} />
  ) : (
    <NoFavorites isSearching={query.trim() !== ''} onBrowse={() => setTab('forBaby')} />
  );

  return <RecipeGrid listings={listings} header={header} emptyState={emptyState} />;
}
