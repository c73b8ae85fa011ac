import { BOTTLE_DRAWINGS } from './bottles';
import { BOWL_FOOD_DRAWINGS } from './bowlFoods';
import { BUTCHER_CUT_DRAWINGS } from './butcherCuts';
import { CARTON_AND_TIN_DRAWINGS } from './cartonsAndTins';
import { CHEESE_DRAWINGS } from './cheeses';
import { CONDIMENT_DRAWINGS } from './condiments';
import { COOKING_GREEN_DRAWINGS } from './cookingGreens';
import { DAIRY_AND_EGG_DRAWINGS } from './dairyAndEggs';
import { FISH_SPECIES_DRAWINGS } from './fishSpecies';
import { FLATBREAD_DRAWINGS } from './flatbreads';
import { FLAVORING_DRAWINGS } from './flavorings';
import { FRUIT_DRAWINGS } from './fruits';
import { GOURD_DRAWINGS } from './gourds';
import { GRAIN_DRAWINGS } from './grains';
import { HERB_DRAWINGS } from './herbs';
import { JAR_DRAWINGS } from './jars';
import { LEAFY_VEGETABLE_DRAWINGS } from './leafyVegetables';
import { LEGUME_DRAWINGS } from './legumes';
import { MEAT_DRAWINGS } from './meats';
import { NUT_DRAWINGS } from './nuts';
import { PACKAGED_SNACK_DRAWINGS } from './packagedSnacks';
import { PANTRY_STAPLE_DRAWINGS } from './pantryStaples';
import { POD_AND_PEPPER_DRAWINGS } from './podsAndPeppers';
import { PULSE_AND_KERNEL_DRAWINGS } from './pulsesAndKernels';
import { ROOT_VEGETABLE_DRAWINGS } from './rootVegetables';
import { SEAFOOD_DRAWINGS } from './seafood';
import { SHAPED_FOOD_DRAWINGS } from './shapedFoods';
import { SHELLFISH_SPECIES_DRAWINGS } from './shellfishSpecies';
import { SPICE_DRAWINGS } from './spices';
import { STAPLE_BOWL_DRAWINGS } from './stapleBowls';
import { TEMPERATE_FRUIT_DRAWINGS } from './temperateFruits';
import { TROPICAL_FRUIT_DRAWINGS } from './tropicalFruits';
import { TUBER_DRAWINGS } from './tubers';
import { VEGETABLE_DRAWINGS } from './vegetables';

/**
 * Each value returns a drawing's markup, so that a drawing is built only when it is shown.
 * Content can name an id that is newer than this app version, so any lookup may miss.
 */
type DrawingsById = Readonly<Record<string, () => string>>;

export const FOOD_DRAWINGS: DrawingsById = {
  ...BOTTLE_DRAWINGS,
  ...BOWL_FOOD_DRAWINGS,
  ...BUTCHER_CUT_DRAWINGS,
  ...CARTON_AND_TIN_DRAWINGS,
  ...CHEESE_DRAWINGS,
  ...CONDIMENT_DRAWINGS,
  ...COOKING_GREEN_DRAWINGS,
  ...DAIRY_AND_EGG_DRAWINGS,
  ...FISH_SPECIES_DRAWINGS,
  ...FLATBREAD_DRAWINGS,
  ...FLAVORING_DRAWINGS,
  ...FRUIT_DRAWINGS,
  ...GOURD_DRAWINGS,
  ...GRAIN_DRAWINGS,
  ...HERB_DRAWINGS,
  ...JAR_DRAWINGS,
  ...LEAFY_VEGETABLE_DRAWINGS,
  ...LEGUME_DRAWINGS,
  ...MEAT_DRAWINGS,
  ...NUT_DRAWINGS,
  ...PACKAGED_SNACK_DRAWINGS,
  ...PANTRY_STAPLE_DRAWINGS,
  ...POD_AND_PEPPER_DRAWINGS,
  ...PULSE_AND_KERNEL_DRAWINGS,
  ...ROOT_VEGETABLE_DRAWINGS,
  ...SEAFOOD_DRAWINGS,
  ...SHAPED_FOOD_DRAWINGS,
  ...SHELLFISH_SPECIES_DRAWINGS,
  ...SPICE_DRAWINGS,
  ...STAPLE_BOWL_DRAWINGS,
  ...TEMPERATE_FRUIT_DRAWINGS,
  ...TROPICAL_FRUIT_DRAWINGS,
  ...TUBER_DRAWINGS,
  ...VEGETABLE_DRAWINGS,
};
