import { useMemo, useState, type ReactElement } from 'react';
import { useUnsavedChangesGuard } from '@/components/ui/forms/useUnsavedChangesGuard';
import { addCustomFoods } from '@/domain/foods/catalog';
import { createTriedDraft } from '@/domain/triedFoods/triedDraft';
import { getTriedReport, isSameReport } from '@/domain/triedFoods/triedReport';
import { useTriedReportActions } from '@/hooks/triedFoods/useTriedReport';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { playHaptic } from '@/lib/haptics';
import type { TriedReportOptions } from '@/services/triedReportService';
import { formatList } from '@/utils/formatText';
import { FoodsStep } from './FoodsStep';
import { ToleranceStep } from './ToleranceStep';
import { useUndoToast } from './useUndoToast';

interface TriedReportFormProps {
  options: TriedReportOptions;
}

export function TriedReportForm({ options }: TriedReportFormProps): ReactElement {
  const { profile: storedProfile, siblings } = options;
  const { baby } = storedProfile;
  const [draft, setDraft] = useState(() => createTriedDraft(getTriedReport(storedProfile)));
  const [step, setStep] = useState<'foods' | 'tolerance'>('foods');
  const { saveReport } = useTriedReportActions(baby.id);
  const showUndoToast = useUndoToast(baby.id);
  const hasChanges = !isSameReport(draft.baseReport, draft.report) || draft.siblingIds.length > 0;
  const leaveScreen = useUnsavedChangesGuard(hasChanges);
  const profile = useMemo(
    () => ({ ...storedProfile, catalog: addCustomFoods(storedProfile.catalog, draft.newFoods) }),
    [storedProfile, draft.newFoods],
  );
  // A sync can remove a selected sibling while the form is open.
  const otherBabies = siblings
    .map((sibling) => sibling.baby)
    .filter(({ id }) => draft.siblingIds.includes(id));
  const babyNames = formatList([baby, ...otherBabies].map(({ name }) => name));

  const saveAction = useAsyncAction(async () => {
    if (hasChanges) {
      const undo = await saveReport({ ...draft, siblingIds: otherBabies.map(({ id }) => id) });
      playHaptic('Success');
      showUndoToast(`Saved for ${babyNames}`, undo);
    }
    leaveScreen();
  });

  if (step === 'foods') {
    return (
      <FoodsStep
        profile={profile}
        draft={draft}
        onDraftChange={setDraft}
        onContinue={() => setStep('tolerance')}
      />
    );
  }
  return (
    <ToleranceStep
      profile={profile}
      siblings={siblings}
      draft={draft}
      onDraftChange={setDraft}
      onBack={() => setStep('foods')}
      saveLabel={`Save for ${babyNames}`}
      saveAction={saveAction}
    />
  );
}
