import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { TextField } from '@/components/ui/forms/TextField';
import type { MealDraft } from '@/domain/logging/mealDraft';
import { getNoteLimit } from '@/domain/logging/notes';
import type { DraftForm } from '@/hooks/ui/useDraftForm';

interface MealNoteFieldProps {
  form: DraftForm<MealDraft>;
  onFocus: () => void;
}

export function MealNoteField({
  form: { draft, initialDraft, errors, update },
  onFocus,
}: MealNoteFieldProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(draft.note !== '');

  if (!isExpanded) {
    return (
      <Button
        variant="link"
        icon="create-outline"
        label="Add a note"
        className="-mt-2 self-start"
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <TextField
      multiline
      autoFocus={draft.note === ''}
      label="Note"
      placeholder="Anything you’d like to remember"
      value={draft.note}
      characterLimit={getNoteLimit(initialDraft.note)}
      error={errors.note}
      onChangeText={(note) => update({ note })}
      onFocus={onFocus}
    />
  );
}
