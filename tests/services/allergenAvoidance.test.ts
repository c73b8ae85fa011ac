import { buildFeedingSummary } from '@/domain/feedingSummary/feedingSummary';
import { getFood } from '@/domain/foods/catalog';
import { getAllergenStatus } from '@/domain/foods/feedingProfile';
import { getFoodVerdict, getVerdict } from '@/domain/foods/verdict';
import { explainVerdict } from '@/domain/foods/verdictText';
import type { AvoidReason } from '@/lib/types';
import { formatKnownAllergies } from '@/reports/restrictions';
import { buildFoodState, buildProgress } from '@tests/support/factories';
import { loadSeededProfile } from '@tests/support/seededProfile';
import { STARTER_FOODS } from '../../scripts/starterContent';

function loadProfileAvoiding(foodId: string, avoidReason: AvoidReason | null, isAvoided = true) {
  return loadSeededProfile({
    foods: STARTER_FOODS,
    baby: { birthDate: '2026-05-01' },
    foodStates: [buildFoodState({ foodId, isAvoided, avoidReason })],
    progress: [buildProgress({ allergenId: 'egg', state: 'introduced' })],
  });
}

it.each([
  ['egg', 'egg'],
  ['milk-drink', 'milk'],
  ['peanut-butter', 'peanut'],
  ['wheat-flour', 'wheat'],
  ['tahini', 'sesame'],
  ['tofu', 'soy'],
] as const)('an allergy to %s excludes every food with %s', async (foodId, allergenId) => {
  const profile = await loadProfileAvoiding(foodId, 'allergy');

  const levels = [...profile.catalog.values()]
    .filter((food) => food.allergenIds.includes(allergenId))
    .map((food) => getFoodVerdict(profile, food).level);

  expect(new Set(levels)).toEqual(new Set(['dont_give']));
});

it.each([
  ['allergy', 'Léa has a known allergy to milk.'],
  ['fpies', 'Léa has FPIES to milk.'],
  ['intolerance', 'Léa doesn’t tolerate milk.'],
] as const)('gives %s as the reason against milk on a label', async (avoidReason, message) => {
  const profile = await loadProfileAvoiding('whole-milk', avoidReason);

  const verdict = getVerdict(profile, { foods: [], allergenIds: ['milk'] });

  expect(explainVerdict(verdict, 'Léa')).toEqual({ title: 'Not for Léa: milk', message });
});

it('lists the allergen once for a caregiver, with its reason', async () => {
  const summary = buildFeedingSummary(await loadProfileAvoiding('egg', 'fpies'));

  expect(summary.exclusions).toMatchObject([{ name: 'Egg', cause: 'fpies' }]);
  expect(summary.unintroducedAllergens.map(({ name }) => name)).not.toContain('Egg');
});

it.each([
  ['fpies', 'milk (FPIES)'],
  ['intolerance', 'None recorded'],
] as const)(
  'reports the known allergies with %s to milk as "%s"',
  async (avoidReason, expected) => {
    const { allergenStatuses } = await loadProfileAvoiding('whole-milk', avoidReason);

    expect(formatKnownAllergies(allergenStatuses, [])).toBe(expected);
  },
);

it('sends peanut to the doctor once egg is an allergy', async () => {
  const profile = await loadProfileAvoiding('egg', 'allergy');

  expect(getFoodVerdict(profile, getFood(profile.catalog, 'peanut-butter')).level).toBe(
    'ask_doctor',
  );
});

it.each([
  ['whole-peanuts', 'family_choice', 'peanut'],
  ['milk-drink', null, 'milk'],
  ['cashew', 'allergy', 'treenut'],
] as const)('avoiding %s for %s leaves %s as it is', async (foodId, avoidReason, allergenId) => {
  const profile = await loadProfileAvoiding(foodId, avoidReason);

  expect(getAllergenStatus(profile, allergenId).state).toBe('not_started');
});

it('returns to the stored state when the food is no longer avoided', async () => {
  const profile = await loadProfileAvoiding('egg', 'allergy', false);

  expect(getAllergenStatus(profile, 'egg').state).toBe('introduced');
});
