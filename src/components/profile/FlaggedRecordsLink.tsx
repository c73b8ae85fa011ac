import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { useSyncStatus } from '@/hooks/session/useSyncStatus';
import { formatCount } from '@/utils/formatText';

export function FlaggedRecordsLink(): ReactNode {
  const flaggedCount = useSyncStatus().data?.flaggedCount;

  if (!flaggedCount) return null;
  return (
    <RowGroup>
      <ListRow
        title={`${formatCount(flaggedCount, 'change needs', 'changes need')} a look`}
        subtitle="Saved on this phone, but not synced"
        leading={<IconTile icon="alert-circle" tone="yellow" />}
        onPress={() => router.navigate('/profile/flagged')}
      />
    </RowGroup>
  );
}
