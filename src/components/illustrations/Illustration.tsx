import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import type { IllustrationId } from '@/lib/types';
import { Drawing } from './Drawing';
import { FOOD_DRAWINGS } from './drawings';
import { FOOD_CANVAS } from '@shared/drawing/svgDocument';
import { ARTICLE_EMOJI, FOOD_EMOJI, INTERFACE_EMOJI } from './emojiAssets';

export type PictureId = IllustrationId | keyof typeof INTERFACE_EMOJI;

const DEFAULT_TINT = '#F8A04B';
const EMOJI_ASSETS: Partial<Record<PictureId, number>> = {
  ...FOOD_EMOJI,
  ...ARTICLE_EMOJI,
  ...INTERFACE_EMOJI,
};

interface IllustrationProps {
  id: PictureId;
  /** Tint of a drawn picture, as `#RRGGBB`. Emoji ignore it. */
  color?: string;
  size: number;
}

/** A decorative square picture. An id that is newer than this app version shows an empty plate. */
export const Illustration = memo(function Illustration({
  id,
  color = DEFAULT_TINT,
  size,
}: IllustrationProps): ReactElement {
  const drawFood = FOOD_DRAWINGS[id];
  if (drawFood) {
    return <Drawing markup={drawFood()} canvas={FOOD_CANVAS} tint={color} width={size} />;
  }
  return (
    <Image
      aria-hidden
      accessibilityLabel=""
      source={EMOJI_ASSETS[id] ?? ARTICLE_EMOJI.fork_and_knife_plate}
      recyclingKey={id}
      style={{ width: size, height: size }}
    />
  );
});
