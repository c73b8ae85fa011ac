import {
  cutShapeSchema,
  dishShapeSchema,
  illustrationIdSchema,
} from '../content/illustrationIds.js';
import { colorSchema } from '../content/schemas.js';
import type { PicturedServing } from '../shared/cuts/ingredients.js';

/** `pictures` is a directory of public/illustrations. Cuts and dishes are drawn on request. */
export const PICTURE_IDS = {
  pictures: illustrationIdSchema.options.toSorted(),
  cuts: cutShapeSchema.options,
  dishes: dishShapeSchema.options,
};

export type PictureSet = keyof typeof PICTURE_IDS;

export type ServingContext = Omit<PicturedServing, 'cut' | 'color'>;

export interface DishContext {
  recipeId: string;
  stage: number;
  textures: string[];
  foodIds: string[];
  featuredFoodIds: string[];
}

export type PictureContext = ServingContext | DishContext;

export interface PictureReference {
  /** Defaults to `pictures`. */
  set?: PictureSet;
  id: string;
  /** Tints a drawn picture. Emoji pictures ignore it. */
  color?: string;
  /** Without it, a cut or dish shows a generic food. */
  context?: PictureContext;
}

export const DEFAULT_TINT = '#F8A04B';

export const tintSchema = colorSchema.catch(DEFAULT_TINT);

export function getPictureUrl({ set = 'pictures', id, color, context }: PictureReference): string {
  const directory = set === 'dishes' ? 'dish-pictures' : `assets/illustrations/${set}`;
  const path = `/admin/${directory}/${encodeURIComponent(id)}`;
  const query = new URLSearchParams(color ? { color } : {});
  // A list becomes comma-separated.
  for (const [name, value] of Object.entries(context ?? {})) query.set(name, String(value));
  return query.size > 0 ? `${path}?${query}` : path;
}
