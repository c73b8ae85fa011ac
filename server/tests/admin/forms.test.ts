import { describe, expect, it } from 'vitest';
import { parseQuantity } from '../../src/admin/forms/quantity.js';
import { signIn } from '../support/accounts.js';
import { publishItems, pullItem } from '../support/content.js';
import { buildFood, buildRecipe } from '../support/contentFactories.js';
import {
  getFieldValue,
  getItemId,
  listTexts,
  signInEditor,
  type AdminPage,
} from '../support/editorClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const parent = await signIn(server);
const editor = await signInEditor(server);

const yogurt = buildFood({ allergenIds: ['milk'], diet: 'vegetarian' });

async function openRecipe(): Promise<AdminPage> {
  const recipe = buildRecipe([yogurt], { steps: ['Peel', 'Cook', 'Mash'] });
  await publishItems(server, { foods: [yogurt], recipes: [recipe] });
  return editor.open(`/admin/recipes/${recipe.id}`);
}

describe('quantities', () => {
  it.each(['0.5', '0,5', '1/2', '½'])('saves %s as 0.5', async (text) => {
    const page = await openRecipe();

    await editor.submit(page, { 'ingredients.0.qty': text, intent: 'save' });

    const recipe = await pullItem(parent, 'recipes', getItemId(page));
    expect(recipe?.ingredients).toMatchObject([{ qty: 0.5 }]);
  });

  it.each([
    ['1½', 1.5],
    ['1 1/2', 1.5],
    ['2 ¾', 2.75],
    ['⅓', 0.333],
    ['.25', 0.25],
    ['0,125', 0.125],
  ])('parses %s as %d', (text, expected) => {
    expect(parseQuantity(text)).toBe(expected);
  });

  it.each(['', 'some', '1/0', '-1', '1e3', '2 cups', '1.2.3', '½2', '1,000'])(
    'rejects "%s"',
    (text) => {
      expect(parseQuantity(text)).toBeNull();
    },
  );
});

describe('an invalid form', () => {
  const typedValues = {
    title: 'x'.repeat(81),
    stage: '3',
    baseServings: 'two',
    'ingredients.0.qty': '1/2',
    'ingredients.1.qty': 'a pinch',
    'ingredients.1.name': 'Cinnamon',
    'steps.1': 'Cook "gently"\n& stir',
    storageNote: '',
  };
  const changes = { ...typedValues, ingredients: '2', premium: 'on', intent: 'save' };

  it('comes back as typed', async () => {
    const page = await editor.submit(await openRecipe(), changes);

    const values = Object.keys(typedValues).map((name) => [name, getFieldValue(page, name)]);
    expect(Object.fromEntries(values)).toEqual(typedValues);
    expect(page.$('[name=premium]').prop('checked')).toBe(true);
  });

  it('names each field and its problem', async () => {
    const page = await editor.submit(await openRecipe(), changes);

    expect(listTexts(page, '[role=alert] li')).toEqual([
      'Title: Shorten this to 80 characters. It has 81.',
      'Servings: Enter a whole number.',
      'Ingredient 2 › Amount: Enter a number, such as 2, 0.5 or ½.',
      'Storage note: Fill in this field.',
    ]);
  });

  it('names a linked food that does not exist', async () => {
    const values = { 'ingredients.0.foodId': 'Yoghurt!', intent: 'save' };

    const page = await editor.submit(await openRecipe(), values);

    expect(listTexts(page, '.field-error')).toEqual([
      '“Yoghurt!” isn’t in the library. Choose another food from the list.',
    ]);
  });
});

describe('row buttons', () => {
  it.each([
    ['Move step 2 up', ['Cook', 'Peel', 'Mash']],
    ['Move step 2 down', ['Peel', 'Mash', 'Cook']],
    ['Remove step 1', ['Cook', 'Mash']],
    ['Add step', ['Peel', 'Cook', 'Mash', '']],
  ])('"%s" gives %o and keeps unsaved text', async (label, expectedSteps) => {
    const recipePage = await openRecipe();
    const button = recipePage.$(`button[aria-label="${label}"], button:contains("${label}")`);
    const rowCommand = String(button.attr('value'));

    const page = await editor.submit(recipePage, { title: 'Unsaved', rowCommand });

    expect(listTexts(page, '#steps textarea')).toEqual(expectedSteps);
    expect(getFieldValue(page, 'title')).toBe('Unsaved');
    expect(await pullItem(parent, 'recipes', getItemId(page))).toMatchObject({ title: 'Porridge' });
  });
});

describe('previews', () => {
  it('show a recipe’s computed allergens, minimum age and diet', async () => {
    expect(listTexts(await openRecipe(), '#preview dd')).toEqual([
      'Milk',
      '7 months',
      'Vegetarian',
    ]);
  });

  it('render Markdown without raw HTML or script links', async () => {
    const body = '## Iron\n\n**Beef** <b>x</b> [a](javascript:alert(1))';

    const page = await editor.edit('/admin/articles/new', { body, intent: 'preview' });

    expect(page.$('#preview .prose').html()).toBe(
      '<h4>Iron</h4>\n<p><strong>Beef</strong> &lt;b&gt;x&lt;/b&gt; [a](javascript:alert(1))</p>\n',
    );
  });
});

describe('editors’ text', () => {
  it('is escaped in the form, the title, the list and the search box', async () => {
    const title = '"></title></textarea><b id="injected">x</b>';
    const changes = { title, storageNote: title, intent: 'save' };

    const formPage = await editor.submit(await openRecipe(), changes);
    const listPage = await editor.open(`/admin/recipes?search=${encodeURIComponent(title)}`);

    expect([formPage.$('#injected').length, listPage.$('#injected').length]).toEqual([0, 0]);
    expect(getFieldValue(formPage, 'storageNote')).toBe(title);
    expect(listTexts(listPage, '.item a')).toEqual([title]);
  });

  it('is saved without a pasted NUL character', async () => {
    const page = await editor.submit(await openRecipe(), { title: 'Pu\0rée 🍐', intent: 'save' });

    expect(listTexts(page, 'h1')).toEqual(['Purée 🍐']);
  });
});
