import type { ReactElement } from 'react';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import type { Baby } from '@/lib/types';

interface ReactionDetailsRowProps {
  baby: Baby;
  onPress: () => void;
}

/** Leads from a notice to the reaction that was just saved. */
export function ReactionDetailsRow({ baby, onPress }: ReactionDetailsRowProps): ReactElement {
  return (
    <ListRow
      title={`Add to ${baby.name}’s reaction`}
      subtitle="New signs, how long it lasted and what you did"
      leading={<IconTile icon="create" tone="purple" />}
      onPress={onPress}
    />
  );
}
