import { useSession } from '@/contexts/SessionContext';
import type { VisitDraft, VisitSnapshot } from '@/domain/visits/visitDraft';
import type { VisitSummary } from '@/domain/visits/visitSummary';
import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import type { DoctorVisit } from '@/lib/types';
import {
  deleteVisit,
  listVisits,
  openVisit,
  saveVisit,
  type VisitRequest,
} from '@/services/visitService';

interface VisitActions {
  openVisit: (request: VisitRequest) => Promise<VisitSnapshot>;
  saveVisit: (snapshot: VisitSnapshot, draft: VisitDraft) => Promise<void>;
  deleteVisit: (visit: DoctorVisit) => Promise<void>;
}

export function useVisits(babyId: string): Query<VisitSummary[]> {
  return useSessionQuery(['visits', babyId], (session) => listVisits(session, babyId));
}

export function useVisitActions(): VisitActions {
  const session = useSession();

  return {
    openVisit: (request) => openVisit(session, request, new Date()),
    saveVisit: (snapshot, draft) => saveVisit(session, snapshot, draft, new Date()),
    deleteVisit: (visit) => deleteVisit(session, visit, new Date()),
  };
}
