import type { ReactElement } from 'react';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { useDeleteLogs } from './useDeleteLogs';
import { useOpenLogSheet } from './useOpenLogSheet';

interface LogActionsSheetProps {
  title: string;
  /** One log, or the logs of one meal. */
  logIds: string[];
}

export function LogActionsSheet({ title, logIds }: LogActionsSheetProps): ReactElement {
  const { close } = useCurrentOverlay();
  const openLogSheet = useOpenLogSheet();
  const deleteLogs = useDeleteLogs();

  function handleEdit(): void {
    close();
    openLogSheet({ logIds });
  }

  function handleDelete(): void {
    close();
    deleteLogs(logIds);
  }

  return (
    <Sheet title={title}>
      <RowGroup>
        <ListRow
          title="Edit"
          leading={<IconTile icon="create" tone="blue" />}
          trailing={null}
          onPress={handleEdit}
        />
        <ListRow
          title="Delete"
          titleColor="red"
          leading={<IconTile icon="trash" tone="red" />}
          trailing={null}
          onPress={handleDelete}
        />
      </RowGroup>
    </Sheet>
  );
}
