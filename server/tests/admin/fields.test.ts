import { describe, expect, expectTypeOf, it } from 'vitest';
import type { ItemFields } from '../../src/admin/content/definition.js';
import { createLinkTargets, findTargetId } from '../../src/admin/forms/linkTargets.js';
import type { FieldFor } from '../../src/admin/forms/schemaFields.js';
import { signIn } from '../support/accounts.js';
import { publishItems, pullItem } from '../support/content.js';
import {
  buildAllergen,
  buildFood,
  buildHealthInfo,
  buildHoney,
  buildRecipe,
} from '../support/contentFactories.js';
import { getFieldValue, listTexts, signInEditor } from '../support/editorClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const parent = await signIn(server);
const editor = await signInEditor(server);

const cream = buildFood({ id: 'cream', name: 'Crème fraîche', allergenIds: ['milk'] });
const pear = buildFood({ id: 'pear', name: 'Pear' });
await publishItems(server, {
  foods: [
    cream,
    pear,
    buildFood({ id: 'tofu', name: 'Tofu', allergenIds: ['soy'] }),
    buildHoney({ id: 'honey' }),
  ],
  recipes: [
    buildRecipe([pear, cream], {
      id: 'dessert',
      title: 'Pear with cream',
      steps: ['Mash the pear.', 'Fold in the cream.'],
    }),
  ],
  health: [buildHealthInfo('Z91.018')],
  allergens: [buildAllergen({ id: 'soy', conditionCode: 'Z91.018' })],
});

const SUBSTITUTION_VALUES = {
  substitutions: '1',
  'substitutions.0.replacedFoodId': ' creme  FRAICHE',
  'substitutions.0.qty': '80',
  'substitutions.0.unit': 'g',
  'substitutions.0.name': 'Silken tofu',
  'substitutions.0.foodId': 'Tofu',
  'substitutions.0.replacedTerm': 'cream',
  'substitutions.0.term': 'tofu',
  'substitutions.0.extraStep': 'Drain the tofu.',
};

it('accepts only a form that matches its schema', () => {
  expectTypeOf<Omit<ItemFields['foods'], 'aisle'>>().not.toExtend<ItemFields['foods']>();
  expectTypeOf<FieldFor<{ a: string }[]>>().not.toExtend<FieldFor<{ a: string; b: string }[]>>();
  expectTypeOf<FieldFor<string>>().not.toExtend<FieldFor<number>>();
  expectTypeOf<FieldFor<string>>().not.toExtend<FieldFor<string | null>>();
  expectTypeOf<FieldFor<'a'>>().not.toExtend<FieldFor<'a' | 'b'>>();
});

describe('an editor', () => {
  it('sets a food’s planning fields', async () => {
    await editor.edit('/admin/foods/pear', {
      isCommon: 'on',
      mealTypes: ['breakfast', 'snack'],
      flavor: 'sweet',
      needsCooking: [],
      aisle: 'produce',
      shoppingName: 'Pears',
      'portion.qty': '½',
      intent: 'save',
    });

    expect(await pullItem(parent, 'foods', 'pear')).toMatchObject({
      isCommon: true,
      mealTypes: ['breakfast', 'snack'],
      flavor: 'sweet',
      needsCooking: false,
      aisle: 'produce',
      shoppingName: 'Pears',
      portion: { qty: 0.5, unit: '' },
    });
  });

  it('removes a portion by emptying it', async () => {
    await editor.edit('/admin/foods/tofu', { 'portion.qty': '30', intent: 'save' });

    await editor.edit('/admin/foods/tofu', { 'portion.qty': ' ', intent: 'save' });

    expect(await pullItem(parent, 'foods', 'tofu')).toMatchObject({ portion: null });
  });

  it('adds a substitution, with its foods typed by name', async () => {
    await editor.edit('/admin/recipes/dessert', { ...SUBSTITUTION_VALUES, intent: 'save' });

    expect((await pullItem(parent, 'recipes', 'dessert'))?.substitutions).toMatchObject([
      { replacedFoodId: 'cream', foodId: 'tofu', qty: 80, gramsPerCup: null, term: 'tofu' },
    ]);
  });

  it('sets the foods and amounts of an allergen’s introduction', async () => {
    const values = { stepFoodIds: '1', 'stepFoodIds.0': 'Tofu', stepAmounts: '¼ tsp\n1 tsp' };

    await editor.edit('/admin/allergens/soy', { ...values, intent: 'save' });

    expect(await pullItem(parent, 'allergens', 'soy')).toMatchObject({
      stepFoodIds: ['tofu'],
      stepAmounts: '¼ tsp\n1 tsp',
    });
  });
});

describe('links', () => {
  it('show names, and share one list of foods', async () => {
    const page = await editor.open('/admin/recipes/dessert');

    expect(getFieldValue(page, 'ingredients.1.foodId')).toBe('Crème fraîche');
    expect(page.$('option[value=Honey]')).toHaveLength(1);
  });

  it('tell apart items that share a name, or whose name is another’s id', () => {
    const targets = createLinkTargets('foods', 'food', [
      { id: 'old', title: 'Pear', status: 'archived' },
      { id: 'nashi', title: 'Pear', status: 'published' },
      { id: 'new', title: 'nashi', status: 'draft' },
    ]);

    const labels = [...targets.labelsById.values()];

    expect(labels).toEqual(['Pear (archived, old)', 'Pear', 'nashi (draft, new)']);
    expect(labels.map((label) => findTargetId(targets, label))).toEqual(['old', 'nashi', 'new']);
  });
});

describe('the preview', () => {
  function previewRecipe() {
    return editor.edit('/admin/recipes/dessert', { ...SUBSTITUTION_VALUES, intent: 'preview' });
  }

  it('shows a recipe’s ingredients, steps and serving notes', async () => {
    expect(listTexts(await previewRecipe(), '#preview > .preview-section li')).toEqual([
      '100 g Pear',
      '100 g Crème fraîche',
      'Mash the pear.',
      'Fold in the cream.',
      'Stage 2 · 7–8 mo: Serve it thick.',
      'Stage 3 · 9–11 mo: Leave lumps.',
      'Stage 4 · 12–36 mo: Offer a spoon.',
    ]);
  });

  it('shows a variant’s allergens and its reworded text', async () => {
    expect(listTexts(await previewRecipe(), '.preview-variant :is(p, .badge, li)')).toEqual([
      '80 g Silken tofu',
      'Soy',
      'Drain the tofu.',
      'Pear with tofu',
      'Fold in the tofu.',
    ]);
  });

  it('shows a food’s warnings, and its servings with their pictures', async () => {
    const page = await editor.open('/admin/foods/honey');

    expect(listTexts(page, '#preview h4')).toEqual([
      'Why it waits',
      'Choking safety',
      'Stage 4 · 12–36 mo',
    ]);
    expect(page.$('.preview-serving img').attr('src')).toContain('/cuts/mash');
  });
});
