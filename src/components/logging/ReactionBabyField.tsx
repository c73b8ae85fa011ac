import type { ReactNode } from 'react';
import { FormField } from '@/components/ui/forms/FormField';
import { RadioChips } from '@/components/ui/forms/RadioChips';
import { useBabies } from '@/contexts/BabiesContext';
import type { MealDraft } from '@/domain/logging/mealDraft';
import type { DraftForm } from '@/hooks/ui/useDraftForm';

interface ReactionBabyFieldProps {
  form: DraftForm<MealDraft>;
}

export function ReactionBabyField({ form: { draft, update } }: ReactionBabyFieldProps): ReactNode {
  const babies = useBabies().babies.filter(({ id }) => draft.babyIds.includes(id));
  const reactionBaby = babies.find(({ id }) => id === draft.reactionBabyId);

  if (babies.length < 2) return null;
  return (
    <FormField label="Who reacted?">
      <RadioChips
        label="Who reacted?"
        options={[
          ...babies.map(({ id, name }) => ({ value: id, label: `Only ${name}` })),
          { value: null, label: babies.length === 2 ? 'Both' : 'All of them' },
        ]}
        value={reactionBaby?.id ?? null}
        onChange={(reactionBabyId) => update({ reactionBabyId })}
      />
    </FormField>
  );
}
