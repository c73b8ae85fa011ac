import { useSession } from '@/contexts/SessionContext';
import type { BabyFormDraft } from '@/domain/babies/babyDraft';
import type { Baby } from '@/lib/types';
import { createBaby, deleteBaby, mergeBabies, updateBaby } from '@/services/babyService';
import { setPreference } from '@/services/preferenceService';

interface BabyActions {
  selectBaby: (babyId: string) => Promise<void>;
  /** The new baby becomes the active one. */
  createBaby: (draft: BabyFormDraft) => Promise<void>;
  updateBaby: (originalBaby: Baby, draft: BabyFormDraft) => Promise<void>;
  deleteBaby: (babyId: string) => Promise<void>;
  mergeBabies: (merge: { duplicateId: string; survivorId: string }) => Promise<void>;
}

export function useBabyActions(): BabyActions {
  const session = useSession();

  function selectBaby(babyId: string): Promise<void> {
    return setPreference(session, 'activeBabyId', babyId);
  }

  return {
    selectBaby,
    async createBaby(draft) {
      const baby = await createBaby(session, draft, new Date());
      await selectBaby(baby.id);
    },
    updateBaby: (originalBaby, draft) => updateBaby(session, originalBaby, draft, new Date()),
    deleteBaby: (babyId) => deleteBaby(session, babyId, new Date()),
    mergeBabies: (merge) => mergeBabies(session, merge, new Date()),
  };
}
