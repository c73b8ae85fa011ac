import type { FeedingStyle, Texture } from '@/lib/types';
import type { BabyAge } from '@/domain/babies/age';

/** The textures that fit each feeding style. The first is the default of the Log sheet. */
export const STYLE_TEXTURES: Record<FeedingStyle, [Texture, ...Texture[]]> = {
  puree: ['puree', 'mashed'],
  blw: ['finger'],
  mix: ['mixed', 'puree', 'mashed', 'finger'],
};

/** Finger food is never suggested before 6 months. */
export function isTextureSuggestible(texture: Texture, age: BabyAge): boolean {
  return texture !== 'finger' || age.phase === 'ready';
}
