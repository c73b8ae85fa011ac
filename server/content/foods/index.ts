import { foodInputSchema, type FoodInput } from '../../src/content/schemas.js';
import { africanAndCaribbeanGreens } from './africanAndCaribbeanGreens.js';
import { africanDishes } from './africanDishes.js';
import { africanSwallows } from './africanSwallows.js';
import { almondsAndOtherNuts } from './almondsAndOtherNuts.js';
import { aromatics } from './aromatics.js';
import { asianGreens } from './asianGreens.js';
import { asianNoodles } from './asianNoodles.js';
import { asianOrchardFruit } from './asianOrchardFruit.js';
import { babyAisle } from './babyAisle.js';
import { babyCereals } from './babyCereals.js';
import { babyDrinks } from './babyDrinks.js';
import { babyFoods } from './babyFoods.js';
import { bakingIngredients } from './bakingIngredients.js';
import { bakingSpices } from './bakingSpices.js';
import { beans } from './beans.js';
import { beefAndVeal } from './beefAndVeal.js';
import { berries } from './berries.js';
import { breads } from './breads.js';
import { breakfastBreads } from './breakfastBreads.js';
import { breakfastCereals } from './breakfastCereals.js';
import { brothsAndSauces } from './brothsAndSauces.js';
import { cabbages } from './cabbages.js';
import { cashewsAndPistachios } from './cashewsAndPistachios.js';
import { cerealGrains } from './cerealGrains.js';
import { chiliesAndCactus } from './chiliesAndCactus.js';
import { citrus } from './citrus.js';
import { condiments } from './condiments.js';
import { cookingOils } from './cookingOils.js';
import { cookingSeeds } from './cookingSeeds.js';
import { cornProducts } from './cornProducts.js';
import { creamsAndCulturedMilk } from './creamsAndCulturedMilk.js';
import { crispVegetables } from './crispVegetables.js';
import { crunchySnacks } from './crunchySnacks.js';
import { dairyFats } from './dairyFats.js';
import { dalsAndGramFlour } from './dalsAndGramFlour.js';
import { delayedCheeses } from './delayedCheeses.js';
import { delayedFish } from './delayedFish.js';
import { dessertsAndSpreads } from './dessertsAndSpreads.js';
import { driedFruit } from './driedFruit.js';
import { eastAsianStaples } from './eastAsianStaples.js';
import { eggs } from './eggs.js';
import { europeanStaples } from './europeanStaples.js';
import { familyDinners } from './familyDinners.js';
import { fermentedCondiments } from './fermentedCondiments.js';
import { firmCheeses } from './firmCheeses.js';
import { floretsAndMushrooms } from './floretsAndMushrooms.js';
import { flourAndBatters } from './flourAndBatters.js';
import { formulasAndGoatMilk } from './formulasAndGoatMilk.js';
import { freshCheeses } from './freshCheeses.js';
import { freshwaterFish } from './freshwaterFish.js';
import { gameAndGoat } from './gameAndGoat.js';
import { gourds } from './gourds.js';
import { heritageGrains } from './heritageGrains.js';
import { largeFish } from './largeFish.js';
import { latinAmericanSides } from './latinAmericanSides.js';
import { leafyGreens } from './leafyGreens.js';
import { legumePastas } from './legumePastas.js';
import { lentilsAndChickpeas } from './lentilsAndChickpeas.js';
import { lobsterAndMollusks } from './lobsterAndMollusks.js';
import { macadamiasAndChestnuts } from './macadamiasAndChestnuts.js';
import { masaFoods } from './masaFoods.js';
import { melons } from './melons.js';
import { middleEasternStaples } from './middleEasternStaples.js';
import { mildSeaFish } from './mildSeaFish.js';
import { milks } from './milks.js';
import { nightshades } from './nightshades.js';
import { offalAndCuredMeats } from './offalAndCuredMeats.js';
import { oilyAndDriedFish } from './oilyAndDriedFish.js';
import { oilyFish } from './oilyFish.js';
import { onionFamily } from './onionFamily.js';
import { orchardFruit } from './orchardFruit.js';
import { pastas } from './pastas.js';
import { peanuts } from './peanuts.js';
import { pepperyGreens } from './pepperyGreens.js';
import { plantDrinks } from './plantDrinks.js';
import { plantFats } from './plantFats.js';
import { podsAndKernels } from './podsAndKernels.js';
import { porkAndLamb } from './porkAndLamb.js';
import { poultry } from './poultry.js';
import { quailAndDuckEggs } from './quailAndDuckEggs.js';
import { regionalBeans } from './regionalBeans.js';
import { savoryRoots } from './savoryRoots.js';
import { savorySpices } from './savorySpices.js';
import { seedButters } from './seedButters.js';
import { seeds } from './seeds.js';
import { shellfish } from './shellfish.js';
import { smallGrains } from './smallGrains.js';
import { sourAndDriedFruit } from './sourAndDriedFruit.js';
import { southAsianBreads } from './southAsianBreads.js';
import { southAsianRiceDishes } from './southAsianRiceDishes.js';
import { southAsianSpices } from './southAsianSpices.js';
import { southAsianTiffin } from './southAsianTiffin.js';
import { southeastAsianFruit } from './southeastAsianFruit.js';
import { soyFoods } from './soyFoods.js';
import { squashes } from './squashes.js';
import { stalks } from './stalks.js';
import { stirFryVegetables } from './stirFryVegetables.js';
import { stoneFruit } from './stoneFruit.js';
import { sweetBakes } from './sweetBakes.js';
import { sweetRoots } from './sweetRoots.js';
import { sweetsAndDrinks } from './sweetsAndDrinks.js';
import { sweetTropicalFruit } from './sweetTropicalFruit.js';
import { tableCheeses } from './tableCheeses.js';
import { takeoutFoods } from './takeoutFoods.js';
import { tartFruit } from './tartFruit.js';
import { tenderHerbs } from './tenderHerbs.js';
import { tomatoAndChiliSauces } from './tomatoAndChiliSauces.js';
import { tropicalAmericanFruit } from './tropicalAmericanFruit.js';
import { tropicalRoots } from './tropicalRoots.js';
import { tropicalStaples } from './tropicalStaples.js';
import { tubers } from './tubers.js';
import { walnutsAndPecans } from './walnutsAndPecans.js';
import { whiteFish } from './whiteFish.js';
import { winterSquashes } from './winterSquashes.js';
import { woodyHerbs } from './woodyHerbs.js';
import { yogurts } from './yogurts.js';

export const starterFoods: FoodInput[] = [
  ...africanAndCaribbeanGreens,
  ...africanDishes,
  ...africanSwallows,
  ...almondsAndOtherNuts,
  ...aromatics,
  ...asianGreens,
  ...asianNoodles,
  ...asianOrchardFruit,
  ...babyAisle,
  ...babyCereals,
  ...babyDrinks,
  ...babyFoods,
  ...bakingIngredients,
  ...bakingSpices,
  ...beans,
  ...beefAndVeal,
  ...berries,
  ...breads,
  ...breakfastBreads,
  ...breakfastCereals,
  ...brothsAndSauces,
  ...cabbages,
  ...cashewsAndPistachios,
  ...cerealGrains,
  ...chiliesAndCactus,
  ...citrus,
  ...condiments,
  ...cookingOils,
  ...cookingSeeds,
  ...cornProducts,
  ...creamsAndCulturedMilk,
  ...crispVegetables,
  ...crunchySnacks,
  ...dairyFats,
  ...dalsAndGramFlour,
  ...delayedCheeses,
  ...delayedFish,
  ...dessertsAndSpreads,
  ...driedFruit,
  ...eastAsianStaples,
  ...eggs,
  ...europeanStaples,
  ...familyDinners,
  ...fermentedCondiments,
  ...firmCheeses,
  ...floretsAndMushrooms,
  ...flourAndBatters,
  ...formulasAndGoatMilk,
  ...freshCheeses,
  ...freshwaterFish,
  ...gameAndGoat,
  ...gourds,
  ...heritageGrains,
  ...largeFish,
  ...latinAmericanSides,
  ...leafyGreens,
  ...legumePastas,
  ...lentilsAndChickpeas,
  ...lobsterAndMollusks,
  ...macadamiasAndChestnuts,
  ...masaFoods,
  ...melons,
  ...middleEasternStaples,
  ...mildSeaFish,
  ...milks,
  ...nightshades,
  ...offalAndCuredMeats,
  ...oilyAndDriedFish,
  ...oilyFish,
  ...onionFamily,
  ...orchardFruit,
  ...pastas,
  ...peanuts,
  ...pepperyGreens,
  ...plantDrinks,
  ...plantFats,
  ...podsAndKernels,
  ...porkAndLamb,
  ...poultry,
  ...quailAndDuckEggs,
  ...regionalBeans,
  ...savoryRoots,
  ...savorySpices,
  ...seedButters,
  ...seeds,
  ...shellfish,
  ...smallGrains,
  ...sourAndDriedFruit,
  ...southAsianBreads,
  ...southAsianRiceDishes,
  ...southAsianSpices,
  ...southAsianTiffin,
  ...southeastAsianFruit,
  ...soyFoods,
  ...squashes,
  ...stalks,
  ...stirFryVegetables,
  ...stoneFruit,
  ...sweetBakes,
  ...sweetRoots,
  ...sweetsAndDrinks,
  ...sweetTropicalFruit,
  ...tableCheeses,
  ...takeoutFoods,
  ...tartFruit,
  ...tenderHerbs,
  ...tomatoAndChiliSauces,
  ...tropicalAmericanFruit,
  ...tropicalRoots,
  ...tropicalStaples,
  ...tubers,
  ...walnutsAndPecans,
  ...whiteFish,
  ...winterSquashes,
  ...woodyHerbs,
  ...yogurts,
].map((food) => foodInputSchema.parse(food));
