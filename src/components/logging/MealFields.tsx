import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { ReactionEditor } from '@/components/reactions/ReactionEditor';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { SearchField } from '@/components/ui/forms/SearchField';
import type { MealDraft } from '@/domain/logging/mealDraft';
import type { MealOptions } from '@/domain/logging/mealOptions';
import type { DraftForm } from '@/hooks/ui/useDraftForm';
import { removeDuplicates } from '@/utils/collections';
import { FoodChips } from './FoodChips';
import { FoodSearchResults } from './FoodSearchResults';
import { FoodValuesFields } from './FoodValuesFields';
import { MealBabiesField } from './MealBabiesField';
import { MealNoteField } from './MealNoteField';
import { MealWarnings } from './MealWarnings';
import { SharedTimeField } from './SharedTimeField';

interface MealFieldsProps {
  form: DraftForm<MealDraft>;
  options: MealOptions;
  searchText: string;
  onSearchTextChange: (searchText: string) => void;
  onNoteFocus: () => void;
  /** Receives the reaction editor's offset in the sheet's content. */
  onReactionLayout: (offsetY: number) => void;
}

/** During a search, the results replace the other fields, since the keyboard leaves little room. */
export function MealFields({
  form,
  options,
  searchText,
  onSearchTextChange,
  onNoteFocus,
  onReactionLayout,
}: MealFieldsProps): ReactElement {
  const { draft, errors } = form;
  const [addedFoodIds, setAddedFoodIds] = useState(draft.foodIds);
  const isSearching = searchText.trim() !== '';

  function addFood(foodId: string): void {
    form.update({ foodIds: removeDuplicates([...draft.foodIds, foodId]) });
    setAddedFoodIds(removeDuplicates([...addedFoodIds, foodId]));
    onSearchTextChange('');
    Keyboard.dismiss();
  }

  return (
    <>
      {errors.time !== undefined && <ErrorNotice message={errors.time} />}
      <SharedTimeField form={form} />
      <MealBabiesField form={form} />
      <View className="gap-2.5">
        <SearchField
          label="Search or add a food"
          value={searchText}
          onChangeText={onSearchTextChange}
        />
        {isSearching ? (
          <FoodSearchResults
            babyIds={draft.babyIds}
            options={options}
            searchText={searchText}
            onSelect={addFood}
          />
        ) : (
          <FoodChips form={form} options={options} addedFoodIds={addedFoodIds} />
        )}
      </View>
      {!isSearching && (
        <>
          {errors.foodIds !== undefined && <ErrorNotice message={errors.foodIds} />}
          <MealWarnings draft={draft} options={options} />
          <FoodValuesFields form={form} catalog={options.catalog} />
          <View onLayout={(event) => onReactionLayout(event.nativeEvent.layout.y)}>
            <ReactionEditor label="Any reaction?" form={form} catalog={options.catalog} />
          </View>
          <MealNoteField form={form} onFocus={onNoteFocus} />
        </>
      )}
    </>
  );
}
