import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useMemo, useRef, type ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { AppText } from '@/components/ui/display/AppText';
import { DateField } from '@/components/ui/forms/DateField';
import { TextField } from '@/components/ui/forms/TextField';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { getNoteLimit } from '@/domain/logging/notes';
import {
  createVisitDraft,
  findStoredVisit,
  previewOutcomes,
  validateVisitDraft,
  type VisitDraft,
  type VisitSnapshot,
} from '@/domain/visits/visitDraft';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useDraftForm } from '@/hooks/ui/useDraftForm';
import { useVisitActions } from '@/hooks/visits/useVisits';
import { showSuccessToast } from '@/lib/toast';
import type { VisitOutcome } from '@/lib/types';
import { OutcomeField } from './OutcomeField';
import { useConfirmVisitChange } from './useConfirmVisitChange';

interface VisitSheetProps {
  snapshot: VisitSnapshot;
}

export function VisitSheet({ snapshot }: VisitSheetProps): ReactElement {
  const { profile, visit } = snapshot;
  const { close } = useCurrentOverlay();
  const visitActions = useVisitActions();
  const { confirmSave, confirmDeletion } = useConfirmVisitChange(snapshot);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const form = useDraftForm(createVisitDraft(visit), (draft) =>
    validateVisitDraft(draft, snapshot),
  );
  const { date, outcomes, note } = form.draft;
  const preview = useMemo(
    () => previewOutcomes(snapshot, outcomes, new Date()),
    [snapshot, outcomes],
  );

  function updateOutcome(changedIndex: number, changed: VisitOutcome): void {
    form.update({
      outcomes: outcomes.map((outcome, index) => (index === changedIndex ? changed : outcome)),
    });
  }

  async function saveDraft(draft: VisitDraft): Promise<void> {
    if (!(await confirmSave(draft))) return;
    await visitActions.saveVisit(snapshot, draft);
    close();
    showSuccessToast('Visit saved');
  }

  const saveVisit = useAsyncAction(() =>
    form.submit(saveDraft, () => scrollRef.current?.scrollToEnd()),
  );

  const deleteVisit = useAsyncAction(async () => {
    if (!(await confirmDeletion())) return;
    await visitActions.deleteVisit(visit);
    close();
    showSuccessToast('Visit deleted');
  });

  return (
    <Sheet
      title="After the doctor’s visit"
      isFullHeight
      scrollRef={scrollRef}
      hasUnsavedChanges={form.hasChanges}
      footer={<Button label="Save" isLoading={saveVisit.isRunning} onPress={saveVisit.run} />}
    >
      <AppText color="muted">
        {outcomes.length > 0
          ? `What did ${profile.baby.name}’s doctor say about each one? A call counts too.`
          : 'With nothing paused, a visit is a note for the doctor’s report.'}
      </AppText>
      {outcomes.map((outcome, index) => (
        <OutcomeField
          key={index}
          outcome={outcome}
          preview={preview}
          onChange={(changed) => updateOutcome(index, changed)}
        />
      ))}
      <DateField
        label="Date of the visit"
        value={date}
        defaultDate={profile.today}
        maximumDate={profile.today}
        error={form.errors.date}
        onChange={(value) => form.update({ date: value })}
      />
      <TextField
        label="Note for the report"
        placeholder="Tests, advice, the next appointment"
        multiline
        value={note}
        characterLimit={getNoteLimit(form.initialDraft.note)}
        error={form.errors.note}
        onChangeText={(value) => form.update({ note: value })}
      />
      {findStoredVisit(snapshot) && (
        <Button
          variant="destructiveLink"
          icon="trash-outline"
          label="Delete this visit"
          className="self-start"
          onPress={deleteVisit.run}
        />
      )}
    </Sheet>
  );
}
