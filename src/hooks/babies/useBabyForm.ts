import { EMPTY_BABY_DRAFT, validateBabyDraft, type BabyDraft } from '@/domain/babies/babyDraft';
import type { Baby } from '@/lib/types';
import { useDraftForm, type DraftForm } from '@/hooks/ui/useDraftForm';
import { useToday } from '@/hooks/ui/useToday';

export function useBabyForm(savedBaby?: Baby): DraftForm<BabyDraft> {
  const today = useToday();
  return useDraftForm<BabyDraft>(savedBaby ?? EMPTY_BABY_DRAFT, (draft) =>
    validateBabyDraft(draft, today, savedBaby),
  );
}
