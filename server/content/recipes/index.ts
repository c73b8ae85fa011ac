import { recipeInputSchema, type RecipeInput } from '../../src/content/schemas.js';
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
import { stage3FamilyDinners } from './stage3FamilyDinners.js';
import { stage3FingerFoods } from './stage3FingerFoods.js';
import { stage3FruitAndDesserts } from './stage3FruitAndDesserts.js';
import { stage3PastaAndGrains } from './stage3PastaAndGrains.js';
import { stage4AmericanDinners } from './stage4AmericanDinners.js';
import { stage4BreakfastsAndSnacks } from './stage4BreakfastsAndSnacks.js';
import { stage4FrenchDinners } from './stage4FrenchDinners.js';
import { stage4QuickLunches } from './stage4QuickLunches.js';
import { stage4WorldDinners } from './stage4WorldDinners.js';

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
  ...stage3FamilyDinners,
  ...stage3FingerFoods,
  ...stage3FruitAndDesserts,
  ...stage3PastaAndGrains,
  ...stage4AmericanDinners,
  ...stage4BreakfastsAndSnacks,
  ...stage4FrenchDinners,
  ...stage4QuickLunches,
  ...stage4WorldDinners,
].map((recipe) => recipeInputSchema.parse(recipe));
