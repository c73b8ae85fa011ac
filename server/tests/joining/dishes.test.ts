import { expect, it } from 'vitest';
import type { CustomFood } from '../../src/customFoods/schemas.js';
import type { Account } from '../support/accounts.js';
import { createParents, DUPLICATE_ID, joinWithChoices } from '../support/joining.js';
import { buildCustomFood, buildFoodLog, LATER_INSTANT } from '../support/records.js';
import { pullPage, pushRecords, storeRecord } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

const DAL = buildCustomFood({ id: 'custom:dal', name: 'Dal' });
const MILK_DAL: CustomFood = { ...DAL, allergenIds: ['milk'] };

function buildDish(name: string, foodId: string): CustomFood {
  return buildCustomFood({
    id: `custom:${name}`,
    name,
    ingredients: [
      { name: 'Dal', foodId, role: 'main', allergenIds: [], diet: 'vegan', addedAt: null },
    ],
  });
}

async function listFoods(account: Account): Promise<CustomFood[]> {
  const { customFoods } = await pullPage(account);
  return customFoods.toSorted((first, second) => (first.id < second.id ? -1 : 1));
}

async function joinWithFoods(
  ownerFoods: CustomFood[],
  partnerFoods: CustomFood[],
): Promise<CustomFood[]> {
  const { owner, partner } = await createParents(server);
  await pushRecords(owner, '/customfoods', ownerFoods);
  await pushRecords(partner, '/customfoods', partnerFoods);
  await joinWithChoices(owner, partner);
  return listFoods(owner);
}

it('makes one dish of two equal ones, and keeps it listed', async () => {
  const archivedDal: CustomFood = { ...DAL, status: 'archived', updatedAt: LATER_INSTANT };

  const foods = await joinWithFoods([archivedDal], [{ ...DAL, name: 'dal' }]);

  expect(foods).toMatchObject([{ id: 'custom:dal', status: 'active' }]);
});

it('keeps two dishes with different allergens apart', async () => {
  expect(await joinWithFoods([DAL], [MILK_DAL])).toMatchObject([
    { id: 'custom:dal', name: 'Dal', allergenIds: [] },
    { id: 'custom:dal~2', name: 'Dal (Sam)', allergenIds: ['milk'] },
  ]);
});

it('keeps a renamed dish apart, under its own name', async () => {
  const foods = await joinWithFoods([DAL], [{ ...DAL, name: 'Sambar' }]);

  expect(foods).toMatchObject([{ name: 'Dal' }, { id: 'custom:dal~2', name: 'Sambar' }]);
});

it("skips a suffix that another of the user's dishes has", async () => {
  const foods = await joinWithFoods(
    [DAL],
    [MILK_DAL, { ...DAL, id: 'custom:dal~2', name: 'Rasam' }],
  );

  expect(foods.map(({ name }) => name)).toEqual(['Dal', 'Rasam', 'Dal (Sam)']);
});

it('keeps two dishes apart that contain different dishes of one name', async () => {
  const thali = buildDish('thali', 'custom:dal');

  const foods = await joinWithFoods([thali, DAL], [thali, MILK_DAL]);

  expect(foods.slice(2)).toMatchObject([
    { id: 'custom:thali', ingredients: [{ foodId: 'custom:dal' }] },
    { id: 'custom:thali~2', ingredients: [{ foodId: 'custom:dal~2' }] },
  ]);
});

it('moves dishes that contain each other', async () => {
  const dishes = [buildDish('a', 'custom:b'), buildDish('b', 'custom:a')];

  expect(await joinWithFoods([], dishes)).toMatchObject(dishes);
});

it('keeps a labelled name within the limit', async () => {
  const name = 'x'.repeat(60);

  const foods = await joinWithFoods([{ ...DAL, name }], [{ ...MILK_DAL, name }]);

  expect(foods[1]?.name).toBe(`${'x'.repeat(54)} (Sam)`);
});

it('keeps a dish apart that an offline phone delivers later, with its log', async () => {
  const { owner, partner } = await createParents(server);
  await storeRecord(owner, '/customfoods', DAL);
  await joinWithChoices(owner, partner);

  await pushRecords(partner, '/customfoods', [MILK_DAL]);
  await pushRecords(partner, '/foodlogs', [buildFoodLog({ babyId: DUPLICATE_ID, foodId: DAL.id })]);

  expect(await pullPage(owner)).toMatchObject({
    customFoods: [{ allergenIds: [] }, { name: 'Dal (Sam)', allergenIds: ['milk'] }],
    foodLogs: [{ foodId: 'custom:dal~2' }],
  });
});
