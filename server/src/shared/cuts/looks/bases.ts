import type { FoodLooks } from '../piece.ts';

/** Foods with generic pieces, which are listed because other foods are mixed into them. */
export const BASE_LOOKS: FoodLooks = {
  applesauce: { color: '#EBD48E' },
  'canned-tomato': { color: '#D9452F' },
  'coconut-milk': { color: '#FBF8F1' },
  leek: { color: '#CFE0A0' },
  spinach: { color: '#3F8444' },
  'whole-milk': { color: '#FCFAF2' },
  yogurt: { color: '#FBF7EC' },
};
