import { mixColors } from '../../drawing/colors.ts';
import { fillPath } from '../../drawing/primitives.ts';
import {
  brownColor,
  createPiece,
  filterIngredients,
  findIngredient,
  isPaleColor,
  lightenColor,
  listPieces,
  omitBlendedPieces,
  type Composition,
} from '../composition.ts';
import { getSubarea, projectPath, scaleArea, scatterTransforms, type Area } from '../geometry.ts';
import { drawPieces, drawSeasonings, scatterPieces } from '../pieces.ts';
import { drawGrains, drawRelief } from '../textures.ts';
import type { Surface } from '../vessels.ts';

type PastaForm = 'spiral' | 'elbow' | 'shell' | 'star' | 'noodle';

const PASTA_COUNTS = { spiral: 21, elbow: 28, shell: 25, star: 42 };
const STRANDS = 'M-13 3C-10 -11 10 -11 13 3M-10 5C-7 -6 7 -6 10 5M-7 7C-4 -1 4 -1 7 7';

export function drawNoodles(
  color: string,
  baseColor: string,
  area: Area,
  seed: number,
  countPerLayer: number,
): string {
  const layers = [mixColors(color, baseColor, 0.35), color].map((paint, index) => {
    const strands = scatterTransforms(
      scaleArea(area, 0.74 - index * 0.12),
      countPerLayer,
      seed + index,
    );
    return drawRelief(projectPath(STRANDS, strands), paint, baseColor, 2.1);
  });
  return layers.join('');
}

export function drawLentils(dish: Composition, area: Area, density: number): string {
  const lentil = findIngredient(dish, 'lentil');
  if (!lentil) return '';
  return drawGrains(
    'lentil',
    lightenColor(mixColors(lentil.color, dish.color, 0.35), 0.14),
    dish.color,
    area,
    dish.seed + 5,
    density,
  );
}

/** The dish's grain in its own color, as a bed for other food. */
export function drawPlainGrain(dish: Composition, { area, outline }: Surface): string {
  const grain = findIngredient(dish, 'longGrain', 'smallGrain');
  if (!grain) return fillPath(outline, 'matte(tint)');
  const baseColor = mixColors(grain.color, '#D8C49A', 0.25);
  return (
    fillPath(outline, baseColor) +
    drawGrains(
      grain.form,
      `light(${grain.color})`,
      baseColor,
      scaleArea(area, 0.94),
      dish.seed,
      1.2,
    )
  );
}

export function drawMixedGrains(dish: Composition, { area, outline }: Surface): string {
  const { color, seed } = dish;
  const grain = findIngredient(dish, 'longGrain', 'smallGrain', 'flatGrain', 'pasta');
  const grains = grain
    ? [0.2, 0.45]
        .map((ratio, index) =>
          drawGrains(
            grain.form,
            lightenColor(color, ratio),
            color,
            scaleArea(area, 0.95 - index * 0.04),
            seed + index,
            1.25 - index * 0.3,
          ),
        )
        .join('')
    : '';
  return (
    fillPath(outline, 'matte(tint)') +
    grains +
    drawLentils(dish, scaleArea(area, 0.86), 0.7) +
    scatterPieces(listPieces(dish), scaleArea(area, 0.76), 13, seed, 1.08) +
    drawSeasonings(dish, scaleArea(area, 0.75))
  );
}

/** Each food lies in its own heap on the grain. */
export function drawToppedGrain(dish: Composition, surface: Surface): string {
  const pieces = listPieces(dish);
  const heaps = pieces.map((piece, index) => {
    const angle = 0.5 + (2 * Math.PI * index) / pieces.length;
    const distance = Math.min(0.5, 0.17 * pieces.length);
    const heap = getSubarea(
      surface.area,
      Math.cos(angle) * distance,
      Math.sin(angle) * distance,
      0.76 - distance,
    );
    return scatterPieces([piece], heap, Math.ceil(20 / pieces.length), dish.seed + index, 1.15);
  });
  return (
    drawPlainGrain(dish, surface) +
    heaps.join('') +
    drawSeasonings(dish, scaleArea(surface.area, 0.6))
  );
}

/** A variant that replaces the pasta shows its own noodles or grain instead of `form`. */
export function drawPasta(form: PastaForm, dish: Composition, surface: Surface): string {
  const starch = findIngredient(dish, 'pasta', 'noodle');
  if (!starch && findIngredient(dish, 'longGrain', 'smallGrain'))
    return drawMixedGrains(dish, surface);
  const { color, seed } = dish;
  const { area, outline } = surface;
  const pastaColor = lightenColor(mixColors(starch?.color ?? color, color, 0.28), 0.1);
  // In a pasta sauce, beans are a thickener.
  const withoutBeans = filterIngredients(dish, (ingredient) => ingredient.form !== 'crushedBean');
  const pasta =
    form === 'noodle' || starch?.form === 'noodle'
      ? drawNoodles(pastaColor, color, area, seed, 12)
      : drawPieces(
          [createPiece(form, mixColors(pastaColor, color, 0.25)), createPiece(form, pastaColor)],
          scatterTransforms(getSubarea(area, 0, -0.06, 0.84), PASTA_COUNTS[form], seed + 6),
          1.08,
        );
  return (
    fillPath(outline, isPaleColor(color) ? `matte(${brownColor(color, 0.16)})` : 'matte(tint)') +
    pasta +
    drawLentils(dish, scaleArea(area, 0.55), 1.4) +
    scatterPieces(
      omitBlendedPieces(listPieces(withoutBeans), color),
      scaleArea(area, 0.7),
      9,
      seed,
      0.95,
    ) +
    drawSeasonings(dish, scaleArea(area, 0.7))
  );
}
