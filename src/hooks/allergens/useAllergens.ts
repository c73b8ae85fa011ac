import { useSession } from '@/contexts/SessionContext';
import {
  performAllergenAction,
  type AllergenActionRequest,
  type AllergenActionResult,
  type ConfirmAllergenAction,
} from '@/services/allergenActionService';
import {
  getAllergenStep,
  getAllergenTimeline,
  type AllergenStep,
  type AllergenTimeline,
} from '@/services/allergenService';
import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import { useToday } from '@/hooks/ui/useToday';

export function useAllergenTimeline(babyId: string): Query<AllergenTimeline | null> {
  const today = useToday();
  return useSessionQuery(['allergenTimeline', babyId, today], (session) =>
    getAllergenTimeline(session, babyId, today),
  );
}

export function useAllergenStep(babyId: string, allergenId: string): Query<AllergenStep | null> {
  const today = useToday();
  return useSessionQuery(['allergenStep', babyId, allergenId, today], (session) =>
    getAllergenStep(session, babyId, allergenId, today),
  );
}

export function usePerformAllergenAction(
  confirmAction: ConfirmAllergenAction,
): (request: AllergenActionRequest) => Promise<AllergenActionResult> {
  const session = useSession();
  return (request) => performAllergenAction(session, request, confirmAction, new Date());
}
