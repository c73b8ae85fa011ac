import {
  cutShapeSchema,
  dishShapeSchema,
  illustrationIdSchema,
} from '../content/illustrationIds.js';

/** The ids in each directory of public/illustrations. */
export const PICTURE_IDS = {
  pictures: illustrationIdSchema.options.toSorted(),
  cuts: cutShapeSchema.options,
  dishes: dishShapeSchema.options,
};

export type PictureSet = keyof typeof PICTURE_IDS;

export interface PictureReference {
  /** Defaults to `pictures`. */
  set?: PictureSet;
  id: string;
  /** Tints a drawn picture. Emoji pictures ignore it. */
  color?: string;
}

export const DEFAULT_TINT = '#F8A04B';

export function getPictureUrl({ set = 'pictures', id, color }: PictureReference): string {
  const path = `/admin/assets/illustrations/${set}/${encodeURIComponent(id)}`;
  return color ? `${path}?color=${encodeURIComponent(color)}` : path;
}
