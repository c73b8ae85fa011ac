import { useTriedReportActions } from '@/hooks/triedFoods/useTriedReport';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { showSuccessToast } from '@/lib/toast';
import type { TriedReportUndo } from '@/services/triedReportService';

/** Returns a function that confirms a saved report and offers Undo. */
export function useUndoToast(babyId: string): (message: string, undo: TriedReportUndo) => void {
  const undoReport = useAsyncAction(useTriedReportActions(babyId).undoReport);
  return (message, undo) =>
    showSuccessToast(message, { label: 'Undo', onPress: () => undoReport.run(undo) });
}
