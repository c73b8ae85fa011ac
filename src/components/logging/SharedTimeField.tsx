import type { ReactNode } from 'react';
import { SwitchRow } from '@/components/ui/forms/SwitchRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { useBabies } from '@/contexts/BabiesContext';
import type { MealDraft } from '@/domain/logging/mealDraft';
import { listSharedLogs } from '@/domain/logging/mealMoves';
import type { DraftForm } from '@/hooks/ui/useDraftForm';
import { formatList } from '@/utils/formatText';

interface SharedTimeFieldProps {
  form: DraftForm<MealDraft>;
}

/** Appears once the time of a meal that other babies shared is corrected. */
export function SharedTimeField({ form: { draft, update } }: SharedTimeFieldProps): ReactNode {
  const sharedLogs = listSharedLogs(draft);
  const babies = useBabies().babies.filter(({ id }) => sharedLogs.some((log) => log.babyId === id));

  if (babies.length === 0) return null;
  return (
    <RowGroup>
      <SwitchRow
        title={`Change the time for ${formatList(babies.map((baby) => baby.name))} too`}
        subtitle="They shared this meal"
        isOn={draft.isTimeShared}
        onChange={(isTimeShared) => update({ isTimeShared })}
      />
    </RowGroup>
  );
}
