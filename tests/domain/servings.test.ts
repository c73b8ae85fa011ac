import { buildFoodGuide, getStageServings } from '@/domain/foods/servings';
import type { Food, Stage } from '@/lib/types';
import { buildFood, buildFoodState } from '@tests/support/factories';
import { buildServingsNaming } from '@tests/support/relatedFoods';
import { loadSeededProfile } from '@tests/support/seededProfile';
import type { SessionSeed } from '@tests/support/seededSession';

async function listTextures(food: Food, stage: Stage, birthDate: string) {
  const profile = await loadSeededProfile({ baby: { birthDate } });
  return getStageServings(profile, food, stage).servings.map((serving) => serving.texture);
}

async function loadServingsNaming(foodId: string, stage: Stage, seed: SessionSeed = {}) {
  const food = buildFood({ servingByStage: buildServingsNaming(foodId) });
  return getStageServings(await loadSeededProfile(seed), food, stage);
}

describe('getStageServings', () => {
  it('omits finger food from the current stage at 5 months', async () => {
    expect(await listTextures(buildFood(), 1, '2026-08-01')).toEqual(['mashed']);
  });

  it('keeps finger food in a later stage at 5 months', async () => {
    expect(await listTextures(buildFood(), 2, '2026-08-01')).toEqual(['mashed', 'finger']);
  });

  it('lists nothing at 13 months for a food that starts at 24 months', async () => {
    expect(await listTextures(buildFood({ minAgeMonths: 24 }), 4, '2025-12-01')).toEqual([]);
  });

  it('lists the servings at 25 months for a food that starts at 24 months', async () => {
    expect(await listTextures(buildFood({ minAgeMonths: 24 }), 4, '2024-12-01')).toEqual([
      'mashed',
      'finger',
    ]);
  });
});

describe('a serving that names another food', () => {
  it.each<[string, SessionSeed]>([
    ['cheddar', { baby: { knownAllergenIds: ['milk'] } }],
    ['oat-cereal', { foodStates: [buildFoodState({ foodId: 'oats', isAvoided: true })] }],
    ['peanut-butter', { baby: { eczemaSeverity: 'severe' } }],
    ['beef', { baby: { diet: 'vegetarian' } }],
    ['honey', {}],
  ])('is hidden from a baby who cannot have %s', async (foodId, seed) => {
    expect(await loadServingsNaming(foodId, 2, seed)).toMatchObject({
      servings: [{ text: 'Steam until soft.' }],
      hiddenCount: 1,
    });
  });

  it('is shown in a later stage that the named food suits', async () => {
    expect((await loadServingsNaming('honey', 4)).hiddenCount).toBe(0);
  });

  it('is hidden when both foods are first allergens', async () => {
    const food = buildFood({
      allergenIds: ['egg'],
      servingByStage: buildServingsNaming('cheddar'),
    });

    expect(getStageServings(await loadSeededProfile(), food, 2).hiddenCount).toBe(1);
  });

  it('gives way to the first stage’s spoon food if it was the only idea', async () => {
    const food = buildFood();
    food.servingByStage[2] = buildServingsNaming('cheddar')[2].filter(
      ({ foodIds }) => foodIds.length > 0,
    );
    const profile = await loadSeededProfile({ baby: { knownAllergenIds: ['milk'] } });

    expect(buildFoodGuide(profile, food).stages[2]).toMatchObject({
      servings: [{ texture: 'mashed', foodIds: [] }],
      hiddenCount: 1,
    });
  });

  it('marks a first allergen', async () => {
    const { servings } = await loadServingsNaming('cheddar', 2);

    expect(servings[0]?.verdict.level).toBe('first_allergen');
  });
});
