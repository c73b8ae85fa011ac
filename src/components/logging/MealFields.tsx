import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { ReactionFields } from '@/components/reactions/ReactionFields';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { SearchField } from '@/components/ui/forms/SearchField';
import type { MealDraft } from '@/domain/logging/mealDraft';
import type { MealOptions } from '@/domain/logging/mealOptions';
import type { DraftForm } from '@/hooks/ui/useDraftForm';
import { removeDuplicates } from '@/utils/collections';
import { FoodChips } from './FoodChips';
import { FoodSearchResults } from './FoodSearchResults';
import { LikingField } from './LikingField';
import { MealBabiesField } from './MealBabiesField';
import { MealNoteField } from './MealNoteField';
import { MealWarnings } from './MealWarnings';
import { ReactionBabyField } from './ReactionBabyField';
import { ServingFields } from './ServingFields';

interface MealFieldsProps {
  form: DraftForm<MealDraft>;
  options: MealOptions;
  searchText: string;
  onSearchTextChange: (searchText: string) => void;
  onNoteFocus: () => void;
}

/** During a search, the results replace the other fields, since the keyboard leaves little room. */
export function MealFields({
  form,
  options,
  searchText,
  onSearchTextChange,
  onNoteFocus,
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
          <LikingField form={form} catalog={options.catalog} />
          <ServingFields form={form} />
          <ReactionFields value={draft} onChange={form.update}>
            <ReactionBabyField form={form} />
          </ReactionFields>
          <MealNoteField form={form} onFocus={onNoteFocus} />
        </>
      )}
    </>
  );
}
