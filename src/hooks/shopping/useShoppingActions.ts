import { useSession } from '@/contexts/SessionContext';
import type { PlannedLine } from '@/domain/shopping/lines';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { showSuccessToast } from '@/lib/toast';
import {
  addTypedItems,
  clearStock,
  deleteTypedItems,
  renameTypedItem,
  restoreTypedItems,
  type ItemsUndo,
} from '@/services/shoppingService';
import { formatCount } from '@/utils/formatText';

interface ShoppingActions {
  addItems: (text: string) => Promise<void>;
  renameItem: (id: string, text: string) => Promise<void>;
  deleteItems: (ids: string[]) => Promise<void>;
  clearTicks: (line: PlannedLine) => Promise<void>;
}

/** Each edit of typed items is confirmed with Undo. */
export function useShoppingActions(): ShoppingActions {
  const session = useSession();
  const restoreItems = useAsyncAction((undo: ItemsUndo) =>
    restoreTypedItems(session, undo, new Date()),
  );

  function offerUndo(message: string, undo: ItemsUndo): void {
    showSuccessToast(message, { label: 'Undo', onPress: () => restoreItems.run(undo) });
  }

  return {
    async addItems(text) {
      const undo = await addTypedItems(session, text, new Date());
      offerUndo(`${formatCount(undo.length, 'item')} added`, undo);
    },
    async renameItem(id, text) {
      offerUndo('Item changed', await renameTypedItem(session, id, text, new Date()));
    },
    async deleteItems(ids) {
      const undo = await deleteTypedItems(session, ids, new Date());
      offerUndo(`${formatCount(ids.length, 'item')} removed`, undo);
    },
    clearTicks: (line) => clearStock(session, line, new Date()),
  };
}
