import { useState, type ReactElement } from 'react';
import { LibraryFoodResults } from '@/components/dishes/LibraryFoodResults';
import { Button } from '@/components/ui/buttons/Button';
import { AppText } from '@/components/ui/display/AppText';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { SearchField } from '@/components/ui/forms/SearchField';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import type { FoodSummary } from '@/domain/foods/catalog';
import { useDishOptions } from '@/hooks/dishes/useDishes';

interface MatchFoodSheetProps {
  name: string;
  /** Null keeps the name as the family's own food. */
  onSelect: (food: FoodSummary | null) => void;
}

export function MatchFoodSheet({ name, onSelect }: MatchFoodSheetProps): ReactElement {
  const { close } = useCurrentOverlay();
  const optionsQuery = useDishOptions();
  const [query, setQuery] = useState(name);

  function selectFood(food: FoodSummary | null): void {
    onSelect(food);
    close();
  }

  return (
    <Sheet
      isFullHeight
      title={`What is “${name}”?`}
      footer={
        <Button variant="outline" label="Keep as your own food" onPress={() => selectFood(null)} />
      }
    >
      <AppText color="muted">Your choice applies to every row with this name.</AppText>
      <SearchField label="Search the food guide" value={query} onChangeText={setQuery} />
      <QueryView query={optionsQuery}>
        {({ catalog }) => (
          <LibraryFoodResults catalog={catalog} query={query} onSelect={selectFood} />
        )}
      </QueryView>
    </Sheet>
  );
}
