import { getBabyAge } from '@/domain/babies/age';
import { listServings } from '@/domain/foods/servings';
import type { Food, Stage } from '@/lib/types';
import { buildBaby, buildFood, TODAY } from '@tests/support/factories';

function listTextures(food: Food, stage: Stage, birthDate: string) {
  const age = getBabyAge(buildBaby({ birthDate }), TODAY);
  return listServings(food, stage, age).map((serving) => serving.texture);
}

describe('listServings', () => {
  it('omits finger food from the current stage at 5 months', () => {
    expect(listTextures(buildFood(), 1, '2026-08-01')).toEqual(['mashed']);
  });

  it('keeps finger food in a later stage at 5 months', () => {
    expect(listTextures(buildFood(), 2, '2026-08-01')).toEqual(['mashed', 'finger']);
  });

  it('lists nothing at 13 months for a food that starts at 24 months', () => {
    expect(listTextures(buildFood({ minAgeMonths: 24 }), 4, '2025-12-01')).toEqual([]);
  });

  it('lists the servings at 25 months for a food that starts at 24 months', () => {
    expect(listTextures(buildFood({ minAgeMonths: 24 }), 4, '2024-12-01')).toEqual([
      'mashed',
      'finger',
    ]);
  });
});
