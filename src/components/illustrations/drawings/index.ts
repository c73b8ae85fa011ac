import { drawShape } from './primitives';
import { PUREE_BOWL, TOP_VIEW_PLATE } from './tableware';

/** Content can name an id that is newer than this app version, so any lookup may miss. */
type MarkupById = Readonly<Record<string, string>>;

export const FOOD_DRAWINGS: MarkupById = { puree_bowl: drawShape(PUREE_BOWL, [0, 1, 0, 0.66]) };
export const CUT_DRAWINGS: MarkupById = {
  puree: `${TOP_VIEW_PLATE}<circle r="26" fill="shade(tint)"/>`,
};
export const DISH_DRAWINGS: MarkupById = { puree_bowl: PUREE_BOWL };
