import { useState } from 'react';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { readCsvTable, type CsvTable } from '@/domain/imports/csvTable';
import type { ImportChoices } from '@/domain/imports/importedLogs';
import { MAX_FILE_BYTE_COUNT } from '@/domain/imports/importFile';
import type { ImportPreview } from '@/domain/imports/importPreview';
import type { ImportAnswers, ImportQuestion } from '@/domain/imports/importQuestions';
import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { getErrorMessage } from '@/lib/errorMessages';
import { playHaptic } from '@/lib/haptics';
import { showSuccessToast } from '@/lib/toast';
import { commitImport, previewImport, type ImportResult } from '@/services/importService';
import { listPastImports, undoImport, type PastImport } from '@/services/importUndoService';
import type { ConfirmPauseEnd } from '@/services/mealService';
import { scaleProgress, type ProgressListener } from '@/utils/timeSlices';

/** The part of reading a file that parsing takes. */
const PARSE_FRACTION = 0.15;

export type ImportTask = 'read' | 'write' | 'undo';

type ImportStep =
  | { kind: 'start'; error?: string }
  | { kind: 'progress'; task: ImportTask; fraction: number }
  | { kind: 'question'; question: ImportQuestion; submitAnswer: (answer: ImportAnswers) => void }
  | { kind: 'preview'; preview: ImportPreview; confirmImport: (choices: ImportChoices) => void }
  | { kind: 'done'; result: ImportResult };

interface ImportFlow {
  step: ImportStep;
  chooseFile: () => void;
  undoPastImport: (pastImport: PastImport, confirmPauseEnd: ConfirmPauseEnd) => void;
  restartFlow: () => void;
}

export function usePastImports(babyId: string): Query<PastImport[]> {
  return useSessionQuery(['pastImports', babyId], (session) => listPastImports(session, babyId));
}

export function useImportFlow(babyId: string): ImportFlow {
  const session = useSession();
  const { filePicker } = usePlatformServices();
  const [step, setStep] = useState<ImportStep>({ kind: 'start' });
  const { run: runTask } = useAsyncAction(
    async (getNextStep: () => Promise<ImportStep>) => setStep(await getNextStep()),
    (error) => setStep({ kind: 'start', error: getErrorMessage(error) }),
  );

  function createProgressListener(task: ImportTask): ProgressListener {
    return (fraction) => setStep({ kind: 'progress', task, fraction });
  }

  async function readFile(): Promise<ImportStep> {
    const file = await filePicker.chooseFile(MAX_FILE_BYTE_COUNT);
    if (!file) return step;
    const onProgress = scaleProgress(createProgressListener('read'), 0, PARSE_FRACTION);
    onProgress(0);
    return loadPreview(await readCsvTable(file, onProgress), {});
  }

  async function loadPreview(table: CsvTable, answers: ImportAnswers): Promise<ImportStep> {
    const onProgress = scaleProgress(createProgressListener('read'), PARSE_FRACTION, 1);
    const preview = await previewImport(
      session,
      { babyId, table, answers },
      onProgress,
      new Date(),
    );
    if ('kind' in preview) {
      return {
        kind: 'question',
        question: preview,
        submitAnswer: (answer) => runTask(() => loadPreview(table, { ...answers, ...answer })),
      };
    }
    return {
      kind: 'preview',
      preview,
      confirmImport: (choices) => runTask(() => writeLogs(preview, choices)),
    };
  }

  async function writeLogs(preview: ImportPreview, choices: ImportChoices): Promise<ImportStep> {
    const result = await commitImport(
      session,
      { preview, choices },
      createProgressListener('write'),
      new Date(),
    );
    playHaptic('Success');
    return { kind: 'done', result };
  }

  async function removeLogs(
    pastImport: PastImport,
    confirmPauseEnd: ConfirmPauseEnd,
  ): Promise<ImportStep> {
    const isUndone = await undoImport(
      session,
      pastImport,
      confirmPauseEnd,
      createProgressListener('undo'),
    );
    if (isUndone) showSuccessToast('Import undone');
    return { kind: 'start' };
  }

  return {
    step,
    chooseFile: () => runTask(readFile),
    undoPastImport: (pastImport, confirmPauseEnd) =>
      runTask(() => removeLogs(pastImport, confirmPauseEnd)),
    restartFlow: () => setStep({ kind: 'start' }),
  };
}
