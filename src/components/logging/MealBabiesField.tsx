import type { ReactNode } from 'react';
import { CheckboxChips } from '@/components/ui/forms/CheckboxChips';
import { FormField } from '@/components/ui/forms/FormField';
import { RadioChips } from '@/components/ui/forms/RadioChips';
import { useBabies } from '@/contexts/BabiesContext';
import { isEditDraft, type MealDraft } from '@/domain/logging/mealDraft';
import type { DraftForm } from '@/hooks/ui/useDraftForm';

interface MealBabiesFieldProps {
  form: DraftForm<MealDraft>;
}

/** A new meal can be for several babies. An edit moves its logs to one other baby. */
export function MealBabiesField({
  form: { draft, errors, update },
}: MealBabiesFieldProps): ReactNode {
  const options = useBabies().babies.map(({ id, name }) => ({ value: id, label: name }));

  if (options.length < 2) return null;
  return (
    <FormField label="Who ate?" error={errors.babyIds}>
      {isEditDraft(draft) ? (
        <RadioChips
          label="Who ate?"
          options={options}
          value={draft.babyIds[0] ?? null}
          onChange={(babyId) => update({ babyIds: [babyId] })}
        />
      ) : (
        <CheckboxChips
          label="Who ate?"
          options={options}
          values={draft.babyIds}
          onChange={(babyIds) => update({ babyIds })}
        />
      )}
    </FormField>
  );
}
