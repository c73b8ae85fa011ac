import { describe, expect, it } from 'vitest';
import { starterLibrary } from '../../content/index.js';
import { createDevApp } from '../../dev/devApp.js';
import type { Favorite } from '../../src/favorites/schemas.js';
import { signIn } from '../support/accounts.js';
import { pullPage } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
await createDevApp(server).request('/dev/demo-accounts', {
  method: 'POST',
  headers: { 'Content-Type': 'application/json' },
  body: JSON.stringify({ email: 'demo@example.com' }),
});
const account = await signIn(server, 'demo@example.com');
const { foodLogs } = await pullPage(account);

describe('a demo account', () => {
  it("has logs only of catalog foods that suit the baby's age and known allergy", () => {
    const suitableFoodIds = starterLibrary.foods
      .filter((food) => food.minAgeMonths <= 6 && !food.allergenIds.includes('sesame'))
      .map((food) => food.id);
    const libraryLogs = foodLogs.filter((log) => log.foodId !== log.dishId);

    expect(foodLogs.length).toBeGreaterThan(300);
    expect(libraryLogs.filter((log) => !suitableFoodIds.includes(log.foodId))).toEqual([]);
  });

  it('has no log in the future', () => {
    const now = server.clock.now().toISOString();

    expect(foodLogs.filter((log) => log.eatenAt > now)).toEqual([]);
  });

  it('has a free starter recipe as its favorite', async () => {
    const { body } = await account.api.get<{ items: Favorite[] }>('/favorites');

    const recipe = starterLibrary.recipes.find(({ id }) => id === body.items[0]?.recipeId);

    expect(recipe).toMatchObject({ premium: false });
  });
});
