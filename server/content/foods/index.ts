import type { FoodInput } from '../../src/content/schemas.js';
import { berries } from './berries.js';
import { breads } from './breads.js';
import { cheeses } from './cheeses.js';
import { leafyGreens } from './leafyGreens.js';
import { legumes } from './legumes.js';
import { meats } from './meats.js';
import { milksAndYogurts } from './milksAndYogurts.js';
import { oilsAndFats } from './oilsAndFats.js';
import { oilyFish } from './oilyFish.js';
import { orchardFruit } from './orchardFruit.js';
import { pastas } from './pastas.js';
import { peanutsAndSeeds } from './peanutsAndSeeds.js';
import { podsAndKernels } from './podsAndKernels.js';
import { poultryAndEggs } from './poultryAndEggs.js';
import { rootVegetables } from './rootVegetables.js';
import { shellfish } from './shellfish.js';
import { soyFoods } from './soyFoods.js';
import { squashes } from './squashes.js';
import { stalksAndFlorets } from './stalksAndFlorets.js';
import { stoneFruit } from './stoneFruit.js';
import { sweetsAndDrinks } from './sweetsAndDrinks.js';
import { treeNuts } from './treeNuts.js';
import { tropicalFruit } from './tropicalFruit.js';
import { wholeGrains } from './wholeGrains.js';

export const starterFoods: FoodInput[] = [
  ...berries,
  ...breads,
  ...cheeses,
  ...leafyGreens,
  ...legumes,
  ...meats,
  ...milksAndYogurts,
  ...oilsAndFats,
  ...oilyFish,
  ...orchardFruit,
  ...pastas,
  ...peanutsAndSeeds,
  ...podsAndKernels,
  ...poultryAndEggs,
  ...rootVegetables,
  ...shellfish,
  ...soyFoods,
  ...squashes,
  ...stalksAndFlorets,
  ...stoneFruit,
  ...sweetsAndDrinks,
  ...treeNuts,
  ...tropicalFruit,
  ...wholeGrains,
];
