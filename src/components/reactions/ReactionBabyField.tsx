import type { ReactNode } from 'react';
import { CheckboxChips } from '@/components/ui/forms/CheckboxChips';
import { FormField } from '@/components/ui/forms/FormField';
import { useBabies } from '@/contexts/BabiesContext';
import type { MealDraft } from '@/domain/logging/mealDraft';
import type { DraftForm } from '@/hooks/ui/useDraftForm';

interface ReactionBabyFieldProps {
  form: DraftForm<MealDraft>;
}

export function ReactionBabyField({
  form: { draft, errors, update },
}: ReactionBabyFieldProps): ReactNode {
  const babies = useBabies().babies.filter(({ id }) => draft.babyIds.includes(id));

  if (draft.babyIds.length < 2) return null;
  return (
    <FormField label="Who reacted?" error={errors.reactionBabyIds}>
      <CheckboxChips
        label="Who reacted?"
        options={babies.map(({ id, name }) => ({ value: id, label: `${name} reacted` }))}
        values={draft.reactionBabyIds}
        onChange={(reactionBabyIds) => update({ reactionBabyIds })}
      />
    </FormField>
  );
}
