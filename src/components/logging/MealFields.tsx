import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ReactionEditor } from '@/components/reactions/ReactionEditor';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import type { MealDraft } from '@/domain/logging/mealDraft';
import type { MealOptions } from '@/domain/logging/mealOptions';
import type { DraftForm } from '@/hooks/ui/useDraftForm';
import { FoodValuesFields } from './FoodValuesFields';
import { MealBabiesField } from './MealBabiesField';
import { MealFoodsField } from './MealFoodsField';
import { MealNoteField } from './MealNoteField';
import { MealWarnings } from './MealWarnings';
import { SharedTimeField } from './SharedTimeField';
import { VariantOffers } from './VariantOffers';

export interface MealFieldsProps {
  form: DraftForm<MealDraft>;
  options: MealOptions;
  isSearching: boolean;
  onSearchingChange: (isSearching: boolean) => void;
  onNoteFocus: () => void;
  /** Receives the reaction editor's offset in the sheet's content. */
  onReactionLayout: (offsetY: number) => void;
}

/** During a search, the results replace the other fields, since the keyboard leaves little room. */
export function MealFields({
  form,
  options,
  isSearching,
  onSearchingChange,
  onNoteFocus,
  onReactionLayout,
}: MealFieldsProps): ReactElement {
  const { draft, errors } = form;

  return (
    <>
      {errors.time !== undefined && <ErrorNotice message={errors.time} />}
      <SharedTimeField form={form} />
      <MealBabiesField form={form} />
      <MealFoodsField form={form} options={options} onSearchingChange={onSearchingChange} />
      {!isSearching && (
        <>
          {errors.foodIds !== undefined && <ErrorNotice message={errors.foodIds} />}
          <MealWarnings draft={draft} options={options} />
          <VariantOffers form={form} options={options} />
          <FoodValuesFields form={form} sources={options} />
          <View onLayout={(event) => onReactionLayout(event.nativeEvent.layout.y)}>
            <ReactionEditor label="Any reaction?" form={form} catalog={options.catalog} />
          </View>
          <MealNoteField form={form} onFocus={onNoteFocus} />
        </>
      )}
    </>
  );
}
