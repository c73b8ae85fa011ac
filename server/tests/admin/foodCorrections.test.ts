import { describe, expect, it } from 'vitest';
import type { FoodInput, RecipeInput } from '../../src/content/schemas.js';
import { signIn } from '../support/accounts.js';
import { publishItems, pullContent, pullItem } from '../support/content.js';
import { buildFood, buildRecipe } from '../support/contentFactories.js';
import { listTexts, signInEditor, type AdminPage } from '../support/editorClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const parent = await signIn(server);
const editor = await signInEditor(server);

const WAIT_UNTIL_9_MONTHS = {
  minAgeMonths: '9',
  minAgeReason: 'Too salty.',
  'servingByStage.1': '0',
  'servingByStage.2': '0',
  intent: 'save',
};

async function publishFoodWithRecipe(): Promise<{ food: FoodInput; recipe: RecipeInput }> {
  const food = buildFood({ allergenIds: ['wheat'] });
  const recipe = buildRecipe([food], { stage: 2 });
  await publishItems(server, { foods: [food], recipes: [recipe] });
  return { food, recipe };
}

function confirmUnpublishing(page: AdminPage): Promise<AdminPage> {
  return editor.pressButton(page, 'Continue and unpublish');
}

describe('correcting a food’s allergens', () => {
  it('sends its recipes to phones again, corrected', async () => {
    const { food, recipe } = await publishFoodWithRecipe();
    const { cursor } = await pullContent(parent, 'recipes');

    await editor.edit(`/admin/foods/${food.id}`, { allergenIds: ['egg', 'wheat'], intent: 'save' });

    const { items } = await pullContent(parent, 'recipes', cursor);
    expect(items).toMatchObject([{ id: recipe.id, allergenIds: ['egg', 'wheat'] }]);
  });

  it('survives the save of a recipe form that was opened earlier', async () => {
    const { food, recipe } = await publishFoodWithRecipe();
    const recipePage = await editor.open(`/admin/recipes/${recipe.id}`);
    const page = await editor.edit(`/admin/foods/${food.id}`, {
      allergenIds: 'soy',
      intent: 'save',
    });
    await editor.pressButton(page, 'Continue and remove Wheat');

    await editor.submit(recipePage, { title: 'Renamed', intent: 'save' });

    const pulledRecipe = await pullItem(parent, 'recipes', recipe.id);
    expect(pulledRecipe).toMatchObject({ title: 'Renamed', allergenIds: ['soy'] });
  });
});

describe('raising a food’s age past a recipe’s stage', () => {
  it('first names the recipe and saves nothing', async () => {
    const { food } = await publishFoodWithRecipe();

    const page = await editor.edit(`/admin/foods/${food.id}`, WAIT_UNTIL_9_MONTHS);

    expect([page.status, listTexts(page, '[role=alert] li')]).toEqual([409, ['Porridge']]);
    expect(await pullItem(parent, 'foods', food.id)).toMatchObject({ minAgeMonths: 6 });
  });

  it('once confirmed, withdraws that recipe and keeps those of later stages', async () => {
    const { food, recipe } = await publishFoodWithRecipe();
    const servingNoteByStage = { ...recipe.servingNoteByStage, 2: null };
    await publishItems(server, {
      recipes: [buildRecipe([food], { stage: 3, servingNoteByStage })],
    });
    const { cursor } = await pullContent(parent, 'recipes');

    await confirmUnpublishing(await editor.edit(`/admin/foods/${food.id}`, WAIT_UNTIL_9_MONTHS));

    expect((await pullContent(parent, 'recipes', cursor)).removedIds).toEqual([recipe.id]);
    expect(await pullItem(parent, 'foods', food.id)).toMatchObject({ minAgeMonths: 9 });
  });
});

describe('a confirmation', () => {
  it('is asked again after a second change of age that affects more recipes', async () => {
    const { food, recipe } = await publishFoodWithRecipe();
    const servingNoteByStage = { ...recipe.servingNoteByStage, 2: null };
    const stew = buildRecipe([food], { title: 'Stew', stage: 3, servingNoteByStage });
    await publishItems(server, { recipes: [stew] });
    const firstPage = await editor.edit(`/admin/foods/${food.id}`, WAIT_UNTIL_9_MONTHS);

    const page = await editor.pressButton(firstPage, 'Continue and unpublish 1 recipe', {
      minAgeMonths: '12',
      'servingByStage.3': '0',
    });

    expect(listTexts(page, '[role=alert] button')).toEqual(['Continue and unpublish 2 recipes']);
    expect(await pullItem(parent, 'recipes', recipe.id)).toMatchObject({ title: 'Porridge' });
  });

  it('does not hold for the same number of other recipes', async () => {
    const { food, recipe } = await publishFoodWithRecipe();
    const firstPage = await editor.edit(`/admin/foods/${food.id}`, WAIT_UNTIL_9_MONTHS);
    await editor.edit(`/admin/recipes/${recipe.id}`, { intent: 'archive' });
    await publishItems(server, { recipes: [buildRecipe([food], { title: 'Stew' })] });

    const page = await confirmUnpublishing(firstPage);

    expect([page.status, listTexts(page, '[role=alert] li')]).toEqual([409, ['Stew']]);
  });
});

describe('archiving a food', () => {
  it('still sends it, with its allergens', async () => {
    const { food } = await publishFoodWithRecipe();

    await confirmUnpublishing(await editor.edit(`/admin/foods/${food.id}`, { intent: 'archive' }));

    const pulledFood = await pullItem(parent, 'foods', food.id);
    expect(pulledFood).toMatchObject({ status: 'archived', allergenIds: ['wheat'] });
  });

  it('unpublishes its recipes', async () => {
    const { food, recipe } = await publishFoodWithRecipe();

    await confirmUnpublishing(await editor.edit(`/admin/foods/${food.id}`, { intent: 'archive' }));

    expect(await pullItem(parent, 'recipes', recipe.id)).toBeUndefined();
  });
});
