import { useBabies } from '@/contexts/BabiesContext';
import { useSession } from '@/contexts/SessionContext';
import { revertChanges, type PlanEdit, type SlotChange } from '@/domain/planning/planEdits';
import { useAsyncAction, type AsyncAction } from '@/hooks/ui/useAsyncAction';
import { showSuccessToast } from '@/lib/toast';
import type { Baby } from '@/lib/types';
import { editPlan } from '@/services/planService';
import { formatList } from '@/utils/formatText';

type PlanEditor = AsyncAction<
  [edit: PlanEdit, message: string, onSaved?: (changes: SlotChange[]) => void]
>;

/** Names the babies where there are several, and the leftovers that follow a parent's choice. */
function formatConfirmation(message: string, changes: SlotChange[], babies: Baby[]): string {
  const records = changes.map(({ after }) => after);
  const names = babies
    .filter(({ id }) => records.some(({ babyId }) => babyId === id))
    .map(({ name }) => name);
  const text = babies.length > 1 ? `${message} for ${formatList(names)}` : message;
  const generatedChanges = changes.filter(({ after }) => !after.isChosen);
  const hasChangedLeftovers =
    generatedChanges.length > 0 &&
    generatedChanges.length < changes.length &&
    generatedChanges.every(({ before }) => before?.cookingDate);
  return hasChangedLeftovers ? `${text}. Its leftovers changed too.` : text;
}

/** Saves an edit of the plan, and confirms it with `message` and Undo. */
export function usePlanEditor(): PlanEditor {
  const session = useSession();
  const { babies } = useBabies();
  const undoChanges = useAsyncAction((changes: SlotChange[]) =>
    editPlan(session, (context, options) => revertChanges(context, changes, options), new Date()),
  );

  return useAsyncAction(async (edit, message, onSaved) => {
    const changes = await editPlan(session, edit, new Date());
    onSaved?.(changes);
    if (changes.length === 0) return;
    showSuccessToast(formatConfirmation(message, changes, babies), {
      label: 'Undo',
      onPress: () => undoChanges.run(changes),
    });
  });
}
