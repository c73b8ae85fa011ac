import { memo, type ReactElement } from 'react';
import type { Tone } from '@/lib/theme';
import { Icon, type IconName } from './Icon';
import { Tile } from './Tile';

interface IconTileProps {
  icon: IconName;
  tone: Tone;
}

export const IconTile = memo(function IconTile({ icon, tone }: IconTileProps): ReactElement {
  return (
    <Tile tone={tone} size="small">
      <Icon name={icon} color={tone} />
    </Tile>
  );
});
