import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { HorizontalList } from '@/components/ui/HorizontalList';
import type { RecipeFilter } from '@/domain/recipeFilter';
import { removeDuplicates } from '@/utils/collections';
import { ALLERGEN_LABELS } from '@/utils/labels';
import { FILTER_CHOICES } from './filterChoices';

interface ActiveFilter {
  label: string;
  /** The values that turn this filter off. */
  clearedFields: Partial<RecipeFilter>;
}

/** Allergens and foods share one chip, since a reaction to egg pauses both under the same name. */
function listActiveFilters(filter: RecipeFilter): ActiveFilter[] {
  const choices = FILTER_CHOICES.flatMap(({ field, options }) => {
    const option = options.find(({ value }) => value === filter[field]);
    return option ? [{ label: option.label, clearedFields: { [field]: null } }] : [];
  });
  const excludedNames = removeDuplicates([
    ...filter.excludedAllergenIds.map((allergenId) => ALLERGEN_LABELS[allergenId]),
    ...filter.excludedFoods.map((food) => food.name),
  ]);
  if (excludedNames.length === 0) return choices;

  const label = `No ${excludedNames.join(', ').toLowerCase()}`;
  return [{ label, clearedFields: { excludedAllergenIds: [], excludedFoods: [] } }, ...choices];
}

interface RecipeFilterChipsProps {
  filter: RecipeFilter;
  onChange: (filter: RecipeFilter) => void;
  onOpenSheet: () => void;
}

export function RecipeFilterChips({
  filter,
  onChange,
  onOpenSheet,
}: RecipeFilterChipsProps): ReactElement {
  const unusedChoices = FILTER_CHOICES.filter(({ field }) => filter[field] === null);

  return (
    <HorizontalList>
      {listActiveFilters(filter).map(({ label, clearedFields }) => (
        <Chip
          key={label}
          label={label}
          accessibilityLabel={`Remove filter: ${label}`}
          isSelected
          trailingIcon="close"
          onPress={() => onChange({ ...filter, ...clearedFields })}
        />
      ))}
      {unusedChoices.map(({ label }) => (
        <Chip key={label} label={label} trailingIcon="chevron-down" onPress={onOpenSheet} />
      ))}
    </HorizontalList>
  );
}
