import type { ReactElement } from 'react';
import { BabyPill } from '@/components/babies/BabyPill';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { useImportFlow } from '@/hooks/imports/useImportFlow';
import type { Baby } from '@/lib/types';
import { ImportDone } from './ImportDone';
import { ImportPreviewView } from './ImportPreviewView';
import { ImportProgress } from './ImportProgress';
import { ImportQuestionView } from './ImportQuestionView';
import { ImportStart } from './ImportStart';
import { PastImports } from './PastImports';

interface ImportFlowViewProps {
  baby: Baby;
}

export function ImportFlowView({ baby }: ImportFlowViewProps): ReactElement {
  const { step, chooseFile, undoPastImport, restartFlow } = useImportFlow(baby.id);

  return (
    <>
      <ScreenHeader title="Import" action={step.kind === 'start' && <BabyPill />} />
      {step.kind === 'start' && (
        <ImportStart babyName={baby.name} error={step.error} onChooseFile={chooseFile}>
          <PastImports babyId={baby.id} onUndo={undoPastImport} />
        </ImportStart>
      )}
      {step.kind === 'progress' && <ImportProgress task={step.task} fraction={step.fraction} />}
      {step.kind === 'question' && (
        <ImportQuestionView
          question={step.question}
          babyName={baby.name}
          onAnswer={step.submitAnswer}
          onCancel={restartFlow}
        />
      )}
      {step.kind === 'preview' && (
        <ImportPreviewView
          preview={step.preview}
          babyName={baby.name}
          onConfirm={step.confirmImport}
          onCancel={restartFlow}
        />
      )}
      {step.kind === 'done' && (
        <ImportDone result={step.result} babyName={baby.name} onRestart={restartFlow} />
      )}
    </>
  );
}
