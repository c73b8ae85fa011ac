import type { TipInput } from '../../src/content/schemas.js';
import { stage1MealtimesTips } from './stage1Mealtimes.js';
import { stage1NutritionTips } from './stage1Nutrition.js';
import { stage1SafetyTips } from './stage1Safety.js';
import { stage2MealtimesTips } from './stage2Mealtimes.js';
import { stage2NutritionTips } from './stage2Nutrition.js';
import { stage2SafetyTips } from './stage2Safety.js';
import { stage3MealtimesTips } from './stage3Mealtimes.js';
import { stage3NutritionTips } from './stage3Nutrition.js';
import { stage3SafetyTips } from './stage3Safety.js';
import { stage4AllergiesTips } from './stage4Allergies.js';
import { stage4ChokingTips } from './stage4Choking.js';
import { stage4CookingTips } from './stage4Cooking.js';
import { stage4HealthTips } from './stage4Health.js';
import { stage4KitchenSafetyTips } from './stage4KitchenSafety.js';
import { stage4MealtimesTips } from './stage4Mealtimes.js';
import { stage4NewFoodsTips } from './stage4NewFoods.js';
import { stage4NutritionTips } from './stage4Nutrition.js';
import { stage4SafetyTips } from './stage4Safety.js';
import { stage4TableSkillsTips } from './stage4TableSkills.js';

/** The files of one stage share a single `dayIndex` sequence, so that topics alternate by day. */
export const starterTips: TipInput[] = [
  ...stage1MealtimesTips,
  ...stage1NutritionTips,
  ...stage1SafetyTips,
  ...stage2MealtimesTips,
  ...stage2NutritionTips,
  ...stage2SafetyTips,
  ...stage3MealtimesTips,
  ...stage3NutritionTips,
  ...stage3SafetyTips,
  ...stage4AllergiesTips,
  ...stage4ChokingTips,
  ...stage4CookingTips,
  ...stage4HealthTips,
  ...stage4KitchenSafetyTips,
  ...stage4MealtimesTips,
  ...stage4NewFoodsTips,
  ...stage4NutritionTips,
  ...stage4SafetyTips,
  ...stage4TableSkillsTips,
];
