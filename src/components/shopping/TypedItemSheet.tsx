import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { TextField } from '@/components/ui/forms/TextField';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { useSession } from '@/contexts/SessionContext';
import type { TypedLine } from '@/domain/shopping/lines';
import { validateItemDraft } from '@/domain/shopping/typedItems';
import { useItemsUndoToast } from '@/hooks/shopping/useShoppingItems';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useDraftForm } from '@/hooks/ui/useDraftForm';
import { deleteTypedItems, renameTypedItem } from '@/services/shoppingService';

interface TypedItemSheetProps {
  line: TypedLine;
}

export function TypedItemSheet({ line }: TypedItemSheetProps): ReactElement {
  const session = useSession();
  const { close } = useCurrentOverlay();
  const showUndoToast = useItemsUndoToast();
  const form = useDraftForm({ text: line.name }, validateItemDraft);

  const saveItem = useAsyncAction(() =>
    form.submit(async ({ text }) => {
      if (form.hasChanges) {
        showUndoToast('Item changed', await renameTypedItem(session, line.id, text, new Date()));
      }
      close();
    }),
  );

  const deleteItem = useAsyncAction(async () => {
    showUndoToast('Item removed', await deleteTypedItems(session, [line.id], new Date()));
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
