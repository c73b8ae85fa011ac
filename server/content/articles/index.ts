import type { ArticleInput } from '../../src/content/schemas.js';
import { stage1AllergensArticles } from './stage1Allergens.js';
import { stage1ChokingArticles } from './stage1Choking.js';
import { stage1MealtimesArticles } from './stage1Mealtimes.js';
import { stage1NutritionArticles } from './stage1Nutrition.js';
import { stage1ReadinessArticles } from './stage1Readiness.js';
import { stage2AllergensArticles } from './stage2Allergens.js';
import { stage2EverydayFeedingArticles } from './stage2EverydayFeeding.js';
import { stage2MealtimesArticles } from './stage2Mealtimes.js';
import { stage3AllergensArticles } from './stage3Allergens.js';
import { stage3EverydayFeedingArticles } from './stage3EverydayFeeding.js';
import { stage3MealtimesArticles } from './stage3Mealtimes.js';
import { stage4ChokingArticles } from './stage4Choking.js';
import { stage4EverydayFeedingArticles } from './stage4EverydayFeeding.js';
import { stage4MealtimesArticles } from './stage4Mealtimes.js';
import { stage4PickyEatingArticles } from './stage4PickyEating.js';

export const starterArticles: ArticleInput[] = [
  ...stage1ReadinessArticles,
  ...stage1MealtimesArticles,
  ...stage1ChokingArticles,
  ...stage1AllergensArticles,
  ...stage1NutritionArticles,
  ...stage2MealtimesArticles,
  ...stage2AllergensArticles,
  ...stage2EverydayFeedingArticles,
  ...stage3MealtimesArticles,
  ...stage3AllergensArticles,
  ...stage3EverydayFeedingArticles,
  ...stage4MealtimesArticles,
  ...stage4PickyEatingArticles,
  ...stage4ChokingArticles,
  ...stage4EverydayFeedingArticles,
];
