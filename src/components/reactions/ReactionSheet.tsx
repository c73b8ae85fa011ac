import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type ReactElement } from 'react';
import { AppText } from '@/components/ui/display/AppText';
import { TextField } from '@/components/ui/forms/TextField';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { getFood, type Catalog } from '@/domain/foods/catalog';
import { listOriginalMealLogs, type MealDraft } from '@/domain/logging/mealDraft';
import { groupIntoItems, pickOrigin } from '@/domain/logging/mealItems';
import { getMealTime } from '@/domain/logging/mealTime';
import { validateMealDraft } from '@/domain/logging/mealValidation';
import { getNoteLimit } from '@/domain/logging/notes';
import { getSeverity, validateReactionPresence } from '@/domain/reactions/reactionDraft';
import { hasReaction } from '@/domain/reactions/reactions';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { useDraftForm } from '@/hooks/ui/useDraftForm';
import type { Baby } from '@/lib/types';
import { formatList } from '@/utils/formatText';
import type { FieldErrors } from '@/utils/validation';
import { ReactionEditor } from './ReactionEditor';
import { ReactionFormFooter } from './ReactionFormFooter';
import { useMealBaby } from './useMealBaby';
import { useSaveMeal } from './useSaveMeal';

interface ReactionSheetProps {
  baby: Baby;
  initialDraft: MealDraft;
  catalog: Catalog;
  /** Runs before the reaction's notice opens. */
  onSaved?: () => void;
}

/** Reports or edits the reaction to a stored meal. */
export function ReactionSheet({
  baby: initialBaby,
  initialDraft,
  catalog,
  onSaved,
}: ReactionSheetProps): ReactElement {
  const { formatLogTime } = useDateFormatter();
  const saveMeal = useSaveMeal(onSaved);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const form = useDraftForm(initialDraft, (draft) => ({
    ...validateMealDraft(draft, [initialBaby], new Date()),
    ...(!hasReaction(initialDraft) && validateReactionPresence(draft)),
  }));
  const itemNames = groupIntoItems(
    listOriginalMealLogs(initialDraft).map((log) => ({
      food: getFood(catalog, log.foodId),
      origin: pickOrigin(log),
    })),
  ).map(({ name }) => name);
  const baby = useMealBaby(initialBaby, form);

  function saveReaction(draft: MealDraft): Promise<void> {
    return saveMeal(draft, hasReaction(draft) ? 'Reaction saved' : 'Reaction removed');
  }

  function scrollToError({ reaction }: FieldErrors<MealDraft>): void {
    if (reaction) scrollRef.current?.scrollTo({ y: 0 });
    else scrollRef.current?.scrollToEnd();
  }

  return (
    <Sheet
      title={`${baby.name}’s reaction`}
      isFullHeight
      hasUnsavedChanges={form.hasChanges}
      scrollRef={scrollRef}
      footer={
        <ReactionFormFooter
          reaction={getSeverity(form.draft)}
          onSave={() => form.submit(saveReaction, scrollToError)}
        />
      }
    >
      <AppText color="muted">
        After {formatList(itemNames).toLowerCase()} ·{' '}
        {formatLogTime(getMealTime(initialDraft, new Date()))}
      </AppText>
      <ReactionEditor isInitiallyExpanded label="How strong is it?" form={form} catalog={catalog} />
      {/* Release 1.0 stored a reaction's note in the meal's note. */}
      {initialDraft.note !== '' && (
        <TextField
          multiline
          label="Meal note"
          characterLimit={getNoteLimit(initialDraft.note)}
          value={form.draft.note}
          error={form.errors.note}
          onChangeText={(note) => form.update({ note })}
        />
      )}
    </Sheet>
  );
}
