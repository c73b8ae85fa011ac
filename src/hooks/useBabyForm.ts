import { EMPTY_BABY_DRAFT, validateBabyDraft, type BabyDraft } from '@/domain/babyDraft';
import type { Baby } from '@/lib/types';
import { useDraftForm, type DraftForm } from './useDraftForm';
import { useToday } from './useToday';

export function useBabyForm(savedBaby?: Baby): DraftForm<BabyDraft> {
  const today = useToday();
  return useDraftForm<BabyDraft>(savedBaby ?? EMPTY_BABY_DRAFT, (draft) =>
    validateBabyDraft(draft, today, savedBaby),
  );
}
