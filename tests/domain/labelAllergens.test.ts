import * as fc from 'fast-check';
import { readLabel } from '@tests/support/starterLabels';
import { STARTER_FOODS, STARTER_TERMS } from '../../scripts/starterContent';

function listAllergens(text: string) {
  return [...readLabel(text).allergenIds].sort().join(' ');
}

function listPrecautionaryAllergens(text: string) {
  return [...readLabel(text).precautionaryAllergenIds].sort().join(' ');
}

describe('an ingredient', () => {
  it.each([
    ['whey', 'milk'],
    ['sodium caseinate', 'milk'],
    ['ghee', 'milk'],
    ['almond milk', 'treenut'],
    ['peanut butter', 'peanut'],
    ['FLOUR (WHEAT, NIACIN), SOYA LECITHIN', 'soy wheat'],
    ['dried albumen', 'egg'],
    ['spelt, tahini', 'sesame wheat'],
    ['anchovies, oyster extract', 'fish shellfish'],
    ['cashew nuts', 'treenut'],
    ['arachis oil', 'peanut'],
    ['hazelnut yogurt', 'milk treenut'],
  ])('%j has %s', (text, expected) => {
    expect(listAllergens(text)).toBe(expected);
  });

  it.each([
    'coconut milk',
    'cocoa butter',
    'buckwheat',
    'nutmeg',
    'eggplant',
    'butternut squash',
    'butter beans',
    'cream of tartar',
    'lactic acid',
    'water chestnuts',
    'oyster mushrooms',
    'rice flour',
    'sunflower lecithin',
    'barley (gluten)',
  ])('%j has none of the nine and is known', (text) => {
    expect(readLabel(text)).toMatchObject({
      allergenIds: [],
      precautionaryAllergenIds: [],
      unknownWords: [],
    });
  });

  it('has the allergens of the library food that it names', () => {
    const foodsWithMissedAllergen = STARTER_FOODS.filter(({ name, allergenIds }) => {
      const warnings = `${listAllergens(name)} ${listPrecautionaryAllergens(name)}`.split(' ');
      return allergenIds.some((allergenId) => !warnings.includes(allergenId));
    });

    expect(foodsWithMissedAllergen.map(({ name }) => name)).toEqual([]);
  });

  it('keeps its allergens among any other terms', () => {
    const phrases = STARTER_TERMS.flatMap(({ name, aliases, allergenIds }) =>
      [name, ...aliases].map((text) => ({ text, allergenIds })),
    );
    const lists = fc.array(fc.constantFrom(...phrases), { minLength: 1, maxLength: 30 });

    fc.assert(
      fc.property(lists, fc.constantFrom(', ', '; ', '\n'), (items, separator) => {
        expect(readLabel(items.map(({ text }) => text).join(separator)).allergenIds).toEqual(
          expect.arrayContaining(items.flatMap(({ allergenIds }) => allergenIds)),
        );
      }),
    );
  });
});

describe('a negation', () => {
  it.each([
    'dairy-free, contains no egg',
    'Contains no egg, milk or soy.',
    'Free from: milk, egg and peanuts',
    'Does not contain tree nuts',
    'Made in a nut-free facility',
    'Tree nut free',
    'pears, without milk or egg',
  ])('%j names no allergen', (text) => {
    expect(readLabel(text)).toMatchObject({ allergenIds: [], precautionaryAllergenIds: [] });
  });

  it.each([
    ['lactose-free milk', 'milk'],
    ['non-dairy creamer (caseinate)', 'milk'],
    ['gluten-free wheat starch', 'wheat'],
    ['milk free range eggs', 'egg milk'],
    ['skim milk fat free', 'milk'],
    ['non-GMO soybeans', 'soy'],
    ['No added sugar, milk and oats', 'milk'],
    ['oats free from gluten, milk and almonds', 'milk treenut'],
    ['tomatoes with no salt, canola or soybean oil', 'soy'],
    ['yellow no 5 wheat starch', 'wheat'],
    ['rice, milk\nFree delivery', 'milk'],
    ['not peanut-free', 'peanut'],
  ])('cancels only its own words in %j', (text, expected) => {
    expect(listAllergens(text)).toBe(expected);
  });
});

describe('a precautionary statement', () => {
  it.each([
    ['May contain traces of nuts and sesame', '', 'peanut sesame treenut'],
    ['Oats. Made in a facility that also processes milk, egg.', '', 'egg milk'],
    ['Oats. Not suitable for people with a sesame allergy', '', 'sesame'],
    ['May contain seeds, e.g. sesame', '', 'sesame'],
    ['We cannot guarantee peanut free', '', 'peanut'],
    ['May contain the following ingredients: egg', '', 'egg'],
    ['raisins (may contain peanuts), milk', 'milk', 'peanut'],
    ['May contain egg. Wheat flour', 'wheat', 'egg'],
    ['MAY CONTAIN EGG CONTAINS MILK', 'milk', 'egg'],
    ['May contain egg Ingredients: milk', 'milk', 'egg'],
    ['Milk. May contain milk', 'milk', ''],
    ['Almonds. May contain other tree nuts', 'treenut', 'treenut'],
  ])('%j declares %j and warns of %j', (text, declared, precautionary) => {
    expect([listAllergens(text), listPrecautionaryAllergens(text)]).toEqual([
      declared,
      precautionary,
    ]);
  });
});

describe('an ingredient whose recipe varies', () => {
  it.each([
    ['pesto', 'milk treenut', ''],
    ['lecithin', '', 'soy'],
    ['dark chocolate', '', 'milk soy'],
    ['dark chocolate (cocoa mass, sugar)', '', ''],
    ['asafoetida (rice flour, gum arabic)', '', ''],
    ['kimchi (cabbage, salt, garlic)', '', ''],
    ['mole (chilies, peanuts, sugar)', 'peanut', ''],
    ['dark chocolate (12%) [cocoa mass, emulsifier (soy lecithin)]', 'soy', ''],
    ['ravioli (ricotta, spinach)', 'milk', 'wheat'],
    ['bread (contains sesame, soy)', 'sesame soy wheat', ''],
    ['pasta (cooked, tomatoes, basil', 'wheat', ''],
  ])('%j declares %j and warns of %j', (text, declared, precautionary) => {
    expect([listAllergens(text), listPrecautionaryAllergens(text)]).toEqual([
      declared,
      precautionary,
    ]);
  });
});

describe('pasted or scanned text', () => {
  it.each([
    ['CRÈME FRAÎCHE', 'milk'],
    ['se\u0301same', 'sesame'],
    ['pea\u00adnuts', 'peanut'],
    ['_milk_ 3,5%, **egg**†', 'egg milk'],
    ['water, coconut\nmilk', ''],
    ['coconut\r\nmilk', 'milk'],
    ['sugar, pea-\nnuts', 'peanut'],
    ['rice - milk', 'milk'],
    ['oats milk banana', 'milk'],
    ['chicken breast milk rice', 'milk'],
    ['wheatstarch,milk12%', 'milk wheat'],
    ['MlLK, S0YA', 'milk soy'],
    ['emulsifier E1105', 'egg'],
    ['Rice. CONTAINS: MILK, WHEAT & SOY INGREDIENTS.', 'milk soy wheat'],
    ['filling)) [cream (milk', 'milk'],
  ])('%j has %j', (text, expected) => {
    expect(listAllergens(text)).toBe(expected);
  });

  it('warns of the allergen that an unknown word resembles', () => {
    expect(readLabel('seseme seeds')).toMatchObject({
      ingredients: [{ allergenIds: ['sesame'], isTrace: true }],
      unknownWords: ['seseme'],
    });
  });
});
