import type { FoodInput } from '../../src/content/schemas.js';
import { babyFoods } from './babyFoods.js';
import { berries } from './berries.js';
import { breads } from './breads.js';
import { cheeses } from './cheeses.js';
import { citrusAndMelons } from './citrusAndMelons.js';
import { condiments } from './condiments.js';
import { herbs } from './herbs.js';
import { leafyGreens } from './leafyGreens.js';
import { legumes } from './legumes.js';
import { meats } from './meats.js';
import { milksAndYogurts } from './milksAndYogurts.js';
import { nightshades } from './nightshades.js';
import { oilsAndFats } from './oilsAndFats.js';
import { oilyFish } from './oilyFish.js';
import { onionFamily } from './onionFamily.js';
import { orchardFruit } from './orchardFruit.js';
import { pastas } from './pastas.js';
import { peanutsAndSeeds } from './peanutsAndSeeds.js';
import { podsAndKernels } from './podsAndKernels.js';
import { poultryAndEggs } from './poultryAndEggs.js';
import { rootVegetables } from './rootVegetables.js';
import { shellfish } from './shellfish.js';
import { soyFoods } from './soyFoods.js';
import { spices } from './spices.js';
import { squashes } from './squashes.js';
import { stalksAndFlorets } from './stalksAndFlorets.js';
import { stoneFruit } from './stoneFruit.js';
import { sweetsAndDrinks } from './sweetsAndDrinks.js';
import { treeNuts } from './treeNuts.js';
import { tropicalFruit } from './tropicalFruit.js';
import { whiteFish } from './whiteFish.js';
import { wholeGrains } from './wholeGrains.js';

export const starterFoods: FoodInput[] = [
  ...babyFoods,
  ...berries,
  ...breads,
  ...cheeses,
  ...citrusAndMelons,
  ...condiments,
  ...herbs,
  ...leafyGreens,
  ...legumes,
  ...meats,
  ...milksAndYogurts,
  ...nightshades,
  ...oilsAndFats,
  ...oilyFish,
  ...onionFamily,
  ...orchardFruit,
  ...pastas,
  ...peanutsAndSeeds,
  ...podsAndKernels,
  ...poultryAndEggs,
  ...rootVegetables,
  ...shellfish,
  ...soyFoods,
  ...spices,
  ...squashes,
  ...stalksAndFlorets,
  ...stoneFruit,
  ...sweetsAndDrinks,
  ...treeNuts,
  ...tropicalFruit,
  ...whiteFish,
  ...wholeGrains,
];
