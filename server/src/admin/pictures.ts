import {
  cutShapeSchema,
  dishShapeSchema,
  illustrationIdSchema,
} from '../content/illustrationIds.js';
import type { PicturedServing } from '../shared/cuts/ingredients.js';

/** Cuts are drawn on request. Each other set is a directory of public/illustrations. */
export const PICTURE_IDS = {
  pictures: illustrationIdSchema.options.toSorted(),
  cuts: cutShapeSchema.options,
  dishes: dishShapeSchema.options,
};

export type PictureSet = keyof typeof PICTURE_IDS;

export type ServingContext = Omit<PicturedServing, 'cut' | 'color'>;

export interface PictureReference {
  /** Defaults to `pictures`. */
  set?: PictureSet;
  id: string;
  /** Tints a drawn picture. Emoji pictures ignore it. */
  color?: string;
  /** Without it, a cut shows a generic food. */
  serving?: ServingContext;
}

export const DEFAULT_TINT = '#F8A04B';

export function getPictureUrl({ set = 'pictures', id, color, serving }: PictureReference): string {
  const path = `/admin/assets/illustrations/${set}/${encodeURIComponent(id)}`;
  const query = new URLSearchParams({
    ...(color && { color }),
    ...(serving && { ...serving, foodIds: serving.foodIds.join(',') }),
  });
  return query.size > 0 ? `${path}?${query}` : path;
}
