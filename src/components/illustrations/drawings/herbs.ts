import { drawShape, drawTube, radiateSegments } from '@shared/drawing/primitives';
import { drawLeaf, drawSphere } from './sharedShapes';

const LEAF = drawLeaf('tint');

/** A diagonal stem with one `leaf` at its tip and a pair, `degrees` off the stem, at each offset. */
function drawSprig(leaf: string, degrees: number, offsets: number[]): string {
  const pairs = offsets.map((offset) =>
    drawShape(leaf, [0, offset, -degrees], [0, offset, degrees]),
  );
  return `
    <g transform="rotate(32)">
      <path d="M0-19V33" stroke="#7F9148" stroke-width="2.4"/>
      ${drawShape(leaf, [0, -17])}${pairs.join('')}
    </g>`;
}

/** Three stems from one base, each ending in `leaf`. */
function drawBunch(leaf: string): string {
  return `
    <path d="M-2 30Q0 10 0-8M-2 30Q-2 16-11 7M-2 30Q2 16 11 7" stroke="light(tint)" stroke-width="2.4"/>
    ${drawShape(leaf, [-10, 8, -52], [10, 8, 52], [0, -7])}`;
}

const MINT_LEAF = `
  <path d="M0 0Q-9-1-9-7-12-10-10-13-11-18-8-19-8-24-4-25-3-29 0-30 3-29 4-25 8-24 8-19 11-18 10-13 12-10 9-7 9-1 0 0z" fill="shade(tint)"/>
  <path d="M0 0V-25M0-5-6-11M0-5 6-11M0-13-5-18M0-13 5-18" stroke="dark(tint)"/>`;

const PARSLEY_LEAF = `
  <path d="M0 0-9-2-8-5-13-9-9-10-10-14-4-11-6-18-3-17 0-23 3-17 6-18 4-11 10-14 9-10 13-9 8-5 9-2z" fill="shade(tint)" stroke="tint" stroke-width="1.4"/>
  <path d="M0 0V-16M0-3-7-8M0-3 7-8" stroke="light(tint)"/>`;

const CILANTRO_LEAF = `
  <path d="M0 0Q-12 0-11-6-16-11-10-13-11-20-5-18 0-26 5-18 11-20 10-13 16-11 11-6 12 0 0 0z" fill="shade(tint)"/>
  <path d="M0 0V-17M0-2-8-11M0-2 8-11" stroke="light(tint)"/>`;

const DILL_FROND =
  '<path d="M0 2V-22M0 0Q-8-3-11-10M0 0Q8-3 11-10M0-6Q-7-10-8-17M0-6Q7-10 8-17M0-13-4-21M0-13 4-21M-6-3-12-3M6-3 12-3" stroke="tint" stroke-width="1.8"/>';

const CHIVE_BLOSSOM = `
  <path d="${radiateSegments(12, 4, 7)}" stroke="#B07AD9" stroke-width="3"/>
  ${drawSphere(5, '#C492E8')}`;

export const HERB_DRAWINGS = {
  basil: () => `
    ${drawTube('M0 0Q1 18-3 29', 3)}
    ${drawShape(LEAF, [0, 5, 0, 1.8], [0, 13, -68, 1.65], [0, 13, 68, 1.65], [0, 8, -28, 0.85], [0, 8, 32, 0.85])}`,
  mint: () =>
    drawTube('M-3 17q0 7-3 12', 3) + drawShape(MINT_LEAF, [-3, 19, -46, 1.2], [-3, 19, 24, 1.65]),
  parsley: () => drawBunch(PARSLEY_LEAF),
  cilantro: () => drawBunch(CILANTRO_LEAF),
  dill: () => drawBunch(DILL_FROND),
  oregano: () => drawSprig(`<g transform="scale(1 .82)">${LEAF}</g>`, 65, [-11, 5, 21]),
  rosemary: () =>
    drawSprig(
      '<ellipse cy="-9" rx="2.4" ry="9.5" fill="shade(tint)"/>',
      40,
      [-15, -7, 1, 9, 17, 25],
    ),
  thyme: () =>
    drawShape(
      drawSprig('<ellipse cy="-5" rx="2.8" ry="5" fill="shade(tint)"/>', 55, [-14, -5, 4, 13]),
      [-8, -3, -34],
      [6, 0, 4],
    ),
  chives: () => `
    ${drawTube('M-8 29Q-4 0-17-24M-5 29Q-2 0-7-29M-2 29Q0 0 3-29M1 29Q2 0 14-18M4 29Q3 8 24-8', 3.4)}
    ${drawTube('M-7 15H5', 4, '#FF8A65')}
    ${drawShape(CHIVE_BLOSSOM, [16, -21])}`,
};
