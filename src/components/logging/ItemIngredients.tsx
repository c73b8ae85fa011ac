import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { Icon } from '@/components/ui/display/Icon';
import { CheckboxChips } from '@/components/ui/forms/CheckboxChips';
import { getFood, type Catalog } from '@/domain/foods/catalog';
import { listOfferedIngredientIds, selectIngredients } from '@/domain/logging/draftItems';
import type { MealDraft } from '@/domain/logging/mealDraft';
import { listItemIngredientIds, type MealItem } from '@/domain/logging/mealItems';
import type { DraftForm } from '@/hooks/ui/useDraftForm';
import { formatCount } from '@/utils/formatText';

interface ItemIngredientsProps {
  form: DraftForm<MealDraft>;
  catalog: Catalog;
  item: MealItem;
}

/** Lets the parent leave an ingredient of a dish or recipe out of this meal. */
export function ItemIngredients({ form, catalog, item }: ItemIngredientsProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(form.initialDraft.foodIds.length > 0);
  const ingredientIds = listOfferedIngredientIds(form.draft, item);
  const label = `${formatCount(listItemIngredientIds(item).length, 'food')} in ${item.name}`;

  if (ingredientIds.length === 0) return null;
  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-11 flex-row items-center gap-1 active:opacity-60"
      >
        <AppText variant="control" color="muted" className="shrink">
          {label}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="muted" />
      </Pressable>
      {isExpanded && (
        <CheckboxChips
          label={label}
          options={ingredientIds.map((value) => ({ value, label: getFood(catalog, value).name }))}
          values={form.draft.foodIds}
          onChange={(foodIds) => form.update(selectIngredients(form.draft, item, foodIds))}
        />
      )}
    </View>
  );
}
