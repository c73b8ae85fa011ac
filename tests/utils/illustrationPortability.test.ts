import { starterLibrary } from '@/../server/content';
import { listFoodIds } from '@/../server/src/content/computedFields';
import { FOOD_DRAWINGS } from '@/components/illustrations/drawings';
import { PUREE_BOWL } from '@/components/illustrations/drawings/tableware';
import { buildCutPicture } from '@shared/cuts/cutPicture';
import { buildDishPicture } from '@shared/dishes/dishPicture';
import { buildSvgDocument, FOOD_CANVAS } from '@shared/drawing/svgDocument';

const { foods, recipes } = starterLibrary;

const foodPictures = [
  PUREE_BOWL,
  ...Object.values(FOOD_DRAWINGS).map((drawFood) => drawFood()),
].map((markup) => buildSvgDocument(markup, { canvas: FOOD_CANVAS, tint: '#F8A04B' }));
const dishPictures = recipes.map((recipe) => {
  const foodIds = listFoodIds(recipe);
  return buildDishPicture(
    recipe,
    foods.filter(({ id }) => foodIds.includes(id)),
  );
});
const cutPictures = foods.flatMap(({ id, servingColor, servingByStage }) =>
  Object.values(servingByStage)
    .flat()
    .map((serving) => buildCutPicture({ ...serving, foodId: id, color: servingColor })),
);
const tags = [...new Set([...foodPictures, ...dishPictures, ...cutPictures].join('').split('<'))];

// Chromium accepts some of these, so the preview would not show the fault.
describe('the pictures that AndroidSVG 1.4 decodes', () => {
  it.each([
    ['character outside ASCII', /[^\n -~]/],
    ['repeated attribute', / ([\w-]+)="[^>]* \1="/],
    ['negative size', / (r|rx|ry|width|height)="-/],
    ['filter', /^filter| filter=/],
    [
      'smooth curve after H, V or a curve of another degree',
      / d="[^"]*([hvqt][^a-z"]*s|[hvcs][^a-z"]*t)/i,
    ],
    ['arc directly after a closed subpath', / d="[^"]*z\s*a/i],
  ])('have no %s', (_description, pattern) => {
    expect(tags.filter((tag) => pattern.test(tag))).toEqual([]);
  });
});
