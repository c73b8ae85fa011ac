import { recipeInputSchema, type RecipeInput } from '../../src/content/schemas.js';
import { stage1AnimalAllergenIntroductions } from './stage1AnimalAllergenIntroductions.js';
import { stage1FingerFoods } from './stage1FingerFoods.js';
import { stage1FruitPureesAndCereals } from './stage1FruitPureesAndCereals.js';
import { stage1PlantAllergenIntroductions } from './stage1PlantAllergenIntroductions.js';
import { stage1ProteinPurees } from './stage1ProteinPurees.js';
import { stage1VegetablePurees } from './stage1VegetablePurees.js';
import { stage2BeansAndLentils } from './stage2BeansAndLentils.js';
import { stage2Breakfasts } from './stage2Breakfasts.js';
import { stage2FingerFoods } from './stage2FingerFoods.js';
import { stage2FishDishes } from './stage2FishDishes.js';
import { stage2FruitAndDesserts } from './stage2FruitAndDesserts.js';
import { stage2MeatDishes } from './stage2MeatDishes.js';
import { stage2ToastsAndEggs } from './stage2ToastsAndEggs.js';
import { stage2VegetableBowls } from './stage2VegetableBowls.js';
import { stage2VegetableSpears } from './stage2VegetableSpears.js';
import { stage3BakedFruit } from './stage3BakedFruit.js';
import { stage3Breakfasts } from './stage3Breakfasts.js';
import { stage3FamilyDinners } from './stage3FamilyDinners.js';
import { stage3FingerFoods } from './stage3FingerFoods.js';
import { stage3FruitAndDesserts } from './stage3FruitAndDesserts.js';
import { stage3GrainBowls } from './stage3GrainBowls.js';
import { stage3MeatAndFishBites } from './stage3MeatAndFishBites.js';
import { stage3MuffinsAndPancakes } from './stage3MuffinsAndPancakes.js';
import { stage3PastaAndNoodles } from './stage3PastaAndNoodles.js';
import { stage3VegetableStews } from './stage3VegetableStews.js';
import { stage4AmericanDinners } from './stage4AmericanDinners.js';
import { stage4AmericanSoups } from './stage4AmericanSoups.js';
import { stage4AsianSuppers } from './stage4AsianSuppers.js';
import { stage4BreakfastsAndSnacks } from './stage4BreakfastsAndSnacks.js';
import { stage4CakesAndCrepes } from './stage4CakesAndCrepes.js';
import { stage4FrenchDinners } from './stage4FrenchDinners.js';
import { stage4FrenchStews } from './stage4FrenchStews.js';
import { stage4PicnicLunches } from './stage4PicnicLunches.js';
import { stage4QuickLunches } from './stage4QuickLunches.js';
import { stage4WorldDinners } from './stage4WorldDinners.js';

export const starterRecipes: RecipeInput[] = [
  ...stage1AnimalAllergenIntroductions,
  ...stage1FingerFoods,
  ...stage1FruitPureesAndCereals,
  ...stage1PlantAllergenIntroductions,
  ...stage1ProteinPurees,
  ...stage1VegetablePurees,
  ...stage2BeansAndLentils,
  ...stage2Breakfasts,
  ...stage2FingerFoods,
  ...stage2FishDishes,
  ...stage2FruitAndDesserts,
  ...stage2MeatDishes,
  ...stage2ToastsAndEggs,
  ...stage2VegetableBowls,
  ...stage2VegetableSpears,
  ...stage3BakedFruit,
  ...stage3Breakfasts,
  ...stage3FamilyDinners,
  ...stage3FingerFoods,
  ...stage3FruitAndDesserts,
  ...stage3GrainBowls,
  ...stage3MeatAndFishBites,
  ...stage3MuffinsAndPancakes,
  ...stage3PastaAndNoodles,
  ...stage3VegetableStews,
  ...stage4AmericanDinners,
  ...stage4AmericanSoups,
  ...stage4AsianSuppers,
  ...stage4BreakfastsAndSnacks,
  ...stage4CakesAndCrepes,
  ...stage4FrenchDinners,
  ...stage4FrenchStews,
  ...stage4PicnicLunches,
  ...stage4QuickLunches,
  ...stage4WorldDinners,
].map((recipe) => recipeInputSchema.parse(recipe));
