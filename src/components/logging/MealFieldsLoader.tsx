import { memo, type ReactElement } from 'react';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { addNewFoods } from '@/domain/logging/mealOptions';
import { useMealOptions } from '@/hooks/logging/useMealOptions';
import { MealFields, type MealFieldsProps } from './MealFields';

/** A saved meal reorders the recent foods, which a sheet that is sliding away must not render. */
const FreezableMealFields = memo<MealFieldsProps & { isFrozen: boolean }>(
  MealFields,
  (_, nextProps) => nextProps.isFrozen,
);

interface MealFieldsLoaderProps extends Omit<MealFieldsProps, 'options'> {
  /** The baby whose recent foods are offered. */
  babyId: string;
}

export function MealFieldsLoader({ babyId, ...fieldProps }: MealFieldsLoaderProps): ReactElement {
  const optionsQuery = useMealOptions(babyId);
  const { isClosing } = useCurrentOverlay();

  return (
    <QueryView query={optionsQuery}>
      {(options) => (
        <FreezableMealFields
          {...fieldProps}
          options={addNewFoods(options, fieldProps.form.draft.newFoods)}
          isFrozen={isClosing}
        />
      )}
    </QueryView>
  );
}
