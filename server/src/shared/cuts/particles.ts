import { getLuma, mixColors } from '../drawing/colors.ts';
import {
  drawShape,
  fillPath,
  formatPoint,
  GOLDEN_ANGLE,
  scatterSegments,
  strokePath,
} from '../drawing/primitives.ts';
import type { FoodLook } from './piece.ts';

// Each function draws many particles as a few paths, spread over a disk of `radius`.

const MAX_GRAIN_COUNT = 190;
const BIT_OUTLINES = [
  'l1.7-.4.5 1.5-1.6.6z',
  'l1.2.7-.9 1.2-.9-.9z',
  'l2.1.3-.7 1.3-1.2-.2z',
  'l.9-.8.7 1.3z',
];

function drawRaisedStrokes(pathData: string, color: string, width: number): string {
  return (
    drawShape(strokePath(pathData, `dark(${color})`, width + 0.1, 0.55), [-0.2, 0.4]) +
    strokePath(pathData, color, width) +
    drawShape(strokePath(pathData, `light(${color})`, width / 3, 0.8), [0.15, -0.2])
  );
}

export function drawGrains(
  color: string,
  { length, width }: NonNullable<FoodLook['grain']>,
  radius: number,
): string {
  const count = Math.min(MAX_GRAIN_COUNT, Math.ceil((2.8 * radius ** 2) / (length * width)));
  return drawRaisedStrokes(
    scatterSegments(count, radius, radius, length - width + 0.1),
    color,
    width,
  );
}

export function drawBits(color: string, radius: number, count: number): string {
  const bits = Array.from({ length: count }, (_value, index) => {
    const distance = radius * ((index + 0.5) / count) ** 0.68;
    const angle = index * GOLDEN_ANGLE + Math.sin(index ** 2) / Math.sqrt(index + 1);
    return `M${formatPoint(angle, distance)}m-.8-.6${BIT_OUTLINES[index % BIT_OUTLINES.length]}`;
  });
  function drawLayer(pathData: string, paint: string, strokeWidth: number): string {
    return `<path d="${pathData}" fill="${paint}" stroke="${paint}" stroke-width="${strokeWidth}"/>`;
  }
  return (
    drawShape(drawLayer(bits.join(''), `dark(${color})`, 1.1), [-0.25, 0.5]) +
    drawLayer(bits.join(''), color, 0.8) +
    drawLayer(bits.filter((_bit, index) => index % 3 === 0).join(''), `light(${color})`, 0.4)
  );
}

export type StrandSize = { length: number; width: number };

export function drawStrands(
  color: string,
  { length, width }: StrandSize,
  radius: number,
  count: number,
): string {
  const layerCount = Math.ceil(count / 2);
  const strands = Array.from({ length: layerCount }, (_value, index) => {
    const center = formatPoint(
      index * GOLDEN_ANGLE,
      radius * Math.sqrt((index + 0.5) / layerCount),
    );
    const direction = 0.9 + 0.45 * Math.sin(index ** 2);
    const halfLength = (length / 2) * (1 + 0.25 * Math.sin(index * 5));
    const bulge = direction + width / halfLength;
    const sides = [halfLength, -halfLength].map(
      (side) => `q${formatPoint(bulge, side)} ${formatPoint(direction, 2 * side)}`,
    );
    return `M${center}m${formatPoint(direction, -halfLength)}${sides.join('')}z`;
  }).join('');
  function drawLayer(paint: string): string {
    return (
      drawShape(strokePath(strands, `dark(${color})`, width * 0.7), [-0.15, 0.35]) +
      strokePath(strands, paint, width * 0.5) +
      fillPath(strands, paint)
    );
  }
  return (
    drawLayer(color) + drawShape(drawLayer(mixColors(color, '#FFF6E0', 0.16)), [0, 0, 48, 0.9])
  );
}

/** A dark powder gets fewer specks, since each shows more. */
export function drawPowder(color: string, radiusX: number, radiusY: number): string {
  const count = Math.ceil(Math.min(80, radiusX * radiusY * 0.5 + 4) * getLuma(color)) + 1;
  function traceSpecks(seed: number): string {
    return Array.from({ length: count }, (_value, index) => {
      const distance = ((index + 0.5) / count) ** 0.6;
      return `M${formatPoint(index * GOLDEN_ANGLE + seed + Math.sin(seed * index ** 2), radiusX * distance, radiusY * distance)}h.1`;
    }).join('');
  }
  return (
    strokePath(traceSpecks(1), `dark(${mixColors(color, '#9A7040', 0.25)})`, 0.75) +
    strokePath(traceSpecks(3), color, 0.9)
  );
}
