import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { Section } from '@/components/ui/layout/Section';
import { isBulkSelectable, type FoodOption } from '@/domain/triedFoods/foodOptions';
import { showSuccessToast } from '@/lib/toast';
import { formatCount } from '@/utils/formatText';

interface GroupHeadingProps {
  title: string;
  /** The group's foods that the grid shows. */
  options: FoodOption[];
  selectedIds: Set<string>;
  onSelect: (foodIds: string[], isSelected: boolean) => void;
}

export function GroupHeading({
  title,
  options,
  selectedIds,
  onSelect,
}: GroupHeadingProps): ReactElement {
  const unloggedOptions = options.filter(({ isLogged }) => !isLogged);
  const bulkIds = unloggedOptions.filter(isBulkSelectable).map(({ food }) => food.id);
  const areAllSelected = bulkIds.every((foodId) => selectedIds.has(foodId));
  const label = areAllSelected ? 'Clear' : 'Select all';

  function selectAll(): void {
    onSelect(bulkIds, true);
    const skippedCount = unloggedOptions.filter(
      (option) => !isBulkSelectable(option) && !selectedIds.has(option.food.id),
    ).length;
    if (skippedCount > 0) {
      showSuccessToast(
        `Skipped ${formatCount(skippedCount, 'food')} with an allergen or a caution`,
      );
    }
  }

  function clearAll(): void {
    onSelect(
      unloggedOptions.map(({ food }) => food.id),
      false,
    );
  }

  return (
    <Section
      title={title}
      action={
        bulkIds.length > 0 && (
          <Button
            variant="link"
            label={label}
            accessibilityLabel={`${label}: ${title}`}
            className="-my-1.5"
            onPress={areAllSelected ? clearAll : selectAll}
          />
        )
      }
    />
  );
}
