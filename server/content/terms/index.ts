import type { TermInput } from '../../src/content/termSchema.js';
import { additiveTerms } from './additives.js';
import { compoundTerms } from './compounds.js';
import { descriptorTerms } from './descriptors.js';
import { grainTerms } from './grains.js';
import { milkAndEggTerms } from './milkAndEgg.js';
import { misleadingNameTerms } from './misleadingNames.js';
import { nutAndSeedTerms } from './nutsAndSeeds.js';
import { produceAndMeatTerms } from './produceAndMeat.js';
import { seafoodTerms } from './seafood.js';
import { seasoningTerms } from './seasonings.js';

export const starterTerms: TermInput[] = [
  ...milkAndEggTerms,
  ...grainTerms,
  ...nutAndSeedTerms,
  ...seafoodTerms,
  ...compoundTerms,
  ...produceAndMeatTerms,
  ...misleadingNameTerms,
  ...seasoningTerms,
  ...additiveTerms,
  ...descriptorTerms,
];
