import { EMPTY_BABY_DRAFT } from '@/domain/babies/babyDraft';
import {
  mayEndAllergy,
  NOT_AVOIDED,
  type Avoidance,
  type AvoidanceChange,
} from '@/domain/foods/avoidance';
import { buildCatalog, getFood } from '@/domain/foods/catalog';
import type { AvoidReason } from '@/lib/types';
import { getAvoidanceOptions } from '@/services/avoidanceService';
import { createBaby, listBabies, updateBaby } from '@/services/babyService';
import { BABY_ID, buildBaby, buildCustomFood, buildFoodState, NOW } from '@tests/support/factories';
import { createSeededSession } from '@tests/support/seededSession';
import { TEST_FOODS } from '@tests/support/testContent';

const catalog = buildCatalog(TEST_FOODS, [buildCustomFood()]);

function buildAvoidance(avoidReason: AvoidReason): Avoidance {
  return { isAvoided: true, avoidReason };
}

function buildChange(foodId: string, avoidance: Avoidance): AvoidanceChange {
  return { food: getFood(catalog, foodId), avoidance };
}

it('saves an avoided food with a new baby', async () => {
  const session = await createSeededSession({ babies: [] });
  const avoidanceChanges = [buildChange('oats', buildAvoidance('fpies'))];
  const draft = { ...EMPTY_BABY_DRAFT, name: 'Noé', birthDate: '2026-06-01', avoidanceChanges };

  const baby = await createBaby(session, draft, NOW);

  expect((await getAvoidanceOptions(session, baby.id)).avoidedFoods).toMatchObject([
    { food: { id: 'oats' }, avoidReason: 'fpies' },
  ]);
});

it('saves a food that the library lacks together with its avoidance', async () => {
  const session = await createSeededSession();
  const change = {
    ...buildChange('custom:injera', buildAvoidance('allergy')),
    newFood: buildCustomFood(),
  };

  await updateBaby(session, buildBaby(), { ...buildBaby(), avoidanceChanges: [change] }, NOW);

  expect((await getAvoidanceOptions(session, BABY_ID)).avoidedFoods).toMatchObject([
    { food: { name: 'Injera', status: 'custom' }, avoidReason: 'allergy' },
  ]);
});

it('changes neither the baby nor another avoided food when one is removed', async () => {
  const foodStates = ['banana', 'oats'].map((foodId) =>
    buildFoodState({ foodId, isAvoided: true }),
  );
  const session = await createSeededSession({ foodStates });
  const avoidanceChanges = [buildChange('oats', NOT_AVOIDED)];

  await updateBaby(session, buildBaby(), { ...buildBaby(), avoidanceChanges }, NOW);

  expect(await listBabies(session)).toEqual([buildBaby()]);
  expect((await getAvoidanceOptions(session, BABY_ID)).avoidedFoods).toMatchObject([
    { food: { id: 'banana' }, avoidReason: null },
  ]);
});

it.each<[AvoidReason | null, Avoidance, boolean]>([
  ['allergy', NOT_AVOIDED, true],
  ['fpies', buildAvoidance('intolerance'), true],
  [null, NOT_AVOIDED, true],
  ['allergy', buildAvoidance('fpies'), false],
  [null, buildAvoidance('family_choice'), false],
  ['family_choice', NOT_AVOIDED, false],
])('changing the reason %s to %j needs a confirmation: %s', (avoidReason, after, expected) => {
  expect(mayEndAllergy({ avoidReason }, after)).toBe(expected);
});
