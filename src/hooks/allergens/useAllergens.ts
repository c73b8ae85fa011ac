import { useSession } from '@/contexts/SessionContext';
import type { AllergenDays } from '@/domain/planning/allergenDays';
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
import { getDayMenu } from '@/services/dayMenuService';
import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import { useToday } from '@/hooks/ui/useToday';

interface TimelineWithDays {
  timeline: AllergenTimeline | null;
  allergenDays: AllergenDays[];
}

/** One query reads both, so that the rows appear with their dots. */
export function useAllergenTimeline(babyId: string): Query<TimelineWithDays> {
  const today = useToday();
  return useSessionQuery(['allergenTimeline', babyId, today], async (session) => ({
    timeline: await getAllergenTimeline(session, babyId, today),
    allergenDays: (await getDayMenu(session, babyId, new Date()))?.allergenDays ?? [],
  }));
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
