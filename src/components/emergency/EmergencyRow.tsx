import type { ReactElement } from 'react';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { openUrgentNotice } from '@/lib/navigation';

/** A row of a RowGroup that opens the Urgent Notice. */
export function EmergencyRow(): ReactElement {
  return (
    <ListRow
      title="Get emergency help"
      titleColor="red"
      subtitle="Trouble breathing, swelling, repeated vomiting or other serious signs"
      leading={<IconTile icon="medkit" tone="red" />}
      onPress={openUrgentNotice}
    />
  );
}
