import type { ReactElement } from 'react';
import { DisplayNameField } from '@/components/caregivers/DisplayNameField';
import { Button } from '@/components/ui/buttons/Button';
import { Sheet } from '@/components/ui/overlays/Sheet';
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
      <DisplayNameField form={form} onSubmit={saveName.run} />
    </Sheet>
  );
}
