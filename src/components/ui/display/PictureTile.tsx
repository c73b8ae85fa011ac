import { memo, type ReactElement } from 'react';
import { Illustration, type PictureId } from '@/components/illustrations/Illustration';
import type { Tone } from '@/lib/theme';
import { Tile } from './Tile';

const PICTURE_SIZES = { small: 28, medium: 38, large: 42, hero: 68 };

interface PictureTileProps {
  pictureId: PictureId;
  tone: Tone;
  size?: keyof typeof PICTURE_SIZES;
}

export const PictureTile = memo(function PictureTile({
  pictureId,
  tone,
  size = 'medium',
}: PictureTileProps): ReactElement {
  return (
    <Tile tone={tone} size={size}>
      <Illustration id={pictureId} size={PICTURE_SIZES[size]} />
    </Tile>
  );
});
