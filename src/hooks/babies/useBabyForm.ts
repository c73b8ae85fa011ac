import { EMPTY_BABY_DRAFT, validateBabyDraft, type BabyFormDraft } from '@/domain/babies/babyDraft';
import type { Baby } from '@/lib/types';
import { useDraftForm, type DraftForm } from '@/hooks/ui/useDraftForm';
import { useToday } from '@/hooks/ui/useToday';

export function useBabyForm(savedBaby?: Baby): DraftForm<BabyFormDraft> {
  const today = useToday();
  const initialDraft = { ...(savedBaby ?? EMPTY_BABY_DRAFT), avoidanceChanges: [] };
  return useDraftForm<BabyFormDraft>(initialDraft, (draft) =>
    validateBabyDraft(draft, today, savedBaby),
  );
}
