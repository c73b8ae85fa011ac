import { BOTTLE_MARKUP } from './bottles';
import { BOWL_FOOD_MARKUP } from './bowlFoods';
import { BUTCHER_CUT_MARKUP } from './butcherCuts';
import { CARTON_AND_TIN_MARKUP } from './cartonsAndTins';
import { CHEESE_MARKUP } from './cheeses';
import { CONDIMENT_MARKUP } from './condiments';
import { COOKING_GREEN_MARKUP } from './cookingGreens';
import { DAIRY_AND_EGG_MARKUP } from './dairyAndEggs';
import { FISH_SPECIES_MARKUP } from './fishSpecies';
import { FLATBREAD_MARKUP } from './flatbreads';
import { FLAVORING_MARKUP } from './flavorings';
import { FRUIT_MARKUP } from './fruits';
import { GOURD_MARKUP } from './gourds';
import { GRAIN_MARKUP } from './grains';
import { HERB_MARKUP } from './herbs';
import { JAR_MARKUP } from './jars';
import { LEAFY_VEGETABLE_MARKUP } from './leafyVegetables';
import { LEGUME_MARKUP } from './legumes';
import { MEAT_MARKUP } from './meats';
import { NUT_MARKUP } from './nuts';
import { PACKAGED_SNACK_MARKUP } from './packagedSnacks';
import { PANTRY_STAPLE_MARKUP } from './pantryStaples';
import { POD_AND_PEPPER_MARKUP } from './podsAndPeppers';
import { PULSE_AND_KERNEL_MARKUP } from './pulsesAndKernels';
import { ROOT_VEGETABLE_MARKUP } from './rootVegetables';
import { SEAFOOD_MARKUP } from './seafood';
import { SHAPED_FOOD_MARKUP } from './shapedFoods';
import { SHELLFISH_SPECIES_MARKUP } from './shellfishSpecies';
import { SPICE_MARKUP } from './spices';
import { STAPLE_BOWL_MARKUP } from './stapleBowls';
import { TEMPERATE_FRUIT_MARKUP } from './temperateFruits';
import { TROPICAL_FRUIT_MARKUP } from './tropicalFruits';
import { TUBER_MARKUP } from './tubers';
import { VEGETABLE_MARKUP } from './vegetables';

/** Content can name an id that is newer than this app version, so any lookup may miss. */
type MarkupById = Readonly<Record<string, string>>;

export const FOOD_DRAWINGS: MarkupById = {
  ...BOTTLE_MARKUP,
  ...BOWL_FOOD_MARKUP,
  ...BUTCHER_CUT_MARKUP,
  ...CARTON_AND_TIN_MARKUP,
  ...CHEESE_MARKUP,
  ...CONDIMENT_MARKUP,
  ...COOKING_GREEN_MARKUP,
  ...DAIRY_AND_EGG_MARKUP,
  ...FISH_SPECIES_MARKUP,
  ...FLATBREAD_MARKUP,
  ...FLAVORING_MARKUP,
  ...FRUIT_MARKUP,
  ...GOURD_MARKUP,
  ...GRAIN_MARKUP,
  ...HERB_MARKUP,
  ...JAR_MARKUP,
  ...LEAFY_VEGETABLE_MARKUP,
  ...LEGUME_MARKUP,
  ...MEAT_MARKUP,
  ...NUT_MARKUP,
  ...PACKAGED_SNACK_MARKUP,
  ...PANTRY_STAPLE_MARKUP,
  ...POD_AND_PEPPER_MARKUP,
  ...PULSE_AND_KERNEL_MARKUP,
  ...ROOT_VEGETABLE_MARKUP,
  ...SEAFOOD_MARKUP,
  ...SHAPED_FOOD_MARKUP,
  ...SHELLFISH_SPECIES_MARKUP,
  ...SPICE_MARKUP,
  ...STAPLE_BOWL_MARKUP,
  ...TEMPERATE_FRUIT_MARKUP,
  ...TROPICAL_FRUIT_MARKUP,
  ...TUBER_MARKUP,
  ...VEGETABLE_MARKUP,
};
