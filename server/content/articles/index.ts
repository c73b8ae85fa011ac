import type { ArticleInput } from '../../src/content/schemas.js';
import { stage1AllergensArticles } from './stage1Allergens.js';
import { stage1ChokingArticles } from './stage1Choking.js';
import { stage1EpinephrineArticles } from './stage1Epinephrine.js';
import { stage1EverydayFeedingArticles } from './stage1EverydayFeeding.js';
import { stage1MealtimesArticles } from './stage1Mealtimes.js';
import { stage1MilkAndMealsArticles } from './stage1MilkAndMeals.js';
import { stage1NutritionArticles } from './stage1Nutrition.js';
import { stage1ReadinessArticles } from './stage1Readiness.js';
import { stage2AllergensArticles } from './stage2Allergens.js';
import { stage2EverydayFeedingArticles } from './stage2EverydayFeeding.js';
import { stage2HomeLifeArticles } from './stage2HomeLife.js';
import { stage2LivingWithAllergiesArticles } from './stage2LivingWithAllergies.js';
import { stage2MealtimesArticles } from './stage2Mealtimes.js';
import { stage2NutritionArticles } from './stage2Nutrition.js';
import { stage3AllergensArticles } from './stage3Allergens.js';
import { stage3EverydayFeedingArticles } from './stage3EverydayFeeding.js';
import { stage3FamilyKitchenArticles } from './stage3FamilyKitchen.js';
import { stage3MealtimesArticles } from './stage3Mealtimes.js';
import { stage3MedicalDietsArticles } from './stage3MedicalDiets.js';
import { stage3StayingWellArticles } from './stage3StayingWell.js';
import { stage4ChokingArticles } from './stage4Choking.js';
import { stage4EverydayFeedingArticles } from './stage4EverydayFeeding.js';
import { stage4MealIdeasArticles } from './stage4MealIdeas.js';
import { stage4MealtimesArticles } from './stage4Mealtimes.js';
import { stage4NutritionArticles } from './stage4Nutrition.js';
import { stage4PickyEatingArticles } from './stage4PickyEating.js';

export const starterArticles: ArticleInput[] = [
  ...stage1ReadinessArticles,
  ...stage1MealtimesArticles,
  ...stage1ChokingArticles,
  ...stage1AllergensArticles,
  ...stage1NutritionArticles,
  ...stage1MilkAndMealsArticles,
  ...stage1EverydayFeedingArticles,
  ...stage1EpinephrineArticles,
  ...stage2MealtimesArticles,
  ...stage2AllergensArticles,
  ...stage2EverydayFeedingArticles,
  ...stage2LivingWithAllergiesArticles,
  ...stage2NutritionArticles,
  ...stage2HomeLifeArticles,
  ...stage3MealtimesArticles,
  ...stage3AllergensArticles,
  ...stage3EverydayFeedingArticles,
  ...stage3MedicalDietsArticles,
  ...stage3StayingWellArticles,
  ...stage3FamilyKitchenArticles,
  ...stage4MealtimesArticles,
  ...stage4PickyEatingArticles,
  ...stage4ChokingArticles,
  ...stage4EverydayFeedingArticles,
  ...stage4NutritionArticles,
  ...stage4MealIdeasArticles,
];
