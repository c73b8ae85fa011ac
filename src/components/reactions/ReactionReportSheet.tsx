import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useCloseOnBabyRemoval } from '@/components/babies/useCloseOnBabyRemoval';
import { showSaveOutcome } from './showSaveOutcome';
import { AppText } from '@/components/ui/display/AppText';
import { CheckboxChips } from '@/components/ui/forms/CheckboxChips';
import { FormField } from '@/components/ui/forms/FormField';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { TextField } from '@/components/ui/forms/TextField';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { MAX_NOTE_LENGTH } from '@/domain/logging/mealDraft';
import type { Meal } from '@/domain/logging/meals';
import {
  createReactionReport,
  validateReactionReport,
  type ReactionReport,
} from '@/domain/reactions/reactionReport';
import type { FieldErrors } from '@/utils/validation';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { useDraftForm } from '@/hooks/ui/useDraftForm';
import { useReportReaction } from '@/hooks/reactions/useReactions';
import type { Baby } from '@/lib/types';
import { OnsetField } from './OnsetField';
import { ReactionFields } from './ReactionFields';
import { ReactionFormFooter } from './ReactionFormFooter';
import { formatMealFoods } from './reactionText';

interface ReactionReportSheetProps {
  baby: Baby;
  meal: Meal;
}

export function ReactionReportSheet({ baby, meal }: ReactionReportSheetProps): ReactElement {
  const { close } = useCurrentOverlay();
  const { formatLogTime } = useDateFormatter();
  const reportReaction = useReportReaction();
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);

  useCloseOnBabyRemoval(baby);

  function validateReport(report: ReactionReport): FieldErrors<ReactionReport> {
    const logs = meal.entries.map(({ log }) => log).filter(({ id }) => report.logIds.includes(id));
    return validateReactionReport(report, logs, new Date());
  }

  const form = useDraftForm(createReactionReport(meal, new Date()), validateReport);
  const { draft, errors, update } = form;

  async function saveReport(report: ReactionReport): Promise<void> {
    const notice = await reportReaction(report);
    close();
    router.dismissTo('/reactions');
    showSaveOutcome({ mealId: meal.mealId, notice }, 'Reaction saved');
  }

  function submitReport(): Promise<void> {
    return form.submit(saveReport, ({ reaction }) => {
      if (reaction) scrollRef.current?.scrollTo({ y: 0 });
      else scrollRef.current?.scrollToEnd();
    });
  }

  return (
    <Sheet
      title={`${baby.name}’s reaction`}
      isFullHeight
      hasUnsavedChanges={form.hasChanges}
      scrollRef={scrollRef}
      footer={<ReactionFormFooter reaction={draft.reaction} onSave={submitReport} />}
    >
      <AppText color="muted">
        After {formatMealFoods(meal)} · {formatLogTime(meal)}
      </AppText>
      <ReactionFields
        label="How strong is it?"
        value={draft}
        error={errors.reaction}
        onChange={update}
      />
      <OnsetField
        eatenAt={meal.eatenAt}
        openedAt={form.initialDraft.onsetAt}
        value={draft.onsetAt}
        error={errors.onsetAt}
        onChange={(onsetAt) => update({ onsetAt })}
      />
      {meal.entries.length > 1 && (
        <FormField
          label="Which foods could it be?"
          hint="If you’re not sure, keep them all."
          error={errors.logIds}
        >
          <CheckboxChips
            label="Which foods could it be?"
            options={meal.entries.map(({ log, food }) => ({ value: log.id, label: food.name }))}
            values={draft.logIds}
            onChange={(logIds) => update({ logIds })}
          />
        </FormField>
      )}
      <TextField
        label="Note"
        placeholder="Anything else for the doctor (optional)"
        multiline
        characterLimit={MAX_NOTE_LENGTH}
        value={draft.note}
        error={errors.note}
        onChangeText={(note) => update({ note })}
      />
    </Sheet>
  );
}
