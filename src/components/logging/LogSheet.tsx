import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useMealBaby } from '@/components/reactions/useMealBaby';
import { ReactionFormFooter } from '@/components/reactions/ReactionFormFooter';
import { SevereReactionCall } from '@/components/reactions/SevereReactionCall';
import { useSaveMeal } from '@/components/reactions/useSaveMeal';
import { Notice } from '@/components/ui/feedback/Notice';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useBabies } from '@/contexts/BabiesContext';
import { isEditDraft, type MealDraft } from '@/domain/logging/mealDraft';
import { validateMealDraft } from '@/domain/logging/mealValidation';
import { getSeverity } from '@/domain/reactions/reactionDraft';
import type { FieldErrors } from '@/utils/validation';
import { useDraftForm } from '@/hooks/ui/useDraftForm';
import type { Baby } from '@/lib/types';
import { MealFieldsLoader } from './MealFieldsLoader';
import { MealTimeButton } from './MealTimeButton';

function getTitle({ babyIds, originalLogs }: MealDraft, babies: Baby[]): string {
  if (originalLogs.length > 0) return originalLogs.length === 1 ? 'Edit log' : 'Edit meal';
  const [baby, ...otherBabies] = babies.filter(({ id }) => babyIds.includes(id));
  return baby && otherBabies.length === 0 ? `What did ${baby.name} eat?` : 'What did they eat?';
}

interface LogSheetProps {
  /** The baby whose recent foods are offered. */
  baby: Baby;
  initialDraft: MealDraft;
  /** The unsaved values of a sheet that was open when the app ended. */
  recoveredDraft?: MealDraft;
}

export function LogSheet({
  baby: initialBaby,
  initialDraft,
  recoveredDraft,
}: LogSheetProps): ReactElement {
  const { babies } = useBabies();
  const form = useDraftForm(
    initialDraft,
    (draft) => validateMealDraft(draft, babies, new Date()),
    recoveredDraft,
  );
  const baby = useMealBaby(initialBaby, form);
  const saveMeal = useSaveMeal();
  const [isSearching, setIsSearching] = useState(false);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const reactionOffsetRef = useRef(0);

  function scrollToEnd(): void {
    scrollRef.current?.scrollToEnd();
  }

  function scrollToOffset(offsetY: number): void {
    scrollRef.current?.scrollTo({ y: offsetY });
  }

  function scrollToError(errors: FieldErrors<MealDraft>): void {
    if (errors.time || errors.babyIds || errors.foodIds) scrollToOffset(0);
    else if (errors.reaction || errors.reactionBabyIds) scrollToOffset(reactionOffsetRef.current);
    else scrollToEnd();
  }

  function saveDraft(draft: MealDraft): Promise<void> {
    return saveMeal(draft, isEditDraft(draft) ? 'Changes saved' : 'Meal logged');
  }

  /** Saving during a search would drop the typed food, so only the emergency call stays then. */
  function renderFooter(): ReactNode {
    const reaction = getSeverity(form.draft);
    if (isSearching) return reaction === 'severe' && <SevereReactionCall />;
    return (
      <ReactionFormFooter
        reaction={reaction}
        onSave={() => form.submit(saveDraft, scrollToError)}
      />
    );
  }

  return (
    <Sheet
      isFullHeight
      title={getTitle(form.draft, babies)}
      headerAction={<MealTimeButton form={form} onOpen={() => scrollToOffset(0)} />}
      footer={renderFooter()}
      hasUnsavedChanges={form.hasChanges}
      scrollRef={scrollRef}
    >
      {recoveredDraft && (
        <Notice
          tone="yellow"
          title="This isn’t saved yet"
          message="Your phone closed Spoonlet while you were adding a photo. Check the reaction and its photos below, then save."
        />
      )}
      <MealFieldsLoader
        babyId={baby.id}
        form={form}
        isSearching={isSearching}
        onSearchingChange={setIsSearching}
        onNoteFocus={scrollToEnd}
        onReactionLayout={(offsetY) => (reactionOffsetRef.current = offsetY)}
      />
    </Sheet>
  );
}
