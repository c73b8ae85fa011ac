import { drawShape, drawTube, scatterSegments } from '@shared/drawing/primitives';
import { drawHighlight, drawSeed } from './sharedShapes';

/** A peanut in its shell, 30 long. */
export const PEANUT = `
  <path d="M0-5C-20-17-20 17 0 5 20 17 20-17 0-5z" fill="shade(#DDA566)"/>
  <path d="M-11-2H12M-11 2H12" stroke="#AD7238" stroke-width="1.4" stroke-dasharray=".5 4"/>`;

export const ALMOND = `
  ${drawSeed('#C27A43')}
  <path d="M-2-9Q-7 1-4 9M0-6V10M2-9Q7 1 4 9" stroke="#96522A" stroke-width=".7"/>`;

export const CASHEW = `
  <path d="M2-16C11-17 13-7 6-5-2-3-2 4 6 5 14 7 11 18 1 17-20 14-19-13 2-16z" fill="shade(#F1D09A)" stroke="#D9AE74" stroke-width=".5"/>
  <path d="M1-11C-11-8-11 8 0 12" stroke="#FFEDC7" stroke-width="1.6"/>`;

const HAZELNUT = `
  <path d="M0-15C18-9 17 14 0 14S-18-9 0-15z" fill="shade(#B26A38)"/>
  <path d="M-3-10Q-8-3-7 4M3-10Q8-3 7 4" stroke="#8F4C26" stroke-width=".7"/>
  <path d="M-12 6Q0 1 12 6C8 17-8 17-12 6z" fill="shade(#E5C290)"/>
  ${drawHighlight(4, -5, 6)}`;

const PISTACHIO = `
  <ellipse cy="-3" rx="7" ry="12" fill="shade(#9CC24E)"/>
  <ellipse rx="6" ry="8" fill="glow(#9A4F7E)"/>
  <path d="M-6-14C-15-4-12 15 0 15Q1-3-6-14z" fill="shade(#EDD3A4)"/>
  <path d="M7-14C15-4 12 15-1 15Q0-3 7-14z" fill="shade(#EDD3A4)"/>`;

const PECAN = `
  <ellipse rx="13" ry="24" fill="dark(tint)"/>
  ${drawTube('M-5-20C-14-10-14 10-5 20M5-20C14-10 14 10 5 20', 6.5)}
  ${drawTube('M-1.5-22Q-5 0-1.5 22M1.5-22Q5 0 1.5 22', 4)}`;

const WALNUT_LOBE = drawTube('M3-11q7-2 5 5 6 1 2 6 4 6-2 6 1 7-5 5zM4 0h4', 4.6, '#E3B26E');

const PUFF = `
  ${drawTube('M-14 4Q0-7 14 2', 13)}
  <path d="M-13 3h.1M-7-2h.1M-2 1h.1M4-3h.1M10 2h.1" stroke="dark(tint)" stroke-width="1.5"/>`;

export const NUT_DRAWINGS = {
  almond: () => drawShape(ALMOND, [-12, -3, -18, 1.65], [13, 6, 28, 1.65]),
  cashew: () => drawShape(CASHEW, [-12, -7, 20, 1.25], [12, 9, 200, 1.25]),
  hazelnut: () => drawShape(HAZELNUT, [-11, -8, -20, 1.35], [12, 10, 20, 1.35]),
  pistachio: () => drawShape(PISTACHIO, [-13, -3, -20, 1.5], [13, 5, 24, 1.5]),
  pecan: () => drawShape(PECAN, [-13, -2, -12], [13, 3, 20]),
  walnut: () => `
    <g transform="translate(-9 -7) rotate(-20)">
      <path d="M0-23C27-19 26 21 0 22-26 21-27-19 0-23z" fill="shade(tint)"/>
      <path d="M0-22V21M-7-16q-6 4-2 9t-2 10 2 12M7-16q6 4 2 9t2 10M-15-8q-2 8 0 14" stroke="dark(tint)" stroke-width="1.7"/>
    </g>
    <g transform="translate(12 11) rotate(18)">
      <ellipse rx="17" ry="18" fill="#8A552E" stroke="tint" stroke-width="3"/>
      ${drawShape(WALNUT_LOBE, [0, 0], [0, 0, 180])}
    </g>`,
  mixed_nuts: () =>
    drawShape(ALMOND, [-14, -13, -25, 1.15]) +
    drawShape(CASHEW, [16, -13, 30, 0.9]) +
    drawShape(HAZELNUT, [-14, 16, -10]) +
    drawShape(PISTACHIO, [15, 16, 30]),
  pine_nut: () =>
    drawShape(
      `<g transform="scale(.68 1)">${drawSeed()}<path d="M0-15 4-11H-4z" fill="#C9975A"/></g>`,
      [-15, -14, -35],
      [10, -15, 40],
      [-19, 13, 15],
      [20, 11, -20],
      [0, 10, 10],
    ),
  seeds: () =>
    drawShape(
      drawSeed(),
      [-14, -16, -40, 0.9],
      [13, -17, 35, 0.9],
      [-20, 10, -110, 0.75],
      [20, 9, 110, 0.75],
      [0, 15, 10],
    ),
  seed_scoop: () => `
    ${drawTube('M6-4 26-24', 8, '#DDA566')}
    <ellipse cx="-7" cy="9" rx="24" ry="20" fill="shade(#DDA566)"/>
    <ellipse cx="-7" cy="6" rx="19" ry="15" fill="dark(tint)"/>
    ${drawShape(`${drawTube(scatterSegments(64, 18, 14, 0.8), 3)}<path d="${scatterSegments(13, 16, 12, 0.8)}" stroke="#EFE8D8" stroke-width="1.8"/>`, [-7, 5])}`,
  peanut_puffs: () =>
    drawShape(PUFF, [-6, -18, -12], [8, -3, 18], [-9, 11, -8]) + drawShape(PEANUT, [15, 21, -25]),
};
