import { shiftHexColor, type Tone } from './colors.ts';

/** A drawing's coordinate space. The origin is at its center. */
export type Canvas = { width: number; height: number };

export const FOOD_CANVAS: Canvas = { width: 64, height: 64 };
export const DISH_CANVAS: Canvas = { width: 100, height: 80 };

type ShiftColor = (color: string, tone: Tone) => string;

type SvgOptions = {
  canvas: Canvas;
  tint: string;
  /** Required for a `tint` that is not `#RRGGBB`. */
  shiftColor?: ShiftColor;
};

const TONE_PATTERN = /(light|dark)\((#?\w+)\)/g;
const GRADIENT_PATTERN = /(shade|matte|cylinder|glow|dip)\((#?\w+)\)/g;

function buildStop(offset: number, color: string, opacity = 1): string {
  return `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`;
}

function buildGradient(id: string, kind: string, color: string, shiftColor: ShiftColor): string {
  if (kind === 'glow') {
    const stops = buildStop(0, color, 0.7) + buildStop(0.5, color, 0.35) + buildStop(1, color, 0);
    return `<radialGradient id="${id}">${stops}</radialGradient>`;
  }
  if (kind === 'dip') {
    const stops = buildStop(0.3, color) + buildStop(0.33, color, 0);
    return `<linearGradient id="${id}" x2=".1" y2="1">${stops}</linearGradient>`;
  }
  const shadowStops = buildStop(0.55, color) + buildStop(1, shiftColor(color, 'dark'));
  if (kind === 'cylinder') {
    const stops =
      buildStop(0, shiftColor(color, 'dark')) +
      buildStop(0.3, shiftColor(color, 'light')) +
      shadowStops;
    return `<linearGradient id="${id}" x1="1.12" x2="-.08">${stops}</linearGradient>`;
  }
  const stops = buildStop(0, kind === 'matte' ? color : shiftColor(color, 'light')) + shadowStops;
  const radius = kind === 'matte' ? '1.05' : '.76';
  return `<radialGradient id="${id}" cx=".6" cy=".3" r="${radius}">${stops}</radialGradient>`;
}

/**
 * Turns a drawing into a standalone SVG document. A drawing is SVG markup whose paints may also be:
 * - `tint`: the color of the food or recipe, also valid as the argument of the functions below;
 * - `light(color)` and `dark(color)`: a flat highlight or shadow tone;
 * - `shade(color)` and `cylinder(color)`: a rounded or upright solid, lit from the upper right;
 * - `matte(color)`: a cut face, which has a faint shadow and no highlight;
 * - `glow(color)`: a spot that fades to transparent, in place of a blur filter;
 * - `dip(color)`: covers the top third of a shape.
 *
 * Shapes have no fill by default, and strokes have round caps and joins.
 */
export function buildSvgDocument(
  markup: string,
  { canvas, tint, shiftColor = shiftHexColor }: SvgOptions,
): string {
  const gradientsById = new Map<string, string>();
  const body = markup
    .replace(/\btint\b/g, tint)
    .replace(TONE_PATTERN, (_match, tone: Tone, color: string) => shiftColor(color, tone))
    .replace(GRADIENT_PATTERN, (_match, kind: string, color: string) => {
      const id = `${kind}-${color.replace('#', '')}`;
      gradientsById.set(id, buildGradient(id, kind, color, shiftColor));
      return `url(#${id})`;
    });
  const viewBox = [-canvas.width / 2, -canvas.height / 2, canvas.width, canvas.height].join(' ');

  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" fill="none" stroke-linecap="round" stroke-linejoin="round">
    <defs>${[...gradientsById.values()].join('')}</defs>${body}
  </svg>`;
}
