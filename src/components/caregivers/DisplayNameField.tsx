import type { ReactElement } from 'react';
import { TextField } from '@/components/ui/forms/TextField';
import type { DraftForm } from '@/hooks/ui/useDraftForm';

interface DisplayNameFieldProps {
  form: DraftForm<{ displayName: string }>;
  onSubmit?: () => void;
}

export function DisplayNameField({ form, onSubmit }: DisplayNameFieldProps): ReactElement {
  return (
    <TextField
      label="Your name"
      hint="Your family sees it beside the meals you log."
      autoComplete="given-name"
      autoCapitalize="words"
      enterKeyHint="done"
      value={form.draft.displayName}
      onChangeText={(displayName) => form.update({ displayName })}
      onSubmitEditing={() => onSubmit?.()}
      error={form.errors.displayName}
    />
  );
}
