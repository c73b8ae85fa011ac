import type { ReactNode } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { replaceMeals } from '@/domain/planning/replaceMeals';
import { usePlanEditor } from '@/hooks/planning/usePlanEditor';

interface ProblemNoticeProps {
  problemCount: number;
}

export function ProblemNotice({ problemCount }: ProblemNoticeProps): ReactNode {
  const { id, name } = useActiveBaby();
  const editor = usePlanEditor();
  const isSingle = problemCount === 1;

  if (problemCount === 0) return null;
  return (
    <Notice
      tone="yellow"
      icon="alert-circle"
      message={`${problemCount} of ${name}’s planned meals ${isSingle ? 'needs' : 'need'} a change.`}
    >
      <Button
        variant="link"
        label={isSingle ? 'Replace it' : 'Replace them'}
        className="-mb-2 self-start"
        isLoading={editor.isRunning}
        onPress={() =>
          editor.run(
            (context, options) => replaceMeals(context, [id], options),
            isSingle ? 'Meal replaced' : 'Meals replaced',
          )
        }
      />
    </Notice>
  );
}
