import { listNamesToLeaveOut } from '@/domain/feedingSummary/feedingSummary';
import { getFood } from '@/domain/foods/catalog';
import { combineDiets, matchesDiet } from '@/domain/foods/diets';
import { isTextureSuggestible } from '@/domain/foods/textures';
import { getFoodVerdict } from '@/domain/foods/verdict';
import { explainLevel } from '@/domain/foods/verdictText';
import type { Diet, Texture } from '@/lib/types';
import { LATER_ENUM_RECORDS } from '@tests/support/laterRelease';
import { loadSeededProfile } from '@tests/support/seededProfile';

it('excludes an allergen in an unknown state', async () => {
  const profile = await loadSeededProfile(LATER_ENUM_RECORDS);

  expect(getFoodVerdict(profile, getFood(profile.catalog, 'egg')).level).toBe('dont_give');
});

it('treats a baby’s unknown diet as the most restrictive', async () => {
  const profile = await loadSeededProfile(LATER_ENUM_RECORDS);

  const verdict = getFoodVerdict(profile, getFood(profile.catalog, 'beef'));

  expect(explainLevel(verdict, 'Léa')).toBe('Léa’s diet is halal.');
  expect(listNamesToLeaveOut(profile)).toEqual(['egg', 'animal products']);
});

it('permits a food of an unknown diet only without a restriction', () => {
  const food = { diet: 'halal' as Diet };

  expect(matchesDiet(food, 'omnivore')).toBe(true);
  expect(matchesDiet(food, 'pescatarian')).toBe(false);
  expect(combineDiets([food, { diet: 'vegetarian' }])).toBe('omnivore');
});

it('suggests no unknown texture before 6 months', async () => {
  const { age } = await loadSeededProfile({ baby: { birthDate: '2026-08-01' } });

  expect(isTextureSuggestible('chopped' as Texture, age)).toBe(false);
});
