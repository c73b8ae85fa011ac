import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactElement } from 'react';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { useBabies } from '@/contexts/BabiesContext';
import { validateMealDraft, type MealDraft } from '@/domain/mealDraft';
import type { FieldErrors } from '@/domain/validation';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useMealOptions } from '@/hooks/useMealOptions';
import type { Baby } from '@/lib/types';
import { LogSheetFooter } from './LogSheetFooter';
import { MealFields } from './MealFields';
import { MealTimeButton } from './MealTimeButton';

function getTitle({ babyIds, originalLogs }: MealDraft, babies: Baby[]): string {
  if (originalLogs) return originalLogs.length === 1 ? 'Edit log' : 'Edit meal';
  const [baby, ...otherBabies] = babies.filter(({ id }) => babyIds.includes(id));
  return baby && otherBabies.length === 0 ? `What did ${baby.name} eat?` : 'What did they eat?';
}

interface LogSheetProps {
  /** The baby whose recent foods are offered. */
  baby: Baby;
  initialDraft: MealDraft;
}

export function LogSheet({ baby, initialDraft }: LogSheetProps): ReactElement {
  const { babies } = useBabies();
  const optionsQuery = useMealOptions(baby.id);
  const form = useDraftForm(initialDraft, (draft) => validateMealDraft(draft, new Date()));
  const [searchText, setSearchText] = useState('');
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  // Saving during a search would drop the food that was typed but not yet chosen.
  const hasFooter = searchText.trim() === '' || form.draft.reaction === 'severe';

  function scrollToEnd(): void {
    scrollRef.current?.scrollToEnd();
  }

  function scrollToError(errors: FieldErrors<MealDraft>): void {
    if (errors.note) scrollToEnd();
    else scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Sheet
      isFullHeight
      title={getTitle(form.draft, babies)}
      headerAction={<MealTimeButton form={form} />}
      footer={hasFooter && <LogSheetFooter form={form} onInvalid={scrollToError} />}
      hasUnsavedChanges={form.hasChanges}
      scrollRef={scrollRef}
    >
      <QueryView query={optionsQuery}>
        {(options) => (
          <MealFields
            form={form}
            options={options}
            searchText={searchText}
            onSearchTextChange={setSearchText}
            onRevealNote={scrollToEnd}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
