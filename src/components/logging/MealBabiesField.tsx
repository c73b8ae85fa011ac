import type { ReactNode } from 'react';
import { CheckboxChips } from '@/components/ui/forms/CheckboxChips';
import { FormField } from '@/components/ui/forms/FormField';
import { useBabies } from '@/contexts/BabiesContext';
import type { MealDraft } from '@/domain/logging/mealDraft';
import type { DraftForm } from '@/hooks/ui/useDraftForm';

interface MealBabiesFieldProps {
  form: DraftForm<MealDraft>;
}

/** An edit cannot move a log to another baby, so only a new meal has this field. */
export function MealBabiesField({
  form: { draft, errors, update },
}: MealBabiesFieldProps): ReactNode {
  const { babies } = useBabies();

  if (babies.length < 2 || draft.originalLogs) return null;
  return (
    <FormField label="Who ate?" error={errors.babyIds}>
      <CheckboxChips
        label="Who ate?"
        options={babies.map(({ id, name }) => ({ value: id, label: name }))}
        values={draft.babyIds}
        onChange={(babyIds) => update({ babyIds })}
      />
    </FormField>
  );
}
