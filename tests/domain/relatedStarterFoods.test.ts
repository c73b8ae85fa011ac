import { listExclusions } from '@/domain/feedingSummary/exclusions';
import { getFood } from '@/domain/foods/catalog';
import { getFoodVerdict } from '@/domain/foods/verdict';
import { getLabelVerdict } from '@/domain/labels/labelVerdict';
import { buildFoodLog, buildFoodState } from '@tests/support/factories';
import { loadSeededProfile } from '@tests/support/seededProfile';
import { readLabel } from '@tests/support/starterLabels';
import { STARTER_FOODS } from '../../scripts/starterContent';

/** Release 1.0 stored no reason, and an avoidance without one spreads least. */
function loadAvoidingProfile(foodId: string) {
  const foodStates = [buildFoodState({ foodId, isAvoided: true, avoidReason: null })];
  return loadSeededProfile({ foods: STARTER_FOODS, foodStates });
}

it.each([
  ['sunflower-seed-butter', 'sunflower-seeds'],
  ['sunflower-seed-butter', 'sunflower-oil'],
  ['sunflower-seeds', 'sunflower-seed-butter'],
  ['tahini', 'sesame-seeds'],
  ['kale', 'collard-greens'],
  ['butternut-squash', 'acorn-squash'],
  ['white-beans', 'lima-beans'],
  ['mustard', 'mustard-greens'],
  ['canned-tomato', 'tomato-paste'],
  ['yogurt', 'labneh'],
  ['beef', 'sausage'],
  ['rice', 'infant-rice-cereal'],
  ['chickpeas', 'chickpea-flour'],
  ['millet', 'ragi'],
  ['pumpkin', 'kabocha'],
])('excludes with %s the food %s', async (avoidedId, foodId) => {
  const profile = await loadAvoidingProfile(avoidedId);

  expect(getFoodVerdict(profile, getFood(profile.catalog, foodId)).level).toBe('dont_give');
});

it.each([
  ['sunflower-seed-butter', 'sunflower seeds'],
  ['white-beans', 'butter beans'],
  ['blueberry', 'bilberries'],
  ['blackberry', 'boysenberries'],
  ['oregano', 'marjoram'],
  ['lamb', 'mutton'],
  ['pork', 'deli meat'],
  ['shrimp', 'ground crayfish'],
])('excludes with %s a label that lists %j', async (avoidedId, text) => {
  const profile = await loadAvoidingProfile(avoidedId);

  expect(getLabelVerdict(profile, readLabel(text)).level).toBe('dont_give');
});

it('lists both equivalent foods for a caregiver after a reaction to one', async () => {
  const foodLogs = [buildFoodLog({ foodId: 'kale', reaction: 'moderate' })];
  const profile = await loadSeededProfile({ foods: STARTER_FOODS, foodLogs });

  expect(listExclusions(profile).map(({ name }) => name)).toEqual(['Kale', 'Collard greens']);
});
