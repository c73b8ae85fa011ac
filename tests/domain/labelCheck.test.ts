import { checkLabel, MAX_LABEL_LENGTH } from '@/domain/labels/labelCheck';
import { buildLabelIndex } from '@/domain/labels/labelIndex';
import { buildFood } from '@tests/support/factories';
import { readLabel, STARTER_LABEL_INDEX } from '@tests/support/starterLabels';
import { STARTER_FOODS, STARTER_TERMS } from '../../scripts/starterContent';

describe('the ingredients of a label', () => {
  it('leave out an English word that spells a foreign food name without its accent', () => {
    expect(readLabel('The name: pear').ingredients).toMatchObject([{ foodId: 'pear' }]);
  });

  it('are library foods where there is one, and terms otherwise', () => {
    const { ingredients } = readLabel(
      'Organic pear purée (52%), bananas, coconut milk, whole grain oat flour, whey, vitamin C',
    );

    expect(ingredients).toMatchObject([
      { foodId: 'pear' },
      { foodId: 'banana' },
      { foodId: 'coconut-milk' },
      { foodId: 'oats', text: 'oat flour' },
      { foodId: null, name: 'Whey' },
    ]);
  });

  it('name a food once, however often it appears', () => {
    expect(readLabel('apple extract, apples, apple juice').ingredients).toMatchObject([
      { foodId: 'apple', isTrace: false },
    ]);
  });

  it('include a food that an editor added without a term', () => {
    const index = buildLabelIndex(STARTER_TERMS, [buildFood({ id: 'feijoa', name: 'Feijoa' })]);

    expect(checkLabel(index, 'feijoas')).toMatchObject({ ingredients: [{ foodId: 'feijoa' }] });
  });

  it('have the diet of their term', () => {
    expect(readLabel('gelatine').ingredients).toMatchObject([{ diet: 'omnivore' }]);
  });
});

describe('a species', () => {
  it.each([
    ['cashew nuts', ['Cashew']],
    ['nuts (almonds, macadamias)', ['Almond', 'Macadamia']],
    ['cod fillet (fish)', ['Cod']],
    ['prawns 20% (crustaceans)', ['Shrimp']],
    ['Contains: tree nuts (pecans)', ['Pecan']],
  ])('is named by %j', (text, names) => {
    expect(readLabel(text).ingredients).toMatchObject(
      names.map((name) => ({ name, isSpecies: true })),
    );
  });

  it.each([
    ['mixed nuts', 'Nuts'],
    ['nuts (including almonds)', 'Nuts'],
    ['salmon, fish stock', 'Fish'],
    ['molluscs', 'Shellfish'],
    ['seafood (shrimp, zzyzx)', 'Seafood'],
  ])('is left open by %j', (text, name) => {
    expect(readLabel(text).ingredients).toContainEqual(
      expect.objectContaining({ name, foodId: null, isSpecies: false }),
    );
  });
});

describe('an exposure', () => {
  function listExposures(text: string) {
    return readLabel(text).ingredients.flatMap((item) => (item.isTrace ? [] : item.allergenIds));
  }

  it.each([
    'soy lecithin',
    'emulsifier: lecithins (soya)',
    'vegetable oils (soybean, palm)',
    'almond extract',
    'butter (milk)',
    'glucose syrup (wheat)',
    'rice, less than 2% of: egg, whey',
    'rice, soy lecithin. Contains: soy',
    'rice. May contain egg',
  ])('is not given by %j', (text) => {
    expect(listExposures(text)).toEqual([]);
  });

  it('is given by an ingredient that is also listed as a trace', () => {
    expect(listExposures('soy lecithin, soybeans')).toEqual(['soy']);
  });
});

describe('unknown words', () => {
  it.each([
    ['apples, Acerola, acerola', ['acerola']],
    ['米, 牛乳', ['米', '牛乳']],
    ['Ingredients: water, acidity regulator (citric acid), E330, vitamin B12 0.5 mg', []],
    ['Just pears, lemon juice (a dash), other stuff 0%. Suitable from 7 months.', []],
  ])('of %j are %j', (text, expected) => {
    expect(readLabel(text).unknownWords).toEqual(expected);
  });

  it('include no phrase of a starter term', () => {
    const phrases = STARTER_TERMS.flatMap(({ name, aliases }) => [name, ...aliases]);

    expect(phrases.filter((phrase) => readLabel(phrase).unknownWords.length > 0)).toEqual([]);
  });
});

it.each([
  ['sea salt', { hasSalt: true, hasSugar: false, hasHoney: false, ingredients: [] }],
  ['brown rice syrup', { hasSalt: false, hasSugar: true }],
  ['honey', { hasHoney: true, ingredients: [{ foodId: 'honey' }] }],
  [
    'honeydew, sugar snap peas, no added salt',
    { hasSalt: false, hasSugar: false, hasHoney: false },
  ],
])('notes the salt, sugar and honey of %j', (text, expected) => {
  expect(readLabel(text)).toMatchObject(expected);
});

describe('a label that cannot be checked', () => {
  it('has no findings without terms', () => {
    expect(checkLabel(buildLabelIndex([], STARTER_FOODS), 'whey')).toEqual({
      status: 'termsMissing',
    });
  });

  it('has no findings without foods', () => {
    expect(checkLabel(buildLabelIndex(STARTER_TERMS, []), 'kiwi')).toEqual({
      status: 'termsMissing',
    });
  });

  it.each(['', ' \n', '12%, (3)'])('has no findings for the wordless text %j', (text) => {
    expect(checkLabel(STARTER_LABEL_INDEX, text)).toEqual({ status: 'empty' });
  });

  it('is refused one character past the length limit', () => {
    const text = 'milk'.padStart(MAX_LABEL_LENGTH);

    expect(readLabel(text).allergenIds).toEqual(['milk']);
    expect(checkLabel(STARTER_LABEL_INDEX, ` ${text}`)).toEqual({ status: 'tooLong' });
  });
});
