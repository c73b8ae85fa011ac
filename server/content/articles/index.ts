import type { ArticleInput } from '../../src/content/schemas.js';
import { stage1AllergensArticles } from './stage1Allergens.js';
import { stage1ChokingArticles } from './stage1Choking.js';
import { stage1MealtimesArticles } from './stage1Mealtimes.js';
import { stage1NutritionArticles } from './stage1Nutrition.js';
import { stage1ReadinessArticles } from './stage1Readiness.js';
import { stage2AllergensArticles } from './stage2Allergens.js';
import { stage2MealtimesArticles } from './stage2Mealtimes.js';
import { stage2NutritionArticles } from './stage2Nutrition.js';

export const starterArticles: ArticleInput[] = [
  ...stage1ReadinessArticles,
  ...stage1MealtimesArticles,
  ...stage1ChokingArticles,
  ...stage1AllergensArticles,
  ...stage1NutritionArticles,
  ...stage2MealtimesArticles,
  ...stage2AllergensArticles,
  ...stage2NutritionArticles,
];
