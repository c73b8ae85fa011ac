import type { ReactNode } from 'react';
import { CheckboxChips } from '@/components/ui/forms/CheckboxChips';
import { FormField } from '@/components/ui/forms/FormField';
import { RadioChips } from '@/components/ui/forms/RadioChips';
import { useBabies } from '@/contexts/BabiesContext';
import {
  getBaseDraft,
  isBabyCorrected,
  isEditDraft,
  type MealDraft,
} from '@/domain/logging/mealDraft';
import { listOtherBabyLogs } from '@/domain/logging/mealMoves';
import type { DraftForm } from '@/hooks/ui/useDraftForm';
import type { Baby } from '@/lib/types';
import { formatList } from '@/utils/formatText';

/** Says whose diary an edit changes, since these chips add a baby to a new meal. */
function getEditHint(draft: MealDraft, babies: Baby[]): string | undefined {
  function formatNames(babyIds: string[]): string {
    return formatList(babies.filter(({ id }) => babyIds.includes(id)).map(({ name }) => name));
  }

  const baseDraft = getBaseDraft(draft);
  const originalName = formatNames(baseDraft.babyIds);
  if (isBabyCorrected(draft)) {
    return `Saving moves this from ${originalName}’s diary to ${formatNames(draft.babyIds)}’s.`;
  }
  const otherNames = formatNames(listOtherBabyLogs(baseDraft).map((log) => log.babyId));
  if (otherNames === '') return undefined;
  return `${otherNames} shared this meal. Foods and reactions change here for ${originalName} only.`;
}

interface MealBabiesFieldProps {
  form: DraftForm<MealDraft>;
}

/** A new meal can be for several babies. An edit moves its logs to one other baby. */
export function MealBabiesField({
  form: { draft, errors, update },
}: MealBabiesFieldProps): ReactNode {
  const { babies } = useBabies();
  const options = babies.map(({ id, name }) => ({ value: id, label: name }));

  if (options.length < 2) return null;
  return (
    <FormField label="Who ate?" hint={getEditHint(draft, babies)} error={errors.babyIds}>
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
