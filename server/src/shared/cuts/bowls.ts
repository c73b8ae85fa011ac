import { traceLump, traceOval } from '../drawing/outlines.ts';
import {
  drawShape,
  fillPath,
  GOLDEN_ANGLE,
  scatterSegments,
  strokePath,
  type Transform,
} from '../drawing/primitives.ts';
import { drawGrains } from './particles.ts';
import { drawPieces, type FoodLook, type Piece } from './piece.ts';
import type { Dish } from './plating.ts';
import { drawBowl, drawSpoon } from './scenery.ts';

const PUREE_SWIRL =
  'M-31 8C-38-22-2-40 20-24C40-8 28 26 2 27C-20 27-27 2-15-11C-4-22 16-15 15 0C14 12-2 14-4 4';
const FORK_MARKS = 'M-6-10q3 10 0 20M-2-11q3 11 0 22M2-11q3 11 0 22M6-10q3 10 0 20';

function drawRidges(pathData: string, color: string, width: number): string {
  return (
    drawShape(strokePath(pathData, `dark(${color})`, width, 0.45), [-width / 5, width / 2.5]) +
    strokePath(pathData, color, width) +
    strokePath(pathData, `light(${color})`, width * 0.7, 0.55)
  );
}

export function drawPuree(color: string): string {
  return (
    fillPath(traceOval(42), `matte(${color})`) +
    strokePath(traceOval(41.6), `dark(${color})`, 1, 0.45) +
    drawRidges(PUREE_SWIRL, color, 4.6) +
    strokePath('M2-30.5Q12-30 19-25.5M2-16.5Q8-15 11-11', '#FFFFFF', 1.3, 0.6)
  );
}

export function drawMash(color: string, streakColor = color): string {
  const outline = traceLump(39, 39, 0.035, 37);
  const mounds = scatterSegments(11, 31, 31, 5);
  return (
    drawShape(fillPath(outline, `dark(${color})`), [-0.7, 1.6]) +
    fillPath(outline, `matte(${color})`) +
    drawShape(strokePath(mounds, `dark(${color})`, 12, 0.22), [-0.8, 1.5]) +
    strokePath(mounds, color, 12) +
    drawShape(strokePath(mounds, `light(${color})`, 8, 0.3), [0.8, -1]) +
    strokePath(PUREE_SWIRL, streakColor, 9, 0.2) +
    strokePath(PUREE_SWIRL, streakColor, 4, 0.25) +
    drawShape(drawRidges(FORK_MARKS, color, 1.7), [-8, -8, 40]) +
    drawShape(drawRidges(scatterSegments(27, 36, 36, 0.9), color, 2.4), [0, 0, 40])
  );
}

export function drawGrainBed(color: string, grain: NonNullable<FoodLook['grain']>): string {
  const outline = traceLump(39, 39, 0.04, 23);
  return (
    fillPath(outline, color) +
    fillPath(outline, `dark(${color})`, 0.12) +
    drawGrains(color, grain, 38)
  );
}

export function drawJuices(color: string): string {
  return (
    fillPath(traceLump(29, 28, 0.1, 17), color, 0.25) +
    fillPath(traceLump(21, 22, 0.14, 13), color, 0.55)
  );
}

export function drawDrizzle(color: string): string {
  return (
    drawRidges('M-15-4Q-6-20-6-10T-3-1T6-12T10-4', color, 1.6) +
    drawRidges('M15 2h.1M6 8h.3M-12 6h.1', color, 3)
  );
}

export function drawSwirl(color: string): string {
  const swirl = 'M-24 4C-28-18-2-29 12-17C23-6 12 11-1 8C-11 5-9-9 0-7';
  return strokePath(swirl, color, 8, 0.3) + drawRidges(swirl, color, 2.8);
}

export function drawScatteredPieces(piece: Piece): string {
  const count = Math.round(Math.min(18, 90 / Math.sqrt(piece.width * piece.length)));
  const radius = 37 - piece.length / 2;
  const transforms = Array.from({ length: count }, (_value, index): Transform => {
    const distance = radius * Math.sqrt((index + 0.5) / count);
    const angle = index * GOLDEN_ANGLE;
    return [Math.cos(angle) * distance, Math.sin(angle) * distance, ((index * 67) % 180) - 90];
  });
  return drawPieces({ ...piece, depth: Math.min(piece.depth, 1.3) }, transforms);
}

/** `color` is the main color of `contents`. */
export function fillBowl(color: string, ...contents: string[]): Dish {
  return {
    markup: drawBowl(color) + contents.join('') + drawShape(drawSpoon(), [-27, 25, 52, 0.8]),
    isCloseUp: false,
  };
}
