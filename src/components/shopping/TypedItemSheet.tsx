import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { TextField } from '@/components/ui/forms/TextField';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import type { TypedLine } from '@/domain/shopping/lines';
import { validateItemDraft } from '@/domain/shopping/typedItems';
import { useShoppingActions } from '@/hooks/shopping/useShoppingActions';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useDraftForm } from '@/hooks/ui/useDraftForm';

interface TypedItemSheetProps {
  line: TypedLine;
}

export function TypedItemSheet({ line }: TypedItemSheetProps): ReactElement {
  const actions = useShoppingActions();
  const { close } = useCurrentOverlay();
  const form = useDraftForm({ text: line.name }, validateItemDraft);

  const saveItem = useAsyncAction(() =>
    form.submit(async ({ text }) => {
      if (form.hasChanges) await actions.renameItem(line.id, text);
      close();
    }),
  );

  const deleteItem = useAsyncAction(async () => {
    await actions.deleteItems([line.id]);
    close();
  });

  return (
    <Sheet
      title="Edit item"
      hasUnsavedChanges={form.hasChanges}
      footer={<Button label="Save" isLoading={saveItem.isRunning} onPress={saveItem.run} />}
    >
      <TextField
        label="Item"
        value={form.draft.text}
        error={form.errors.text}
        onChangeText={(text) => form.update({ text })}
      />
      <Button
        variant="destructiveLink"
        icon="trash-outline"
        label="Remove from the list"
        className="self-start"
        onPress={deleteItem.run}
      />
    </Sheet>
  );
}
