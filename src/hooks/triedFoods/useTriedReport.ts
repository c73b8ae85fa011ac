import { useId } from 'react';
import { useSession } from '@/contexts/SessionContext';
import type { TriedDraft } from '@/domain/triedFoods/triedDraft';
import type { ReportEntry } from '@/domain/triedFoods/triedReport';
import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import { useToday } from '@/hooks/ui/useToday';
import {
  dismissTriedPrompt,
  getTriedReportOptions,
  isTriedPromptDue,
  saveTriedReport,
  undoTriedReport,
  withdrawReportEntry,
  type TriedReportOptions,
  type TriedReportUndo,
} from '@/services/triedReportService';

interface TriedReportActions {
  saveReport: (draft: TriedDraft) => Promise<TriedReportUndo>;
  withdrawEntry: (entry: ReportEntry) => Promise<TriedReportUndo>;
  undoReport: (undo: TriedReportUndo) => Promise<void>;
  dismissPrompt: () => Promise<void>;
}

export function useTriedReportOptions(babyId: string): Query<TriedReportOptions | null> {
  const today = useToday();
  // The form starts from the first result, which must not be one cached by an earlier mount.
  const mountId = useId();
  return useSessionQuery(
    ['triedReportOptions', babyId, today, mountId],
    (session) => getTriedReportOptions(session, babyId, today),
    { keepPreviousData: true },
  );
}

export function useIsTriedPromptDue(babyId: string): boolean {
  const query = useSessionQuery(['triedPrompt', babyId], (session) =>
    isTriedPromptDue(session, babyId),
  );
  return query.data ?? false;
}

export function useTriedReportActions(babyId: string): TriedReportActions {
  const session = useSession();
  return {
    saveReport: (draft) => saveTriedReport(session, babyId, draft, new Date()),
    withdrawEntry: (entry) => withdrawReportEntry(session, babyId, entry, new Date()),
    undoReport: (undo) => undoTriedReport(session, undo, new Date()),
    dismissPrompt: () => dismissTriedPrompt(session, babyId),
  };
}
