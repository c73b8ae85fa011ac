import type { FeedingStyle, Texture } from '@/lib/types';
import type { BabyAge } from '@/domain/babies/age';
import type { NonEmptyArray } from '@/utils/collections';

const STYLE_TEXTURES: Record<FeedingStyle, NonEmptyArray<Texture>> = {
  puree: ['puree', 'mashed'],
  blw: ['finger'],
  mix: ['mixed', 'puree', 'mashed', 'finger'],
};

/** The first is the default of the Log sheet. A style from a later release gets the softest. */
export function listStyleTextures(feedingStyle: FeedingStyle): NonEmptyArray<Texture> {
  return STYLE_TEXTURES[feedingStyle] ?? STYLE_TEXTURES.puree;
}

/** False for finger food, and for a texture from a later release. */
export function isSpoonTexture(texture: Texture): boolean {
  return texture === 'puree' || texture === 'mashed' || texture === 'mixed';
}

/** Finger food is never suggested before 6 months. */
export function isTextureSuggestible(texture: Texture, age: BabyAge): boolean {
  return age.phase === 'ready' || isSpoonTexture(texture);
}
