import { drawLimb, drawLine, drawPart, PAINTS, type Point } from './bodyParts';

const { adultSkin } = PAINTS;

function drawFinger(base: Point, knuckle: Point, tip: Point): string {
  return drawLimb(adultSkin, [...base, 2.5], [...knuckle, 2.3], [...tip, 1.9]);
}

/** Covers the roots of the fingers. Only `edgePathData` is outlined. */
function drawPalm(pathData: string, edgePathData: string): string {
  return `<path d="${pathData}" fill="${adultSkin.fill}"/>${drawLine(edgePathData, adultSkin.line, 1.1)}`;
}

/** Each hand has its wrist at the origin. This one points right, with the thumb above. */
export const OPEN_HAND = [
  drawFinger([19, 7], [27, 8.8], [33, 9.8]),
  drawFinger([20, 2.4], [30, 3.2], [38, 3.6]),
  drawFinger([20, -2.2], [31, -2.2], [40, -2.2]),
  drawFinger([20, -6.6], [30, -7.6], [37.5, -8]),
  drawLimb(adultSkin, [7, -3, 4.6], [14, -12, 2.9], [21, -16, 2.3]),
  drawPalm(
    'M-2-5.5L5-6L15-8.4L22-9L23 0L21 9.5C12 10 6 9.5-2 5.5Z',
    'M-2-6L3-6.2M16-8.9L22-9.8M21 10.4C12 10 6 10-2 6',
  ),
].join('');

/** The forearm comes from above. Only the heel, at (0, 12), touches: the fingers lift to the right. */
export const PRESSING_HAND = [
  drawFinger([13, -3], [20, -11], [24.5, -17]),
  drawFinger([15, -1], [24, -8.5], [30, -15]),
  drawFinger([17, 1.5], [26.5, -4.5], [33, -10.5]),
  drawFinger([17, 4], [26, 0.5], [32.5, -3.5]),
  drawPalm(
    'M-5.5-4C-6 2-9 6-7 10C-5 13.5 3 13 8 11L19 6L20 0L14-7C10-2 6-1 5.5-5Z',
    'M-6-4C-6 2-9 6-7 10C-5 13.5 3 13 8 11L19 6.5M13-7.6C9-2.5 6.2-1.5 6-5',
  ),
  drawLine('M3 2C7 2 11-.5 15.5-2C19-2.5 19.5 1 17 2.5C14 4 11 7 6 8.5', adultSkin.line, 0.9),
].join('');

/** Palm up and pointing right, curved around the back of a head. */
export const CRADLING_HAND = [
  drawFinger([22, 4], [35, 1], [42, -6]),
  drawFinger([22, 1.5], [33, -3], [39, -10.5]),
  drawFinger([20, -1], [29, -6], [33.5, -13]),
  drawLimb(adultSkin, [6, 0, 4.6], [12, -8, 3], [16, -14, 2.4]),
  drawPalm(
    'M-2-5.5L4-5L14-4L21-4L25 1L24 6C16 9 6 8-2 5.5Z',
    'M-2-6L3.5-5.5M14-4.6Q17-3 20.5-4.6M24 6.6C16 9 6 8.5-2 6',
  ),
].join('');

/** Points right. The thumb lies on the near side of the jaw, and the fingers on the far side. */
export const JAW_HOLDING_HAND =
  drawPart(
    'M-2-6C5-6 9-7 13-10C17-13 20-16 24-17.5C28-18.5 29.5-14.5 26.5-12.5C23-10 21-7 20.5-3.5C22-2 24-2 25-1C25 3 20 6.5 14 7.5C8 8 3 7-2 6',
    adultSkin,
  ) + drawLine('M20.5-3.5Q18-1 14-.5', adultSkin.line, 0.8);

/** Points right, with the index and middle fingers extended and the others curled. */
export const TWO_FINGER_HAND = [
  drawFinger([19, -5.5], [29, -6], [37, -6.5]),
  drawFinger([19, -1], [30, -1.2], [38.5, -2]),
  drawFinger([16, 7], [21, 7.6], [22, 7.6]),
  drawFinger([17, 3.4], [24, 3.6], [25, 3.6]),
  drawPalm(
    'M-2-5.5C6-7 12-9 21-8L21 0L18 9.5C10 10 5 8-2 5.5Z',
    'M-2-6C6-7 12-9.2 21-8.6M18 10.2C10 10 5 8-2 6',
  ),
].join('');

/** Points right, with the tips of the thumb and index finger meeting at (33, 7). */
export const PINCHING_HAND = [
  drawFinger([17, -6], [26, -9], [32, -7]),
  drawFinger([19, -4], [29, -3.5], [34, 3.5]),
  drawLimb(adultSkin, [8, 2, 5], [20, 8, 3], [30, 8.5, 2.3]),
  drawPalm(
    'M-2-5.5C6-6 11-8 18-8.5L22-4L19 1L14 6L5 6L-2 5.5Z',
    'M-2-6C6-6.5 11-8 18-9.4M23-.9C18-.5 17 3 21 4.5M-2 6L5 6.6',
  ),
].join('');

/** Points right, seen from the back of the hand. */
export const FIST =
  drawPart(
    'M-2-6C4-7 7-11 13-11L21-10.5C25-10.5 26-6.5 24.5-5.2C27-4.5 27-.5 25 0C27 1 26.5 4.5 24.5 5C26 6.5 24.5 10 21 10L12 10C7 10 4 7-2 6',
    adultSkin,
  ) + drawLine('M24.5-5.2H17.5M25 0H18M24.5 5H17.5', adultSkin.line, 0.9);

/** The fist, with the fingers of the other hand wrapped over it from the far side. */
export const CLASPED_FIST = [
  FIST,
  drawFinger([27, -5.5], [23, -8], [15, -8.5]),
  drawFinger([29, -1.5], [23, -2.8], [12.5, -3]),
  drawFinger([29, 2.5], [23, 2.4], [13, 2.4]),
  drawFinger([27, 6], [23, 7.5], [16, 7.8]),
].join('');
