import { describe, expect, it } from 'vitest';
import { signIn } from '../support/accounts.js';
import { publishItems, pullItem } from '../support/content.js';
import { buildFood } from '../support/contentFactories.js';
import { signInEditor } from '../support/editorClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const parent = await signIn(server);
const editor = await signInEditor(server);
const oats = buildFood({ id: 'oats' });
const yogurt = buildFood({ id: 'yogurt', name: 'Yogurt', allergenIds: ['milk'] });
await publishItems(server, { foods: [oats, yogurt] });

async function publishFood(): Promise<string> {
  const food = buildFood();
  await publishItems(server, { foods: [food] });
  return food.id;
}

describe('an editor', () => {
  it('links a source and a food that a serving names', async () => {
    const foodId = await publishFood();

    await editor.edit(`/admin/foods/${foodId}`, {
      sourceFoodIds: '1',
      'sourceFoodIds.0': 'oats',
      'servingByStage.2.0.foodIds': '1',
      'servingByStage.2.0.foodIds.0': 'yogurt',
      intent: 'save',
    });

    expect(await pullItem(parent, 'foods', foodId)).toMatchObject({
      sourceFoodIds: ['oats'],
      servingByStage: { 2: [{ foodIds: ['yogurt'] }] },
    });
  });

  it.each([
    ['yogurt', 'Yogurt has an allergen that isn’t ticked for this food.'],
    ['no-such-food', 'Choose another food from the list.'],
  ])('cannot link the source %s', async (sourceId, message) => {
    const values = { sourceFoodIds: '1', 'sourceFoodIds.0': sourceId, intent: 'save' };

    const page = await editor.edit(`/admin/foods/${await publishFood()}`, values);

    expect(page.$('[role=alert]').text()).toContain(message);
  });

  it('cannot publish a solid food for under 4 months', async () => {
    const values = { minAgeMonths: '3', intent: 'save' };

    const page = await editor.edit(`/admin/foods/${await publishFood()}`, values);

    expect(page.$('[role=alert]').text()).toContain('Enter at least 4.');
  });
});
