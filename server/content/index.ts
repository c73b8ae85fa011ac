import type { ContentLibrary } from '../src/content/contentTypes.js';
import { starterAllergens } from './allergens.js';
import { starterArticles } from './articles/index.js';
import { starterFoods } from './foods/index.js';
import { starterHealthInfo } from './healthInfo.js';
import { starterRecipes } from './recipes/index.js';
import { starterTerms } from './terms/index.js';
import { starterTips } from './tips/index.js';

export const starterLibrary: ContentLibrary = {
  tips: starterTips,
  articles: starterArticles,
  recipes: starterRecipes,
  foods: starterFoods,
  allergens: starterAllergens,
  health: starterHealthInfo,
  terms: starterTerms,
};
