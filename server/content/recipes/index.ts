import type { RecipeInput } from '../../src/content/schemas.js';
import { stage1VegetablePurees } from './stage1VegetablePurees.js';
import { stage2Breakfasts } from './stage2Breakfasts.js';
import { stage3Breakfasts } from './stage3Breakfasts.js';
import { stage4FrenchDinners } from './stage4FrenchDinners.js';

export const starterRecipes: RecipeInput[] = [
  ...stage1VegetablePurees,
  ...stage2Breakfasts,
  ...stage3Breakfasts,
  ...stage4FrenchDinners,
];
