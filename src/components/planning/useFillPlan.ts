import { router } from 'expo-router';
import { fillOpenSlots } from '@/domain/planning/planEdits';
import { usePlanEditor } from '@/hooks/planning/usePlanEditor';
import type { AsyncAction } from '@/hooks/ui/useAsyncAction';

/** Plans the open slots of the next seven days, or opens the week, which asks what is missing. */
export function useFillPlan(babyId: string): AsyncAction {
  const editor = usePlanEditor();

  return {
    isRunning: editor.isRunning,
    run: () =>
      editor.run(
        (context, options) => fillOpenSlots(context, babyId, options),
        'Week planned',
        (changes) => {
          if (changes.length === 0) router.navigate('/plan');
        },
      ),
  };
}
