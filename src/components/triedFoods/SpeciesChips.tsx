import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { Chip } from '@/components/ui/forms/Chip';
import { getPlainFoodName } from '@/domain/foods/catalog';
import { explainLevel } from '@/domain/foods/verdictText';
import type { SpeciesOption } from '@/domain/triedFoods/toleranceOptions';
import { removeDuplicates } from '@/utils/collections';

interface SpeciesChipsProps {
  options: SpeciesOption[];
  babyName: string;
  selectedIds: string[];
  onToggle: (foodId: string) => void;
}

export function SpeciesChips({
  options,
  babyName,
  selectedIds,
  onToggle,
}: SpeciesChipsProps): ReactElement {
  const lockReasons = options
    .filter(({ lock }) => lock === 'restricted')
    .flatMap(({ verdict }) => explainLevel(verdict, babyName) ?? []);

  return (
    <View className="gap-2 pb-3">
      <AppText variant="caption" color="muted">
        Which ones? Any other kind stays a first taste.
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        {options.map(({ food, lock }) => (
          <Chip
            key={food.id}
            role="checkbox"
            label={getPlainFoodName(food)}
            isSelected={lock === null ? selectedIds.includes(food.id) : lock === 'logged'}
            isDisabled={lock !== null}
            trailingIcon={lock === null ? undefined : 'lock-closed'}
            onPress={() => onToggle(food.id)}
          />
        ))}
      </View>
      {lockReasons.length > 0 && (
        <AppText variant="captionStrong">{removeDuplicates(lockReasons).join(' ')}</AppText>
      )}
    </View>
  );
}
