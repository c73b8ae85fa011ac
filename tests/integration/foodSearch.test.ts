import { searchFoods, type MealOptions } from '@/domain/logging/mealOptions';
import { getMealOptions } from '@/services/mealService';
import { BABY_ID, TODAY } from '@tests/support/factories';
import { createDeviceWithBaby } from './devices';

describe('searching the starter foods', () => {
  let options: MealOptions;

  beforeAll(async () => {
    const { session } = await createDeviceWithBaby();
    options = await getMealOptions(session, BABY_ID, TODAY);
  });

  it.each([
    ['cheese', 'cheddar', 'milk'],
    ['fish', 'cod', 'fish'],
    ['tuna', 'canned-light-tuna', 'fish'],
    ['milk', 'milk-drink', 'milk'],
    ['peanut', 'peanut-butter', 'peanut'],
    ['toast', 'bread', 'wheat'],
    ['eggs', 'egg', 'egg'],
    ['cashews', 'cashew', 'treenut'],
    ['prawns', 'shrimp', 'shellfish'],
  ])('finds %j as %s, with %s and no Add row', (query, foodId, allergenId) => {
    const { foods, newFoodName } = searchFoods(options, query);

    expect(foods[0]?.id).toBe(foodId);
    expect(foods[0]?.allergenIds).toContain(allergenId);
    expect(newFoodName).toBeNull();
  });

  it.each([
    ['almond milk', 'almond'],
    ['salted cashews', 'cashew'],
    ['scrambled eggs', 'egg'],
    ['sweet potato fries', 'sweet-potato'],
  ])('leads the unknown name %j to %s first', (query, foodId) => {
    expect(searchFoods(options, query).foods[0]?.id).toBe(foodId);
  });
});
