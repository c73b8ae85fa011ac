import { memo, type ReactElement } from 'react';
import { Chip } from '@/components/ui/forms/Chip';
import { HorizontalList } from '@/components/ui/layout/HorizontalList';
import type { RecipeFilter } from '@/domain/recipes/recipeFilter';
import { toggleItem } from '@/utils/collections';
import { getAllergenLabel } from '@/utils/labels';
import { FEATURE_OPTIONS, FILTER_CHOICES } from './filterChoices';

const MAX_NAMED_EXCLUSIONS = 3;

interface ActiveFilter {
  label: string;
  /** The values that turn this filter off. */
  clearedFields: Partial<RecipeFilter>;
}

/** A food is not named when one of its allergens already excludes it. */
function listExcludedNames({ excludedAllergenIds, excludedFoods }: RecipeFilter): string[] {
  const otherFoods = excludedFoods.filter(
    (food) => !food.allergenIds.some((allergenId) => excludedAllergenIds.includes(allergenId)),
  );
  return [...excludedAllergenIds.map(getAllergenLabel), ...otherFoods.map((food) => food.name)];
}

function formatExclusions(names: string[]): string {
  const label = `No ${names.slice(0, MAX_NAMED_EXCLUSIONS).join(', ').toLowerCase()}`;
  const remainingCount = names.length - MAX_NAMED_EXCLUSIONS;
  return remainingCount > 0 ? `${label} +${remainingCount}` : label;
}

function listActiveFilters(filter: RecipeFilter): ActiveFilter[] {
  const choices = FILTER_CHOICES.flatMap(({ field, options }) => {
    const option = options.find(({ value }) => value === filter[field]);
    return option ? [{ label: option.label, clearedFields: { [field]: null } }] : [];
  });
  const features = FEATURE_OPTIONS.filter(({ value }) => filter.features.includes(value)).map(
    ({ value, label }) => ({
      label,
      clearedFields: { features: toggleItem(filter.features, value) },
    }),
  );
  const excludedNames = listExcludedNames(filter);
  if (excludedNames.length === 0) return [...choices, ...features];

  const clearedFields = { excludedAllergenIds: [], excludedFoods: [] };
  return [{ label: formatExclusions(excludedNames), clearedFields }, ...choices, ...features];
}

interface RecipeFilterChipsProps {
  filter: RecipeFilter;
  onChange: (filter: RecipeFilter) => void;
  onOpenSheet: () => void;
}

export const RecipeFilterChips = memo(function RecipeFilterChips({
  filter,
  onChange,
  onOpenSheet,
}: RecipeFilterChipsProps): ReactElement {
  const unusedChoices = FILTER_CHOICES.filter(({ field }) => filter[field] === null);
  const unusedFeatures = FEATURE_OPTIONS.filter(({ value }) => !filter.features.includes(value));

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
      {unusedFeatures.map(({ value, label }) => (
        <Chip
          key={label}
          label={label}
          trailingIcon="add"
          onPress={() => onChange({ ...filter, features: [...filter.features, value] })}
        />
      ))}
    </HorizontalList>
  );
});
