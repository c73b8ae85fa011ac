import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { TextField } from '@/components/ui/forms/TextField';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useDisplayNameForm } from '@/hooks/profile/useDisplayNameForm';

export function DisplayNameSheet(): ReactElement {
  const { close } = useCurrentOverlay();
  const form = useDisplayNameForm();

  const saveName = useAsyncAction(() =>
    form.submit(async () => {
      await form.saveDraft();
      close();
    }),
  );

  return (
    <Sheet
      title="What should we call you?"
      hasUnsavedChanges={form.hasChanges}
      footer={<Button label="Save" isLoading={saveName.isRunning} onPress={saveName.run} />}
    >
      <TextField
        label="Your name"
        hint="Your family sees it beside the meals you log."
        autoComplete="given-name"
        autoCapitalize="words"
        enterKeyHint="done"
        value={form.draft.displayName}
        onChangeText={(displayName) => form.update({ displayName })}
        onSubmitEditing={() => saveName.run()}
        error={form.errors.displayName}
      />
    </Sheet>
  );
}
