import { recipeInputSchema, type RecipeInput } from '../../src/content/schemas.js';
import { stage1AnimalAllergenIntroductions } from './stage1AnimalAllergenIntroductions.js';
import { stage1BeanFingers } from './stage1BeanFingers.js';
import { stage1BreakfastFingers } from './stage1BreakfastFingers.js';
import { stage1FingerFoods } from './stage1FingerFoods.js';
import { stage1FirstPorridges } from './stage1FirstPorridges.js';
import { stage1FruitPureesAndCereals } from './stage1FruitPureesAndCereals.js';
import { stage1IronPurees } from './stage1IronPurees.js';
import { stage1MeatAndFishFingers } from './stage1MeatAndFishFingers.js';
import { stage1PlantAllergenIntroductions } from './stage1PlantAllergenIntroductions.js';
import { stage1ProteinPurees } from './stage1ProteinPurees.js';
import { stage1VegetableFingers } from './stage1VegetableFingers.js';
import { stage1VegetablePurees } from './stage1VegetablePurees.js';
import { stage2BeansAndLentils } from './stage2BeansAndLentils.js';
import { stage2Breakfasts } from './stage2Breakfasts.js';
import { stage2FamilyPots } from './stage2FamilyPots.js';
import { stage2FingerFoods } from './stage2FingerFoods.js';
import { stage2FishDishes } from './stage2FishDishes.js';
import { stage2FruitAndDesserts } from './stage2FruitAndDesserts.js';
import { stage2MeatDishes } from './stage2MeatDishes.js';
import { stage2MorningGrains } from './stage2MorningGrains.js';
import { stage2Patties } from './stage2Patties.js';
import { stage2PulsePots } from './stage2PulsePots.js';
import { stage2SavoryBreakfasts } from './stage2SavoryBreakfasts.js';
import { stage2Snacks } from './stage2Snacks.js';
import { stage2ToastsAndEggs } from './stage2ToastsAndEggs.js';
import { stage2VegetableBowls } from './stage2VegetableBowls.js';
import { stage2VegetableSpears } from './stage2VegetableSpears.js';
import { stage3BakedFruit } from './stage3BakedFruit.js';
import { stage3BeanDinners } from './stage3BeanDinners.js';
import { stage3Breakfasts } from './stage3Breakfasts.js';
import { stage3CookedSnacks } from './stage3CookedSnacks.js';
import { stage3FamilyDinners } from './stage3FamilyDinners.js';
import { stage3FingerFoods } from './stage3FingerFoods.js';
import { stage3FreezerBites } from './stage3FreezerBites.js';
import { stage3FruitAndDesserts } from './stage3FruitAndDesserts.js';
import { stage3GrainBowls } from './stage3GrainBowls.js';
import { stage3MeatAndFishBites } from './stage3MeatAndFishBites.js';
import { stage3MeatAndFishDinners } from './stage3MeatAndFishDinners.js';
import { stage3MuffinsAndPancakes } from './stage3MuffinsAndPancakes.js';
import { stage3NoCookSnacks } from './stage3NoCookSnacks.js';
import { stage3PastaAndNoodles } from './stage3PastaAndNoodles.js';
import { stage3QuickLunches } from './stage3QuickLunches.js';
import { stage3SavoryBreakfasts } from './stage3SavoryBreakfasts.js';
import { stage3SweetBreakfasts } from './stage3SweetBreakfasts.js';
import { stage3VegetableStews } from './stage3VegetableStews.js';
import { stage4AmericanDinners } from './stage4AmericanDinners.js';
import { stage4AmericanSoups } from './stage4AmericanSoups.js';
import { stage4AsianSuppers } from './stage4AsianSuppers.js';
import { stage4BreakfastsAndSnacks } from './stage4BreakfastsAndSnacks.js';
import { stage4CakesAndCrepes } from './stage4CakesAndCrepes.js';
import { stage4ChickenDinners } from './stage4ChickenDinners.js';
import { stage4CookedSnacks } from './stage4CookedSnacks.js';
import { stage4EverydayLunches } from './stage4EverydayLunches.js';
import { stage4FishDinners } from './stage4FishDinners.js';
import { stage4FrenchDinners } from './stage4FrenchDinners.js';
import { stage4FrenchStews } from './stage4FrenchStews.js';
import { stage4MeatDinners } from './stage4MeatDinners.js';
import { stage4NoCookSnacks } from './stage4NoCookSnacks.js';
import { stage4PicnicLunches } from './stage4PicnicLunches.js';
import { stage4QuickLunches } from './stage4QuickLunches.js';
import { stage4Sandwiches } from './stage4Sandwiches.js';
import { stage4VeganBreakfasts } from './stage4VeganBreakfasts.js';
import { stage4VeganWeeknights } from './stage4VeganWeeknights.js';
import { stage4VeganWorldDinners } from './stage4VeganWorldDinners.js';
import { stage4WeekendBreakfasts } from './stage4WeekendBreakfasts.js';
import { stage4WorldDinners } from './stage4WorldDinners.js';

export const starterRecipes: RecipeInput[] = [
  ...stage1AnimalAllergenIntroductions,
  ...stage1BeanFingers,
  ...stage1BreakfastFingers,
  ...stage1FingerFoods,
  ...stage1FirstPorridges,
  ...stage1FruitPureesAndCereals,
  ...stage1IronPurees,
  ...stage1MeatAndFishFingers,
  ...stage1PlantAllergenIntroductions,
  ...stage1ProteinPurees,
  ...stage1VegetableFingers,
  ...stage1VegetablePurees,
  ...stage2BeansAndLentils,
  ...stage2Breakfasts,
  ...stage2FamilyPots,
  ...stage2FingerFoods,
  ...stage2FishDishes,
  ...stage2FruitAndDesserts,
  ...stage2MeatDishes,
  ...stage2MorningGrains,
  ...stage2Patties,
  ...stage2PulsePots,
  ...stage2SavoryBreakfasts,
  ...stage2Snacks,
  ...stage2ToastsAndEggs,
  ...stage2VegetableBowls,
  ...stage2VegetableSpears,
  ...stage3BakedFruit,
  ...stage3BeanDinners,
  ...stage3Breakfasts,
  ...stage3CookedSnacks,
  ...stage3FamilyDinners,
  ...stage3FingerFoods,
  ...stage3FreezerBites,
  ...stage3FruitAndDesserts,
  ...stage3GrainBowls,
  ...stage3MeatAndFishBites,
  ...stage3MeatAndFishDinners,
  ...stage3MuffinsAndPancakes,
  ...stage3NoCookSnacks,
  ...stage3PastaAndNoodles,
  ...stage3QuickLunches,
  ...stage3SavoryBreakfasts,
  ...stage3SweetBreakfasts,
  ...stage3VegetableStews,
  ...stage4AmericanDinners,
  ...stage4AmericanSoups,
  ...stage4AsianSuppers,
  ...stage4BreakfastsAndSnacks,
  ...stage4CakesAndCrepes,
  ...stage4ChickenDinners,
  ...stage4CookedSnacks,
  ...stage4EverydayLunches,
  ...stage4FishDinners,
  ...stage4FrenchDinners,
  ...stage4FrenchStews,
  ...stage4MeatDinners,
  ...stage4NoCookSnacks,
  ...stage4PicnicLunches,
  ...stage4QuickLunches,
  ...stage4Sandwiches,
  ...stage4VeganBreakfasts,
  ...stage4VeganWeeknights,
  ...stage4VeganWorldDinners,
  ...stage4WeekendBreakfasts,
  ...stage4WorldDinners,
].map((recipe) => recipeInputSchema.parse(recipe));
