import { useConfirmAllergyEnd } from '@/components/avoidance/useConfirmAllergyEnd';
import { useConfirm } from '@/components/ui/overlays/useConfirm';
import {
  listNewlyCleared,
  listWithdrawnAllergies,
  previewOutcomes,
  type VisitDraft,
  type VisitSnapshot,
} from '@/domain/visits/visitDraft';
import { getOutcomeName } from '@/domain/visits/visitOutcomes';
import type { VisitOutcome } from '@/lib/types';
import { formatList } from '@/utils/formatText';

interface VisitConfirmations {
  confirmSave: (draft: VisitDraft) => Promise<boolean>;
  confirmDeletion: () => Promise<boolean>;
}

export function useConfirmVisitChange(snapshot: VisitSnapshot): VisitConfirmations {
  const { profile, visit } = snapshot;
  const requestConfirmation = useConfirm();
  const confirmAllergyEnd = useConfirmAllergyEnd(profile.baby.name);

  function confirmWithdrawnAllergies(outcomes: VisitOutcome[]): Promise<boolean> {
    const preview = previewOutcomes(snapshot, outcomes, new Date());
    return confirmAllergyEnd(listWithdrawnAllergies(profile, preview));
  }

  async function confirmDoctorConsulted(outcomes: VisitOutcome[]): Promise<boolean> {
    if (outcomes.length === 0) return true;
    const names = outcomes.map((outcome) => getOutcomeName(profile.catalog, outcome).toLowerCase());
    return requestConfirmation({
      title: 'Did your doctor agree?',
      message: `Clear ${formatList(names)} only if a doctor knows about each reaction shown and has told you to go ahead.`,
      confirmLabel: 'Yes, our doctor agreed',
      cancelLabel: 'Not yet',
    });
  }

  return {
    async confirmSave(draft) {
      const isDoctorConsulted = await confirmDoctorConsulted(listNewlyCleared(visit, draft));
      return isDoctorConsulted && confirmWithdrawnAllergies(draft.outcomes);
    },
    async confirmDeletion() {
      const isConfirmed = await requestConfirmation({
        title: 'Delete this visit?',
        message:
          'What it cleared will be paused again. A known allergy stays until it’s removed in Baby details.',
        confirmLabel: 'Delete visit',
        isDestructive: true,
      });
      return isConfirmed && confirmWithdrawnAllergies([]);
    },
  };
}
