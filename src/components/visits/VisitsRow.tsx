import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';

export const VisitsRow = memo(function VisitsRow(): ReactElement {
  return (
    <RowGroup>
      <ListRow
        title="Doctor’s visits"
        subtitle="Record what was cleared or confirmed"
        leading={<IconTile icon="medical" tone="blue" />}
        onPress={() => router.navigate('/visits')}
      />
    </RowGroup>
  );
});
