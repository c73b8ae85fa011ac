import type { ReactElement } from 'react';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import type { OmittedRow } from '@/domain/imports/importRows';
import { OMISSION_MESSAGES } from '@/domain/imports/importText';
import { shortenText } from './previewText';

interface OmittedRowItemProps {
  row: OmittedRow;
}

export function OmittedRowItem({ row }: OmittedRowItemProps): ReactElement {
  const titleParts = [`Row ${row.rowNumber}`, row.foodText, row.dateText].filter(
    (text) => text !== '',
  );

  return (
    <ListRow
      title={titleParts.map(shortenText).join(' · ')}
      subtitle={OMISSION_MESSAGES[row.cause]}
      leading={
        row.hasReaction ? (
          <IconTile icon="alert-circle" tone="yellow" />
        ) : (
          <IconTile icon="remove-circle-outline" tone="gray" />
        )
      }
    />
  );
}
