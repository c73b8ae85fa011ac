import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { PageIntro } from '@/components/ui/layout/PageIntro';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import type { ImportTask } from '@/hooks/imports/useImportFlow';

const TASK_TEXTS: Record<ImportTask, { title: string; message: string }> = {
  read: { title: 'Reading the file', message: 'Nothing is saved yet.' },
  write: {
    title: 'Adding the meals',
    message: 'If Spoonlet closes, import the same file again to add the rest.',
  },
  undo: {
    title: 'Removing the meals',
    message: 'If Spoonlet closes, undo again to remove the rest.',
  },
};

interface ImportProgressProps {
  task: ImportTask;
  fraction: number;
}

export function ImportProgress({ task, fraction }: ImportProgressProps): ReactElement {
  const percent = Math.round(fraction * 100);

  return (
    <ScreenContent>
      <PageIntro pictureId="clipboard" tone="blue" {...TASK_TEXTS[task]} />
      <View
        accessible
        role="progressbar"
        aria-label={TASK_TEXTS[task].title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="gap-2"
      >
        <View className="h-3 overflow-hidden rounded-full bg-border">
          <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
        </View>
        <AppText variant="label" className="text-center">{`${percent}%`}</AppText>
      </View>
    </ScreenContent>
  );
}
