import { getLuma } from '../drawing/colors.ts';
import { traceOval } from '../drawing/outlines.ts';
import { fillPath, strokePath } from '../drawing/primitives.ts';
import { SHADOW_COLOR } from './piece.ts';

export const PLATE_RADIUS = 58;

const PALE_LUMA = 0.84;
const WHITE_GLAZE = { rim: '#FFFFFF', wall: '#E4E1D8', well: '#F4F3EE' };
const BLUE_GLAZE = { rim: '#BCDCE6', wall: '#8DBBCC', well: '#A1CAD9' };
const SKIN_COLOR = '#E3AC85';
const CREASE_COLOR = '#B97C58';
const SPOON_COLOR = '#4FB0A2';
const HANDLE_COLOR = '#FF8A65';

export function isPale(color: string): boolean {
  return getLuma(color) > PALE_LUMA;
}

/** A pale food would vanish on white. */
function getGlaze(foodColor: string): typeof WHITE_GLAZE {
  return isPale(foodColor) ? BLUE_GLAZE : WHITE_GLAZE;
}

export function drawPlate(foodColor: string): string {
  const { rim, wall, well } = getGlaze(foodColor);
  return (
    fillPath(traceOval(PLATE_RADIUS, PLATE_RADIUS, -0.8, 1.6), SHADOW_COLOR, 0.13) +
    fillPath(traceOval(PLATE_RADIUS), rim) +
    fillPath(traceOval(51), wall) +
    fillPath(traceOval(50.2, 50.2, -0.4, 0.7), well)
  );
}

export function drawBowl(foodColor: string): string {
  const { rim, wall, well } = getGlaze(foodColor);
  return (
    fillPath(traceOval(54, 54, -2, 4), SHADOW_COLOR, 0.14) +
    fillPath(traceOval(54), rim) +
    fillPath(traceOval(50), wall) +
    fillPath(traceOval(47.5, 47.5, -1.1, 2.1), well)
  );
}

/** A baby spoon with its bowl at the origin and its handle downward. */
export function drawSpoon(): string {
  const outline =
    'M0-15C13-15 13 7 4 14Q2.4 17 3 24L5 54C5 62-5 62-5 54L-3 24Q-2.4 17-4 14C-13 7-13-15 0-15z';
  return (
    `<g transform="translate(-2 .6)">${fillPath(outline, SHADOW_COLOR, 0.18)}</g>` +
    fillPath(outline, SPOON_COLOR) +
    fillPath(traceOval(7.6, 11, 0, -1.5), `dark(${SPOON_COLOR})`, 0.45) +
    strokePath('M1 26L2.2 54', `light(${SPOON_COLOR})`, 1.5)
  );
}

/** A two-handled cup, seen from the side so that it cannot be mistaken for a bowl. */
export function drawCup(drinkColor: string, hasLid: boolean): string {
  const { rim, wall, well } = BLUE_GLAZE;
  const lid =
    fillPath('M6-36L10-52Q16-55 22-51L25-32z', `shade(${HANDLE_COLOR})`) +
    fillPath('M-33-28C-33-44 33-44 33-28V-22C33-8-33-8-33-22z', `shade(${HANDLE_COLOR})`);
  return (
    fillPath(traceOval(38, 10, -3, 37), SHADOW_COLOR, 0.13) +
    strokePath('M-29-14C-54-20-52 18-27 20M29-14C54-20 52 18 27 20', HANDLE_COLOR, 7) +
    fillPath('M-32-28L-25 32C-23 44 23 44 25 32L32-28z', `cylinder(${well})`) +
    fillPath(traceOval(32, 13, 0, -28), `light(${rim})`) +
    fillPath(traceOval(29, 10.8, 0, -28), wall) +
    fillPath(traceOval(26, 8, 0, -25.4), drinkColor) +
    strokePath('M6-30Q14-29.5 18-27M20-6L17.5 26', '#FFFFFF', 2, 0.55) +
    (hasLid ? lid : '')
  );
}

/** An adult's index finger, 19 mm wide, that points upward with its tip at the origin. */
export function drawFinger(): string {
  const outline =
    'M-8 10C-8-3 8-3 8 10Q9.4 26 9 34Q10.4 46 9.6 56L10.4 86H-10.4L-9.6 56Q-10.4 46-9 34Q-9.4 26-8 10z';
  return (
    `<g transform="translate(-1.4 1.8)">${fillPath(outline, SHADOW_COLOR, 0.13)}</g>` +
    fillPath(outline, SKIN_COLOR) +
    fillPath(outline, `cylinder(${SKIN_COLOR})`, 0.5) +
    fillPath('M-5.2 8C-5.2 .8 5.2 .8 5.2 8L5 12C4 16-4 16-5 12z', '#F6D5C4') +
    strokePath('M-3.8 4.8Q0 1.4 3.8 4.8M-2.2 13.6Q0 12.2 2.2 13.6', '#FFF3EA', 1.1) +
    strokePath(
      'M-4.5 25Q0 23.5 4.5 25M-3 27.4H3M-5.5 46Q0 43 5.5 46M-5 48.6H5M-4.5 51Q0 53.4 4.5 51',
      CREASE_COLOR,
      0.6,
      0.75,
    )
  );
}
