import { fillPath, strokePath, type Transform } from '../drawing/primitives.ts';
import {
  findIngredient,
  isDistinctColor,
  isPaleColor,
  listPlantPieces,
  type Composition,
  type Piece,
} from './composition.ts';
import {
  offsetTransforms,
  projectPath,
  scaleTransforms,
  scatterOnItems,
  scatterTransforms,
  type Area,
} from './geometry.ts';
import { PIECE_SHAPES, type PieceShape } from './pieceShapes.ts';

export const SHADOW_COLOR = '#5A3214';
export const DOT = 'M0 0L.2 0';

/** Pieces lie at all angles, so they are foreshortened less than the table. */
const PIECE_TILT = 0.86;
/** The distance between the copies of an outline that form a side face. */
const EXTRUSION_STEP = 1.3;
const MAX_PIECES_PER_FOOD = 12;
const HERB_FLECK = 'M-1.8 .2L-.6 -1L.2 -.4L1.6 -.8L1.2 .6L-.2 .9z';
const FOOD_FLECK = 'M-1.7 -.9Q.4 -2 1.7 -.6Q1.8 1.4 -.2 1.3Q-2 1 -1.7 -.9z';
const POWDER_SPECKS = 'M-1.6 -.8L-1.4 -.8M1.5 -.4L1.6 -.2M0 1.6L.3 1.6';

function selectShare<T>(items: readonly T[], shareIndex: number, shareCount: number): T[] {
  return items.filter((_item, index) => index % shareCount === shareIndex);
}

/** The translucent stroke is the contact shadow. */
function drawSideFaces(pathData: string, color: string, offsetY: number): string {
  return `<path d="${pathData}" fill="dark(${color})" stroke="${SHADOW_COLOR}" stroke-opacity=".13" stroke-width="1.3" transform="translate(0 ${offsetY.toFixed(1)})"/>`;
}

/** Draws `outline` at each of `items` as the top face of a solid that extends `height` downward. */
export function drawSolids(
  outline: string,
  items: readonly Transform[],
  height: number,
  topPaint: string,
  sidePaint: string,
): string {
  const stepCount = Math.ceil(height / EXTRUSION_STEP);
  const copies = Array.from({ length: stepCount }, (_value, index) =>
    offsetTransforms(items, (height * (index + 1)) / stepCount),
  );
  return (
    strokePath(
      projectPath(outline, offsetTransforms(items, height + 0.6)),
      SHADOW_COLOR,
      2.4,
      0.14,
    ) +
    fillPath(projectPath(outline, copies.flat()), sidePaint) +
    fillPath(projectPath(outline, items), topPaint)
  );
}

/** Assigns `transforms` to `pieces` in rotation. Each food costs at most four nodes. */
export function drawPieces(
  pieces: Piece[],
  transforms: readonly Transform[],
  commonScale = 1,
): string {
  const layers = pieces.slice(0, transforms.length).map((piece, index) => {
    const { form, color, accent } = piece;
    const scale = piece.scale * commonScale;
    const { outline, height, details }: PieceShape = PIECE_SHAPES[form];
    const share = scaleTransforms(selectShare(transforms, index, pieces.length), scale);
    const topFaces = projectPath(outline, share, PIECE_TILT);
    const detailLayers = details.map(([pathData, tone, strokeWidth]) => {
      const paint = tone === 'accent' ? accent : `dark(${color})`;
      const projected = projectPath(pathData, share, PIECE_TILT);
      return strokeWidth
        ? strokePath(projected, paint, Math.round(strokeWidth * scale * 10) / 10)
        : fillPath(projected, paint);
    });
    const sideFaces = height > 0 ? drawSideFaces(topFaces, color, height * scale) : '';
    return sideFaces + fillPath(topFaces, color) + detailLayers.join('');
  });
  return layers.join('');
}

export function scatterPieces(
  pieces: Piece[],
  area: Area,
  maxCount: number,
  seed: number,
  scale = 1,
): string {
  const count = Math.min(maxCount, pieces.length * MAX_PIECES_PER_FOOD);
  return drawPieces(pieces, offsetTransforms(scatterTransforms(area, count, seed), -scale), scale);
}

function drawHerbs(dish: Composition, transforms: Transform[]): string {
  const herb = findIngredient(dish, 'herb');
  return herb ? fillPath(projectPath(HERB_FLECK, transforms, 1), `dark(${herb.color})`) : '';
}

function drawPowder(dish: Composition, transforms: Transform[]): string {
  const powder = findIngredient(dish, 'powder');
  if (!powder) return '';
  const paint = isDistinctColor(powder.color, dish.color) ? powder.color : `dark(${powder.color})`;
  return strokePath(
    projectPath(POWDER_SPECKS, transforms),
    paint,
    powder.isFeatured ? 1 : 0.7,
    0.85,
  );
}

/** The dish's first herb and its first ground nut, seed or spice. */
export function drawSeasonings(dish: Composition, area: Area): string {
  const [x, y, radiusX, radiusY] = area;
  return (
    drawPowder(dish, scatterTransforms([x, y, radiusX * 0.6, radiusY * 0.6], 13, dish.seed + 1)) +
    drawHerbs(dish, scatterTransforms(area, 11, dish.seed + 2))
  );
}

/** `area` is in the coordinates of an item. */
export function drawItemSeasonings(
  dish: Composition,
  items: readonly Transform[],
  area: Area,
): string {
  const count = Math.ceil(18 / items.length);
  return (
    drawPowder(dish, scatterOnItems(items, area, count + 4, dish.seed + 10)) +
    drawHerbs(dish, scatterOnItems(items, area, count, dish.seed + 20))
  );
}

/** Flecks of the foods that are mixed into `items`. `area` is in the coordinates of an item. */
export function drawMixIns(dish: Composition, items: readonly Transform[], area: Area): string {
  const grain = findIngredient(dish, 'flatGrain');
  const pieceColors = listPlantPieces(dish).map(({ form, color, accent }) =>
    form === 'quarter' ? accent : color,
  );
  const colors = [
    ...pieceColors.filter((color) => isDistinctColor(color, dish.color)),
    ...(grain ? [grain.color] : []),
  ];
  const transforms = scatterOnItems(items, area, Math.ceil(26 / items.length), dish.seed);
  // An opaque pale fleck would look like a chopped nut.
  const flecks = colors.map((color, index) =>
    fillPath(
      projectPath(FOOD_FLECK, selectShare(transforms, index, colors.length), PIECE_TILT),
      color,
      isPaleColor(color) ? 0.35 : 0.9,
    ),
  );
  return flecks.join('') + drawItemSeasonings(dish, items, area);
}
