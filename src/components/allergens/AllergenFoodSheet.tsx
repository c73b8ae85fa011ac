import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FoodIllustration } from '@/components/illustrations/FoodIllustration';
import { Chip } from '@/components/ui/forms/Chip';
import { Icon } from '@/components/ui/display/Icon';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import type { FoodSummary } from '@/domain/foods/catalog';

interface AllergenFoodSheetProps {
  foods: FoodSummary[];
  /** Receives an empty list when the food is not among `foods`. */
  onSelect: (foodIds: string[]) => void;
}

/** Precedes the Log sheet, because a guessed food could record the wrong nut or fish. */
export function AllergenFoodSheet({ foods, onSelect }: AllergenFoodSheetProps): ReactElement {
  const { close } = useCurrentOverlay();

  function selectFoods(foodIds: string[]): void {
    close();
    onSelect(foodIds);
  }

  return (
    <Sheet title="Which food was it?">
      <View className="flex-row flex-wrap gap-2">
        {foods.map((food) => (
          <Chip
            key={food.id}
            label={food.name}
            leading={<FoodIllustration food={food} size={22} />}
            onPress={() => selectFoods([food.id])}
          />
        ))}
        <Chip
          label="Something else"
          leading={<Icon name="search" size={16} />}
          onPress={() => selectFoods([])}
        />
      </View>
    </Sheet>
  );
}
