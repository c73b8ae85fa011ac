import { foodInputSchema, type FoodInput } from '../../src/content/schemas.js';
import { almondsAndOtherNuts } from './almondsAndOtherNuts.js';
import { babyCereals } from './babyCereals.js';
import { babyDrinks } from './babyDrinks.js';
import { babyFoods } from './babyFoods.js';
import { bakingSpices } from './bakingSpices.js';
import { beans } from './beans.js';
import { beefAndVeal } from './beefAndVeal.js';
import { berries } from './berries.js';
import { breads } from './breads.js';
import { cabbages } from './cabbages.js';
import { cashewsAndPistachios } from './cashewsAndPistachios.js';
import { cerealGrains } from './cerealGrains.js';
import { citrus } from './citrus.js';
import { condiments } from './condiments.js';
import { cornProducts } from './cornProducts.js';
import { dairyFats } from './dairyFats.js';
import { delayedCheeses } from './delayedCheeses.js';
import { delayedFish } from './delayedFish.js';
import { driedFruit } from './driedFruit.js';
import { eggs } from './eggs.js';
import { firmCheeses } from './firmCheeses.js';
import { floretsAndMushrooms } from './floretsAndMushrooms.js';
import { flourAndBatters } from './flourAndBatters.js';
import { freshCheeses } from './freshCheeses.js';
import { leafyGreens } from './leafyGreens.js';
import { lentilsAndChickpeas } from './lentilsAndChickpeas.js';
import { melons } from './melons.js';
import { milks } from './milks.js';
import { nightshades } from './nightshades.js';
import { oilyFish } from './oilyFish.js';
import { onionFamily } from './onionFamily.js';
import { orchardFruit } from './orchardFruit.js';
import { pastas } from './pastas.js';
import { peanuts } from './peanuts.js';
import { plantFats } from './plantFats.js';
import { podsAndKernels } from './podsAndKernels.js';
import { porkAndLamb } from './porkAndLamb.js';
import { poultry } from './poultry.js';
import { savoryRoots } from './savoryRoots.js';
import { savorySpices } from './savorySpices.js';
import { seedButters } from './seedButters.js';
import { seeds } from './seeds.js';
import { shellfish } from './shellfish.js';
import { smallGrains } from './smallGrains.js';
import { soyFoods } from './soyFoods.js';
import { squashes } from './squashes.js';
import { stalks } from './stalks.js';
import { stoneFruit } from './stoneFruit.js';
import { sweetRoots } from './sweetRoots.js';
import { sweetTropicalFruit } from './sweetTropicalFruit.js';
import { sweetsAndDrinks } from './sweetsAndDrinks.js';
import { tartFruit } from './tartFruit.js';
import { tenderHerbs } from './tenderHerbs.js';
import { tropicalStaples } from './tropicalStaples.js';
import { tubers } from './tubers.js';
import { walnutsAndPecans } from './walnutsAndPecans.js';
import { whiteFish } from './whiteFish.js';
import { woodyHerbs } from './woodyHerbs.js';
import { yogurts } from './yogurts.js';

export const starterFoods: FoodInput[] = [
  ...almondsAndOtherNuts,
  ...babyCereals,
  ...babyDrinks,
  ...babyFoods,
  ...bakingSpices,
  ...beans,
  ...beefAndVeal,
  ...berries,
  ...breads,
  ...cabbages,
  ...cashewsAndPistachios,
  ...cerealGrains,
  ...citrus,
  ...condiments,
  ...cornProducts,
  ...dairyFats,
  ...delayedCheeses,
  ...delayedFish,
  ...driedFruit,
  ...eggs,
  ...firmCheeses,
  ...floretsAndMushrooms,
  ...flourAndBatters,
  ...freshCheeses,
  ...leafyGreens,
  ...lentilsAndChickpeas,
  ...melons,
  ...milks,
  ...nightshades,
  ...oilyFish,
  ...onionFamily,
  ...orchardFruit,
  ...pastas,
  ...peanuts,
  ...plantFats,
  ...podsAndKernels,
  ...porkAndLamb,
  ...poultry,
  ...savoryRoots,
  ...savorySpices,
  ...seedButters,
  ...seeds,
  ...shellfish,
  ...smallGrains,
  ...soyFoods,
  ...squashes,
  ...stalks,
  ...stoneFruit,
  ...sweetRoots,
  ...sweetTropicalFruit,
  ...sweetsAndDrinks,
  ...tartFruit,
  ...tenderHerbs,
  ...tropicalStaples,
  ...tubers,
  ...walnutsAndPecans,
  ...whiteFish,
  ...woodyHerbs,
  ...yogurts,
].map((food) => foodInputSchema.parse(food));
