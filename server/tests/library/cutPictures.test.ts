import { describe, expect, it } from 'vitest';
import { starterFoods } from '../../content/foods/index.js';
import { buildCutDish, buildCutPicture } from '../../src/shared/cuts/cutPicture.js';
import { CUT_SHAPES, getCutHeading } from '../../src/shared/cuts/cutShapes.js';
import { FOOD_LOOKS, resolveServingLooks } from '../../src/shared/cuts/ingredients.js';
import { CLEAR_FOOD_IDS, FLECK_FOOD_IDS } from '../../src/shared/cuts/looks/accents.js';
import { buildPiece } from '../../src/shared/cuts/pieceShapes.js';
import { drawPlate } from '../../src/shared/cuts/scenery.js';

const NEW_FOOD = { foodId: 'new-food', color: '#AA5533', texture: 'finger', foodIds: [] };
const PORTABLE_ELEMENTS = ['defs', 'g', 'linearGradient', 'path', 'radialGradient', 'stop', 'svg'];

const servings = starterFoods.flatMap(({ id, servingColor, servingByStage }) =>
  Object.values(servingByStage)
    .flat()
    .map((serving) => ({ ...serving, foodId: id, color: servingColor })),
);

describe('the pictures of all starter servings, and of all cuts of a new food', () => {
  const pictures = [...servings, ...CUT_SHAPES.map((cut) => ({ ...NEW_FOOD, cut }))].map(
    (serving) => ({ name: `${serving.foodId} ${serving.cut}`, svg: buildCutPicture(serving) }),
  );

  function listNames(predicate: (svg: string) => boolean): string[] {
    return pictures.filter(({ svg }) => predicate(svg)).map(({ name }) => name);
  }

  it('have no invalid number or unresolved paint', () => {
    expect(
      listNames((svg) => /NaN|Infinity|undefined|--|(light|dark|matte|shade|glow|dip)\(/.test(svg)),
    ).toEqual([]);
  });

  it('use only elements that react-native-svg draws', () => {
    const elements = new Set(pictures.flatMap(({ svg }) => svg.match(/(?<=<)\w+/g) ?? []));

    expect([...elements].sort()).toEqual(PORTABLE_ELEMENTS);
  });

  it('have at most 160 nodes', () => {
    expect(listNames((svg) => [...svg.matchAll(/<(path|g) /g)].length > 160)).toEqual([]);
  });
});

describe('a piece', () => {
  it.each([
    ['spear', 60, 85],
    ['dice', 8, 14],
  ] as const)(
    'of the shape %s is %i to %i mm long for every look',
    (shape, minLength, maxLength) => {
      const lengths = [...FOOD_LOOKS.values()].map((look) => buildPiece(look, shape).length);

      expect(lengths.filter((length) => length < minLength || length > maxLength)).toEqual([]);
    },
  );

  it('has its own outline as a spear of banana, avocado, mango or a new food', () => {
    const outlines = ['banana', 'avocado', 'mango', 'new-food'].map(
      (foodId) =>
        buildPiece(resolveServingLooks({ ...NEW_FOOD, foodId, cut: 'spear' }).food, 'spear')
          .outline,
    );

    expect(new Set(outlines).size).toBe(4);
  });
});

it.each([
  ['almond', ['avocado'], 'avocado', NEW_FOOD.color],
  ['cream-cheese', ['raspberry', 'pancake'], 'pancake', NEW_FOOD.color],
  ['banana', ['oats'], 'banana', '#E6D3AC'],
])('draws the topping of %s with %j on %s', (foodId, foodIds, carrierId, toppingColor) => {
  const ingredients = resolveServingLooks({ ...NEW_FOOD, foodId, foodIds, cut: 'dusted_spear' });

  expect(ingredients.carrier).toBe(FOOD_LOOKS.get(carrierId));
  expect(ingredients.toppingColor).toBe(toppingColor);
});

it('gives an unknown cut an empty plate and a general heading', () => {
  expect(buildCutDish({ ...NEW_FOOD, cut: 'julienne' }).markup).toBe(drawPlate(NEW_FOOD.color));
  expect(getCutHeading('julienne')).toBe('How to serve it');
});

it('has looks only for starter foods', () => {
  const starterIds = new Set(starterFoods.map(({ id }) => id));

  expect(
    [...FOOD_LOOKS.keys(), ...FLECK_FOOD_IDS, ...CLEAR_FOOD_IDS].filter(
      (id) => !starterIds.has(id),
    ),
  ).toEqual([]);
});

describe('the cut', () => {
  function listTexts(cut: string): string[] {
    return servings.filter((serving) => serving.cut === cut).map(({ text }) => text);
  }

  it.each([
    ['thin_spread', /toast|tartine/i],
    ['quartered', /quarter|four/i],
    ['peeled_quarters', /peel.*quarter/i],
    ['half_moon', /half-moon/i],
    ['crinkle_spear', /crinkle/i],
    ['cup', /cup|sip/i],
  ])('%s has a text that matches %s', (cut, pattern) => {
    expect(listTexts(cut).filter((text) => !pattern.test(text))).toEqual([]);
  });

  it('of a first taste of ¼ teaspoon is not a full bowl of the food', () => {
    expect(listTexts('puree').filter((text) => text.includes('¼ teaspoon'))).toEqual([]);
  });

  it('of a stage 1 finger food is drawn large enough to hold in a fist', () => {
    const closeUpFoods = starterFoods.filter(({ id, servingColor, servingByStage }) =>
      servingByStage[1].some(
        (serving) =>
          serving.texture === 'finger' &&
          buildCutDish({ ...serving, foodId: id, color: servingColor }).isCloseUp,
      ),
    );

    // A flattened raspberry is under 30 mm at its true size.
    expect(closeUpFoods.map(({ id }) => id)).toEqual(['raspberry']);
  });

  it('of whole patties has no text that asks for fingers or pieces', () => {
    const pattern =
      /\b(fingers|finger-\w+|logs|strips|pieces|bits|bites|break|broken|tear|torn|cut)\b/i;

    expect(listTexts('patty').filter((text) => pattern.test(text))).toEqual([]);
  });

  it('of a finger food is never one that shows a bowl', () => {
    const bowlCuts = [
      'puree',
      'mash',
      'sprinkle',
      'drizzle',
      'stirred_in',
      'blended_in',
      'left_out',
    ];

    expect(
      servings.filter(({ texture, cut }) => texture === 'finger' && bowlCuts.includes(cut)),
    ).toEqual([]);
  });
});
