import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { formatList } from '@/utils/formatText';

interface LeaveOutCardProps {
  names: string[];
}

export function LeaveOutCard({ names }: LeaveOutCardProps): ReactElement {
  const baby = useActiveBaby();

  return (
    <RowGroup>
      <ListRow
        title={`Leave out ${formatList(names)}`}
        subtitle={`See what ${baby.name} can eat`}
        leading={<IconTile icon="hand-left" tone="coral" />}
        onPress={() => router.navigate('/feeding-summary')}
      />
    </RowGroup>
  );
}
