import { getLocaleSystem } from '@/domain/measures/amounts';
import { formatScaledQuantity } from '@/domain/recipes/recipeScaling';
import { STARTER_RECIPES } from '@tests/support/starterPlans';

describe('metric measures', () => {
  it.each([
    [100, 'g', 2, 5, '250 g'],
    [0.3, 'l', 1, 3, '0.9 l'],
    [100, 'g', 3, 1, '33 g'],
    [2.3, 'g', 2, 1, '1.2 g'],
    [1234, 'ml', 1, 8, '9900 ml'],
    [125, 'g', 2, 2, '125 g'],
    [0.75, 'tsp', 2, 2, '¾ tsp'],
    [3, 'tsp', 2, 2, '3 tsp'],
    [1, 'tsp', 6, 5, '¾ tsp'],
    [1, 'tbsp', 6, 5, '2½ tsp'],
    [1, 'Tbsp', 3, 1, '1 tsp'],
    [2, 'tsp', 1, 3, '2 tbsp'],
    [4, 'tsp', 1, 8, '10½ tbsp'],
    [0.25, 'tsp', 2, 1, '⅛ tsp'],
    [0.25, 'tsp', 8, 1, 'a pinch'],
    [1, '', 2, 1, '½'],
    [1, '', 6, 5, '¾'],
    [2, '', 3, 5, '3⅓'],
    [0.25, '', 8, 1, '⅛'],
    [2, 'slices', 2, 1, '1 slice'],
  ])('scale %d %s from %i to %i servings as %j', (qty, unit, baseServings, servings, text) => {
    expect(
      formatScaledQuantity({ qty, unit, gramsPerCup: null }, baseServings, servings, 'metric'),
    ).toEqual({ text, metricText: null });
  });
});

describe('US measures', () => {
  it.each([
    [120, 'g', 80, '1½ cups'],
    [60, 'g', 240, '¼ cup'],
    [100, 'g', 240, '6½ tbsp'],
    [30, 'g', 227, '2 tbsp'],
    [60, 'g', null, '2 oz'],
    [300, 'g', null, '10½ oz'],
    [450, 'g', null, '1 lb'],
    [600, 'g', null, '1⅓ lb'],
    [240, 'ml', null, '1 cup'],
    [80, 'ml', null, '⅓ cup'],
    [15, 'ml', null, '1 tbsp'],
    [200, 'ml', null, '¾ cup + 4 tsp'],
  ])('show %d %s at %j g a cup as %j, beside the metric amount', (qty, unit, gramsPerCup, text) => {
    expect(formatScaledQuantity({ qty, unit, gramsPerCup }, 2, 2, 'us')).toEqual({
      text,
      metricText: `${qty} ${unit}`,
    });
  });

  it('keep 250 g visible when 100 g of oats is scaled from 2 to 5 servings', () => {
    expect(formatScaledQuantity({ qty: 100, unit: 'g', gramsPerCup: 90 }, 2, 5, 'us')).toEqual({
      text: '2¾ cups',
      metricText: '250 g',
    });
  });

  it('have no decimal in any starter recipe, at any number of servings', () => {
    const texts = STARTER_RECIPES.flatMap(({ ingredients, substitutions, baseServings }) =>
      [...(ingredients ?? []), ...substitutions].flatMap((ingredient) =>
        [1, 2, 3, 4, 5, 6, 7, 8].map(
          (servings) => formatScaledQuantity(ingredient, baseServings, servings, 'us').text,
        ),
      ),
    );

    expect(texts.filter((text) => /\.|^0|NaN/.test(text))).toEqual([]);
  });
});

it.each([
  ['us', 'US', 'us'],
  ['metric', 'US', 'metric'],
  ['uk', 'GB', 'metric'],
  [null, 'US', 'us'],
  [null, 'FR', 'metric'],
])(
  'starts with the setting %j in the region %s as %s',
  (measurementSystem, regionCode, expected) => {
    expect(getLocaleSystem({ measurementSystem, regionCode })).toBe(expected);
  },
);
