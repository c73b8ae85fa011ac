import { useConfirmPauseEnd } from '@/components/reactions/useConfirmPauseEnd';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useMealActions } from '@/hooks/logging/useMealActions';
import { showSuccessToast } from '@/lib/toast';

/** Returns a function that deletes logs and offers Undo. It asks first if a pause would end. */
export function useDeleteLogs(): (logIds: string[]) => void {
  const { deleteLogs, restoreLogs } = useMealActions();
  const confirmPauseEnd = useConfirmPauseEnd('Delete and end the pause');
  const undoDeletion = useAsyncAction(restoreLogs);

  const deletion = useAsyncAction(async (logIds: string[]) => {
    if (!(await deleteLogs(logIds, confirmPauseEnd))) return;
    showSuccessToast(logIds.length === 1 ? 'Log deleted' : 'Meal deleted', {
      label: 'Undo',
      onPress: () => undoDeletion.run(logIds),
    });
  });
  return deletion.run;
}
