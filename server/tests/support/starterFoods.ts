import { starterLibrary } from '../../content/index.js';
import type { FoodInput } from '../../src/content/schemas.js';

export function getStarterFood(id: string): FoodInput {
  const food = starterLibrary.foods.find((candidate) => candidate.id === id);
  if (!food) throw new Error(`id must name a starter food, received "${id}"`);
  return food;
}

/** Takes the ids separated by whitespace, which keeps long tables of facts readable. */
export function listStarterFoods(ids: string): FoodInput[] {
  return ids.split(/\s+/).map(getStarterFood);
}
