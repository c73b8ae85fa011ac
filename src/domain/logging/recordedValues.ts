import { PLACEHOLDER_VALUES, UNRECORDED_FIELDS } from '@shared/importedLogs';
import type { Amount, FoodLog, Liking, Texture } from '@/lib/types';

/** The values that each food of a meal has for itself. Null is a value that an import lacked. */
export type FoodValues = { form: Texture | null; amount: Amount | null; liking: Liking | null };

type StoredValues = Pick<FoodLog, keyof FoodValues | 'unrecordedFields'>;

export function readFoodValues({
  form,
  amount,
  liking,
  unrecordedFields,
}: StoredValues): FoodValues {
  return {
    form: unrecordedFields.includes('form') ? null : form,
    amount: unrecordedFields.includes('amount') ? null : amount,
    liking: unrecordedFields.includes('liking') ? null : liking,
  };
}

export function serializeFoodValues(values: FoodValues, hasTime: boolean): StoredValues {
  return {
    form: values.form ?? PLACEHOLDER_VALUES.form,
    amount: values.amount ?? PLACEHOLDER_VALUES.amount,
    liking: values.liking ?? PLACEHOLDER_VALUES.liking,
    unrecordedFields: UNRECORDED_FIELDS.filter((field) =>
      field === 'time' ? !hasTime : values[field] === null,
    ),
  };
}
