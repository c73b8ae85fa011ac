import type { RecipeInput } from '../../src/content/schemas.js';
import { stage1AnimalAllergenIntroductions } from './stage1AnimalAllergenIntroductions.js';
import { stage1FingerFoods } from './stage1FingerFoods.js';
import { stage1FruitPureesAndCereals } from './stage1FruitPureesAndCereals.js';
import { stage1PlantAllergenIntroductions } from './stage1PlantAllergenIntroductions.js';
import { stage1ProteinPurees } from './stage1ProteinPurees.js';
import { stage1VegetablePurees } from './stage1VegetablePurees.js';
import { stage2Breakfasts } from './stage2Breakfasts.js';
import { stage2FingerFoods } from './stage2FingerFoods.js';
import { stage2FruitAndDesserts } from './stage2FruitAndDesserts.js';
import { stage2MeatAndFish } from './stage2MeatAndFish.js';
import { stage2VegetableBowls } from './stage2VegetableBowls.js';
import { stage3Breakfasts } from './stage3Breakfasts.js';
import { stage4FrenchDinners } from './stage4FrenchDinners.js';

export const starterRecipes: RecipeInput[] = [
  ...stage1AnimalAllergenIntroductions,
  ...stage1FingerFoods,
  ...stage1FruitPureesAndCereals,
  ...stage1PlantAllergenIntroductions,
  ...stage1ProteinPurees,
  ...stage1VegetablePurees,
  ...stage2Breakfasts,
  ...stage2FingerFoods,
  ...stage2FruitAndDesserts,
  ...stage2MeatAndFish,
  ...stage2VegetableBowls,
  ...stage3Breakfasts,
  ...stage4FrenchDinners,
];
