import type { ContentType } from '../../../content/contentTypes.js';
import type { ContentDefinition } from '../definition.js';
import { allergenDefinition } from './allergens.js';
import { articleDefinition } from './articles.js';
import { foodDefinition } from './foods.js';
import { healthInfoDefinition } from './health.js';
import { recipeDefinition } from './recipes.js';
import { termDefinition } from './terms.js';
import { tipDefinition } from './tips.js';

export const DEFINITIONS_BY_TYPE: Record<ContentType, ContentDefinition> = {
  tips: tipDefinition,
  articles: articleDefinition,
  recipes: recipeDefinition,
  foods: foodDefinition,
  allergens: allergenDefinition,
  health: healthInfoDefinition,
  terms: termDefinition,
};

/** In navigation order. */
export const CONTENT_DEFINITIONS = Object.values(DEFINITIONS_BY_TYPE);
